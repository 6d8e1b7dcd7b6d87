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

export interface Gap {
  day: DayTimes;
  names: TimeName[];
}

/** The first of these days on which each time is missing. Fajr often goes some days before isha. */
export function firstGaps(days: DayTimes[]): Gap[] {
  const seen: TimeName[] = [];
  return days.flatMap(day => {
    const names = missingFrom(day).filter(name => !seen.includes(name));
    seen.push(...names);
    return names.length > 0 ? {day, names} : [];
  });
}

function inTurn(days: DayTimes[]): [Prayer, DayTimes][] {
  const turns: [Prayer, DayTimes][] = [];
  days.forEach((day, i) => {
    for (const prayer of PRAYERS) {
      // On a very short night, a mosque's minutes can put fajr before the last isha.
      const overtakes =
        prayer === 'fajr' &&
        (day.times.fajr ?? Infinity) < (days[i - 1]?.times.isha ?? 0);
      turns.splice(turns.length - (overtakes ? 1 : 0), 0, [prayer, day]);
    }
  });
  return turns;
}

/** Where `now` stands among the prayers. Pass yesterday and tomorrow as well as today. */
export function prayerNow(days: DayTimes[], now: Instant): PrayerNow | null {
  let begun: DatedPrayer | undefined;
  let due: DatedPrayer[] = [];
  let fajrEnds: Instant | null = null;
  for (const [prayer, {date, times}] of inTurn(days)) {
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
  return null;
}

/** The prayers that a page leads with: those due, a fajr that has yet to end, or else the next. */
export function leadingPrayers({
  begun,
  due,
  next,
  fajrEnds,
}: PrayerNow): DatedPrayer[] {
  return due.length > 0 ? due : [fajrEnds && begun ? begun : next];
}
