import {
  HOUR,
  MINUTE,
  addDays,
  minutesOf,
  type DateKey,
  type Instant,
  type Moment,
} from './dates';
import type {DayTimes} from './prayers';
import type {WallClock} from './zone';

const EVENING = minutesOf('18:00');
const EVENING_ENDS = minutesOf('04:00');
// Stands for the end of the night where there is no city, or no dawn and no sunrise.
const MORNING = minutesOf('06:00');

/** After so long away, a tab opens at its top and on today. */
export const LONG_ABSENCE = HOUR;

export const isEvening = (minutes: number): boolean => minutes >= EVENING;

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

const LONGEST_PAUSE = 15 * MINUTE;

/** The date on which the present evening began, if it is evening. Writing holds it past its end. */
export function eveningDate(
  clock: Moment & {minutes: number},
  writing: Writing | null,
): DateKey | null {
  if (writing && Math.abs(clock.now - writing.at) < LONGEST_PAUSE) {
    return writing.date;
  }
  if (clock.minutes < EVENING_ENDS) {
    return addDays(clock.today, -1);
  }
  return isEvening(clock.minutes) ? clock.today : null;
}
