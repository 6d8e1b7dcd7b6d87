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
      return end > now ? {plan, end, bought: purchase.transactionDate} : [];
    })
    .sort((a, b) => b.end - a.end || b.bought - a.bought);
  return best
    ? {
        premium: true,
        plan: best.plan,
        expiresAt: toIso(best.end),
        checkedAt: toIso(now),
      }
    : noEntitlement(now);
}
