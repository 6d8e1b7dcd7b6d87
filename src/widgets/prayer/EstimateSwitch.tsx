import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SwitchRow from '../../components/SwitchRow';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {selectChoices} from '../../store/selectors/prayer';
import {estimateSwitched} from '../../store/slices/profile';

export default function EstimateSwitch(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {estimateMissing = false} = useAppSelector(selectChoices);
  return (
    <SwitchRow
      title={t('missing.estimate')}
      detail={t('missing.estimateDetail')}
      on={estimateMissing}
      onSwitch={on => dispatch(estimateSwitched(on))}
      testID="option-estimate"
    />
  );
}
