import {
  DAY,
  MINUTE,
  dayNumber,
  fromDayNumber,
  timeOf,
  type DateKey,
  type Instant,
} from './dates';
import {isPhoneBehind} from './zoneAge';
import {formatterFor, phoneOffset} from './zonePhone';
import {TABLE, tableOffset} from './zoneTable';

export interface WallClock {
  date: DateKey;
  /** Minutes after midnight. */
  minutes: number;
}

/** A bare offset is `GMT+03:00` on Android, `GMT+0300` on iOS and `+03:00` in a browser. */
const BARE_OFFSET = /^(?:GMT|UTC)?([+-])([01]?\d|2[0-3])(?::?([0-5]\d))?$/;

function bareOffset(zone: string): number | undefined {
  const parts = BARE_OFFSET.exec(zone);
  if (!parts) {
    return undefined;
  }
  const [, sign, hours, minutes = 0] = parts;
  const size = (Number(hours) * 60 + Number(minutes)) * MINUTE;
  return sign === '-' ? -size : size;
}

/** Whether the functions here accept the zone. They throw for any other. */
export const isKnownZone = (zone: string): boolean =>
  tableOffset(TABLE.from, zone) !== undefined ||
  BARE_OFFSET.test(zone) ||
  formatterFor(zone) !== null;

/** The zone that the system names or, if that name is unknown, one fixed at `offsetMinutes` ahead of UTC. */
export function usableZone(name: string, offsetMinutes: number): string {
  if (isKnownZone(name)) {
    return name;
  }
  const sign = offsetMinutes < 0 ? '-' : '+';
  return `GMT${sign}${timeOf(Math.round(Math.abs(offsetMinutes)))}`;
}

/**
 * How far the zone's clock is ahead of UTC, in milliseconds. The phone may be newer than the app,
 * so its answer stands unless it is shown to be behind.
 */
export function offsetAt(instant: Instant, zone: string): number {
  const ours = tableOffset(instant, zone);
  if (ours === undefined) {
    const offset = bareOffset(zone) ?? phoneOffset(instant, zone);
    if (offset === undefined) {
      throw new RangeError(`Unknown time zone: ${zone}`);
    }
    return offset;
  }
  const phones = phoneOffset(instant, zone) ?? ours;
  const isCovered = instant >= TABLE.from && instant < TABLE.until;
  return phones !== ours && isCovered && isPhoneBehind(zone) ? ours : phones;
}

export function wallClock(instant: Instant, zone: string): WallClock {
  const shown = instant + offsetAt(instant, zone);
  const day = Math.floor(shown / DAY);
  return {
    date: fromDayNumber(day),
    minutes: Math.floor((shown - day * DAY) / MINUTE),
  };
}

/**
 * When the zone's clock shows this. A time that a clock change repeats gives its first
 * showing, and one that it skips gives the moment as far after the change.
 */
export function instantAt(clock: WallClock, zone: string): Instant {
  const shown = dayNumber(clock.date) * DAY + clock.minutes * MINUTE;
  const candidates = [shown - DAY, shown + DAY].map(
    near => shown - offsetAt(near, zone),
  );
  return (
    candidates.find(instant => instant + offsetAt(instant, zone) === shown) ??
    candidates[0]
  );
}
