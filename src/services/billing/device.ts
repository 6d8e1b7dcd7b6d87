import type {Purchase} from 'react-native-iap';
import type {Entitlement, PlanId} from '../../model/records';
import type {BillingService, Clock, PurchaseResult} from '../types';
import {fetchListings, requestFor, type Iap} from './catalogue';
import {entitlementFrom} from './entitlement';
import {finish, readOwned} from './owned';
import {planOf} from './products';

/** The store's payment sheet, whose result comes through the listeners. */
interface Checkout {
  plan: PlanId;
  resolve(result: PurchaseResult): void;
  reject(error: unknown): void;
}

/** Sells the plans through the App Store or Google Play. */
export function deviceBilling(clock: Clock): BillingService {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  let listening = false;
  let buying = false;
  let checkout: Checkout | null = null;

  function takeCheckout(): Checkout | null {
    const taken = checkout;
    checkout = null;
    return taken;
  }

  function onPurchase(iap: Iap, purchase: Purchase): void {
    finish(iap, purchase);
    const entitlement = entitlementFrom([purchase], clock.now());
    if (entitlement.premium && checkout) {
      takeCheckout()?.resolve({status: 'purchased', entitlement});
    } else if (entitlement.premium) {
      listeners.forEach(listener => listener(entitlement));
    } else if (checkout?.plan === planOf(purchase.productId)) {
      if (purchase.purchaseState === 'pending') {
        takeCheckout()?.resolve({status: 'pending'});
      } else {
        takeCheckout()?.reject(new Error('The purchase grants nothing'));
      }
    }
  }

  /** Called before every request: Play drops its connection, and an open one costs nothing. */
  async function connect(): Promise<Iap> {
    const iap: Iap = require('react-native-iap');
    if (!listening) {
      // StoreKit can answer a checkout with a transaction seen before, which must still end it.
      iap.purchaseUpdatedListener(purchase => onPurchase(iap, purchase), {
        dedupeTransactionIOS: false,
      });
      iap.purchaseErrorListener(error => takeCheckout()?.reject(error));
      listening = true;
    }
    if (!(await iap.initConnection())) {
      throw new Error('The store is not available');
    }
    return iap;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const iap = await connect();
    const {entitlement} = await readOwned(iap, clock);
    if (!entitlement.premium) {
      // An empty cache says nothing, so "not premium" needs a store that answers.
      await fetchListings(iap);
    }
    return entitlement;
  }

  async function afterRefusal(
    iap: Iap,
    error: unknown,
  ): Promise<PurchaseResult> {
    switch ((error as {code?: string}).code) {
      case iap.ErrorCode.UserCancelled:
        return {status: 'cancelled'};
      case iap.ErrorCode.DeferredPayment:
      case iap.ErrorCode.Pending:
        return {status: 'pending'};
      case iap.ErrorCode.AlreadyOwned:
      case iap.ErrorCode.DuplicatePurchase: {
        const {entitlement, pending} = await readOwned(iap, clock);
        if (entitlement.premium) {
          return {status: 'purchased', entitlement};
        }
        if (pending) {
          return {status: 'pending'};
        }
      }
    }
    throw error;
  }

  async function buy(plan: PlanId): Promise<PurchaseResult> {
    const iap = await connect();
    // To Play the plans are unrelated products, and it would charge for two at once.
    const {entitlement} = await readOwned(iap, clock);
    if (entitlement.premium) {
      return {status: 'purchased', entitlement};
    }
    const listing = (await fetchListings(iap)).find(each => each.plan === plan);
    if (!listing) {
      throw new Error(`The store does not list the ${plan} plan`);
    }
    const request = requestFor(listing.product);
    return new Promise<PurchaseResult>((resolve, reject) => {
      checkout = {plan, resolve, reject};
      iap.requestPurchase(request).catch(reject);
    }).catch(error => {
      checkout = null;
      return afterRefusal(iap, error);
    });
  }

  return {
    isSample: false,
    async getPlans() {
      const listings = await fetchListings(await connect());
      return listings.map(({plan, product}) => ({
        id: plan,
        price: product.displayPrice,
      }));
    },
    async purchase(plan) {
      if (buying) {
        throw new Error('A purchase is already under way');
      }
      buying = true;
      try {
        return await buy(plan);
      } finally {
        buying = false;
      }
    },
    async restore() {
      await (await connect()).restorePurchases();
      return getEntitlement();
    },
    getEntitlement,
    async manage() {
      await (await connect()).deepLinkToSubscriptions();
    },
    onEntitlement(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
