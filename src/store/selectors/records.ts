import {findPath} from '../../content';
import {hasPremium} from '../../model/access';
import type {Path} from '../../model/content';
import type {DateKey} from '../../model/dates';
import type {PathProgress} from '../../model/records';
import type {RecordKey} from '../persistence/keys';
import type {RootState} from '../types';

export const selectToday = (state: RootState): DateKey => state.clock.today;

/**
 * The store must be asked: the subscription has run out since the last check and may have
 * renewed, or that check was judged by a clock that has since been put back.
 */
export const selectAwaitsBilling = ({
  entitlement,
  clock,
  ui,
}: RootState): boolean =>
  !hasPremium(entitlement, clock.now) &&
  (hasPremium(entitlement, ui.billingCheckedAt) ||
    ui.billingCheckedAt > clock.now);

export const selectPremium = (state: RootState): boolean =>
  hasPremium(state.entitlement, state.clock.now) ||
  (state.entitlement.premium && selectAwaitsBilling(state));

export const selectActivePath = (state: RootState): Path | undefined =>
  findPath(state.profile.activePathId);

export const selectActiveProgress = (
  state: RootState,
): PathProgress | undefined => state.paths[state.profile.activePathId ?? ''];

export const areLoaded = (state: RootState, ...keys: RecordKey[]): boolean =>
  keys.every(key => state.storage.keys[key] === 'loaded');

export const selectUnreadable = (
  state: RootState,
  keys: RecordKey[],
): RecordKey[] =>
  keys.filter(key => (state.storage.keys[key] ?? 'loaded') !== 'loaded');

/** The dates whose logs are in memory, latest first. */
export const selectReadDates = ({logs}: RootState): DateKey[] =>
  Object.keys(logs)
    .filter(date => logs[date])
    .sort()
    .reverse();

export type Stage = 'loading' | 'unreadable' | 'onboarding' | 'ready';

export function selectStage(state: RootState): Stage {
  if (state.clock.today === '') {
    return 'loading';
  }
  if (!areLoaded(state, 'profile')) {
    return 'unreadable';
  }
  return state.profile.onboardedAt ? 'ready' : 'onboarding';
}
