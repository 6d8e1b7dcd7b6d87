import {t} from '../../i18n';
import {hasPremium, noEntitlement} from '../../model/access';
import type {Entitlement, PlanId} from '../../model/records';
import {withDeadline} from '../../services/deadline';
import type {Plan, PurchaseResult} from '../../services/types';
import {entitlementChecked} from '../slices/entitlement';
import {uiChanged} from '../slices/ui';
import type {AppThunk} from '../types';
import {noteUsage} from './usage';

export type BillingOutcome =
  PurchaseResult['status'] | 'restored' | 'nothing' | 'shown' | 'failed';

/** Hears how a call ended after it was given up as failed. */
export type OnLate = (outcome: BillingOutcome) => void;

export type BillingAction = AppThunk<Promise<BillingOutcome>>;

const QUIET_CALL = 15_000;
const CALL_WITH_PROMPT = 60_000;

let questions = 0;
let lastCheck = 0;

const confirmPremium = (): AppThunk => dispatch => {
  dispatch(uiChanged({paywall: null, toast: t('premium.confirmed')}));
};

/**
 * The one rule for which entitlement wins: the answer to the latest question. The stored one answers
 * none, and news such as a renewal is the latest. So is what a checkout or a sign-in `granted`, if
 * it was read last, since those can outlast later questions.
 */
export const takeAnswer =
  (answer: Entitlement, asked?: number, granted?: 'granted'): AppThunk =>
  (dispatch, getState, {clock}) => {
    const {ui, entitlement} = getState();
    const readLast =
      Date.parse(answer.checkedAt) >= Date.parse(entitlement.checkedAt);
    const question = !asked || (granted && readLast) ? ++questions : asked;
    if (question > ui.billingQuestion) {
      dispatch(uiChanged({billingQuestion: question}));
      dispatch(entitlementChecked(answer));
      if ((ui.paywall || entitlement.held) && hasPremium(answer, clock.now())) {
        dispatch(confirmPremium());
      }
    }
  };

/** Null where the store fails or stays silent. */
const ask =
  <T>(
    what: string,
    call: Promise<T>,
    deadline: number = QUIET_CALL,
  ): AppThunk<Promise<T | null>> =>
  (_, __, {log}) =>
    withDeadline(call, deadline).catch(error => {
      log.error(`billing.${what}`, error);
      return null;
    });

/** The store may only be waiting on the user, so its answer still counts after the deadline. */
const askWithPrompt =
  (
    what: string,
    call: Promise<BillingOutcome>,
    onLate?: OnLate,
  ): BillingAction =>
  async dispatch => {
    const outcome = await dispatch(ask(what, call, CALL_WITH_PROMPT));
    if (!outcome) {
      call.then(onLate, () => {});
    }
    return outcome ?? 'failed';
  };

/** A check that fails leaves the last entitlement, which holds until it expires. */
export const checkEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {billing}) => {
    const question = (lastCheck = ++questions);
    const billingCheckedAt = getState().clock.now;
    const checking = billing
      .getEntitlement()
      .then(answer => dispatch(takeAnswer(answer, question)));
    await dispatch(ask('check', checking));
    if (question === lastCheck) {
      dispatch(uiChanged({billingCheckedAt}));
    }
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
    dispatch(ask('plans', billing.getPlans()));

export const buyPlan =
  (plan: PlanId, onLate?: OnLate): BillingAction =>
  (dispatch, _, {billing, clock}) => {
    const question = ++questions;
    const buying = billing.purchase(plan).then(result => {
      const {status} = result;
      if (status === 'purchased') {
        dispatch(takeAnswer(result.entitlement, question, 'granted'));
        dispatch(confirmPremium());
        dispatch(noteUsage('purchase_completed'));
      } else if (status === 'pending' || status === 'suspended') {
        const held = {...noEntitlement(clock.now()), held: status};
        dispatch(takeAnswer(held, question));
      }
      return status;
    });
    return dispatch(askWithPrompt('purchase', buying, onLate));
  };

export const restorePurchase =
  (onLate?: OnLate): BillingAction =>
  (dispatch, _, {billing, clock}) => {
    const question = ++questions;
    const restoring = billing.restore().then((answer): BillingOutcome => {
      if (!hasPremium(answer, clock.now())) {
        dispatch(takeAnswer(answer, question));
        return answer.held ?? 'nothing';
      }
      dispatch(takeAnswer(answer, question, 'granted'));
      dispatch(noteUsage('purchase_restored'));
      return 'restored';
    });
    return dispatch(askWithPrompt('restore', restoring, onLate));
  };

export const manageSubscription =
  (onLate?: OnLate): BillingAction =>
  (dispatch, _, {billing}) => {
    const showing = billing.manage().then((): BillingOutcome => 'shown');
    return dispatch(askWithPrompt('manage', showing, onLate));
  };
