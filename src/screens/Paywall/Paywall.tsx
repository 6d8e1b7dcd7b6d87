import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AlertText from '../../components/AlertText';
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
import {fetchPlans} from '../../store/actions/billing';
import {uiChanged} from '../../store/slices/ui';
import {useTheme} from '../../theme';
import LegalLinks from '../../widgets/legal/LegalLinks';
import {useBillingCall} from '../../widgets/premium/useBillingCall';

interface Props {
  /** The locked piece that was tapped. */
  wanted?: string;
}

// With less, a boxed message would push the plans out of view.
const ROOM_FOR_NOTICE = 260;

/** Lies over whichever screen asked for it. An answer from the store that grants Premium closes it. */
export default function Paywall({wanted}: Props): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {billing} = useServices();
  const {room} = useTheme();
  const {busy, message, buy, restore, manage} = useBillingCall();
  const held = useAppSelector(state => state.entitlement.held);
  const {value: plans, retry} = useLoaded(
    useCallback(() => dispatch(fetchPlans()), [dispatch]),
  );
  const [picked, setPicked] = useState<PlanId | null>(null);
  // No plan is offered beside one that is pending or on hold.
  const plan = !held && (plans?.find(({id}) => id === picked) ?? plans?.[0]);

  const footer = (plan || message) && (
    <>
      {message &&
        (room < ROOM_FOR_NOTICE ? (
          <AlertText variant="caption" tone="heading">
            {message}
          </AlertText>
        ) : (
          <Notice alert text={message} />
        ))}
      {plan && (
        <>
          <Button
            label={t('premium.buy', {price: plan.price})}
            busy={busy === 'buy'}
            disabled={busy === 'restore'}
            onPress={() => buy(plan.id)}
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
      onClose={() => dispatch(uiChanged({paywall: null}))}
      closeTestID="paywall-close">
      {(wanted || plan) && (
        <AppText variant="label" tone="heading">
          {wanted ? t('premium.wanted', {wanted}) : t('premium.choose')}
        </AppText>
      )}
      {held && <Notice alert text={t(`premium.outcomes.${held}`)} />}
      {held === 'suspended' && (
        <Button
          label={t('premium.manageHeld')}
          onPress={manage}
          testID="paywall-manage"
        />
      )}
      {!held && !plans && (
        <Pending
          failed={plans === null}
          message={t('premium.outcomes.failed')}
          retry={retry}
        />
      )}
      {plan && (
        <Stack gap="sm" role="radiogroup" aria-label={t('premium.plansLabel')}>
          {plans?.map(({id, price}) => (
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
        onPress={restore}
        testID="paywall-restore"
      />
      {plan && (
        <AppText variant="caption" tone="muted" centred>
          {t('premium.terms')}
        </AppText>
      )}
      <LegalLinks />
    </Sheet>
  );
}
