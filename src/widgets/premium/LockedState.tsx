import type {ReactElement} from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import {useAppDispatch} from '../../hooks/store';
import {useStrings} from '../../i18n/strings';
import {showPaywall} from '../../store/actions/billing';

/** For a page that was open when premium ended. */
export default function LockedState(): ReactElement {
  const t = useStrings();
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
