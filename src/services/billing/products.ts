import {PLAN_IDS, type PlanId} from '../../model/records';

/** One product a plan, in both stores: a Play purchase does not name its base plan. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  '1m': 'app.dailydevotion.premium.1m',
  '3m': 'app.dailydevotion.premium.3m',
  '6m': 'app.dailydevotion.premium.6m',
};

export const planOf = (productId: string): PlanId | undefined =>
  PLAN_IDS.find(plan => PRODUCT_IDS[plan] === productId);
