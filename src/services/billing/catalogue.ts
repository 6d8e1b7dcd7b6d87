import type {ProductSubscription, RequestPurchaseProps} from 'react-native-iap';
import {PLAN_IDS, type PlanId} from '../../model/records';
import type {Iap} from './connection';
import {PRODUCT_IDS} from './products';

export interface Listing {
  plan: PlanId;
  product: ProductSubscription;
}

/** The plans on sale, shortest first. Rejects when there are none, as when offline. */
export async function fetchListings(iap: Iap): Promise<Listing[]> {
  const products = await iap.fetchProducts({
    skus: Object.values(PRODUCT_IDS),
    type: 'subs',
  });
  const listings = PLAN_IDS.flatMap(plan => {
    const product = products?.find(({id}) => id === PRODUCT_IDS[plan]);
    // Play lists a product that it does not know, with no price.
    return product?.type === 'subs' && product.displayPrice
      ? {plan, product}
      : [];
  });
  if (listings.length === 0) {
    throw new Error('The store lists none of the plans');
  }
  return listings;
}

/** Null where Play has no active base plan for the product. */
export function requestFor(
  product: ProductSubscription,
): RequestPurchaseProps | null {
  const sku = product.id;
  if (product.platform === 'ios') {
    return {type: 'subs', request: {apple: {sku}}};
  }
  // The base plan itself, not a discount on it: that is the price that the user was shown.
  const offerToken = product.subscriptionOffers.find(
    ({id, basePlanIdAndroid}) => id === basePlanIdAndroid,
  )?.offerTokenAndroid;
  return offerToken
    ? {
        type: 'subs',
        request: {
          google: {skus: [sku], subscriptionOffers: [{sku, offerToken}]},
        },
      }
    : null;
}
