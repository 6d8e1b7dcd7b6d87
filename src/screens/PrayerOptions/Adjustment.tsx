import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Stepper from '../../components/Stepper';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {formatSigned} from '../../i18n/format';
import {MAX_ADJUSTMENT, type Prayer} from '../../model/prayers';
import {adjustPrayer} from '../../store/actions/times';

export default function Adjustment({prayer}: {prayer: Prayer}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const minutes = useAppSelector(state => state.profile.adjustments[prayer]);
  return (
    <Stepper
      label={t(`prayers.${prayer}`)}
      value={minutes}
      shown={formatSigned(minutes)}
      least={-MAX_ADJUSTMENT}
      most={MAX_ADJUSTMENT}
      onChange={next => dispatch(adjustPrayer(prayer, next))}
      testID={`adjust-${prayer}`}
    />
  );
}
