import type {Purchase, PurchaseAndroid, PurchaseIOS} from 'react-native-iap';
import {PLAN_MONTHS, monthsAfter, noEntitlement} from '../../model/access';
import {DAY, toIso, type Instant} from '../../model/dates';
import type {Entitlement, PlanId} from '../../model/records';
import {planOf} from './products';

const SHORTEST_LEASE = 7 * DAY;
const ENDED = 0;

const isApple = (purchase: Purchase): purchase is PurchaseIOS =>
  purchase.store === 'apple';

function appleEnd(purchase: PurchaseIOS): Instant {
  if (purchase.revocationDateIOS || purchase.isUpgradedIOS) {
    return ENDED;
  }
  return Math.max(
    purchase.expirationDateIOS ?? ENDED,
    purchase.renewalInfoIOS?.gracePeriodExpirationDate ?? ENDED,
  );
}

/** Play lists a subscription while it runs and gives no end, so each check renews a lease. */
function playEnd(
  purchase: PurchaseAndroid,
  plan: PlanId,
  now: Instant,
): Instant {
  if (purchase.isSuspendedAndroid) {
    return ENDED;
  }
  let renewal = ENDED;
  for (let term = 1; renewal <= now; term++) {
    renewal = monthsAfter(purchase.transactionDate, term * PLAN_MONTHS[plan]);
  }
  return Math.max(renewal, now + SHORTEST_LEASE);
}

/** Play gives no date, and in a grace period Apple's has passed. */
function termOf(purchase: Purchase, end: Instant): Entitlement['term'] {
  return isApple(purchase) &&
    purchase.renewalInfoIOS &&
    purchase.expirationDateIOS === end
    ? {renews: purchase.renewalInfoIOS.willAutoRenew, on: toIso(end)}
    : undefined;
}

function holdOn(purchase: Purchase): Entitlement['held'] {
  if (purchase.purchaseState === 'pending') {
    return 'pending';
  }
  const suspended = isApple(purchase)
    ? purchase.renewalInfoIOS?.isInBillingRetry
    : purchase.isSuspendedAndroid;
  return suspended ? 'suspended' : undefined;
}

/** What the store's purchases grant: the one that runs longest, or the newer of two equals. */
export function entitlementFrom(
  purchases: Purchase[],
  now: Instant,
): Entitlement {
  const [best] = purchases
    .flatMap(purchase => {
      const plan = planOf(purchase.productId);
      if (!plan || purchase.purchaseState !== 'purchased') {
        return [];
      }
      const end = isApple(purchase)
        ? appleEnd(purchase)
        : playEnd(purchase, plan, now);
      return end > now
        ? {plan, end, bought: purchase.transactionDate, purchase}
        : [];
    })
    .sort((a, b) => b.end - a.end || b.bought - a.bought);
  if (!best) {
    const ours = purchases.filter(({productId}) => planOf(productId));
    return {...noEntitlement(now), held: ours.map(holdOn).find(Boolean)};
  }
  return {
    premium: true,
    plan: best.plan,
    expiresAt: toIso(best.end),
    checkedAt: toIso(now),
    term: termOf(best.purchase, best.end),
  };
}
