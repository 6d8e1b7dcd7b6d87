import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useServices} from '../../hooks/useServices';
import {restorePurchase, showPaywall} from '../../store/actions/billing';
import {selectPremium} from '../../store/selectors/records';
import {useBillingCall} from '../../widgets/premium/useBillingCall';

export default function Subscription(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const plan = useAppSelector(state =>
    selectPremium(state) ? state.entitlement.plan : null,
  );
  const {busy, message, run} = useBillingCall();
  return (
    <Section title={t('premium.subscription')}>
      <Row
        icon="star"
        title={
          plan
            ? t('premium.active', {plan: t(`premium.plans.${plan}`)})
            : t('premium.seePlans')
        }
        detail={t(
          !plan
            ? 'premium.free'
            : billing.isSample
              ? 'premium.sampleManage'
              : 'premium.manage',
        )}
        onPress={() =>
          plan ? run('manage', billing.manage()) : dispatch(showPaywall())
        }
        testID="settings-subscription"
      />
      <Button
        kind="quiet"
        label={t('premium.restore')}
        busy={busy === 'restore'}
        onPress={() => run('restore', dispatch(restorePurchase()))}
        testID="settings-restore"
      />
      {message && <Notice alert text={message} />}
    </Section>
  );
}
