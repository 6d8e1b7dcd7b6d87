import {Platform} from 'react-native';
import type {Purchase} from 'react-native-iap';
import type {Entitlement} from '../../model/records';
import {deviceLog} from '../log';
import type {Clock} from '../types';
import type {Iap} from './connection';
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
    iap
      .finishTransaction({purchase, isConsumable: false})
      .catch(error => deviceLog.error('billing.finish', error));
  }
}

/** What the store's account holds now. Both stores may answer this from their cache. */
export async function readOwned(iap: Iap, clock: Clock): Promise<Entitlement> {
  const active = await iap.getAvailablePurchases({
    includeSuspendedAndroid: true,
  });
  active.forEach(purchase => finish(iap, purchase));
  const entitlement = entitlementFrom(active, clock.now());
  if (entitlement.premium || Platform.OS !== 'ios') {
    return entitlement;
  }
  // The library drops all that is past its expiry date: a grace period and a billing retry too.
  const history = await iap.getAvailablePurchases({
    onlyIncludeActiveItemsIOS: false,
  });
  return entitlementFrom(history, clock.now());
}
