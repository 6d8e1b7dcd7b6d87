import {DAY, MINUTE, dayNumber, type DateKey, type Instant} from './dates';

export interface WallClock {
  date: DateKey;
  /** Minutes after midnight. */
  minutes: number;
}

// Old phones know these zones only by their former names.
const FORMER_NAMES: Record<string, string> = {
  'Africa/Asmara': 'Africa/Asmera',
  'America/Nuuk': 'America/Godthab',
  'Asia/Ho_Chi_Minh': 'Asia/Saigon',
  'Asia/Kathmandu': 'Asia/Katmandu',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Atlantic/Faroe': 'Atlantic/Faeroe',
  'Europe/Kyiv': 'Europe/Kiev',
};

const formatters = new Map<string, Intl.DateTimeFormat>();

function makeFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  } catch (error) {
    if (FORMER_NAMES[timeZone]) {
      return makeFormatter(FORMER_NAMES[timeZone]);
    }
    throw error;
  }
}

function formatterFor(zone: string): Intl.DateTimeFormat {
  const formatter = formatters.get(zone) ?? makeFormatter(zone);
  formatters.set(zone, formatter);
  return formatter;
}

export function isKnownZone(zone: string): boolean {
  try {
    formatterFor(zone);
    return true;
  } catch {
    return false;
  }
}

/** Reads `format`'s text, since Hermes has `formatToParts` wrong on iOS. */
export function wallClock(instant: Instant, zone: string): WallClock {
  const [month, day, year, hour, minute] = formatterFor(zone)
    .format(instant)
    .split(/\D+/);
  return {
    date: `${year}-${month}-${day}`,
    minutes: Number(hour) * 60 + Number(minute),
  };
}

const asUtc = ({date, minutes}: WallClock): Instant =>
  dayNumber(date) * DAY + minutes * MINUTE;

/** How far the zone's clock is ahead of UTC, in milliseconds. */
export const offsetAt = (instant: Instant, zone: string): number =>
  asUtc(wallClock(instant, zone)) - Math.floor(instant / MINUTE) * MINUTE;

/**
 * When the zone's clock shows this. A time that a clock change repeats gives its first
 * showing, and one that it skips gives the moment as far after the change.
 */
export function instantAt(clock: WallClock, zone: string): Instant {
  const shown = asUtc(clock);
  const candidates = [shown - DAY, shown + DAY].map(
    near => shown - offsetAt(near, zone),
  );
  return (
    candidates.find(instant => asUtc(wallClock(instant, zone)) === shown) ??
    candidates[0]
  );
}
