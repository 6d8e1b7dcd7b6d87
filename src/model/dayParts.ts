import {MINUTE, minutesOf, type DateKey, type Instant} from './dates';
import type {DayTimes} from './prayers';
import type {WallClock} from './zone';

const EVENING = minutesOf('18:00');
// Stands for the end of the night where there is no city, or no dawn and no sunrise.
const MORNING = minutesOf('06:00');

const isEvening = (minutes: number): boolean => minutes >= EVENING;

/** From midnight until fajr, or until sunrise where there is no fajr. */
export function isLateNight(
  now: Instant,
  clock: WallClock,
  today: DayTimes | undefined,
): boolean {
  const end = today?.times.fajr ?? today?.times.sunrise ?? null;
  return end === null ? clock.minutes < MORNING : now < end;
}

export const isNight = (minutes: number): boolean =>
  isEvening(minutes) || minutes < MORNING;

/** When someone last wrote in the evening card, and for which date. */
export interface Writing {
  date: DateKey;
  at: Instant;
}

const LONGEST_PAUSE = 60 * MINUTE;

/** The date that the evening card is open for, if any. Writing holds it past midnight. */
export function eveningDate(
  clock: {now: Instant; today: DateKey; minutes: number},
  writing: Writing | null,
): DateKey | null {
  if (writing && Math.abs(clock.now - writing.at) < LONGEST_PAUSE) {
    return writing.date;
  }
  return isEvening(clock.minutes) ? clock.today : null;
}
