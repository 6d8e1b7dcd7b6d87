import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useDateOf} from '../../hooks/useDateOf';
import {useServices} from '../../hooks/useServices';
import {showPaywall} from '../../store/actions/billing';
import {selectPremium} from '../../store/selectors/records';
import {useBillingCall} from '../../widgets/premium/useBillingCall';

export default function Subscription(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const premium = useAppSelector(selectPremium);
  const dateOf = useDateOf();
  const {plan, term, held} = useAppSelector(state => state.entitlement);
  const {busy, message, restore, manage} = useBillingCall();
  const suspended = held === 'suspended';
  return (
    <Section title={t('premium.subscription')}>
      {premium && plan ? (
        <Row
          icon="star"
          title={t('premium.active', {plan: t(`premium.plans.${plan}`)})}
          detail={
            term &&
            t(term.renews ? 'premium.renewsOn' : 'premium.endsOn', {
              date: dateOf(term.on),
            })
          }
          onPress={manage}
          testID="settings-subscription">
          <AppText variant="caption" tone="muted">
            {t(billing.isSample ? 'premium.sampleManage' : 'premium.manage')}
          </AppText>
        </Row>
      ) : (
        <Row
          icon="star"
          title={t(
            suspended
              ? 'premium.manageHeld'
              : held
                ? 'premium.title'
                : 'premium.seePlans',
          )}
          detail={t(held ? `premium.outcomes.${held}` : 'premium.free')}
          onPress={suspended ? manage : () => dispatch(showPaywall())}
          testID="settings-subscription"
        />
      )}
      <Button
        kind="quiet"
        label={t('premium.restorePurchase')}
        busy={busy === 'restore'}
        onPress={restore}
        testID="settings-restore"
      />
      {message && <Notice alert text={message} />}
    </Section>
  );
}
