import type {ErrorCode} from 'react-native-iap';
import type {Entitlement} from '../../model/records';
import type {PurchaseResult} from '../types';

type Answer = 'cancelled' | 'pending' | 'owned' | 'refused';

const ANSWERS: Partial<Record<`${ErrorCode}`, Answer>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'owned',
  'duplicate-purchase': 'owned',
  // Play's word for a declined payment too.
  'billing-unavailable': 'refused',
  'developer-error': 'refused',
  'feature-not-supported': 'refused',
  'iap-not-available': 'refused',
  'item-not-owned': 'refused',
  'item-unavailable': 'refused',
  'purchase-error': 'refused',
  'sku-not-found': 'refused',
  'user-error': 'refused',
};

/** The store's answer that an error stands for. Any other error means that it gave none. */
export const answerIn = (error: unknown): Answer | undefined =>
  ANSWERS[Object(error).code as ErrorCode];

/** How a purchase ends for an account that already has a subscription, in whatever state. */
export function resultFor(
  entitlement: Entitlement,
): PurchaseResult | undefined {
  return entitlement.premium
    ? {status: 'purchased', entitlement}
    : entitlement.held && {status: entitlement.held};
}
