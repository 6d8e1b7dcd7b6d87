import {hasPremium} from '../../model/access';
import type {PlanId} from '../../model/records';
import {entitlementChecked} from '../slices/entitlement';
import {uiChanged} from '../slices/ui';
import type {AppThunk} from '../types';
import {noteUsage} from './usage';

export type BillingOutcome =
  'purchased' | 'restored' | 'cancelled' | 'pending' | 'nothing' | 'failed';

export const showPaywall = (): AppThunk => (dispatch, getState) => {
  if (!getState().ui.paywallOpen) {
    dispatch(uiChanged({paywallOpen: true}));
    dispatch(noteUsage('paywall_shown'));
  }
};

/** A check that fails leaves the last entitlement, which holds until it expires. */
export const checkEntitlement =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {billing}) => {
    const known = getState().entitlement;
    const checked = await billing.getEntitlement().catch(() => null);
    // A purchase may have overtaken a slow check.
    if (checked && getState().entitlement === known) {
      dispatch(entitlementChecked(checked));
    }
  };

export const buyPlan =
  (plan: PlanId): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, _, {billing}) => {
    const result = await billing
      .purchase(plan)
      .catch(() => ({status: 'failed' as const}));
    if (result.status === 'purchased') {
      dispatch(entitlementChecked(result.entitlement));
      dispatch(noteUsage('purchase_completed'));
    }
    return result.status;
  };

export const restorePurchase =
  (): AppThunk<Promise<BillingOutcome>> =>
  async (dispatch, getState, {billing, clock}) => {
    const known = getState().entitlement;
    const restored = await billing.restore().catch(() => null);
    if (!restored) {
      return 'failed';
    }
    const found = hasPremium(restored, clock.now());
    // A slow "nothing" must not undo a purchase that overtook it.
    if (found || getState().entitlement === known) {
      dispatch(entitlementChecked(restored));
    }
    if (!found) {
      return 'nothing';
    }
    dispatch(noteUsage('purchase_restored'));
    return 'restored';
  };
