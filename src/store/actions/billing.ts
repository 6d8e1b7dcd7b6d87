import {hasPremium} from '../../model/access';
import type {Entitlement, PlanId} from '../../model/records';
import {withDeadline} from '../../services/deadline';
import type {Plan, PurchaseResult} from '../../services/types';
import {entitlementChecked} from '../slices/entitlement';
import {uiChanged} from '../slices/ui';
import type {AppThunk} from '../types';
import {noteUsage} from './usage';

export type BillingOutcome =
  PurchaseResult['status'] | 'restored' | 'nothing' | 'failed';

const QUIET_CALL = 15_000;
/** For a call in which the store may be waiting on the user. Its answer still counts after this. */
const CALL_WITH_PROMPT = 60_000;

let questions = 0;

/**
 * The one rule for which entitlement wins: the answer to the latest question. News that needs
 * no question, such as a purchase, is the latest.
 */
export const takeAnswer =
  (answer: Entitlement, question: number = ++questions): AppThunk =>
  (dispatch, getState) => {
    if (question > getState().ui.billingQuestion) {
      dispatch(uiChanged({billingQuestion: question}));
      dispatch(entitlementChecked(answer));
    }
  };

/** Null where the store fails or stays silent. */
const ask =
  <T>(
    what: string,
    call: Promise<T>,
    deadline: number,
  ): AppThunk<Promise<T | null>> =>
  (_, __, {log}) =>
    withDeadline(call, deadline).catch(error => {
      log.error(`billing.${what}`, error);
      return null;
    });

/** A check that fails leaves the last entitlement, which holds until it expires. */
export const checkEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, {billing, clock}) => {
    const [question, billingCheckedAt] = [++questions, clock.now()];
    const checking = billing
      .getEntitlement()
      .then(answer => dispatch(takeAnswer(answer, question)));
    await dispatch(ask('check', checking, QUIET_CALL));
    dispatch(uiChanged({billingCheckedAt}));
  };

export const showPaywall =
  (wanted?: string): AppThunk =>
  (dispatch, getState) => {
    if (!getState().ui.paywall) {
      dispatch(uiChanged({paywall: {wanted}}));
      dispatch(noteUsage('paywall_shown'));
      dispatch(checkEntitlement());
    }
  };

export const fetchPlans =
  (): AppThunk<Promise<Plan[] | null>> =>
  (dispatch, _, {billing}) =>
    dispatch(ask('plans', billing.getPlans(), QUIET_CALL));

export const buyPlan =
  (plan: PlanId): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, _, {billing}) => {
    const buying = billing.purchase(plan).then(result => {
      if (result.status === 'purchased') {
        dispatch(takeAnswer(result.entitlement));
        dispatch(noteUsage('purchase_completed'));
      } else if (result.status === 'pending' || result.status === 'suspended') {
        dispatch(checkEntitlement());
      }
      return result.status;
    });
    return (
      (await dispatch(ask('purchase', buying, CALL_WITH_PROMPT))) ?? 'failed'
    );
  };

export const restorePurchase =
  (): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, _, {billing, clock}) => {
    const question = ++questions;
    const restoring = billing.restore().then((answer): BillingOutcome => {
      if (!hasPremium(answer, clock.now())) {
        dispatch(takeAnswer(answer, question));
        return answer.held ?? 'nothing';
      }
      dispatch(takeAnswer(answer));
      dispatch(noteUsage('purchase_restored'));
      return 'restored';
    });
    return (
      (await dispatch(ask('restore', restoring, CALL_WITH_PROMPT))) ?? 'failed'
    );
  };

export const manageSubscription =
  (): AppThunk<Promise<BillingOutcome | undefined>> =>
  async (dispatch, _, {billing}) =>
    (await dispatch(ask('manage', billing.manage(), CALL_WITH_PROMPT))) === null
      ? 'failed'
      : undefined;
