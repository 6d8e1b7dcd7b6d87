import {Platform} from 'react-native';
import type {Purchase} from 'react-native-iap';
import {noEntitlement} from '../../model/access';
import {DAY} from '../../model/dates';
import type {Entitlement, PlanId} from '../../model/records';
import {withDeadline} from '../deadline';
import {deviceLog} from '../log';
import {asPrompt} from '../prompts';
import type {BillingService, Clock, PurchaseResult} from '../types';
import {fetchListings, requestFor} from './catalogue';
import {storeConnection, type Iap} from './connection';
import {entitlementFrom} from './entitlement';
import {finish, readOwned} from './owned';
import {PRODUCT_IDS, planOf} from './products';
import {answerIn, resultFor} from './results';

const TIME_TO_SHEET = 20_000;

/** A call of `purchase`. Once it has a sheet, its result comes through the store's listeners. */
interface Checkout {
  sheetFor?: string;
  resolve(result: PurchaseResult): void;
  reject(error: unknown): void;
}

/** Sells the plans through the App Store or Google Play. */
export function deviceBilling(clock: Clock): BillingService {
  const listeners = new Set<(entitlement: Entitlement) => void>();
  // The latest, until the store has answered it.
  let checkout: Checkout | null = null;
  // Apple lists no payment that awaits approval, and is silent if it is declined or lapses.
  let awaitedUntil = 0;
  let pushes = 0;

  const {connect, disconnect} = storeConnection(onPurchase, error => {
    const product = checkout?.sheetFor;
    if (product && product === (error.productId || product)) {
      checkout?.reject(error);
    } else {
      deviceLog.error('billing.event', error);
    }
  });

  const tell = (entitlement: Entitlement): void =>
    listeners.forEach(listener => listener(entitlement));

  async function readAccount(iap: Iap): Promise<Entitlement> {
    const owned = await readOwned(iap, clock);
    if (owned.premium || owned.held) {
      awaitedUntil = 0;
    }
    return clock.now() < awaitedUntil ? {...owned, held: 'pending'} : owned;
  }

  function onPurchase(iap: Iap, purchase: Purchase): void {
    const push = ++pushes;
    finish(iap, purchase);
    const entitlement = entitlementFrom([purchase], clock.now());
    if (entitlement.premium) {
      awaitedUntil = 0;
      // Also during a checkout, whose caller may have stopped waiting.
      tell(entitlement);
    } else if (planOf(purchase.productId)) {
      // One purchase that grants nothing does not speak for the whole account.
      readAccount(iap).then(
        account => push === pushes && tell(account),
        error => deviceLog.error('billing.event', error),
      );
    }
    const result = resultFor(entitlement);
    if (result || checkout?.sheetFor === purchase.productId) {
      checkout?.resolve(result ?? {status: 'refused'});
    }
  }

  async function prepare(plan: PlanId, afterStall: boolean) {
    if (afterStall && Platform.OS === 'android') {
      // The library refuses every checkout until the unanswered one's connection has ended.
      await disconnect();
    }
    const iap = await connect();
    const listing = (await fetchListings(iap)).find(each => each.plan === plan);
    const request = listing && requestFor(listing.product);
    return {iap, request, account: await readAccount(iap)};
  }

  async function openSheet(plan: PlanId, own: Checkout): Promise<void> {
    const stalled = checkout;
    checkout = own;
    stalled?.resolve({status: 'cancelled'});
    const {iap, request, account} = await withDeadline(
      prepare(plan, stalled !== null),
      TIME_TO_SHEET,
    );
    // To Play the plans are unrelated products, and it would charge for two at once.
    const existing = resultFor(account);
    if (existing) {
      tell(account);
      own.resolve(existing);
    } else if (!request) {
      own.resolve({status: 'refused'});
    } else if (checkout === own) {
      own.sheetFor = PRODUCT_IDS[plan];
      await asPrompt(() => iap.requestPurchase(request));
    }
  }

  async function afterError(error: unknown): Promise<PurchaseResult> {
    const answer = answerIn(error);
    if (!answer) {
      throw error;
    }
    if (answer === 'owned') {
      const account = await readAccount(await connect());
      tell(account);
      return resultFor(account) ?? {status: 'refused'};
    }
    if (answer === 'pending') {
      awaitedUntil = clock.now() + DAY;
      tell({...noEntitlement(clock.now()), held: 'pending'});
    } else if (answer === 'refused') {
      deviceLog.error('billing.refusal', error);
    }
    return {status: answer};
  }

  async function getEntitlement(): Promise<Entitlement> {
    const iap = await connect();
    const account = await readAccount(iap);
    if (!account.premium && !account.held) {
      // An empty cache says nothing, so "not premium" needs a store that answers.
      await fetchListings(iap);
    }
    return account;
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
      let own: Checkout | undefined;
      const result = await new Promise<PurchaseResult>((resolve, reject) => {
        own = {resolve, reject};
        openSheet(plan, own).catch(reject);
      }).catch(afterError);
      if (checkout === own) {
        checkout = null;
      }
      return result;
    },
    async restore() {
      await (await connect()).restorePurchases();
      return getEntitlement();
    },
    getEntitlement,
    async manage() {
      const iap = await connect();
      await asPrompt(() => iap.deepLinkToSubscriptions());
    },
    onEntitlement(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
