import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {useAppDispatch} from '../../hooks/store';
import {showPaywall} from '../../store/actions/billing';

/** For a page that was open when premium ended. */
export default function LockedState(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <EmptyState icon="lock" title={t('locked.title')} text={t('locked.text')}>
      <Button
        label={t('premium.seePlans')}
        onPress={() => dispatch(showPaywall())}
      />
    </EmptyState>
  );
}
