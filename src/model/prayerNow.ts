import {HOUR, type DateKey, type Instant} from './dates';
import {
  PRAYERS,
  TIME_NAMES,
  type DayTimes,
  type Prayer,
  type TimeName,
} from './prayers';

export interface DatedPrayer {
  prayer: Prayer;
  /** The date that the prayer belongs to: yesterday's, for an isha after midnight. */
  date: DateKey;
}

export interface PrayerNow {
  /** The latest prayer whose time has come. */
  begun: DatedPrayer | undefined;
  /** Prayers with no time that are due before `next`. */
  due: DatedPrayer[];
  /** The first prayer with a time still to come. */
  next: DatedPrayer & {at: Instant};
  /** The coming sunrise, while it ends a fajr that has begun or is due. */
  fajrEnds: Instant | null;
}

/** With neither dawn nor sunrise, the night is taken to end this long before noon. */
const HALF_DAY = 6 * HOUR;

/** The times that the sun does not give on a day, whether or not an estimate stands in. */
export const missingFrom = ({times, filled}: DayTimes): TimeName[] =>
  TIME_NAMES.filter(name => times[name] === null || filled.includes(name));

/** Why a time is missing. At the edge of the polar night the sun does rise, but casts no shadow for asr. */
export const causeOfGap = (day: DayTimes): DayTimes['sky'] =>
  day.sky === 'polarNight' && !missingFrom(day).includes('sunrise')
    ? 'usual'
    : day.sky;

/** Where `now` stands among the prayers. Pass yesterday and tomorrow as well as today. */
export function prayerNow(days: DayTimes[], now: Instant): PrayerNow | null {
  let begun: DatedPrayer | undefined;
  let due: DatedPrayer[] = [];
  let fajrEnds: Instant | null = null;
  for (const {date, times} of days) {
    for (const prayer of PRAYERS) {
      const at = times[prayer];
      if (at === null) {
        due.push({prayer, date});
      } else if (at > now) {
        return {begun, due, next: {prayer, date, at}, fajrEnds};
      } else {
        [begun, due] = [{prayer, date}, []];
      }
      if (prayer === 'fajr') {
        if ((times.sunrise ?? (times.dhuhr ?? 0) - HALF_DAY) > now) {
          fajrEnds = times.sunrise;
        } else {
          [begun, due] = [{prayer, date}, []];
        }
      }
    }
  }
  return null;
}
