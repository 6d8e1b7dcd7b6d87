import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import Notice from '../../components/Notice';
import Pending from '../../components/Pending';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import {CONCEPT_IDS, PATHS, POOLS} from '../../content';
import {useAppDispatch} from '../../hooks/store';
import type {Loaded} from '../../hooks/useLoaded';
import {useServices} from '../../hooks/useServices';
import type {PlanId} from '../../model/records';
import type {Plan} from '../../services/types';
import {buyPlan, restorePurchase} from '../../store/actions/billing';
import LegalLinks from '../../widgets/legal/LegalLinks';
import {useBillingCall} from '../../widgets/premium/useBillingCall';

interface Props {
  offered: Loaded<Plan[]>;
  onClose(): void;
}

export default function PlansSheet({
  offered: {value: plans, failed, retry},
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const {busy, message, run} = useBillingCall();
  const [picked, setPicked] = useState<PlanId | null>(null);
  const plan = plans?.find(({id}) => id === picked) ?? plans?.[0];

  const footer = (plan || message) && (
    <>
      {message && <Notice alert text={message} />}
      {plan && (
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
      <AppText variant="small">
        {t('premium.offer', {
          paths: PATHS.length,
          stories: POOLS.stories.length,
          concepts: CONCEPT_IDS.length,
        })}
      </AppText>
      {!plans && (
        <Pending
          failed={failed}
          message={t('premium.outcomes.failed')}
          retry={retry}
        />
      )}
      {plans && plan && (
        <>
          <Stack
            gap="sm"
            role="radiogroup"
            aria-label={t('premium.plansLabel')}>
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
          {billing.isSample && <Notice text={t('premium.sample')} />}
        </>
      )}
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
