import type {DateKey, Instant} from '../dates';
import {PRAYERS, type DayTimes, type Prayer} from '../prayers';

export interface NextPrayer {
  prayer: Prayer;
  /** The date that the prayer belongs to: yesterday's, for an isha after midnight. */
  date: DateKey;
  at: Instant;
}

/** The first prayer after `now`. Pass yesterday and tomorrow as well as today. */
export function nextPrayer(days: DayTimes[], now: Instant): NextPrayer | null {
  let next: NextPrayer | null = null;
  for (const {date, times} of days) {
    for (const prayer of PRAYERS) {
      const at = times[prayer];
      if (at !== null && at > now && (next === null || at < next.at)) {
        next = {prayer, date, at};
      }
    }
  }
  return next;
}
