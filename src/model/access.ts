import {toIso, type Instant} from './dates';
import type {Entitlement, PlanId} from './records';

export const PLAN_MONTHS: Record<PlanId, number> = {'1m': 1, '3m': 3, '6m': 6};

export const noEntitlement = (now: Instant): Entitlement => ({
  premium: false,
  plan: null,
  expiresAt: null,
  checkedAt: toIso(now),
});

export const hasPremium = (
  {premium, expiresAt}: Entitlement,
  now: Instant,
): boolean => premium && expiresAt !== null && Date.parse(expiresAt) > now;

/** The one rule for what is free. It covers content, never the user's own records. */
export const isLocked = (
  content: {premium: boolean},
  premium: boolean,
): boolean => content.premium && !premium;

/** The same day and time some months on, or that month's last day where it is shorter. */
export function monthsAfter(instant: Instant, months: number): Instant {
  const later = new Date(instant);
  const day = later.getUTCDate();
  later.setUTCMonth(later.getUTCMonth() + months + 1, 0);
  return later.setUTCDate(Math.min(day, later.getUTCDate()));
}
