import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector, useAppStore} from '../../hooks/store';
import type {PlanId} from '../../model/records';
import {
  buyPlan,
  manageSubscription,
  restorePurchase,
  type BillingAction,
  type BillingOutcome,
  type OnLate,
} from '../../store/actions/billing';
import {selectPremium} from '../../store/selectors/records';
import type {RootState} from '../../store/types';

type Call = 'buy' | 'restore' | 'manage';

interface BillingCall {
  busy: Call | null;
  /** What to tell the user about the last call, if anything. */
  message: string | null;
  buy(plan: PlanId): void;
  restore(): void;
  manage(): void;
}

// The other outcomes show in the subscription itself, or changed nothing.
const TOLD = ['failed', 'refused', 'nothing', 'restored'] as const;

const selectStatus = (state: RootState): string =>
  selectPremium(state) ? 'premium' : (state.entitlement.held ?? 'free');

export function useBillingCall(): BillingCall {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const status = useAppSelector(selectStatus);
  const [busy, setBusy] = useState<Call | null>(null);
  const [last, setLast] = useState<{outcome: BillingOutcome; status: string}>();
  const calls = useRef(0);

  async function run(
    call: Call,
    action: (onLate: OnLate) => BillingAction,
  ): Promise<void> {
    const own = (calls.current += 1);
    function end(outcome: BillingOutcome): void {
      if (own === calls.current) {
        setLast({outcome, status: selectStatus(store.getState())});
        setBusy(null);
      }
    }
    setBusy(call);
    setLast(undefined);
    end(await dispatch(action(end)));
  }

  // What a call found is told only until the subscription changes.
  const told =
    last?.status === status && TOLD.find(each => each === last.outcome);
  return {
    busy,
    message: told ? t(`premium.outcomes.${told}`) : null,
    buy: plan => run('buy', onLate => buyPlan(plan, onLate)),
    restore: () => run('restore', restorePurchase),
    manage: () => run('manage', manageSubscription),
  };
}
