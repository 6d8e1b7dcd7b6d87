import {Platform} from 'react-native';
import type {Purchase} from 'react-native-iap';
import type {Entitlement} from '../../model/records';
import type {Clock} from '../types';
import type {Iap} from './catalogue';
import {entitlementFrom} from './entitlement';
import {planOf} from './products';

/** Google refunds what is not finished in three days. A failure is tried again at the next check. */
export function finish(iap: Iap, purchase: Purchase): void {
  const finished =
    'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  if (
    planOf(purchase.productId) &&
    purchase.purchaseState === 'purchased' &&
    !finished
  ) {
    iap.finishTransaction({purchase, isConsumable: false}).catch(() => {});
  }
}

/** What the store's account holds now. Both stores may answer this from their cache. */
export async function readOwned(
  iap: Iap,
  clock: Clock,
): Promise<{entitlement: Entitlement; pending: boolean}> {
  const active = await iap.getAvailablePurchases();
  active.forEach(purchase => finish(iap, purchase));
  let entitlement = entitlementFrom(active, clock.now());
  if (!entitlement.premium && Platform.OS === 'ios') {
    // The library drops all that is past its expiry date, a grace period included.
    const history = await iap.getAvailablePurchases({
      onlyIncludeActiveItemsIOS: false,
    });
    entitlement = entitlementFrom(history, clock.now());
  }
  return {
    entitlement,
    pending: active.some(({purchaseState}) => purchaseState === 'pending'),
  };
}
