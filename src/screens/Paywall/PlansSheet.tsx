import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import Notice from '../../components/Notice';
import Pending from '../../components/Pending';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import {CONCEPT_IDS, PATHS, POOLS} from '../../content';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded} from '../../hooks/useLoaded';
import {useServices} from '../../hooks/useServices';
import type {PlanId} from '../../model/records';
import {
  buyPlan,
  fetchPlans,
  manageSubscription,
  restorePurchase,
} from '../../store/actions/billing';
import LegalLinks from '../../widgets/legal/LegalLinks';
import {useBillingCall} from '../../widgets/premium/useBillingCall';

interface Props {
  /** The locked piece that was tapped. */
  wanted?: string;
  onClose(): void;
}

export default function PlansSheet({wanted, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const {busy, message, run} = useBillingCall();
  const held = useAppSelector(state => state.entitlement.held);
  const {value: plans, retry} = useLoaded(
    useCallback(() => dispatch(fetchPlans()), [dispatch]),
  );
  const [picked, setPicked] = useState<PlanId | null>(null);
  const plan = plans?.find(({id}) => id === picked) ?? plans?.[0];

  const footer = (plan || message) && (
    <>
      {message && <Notice alert text={message} />}
      {held === 'suspended' && (
        <Button
          label={t('premium.manageHeld')}
          onPress={() => run('manage', dispatch(manageSubscription()))}
          testID="paywall-manage"
        />
      )}
      {plan && !held && (
        <>
          <Button
            label={t('premium.buy', {price: plan.price})}
            busy={busy === 'buy'}
            disabled={busy === 'restore'}
            onPress={() => run('buy', dispatch(buyPlan(plan.id)))}
            testID="paywall-buy"
          />
          <AppText variant="caption" tone="muted" centred>
            {t(`premium.renews.${plan.id}`)}
          </AppText>
        </>
      )}
    </>
  );

  return (
    <Sheet
      footer={footer}
      title={t('premium.title')}
      onClose={onClose}
      closeTestID="paywall-close">
      <AppText variant="label" tone="heading">
        {wanted ? t('premium.wanted', {wanted}) : t('premium.choose')}
      </AppText>
      {!plans && (
        <Pending
          failed={plans === null}
          message={t('premium.outcomes.failed')}
          retry={retry}
        />
      )}
      {plans && plan && !held && (
        <Stack gap="sm" role="radiogroup" aria-label={t('premium.plansLabel')}>
          {plans.map(({id, price}) => (
            <CheckRow
              key={id}
              role="radio"
              title={t(`premium.plans.${id}`)}
              detail={t(`premium.every.${id}`, {price})}
              checked={id === plan.id}
              disabled={busy !== null}
              onPress={() => setPicked(id)}
              testID={`plan-${id}`}
            />
          ))}
        </Stack>
      )}
      <AppText variant="small">
        {t('premium.offer', {
          paths: PATHS.length,
          stories: POOLS.stories.length,
          concepts: CONCEPT_IDS.length,
        })}
      </AppText>
      {billing.isSample && <Notice text={t('premium.sample')} />}
      <Button
        kind="link"
        label={t('premium.restore')}
        busy={busy === 'restore'}
        disabled={busy === 'buy'}
        onPress={() => run('restore', dispatch(restorePurchase()))}
        testID="paywall-restore"
      />
      <AppText variant="caption" tone="muted" centred>
        {t('premium.terms')}
      </AppText>
      <LegalLinks />
    </Sheet>
  );
}
