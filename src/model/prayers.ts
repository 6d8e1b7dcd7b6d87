import type {DateKey, Instant} from './dates';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const TIME_NAMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'maghrib',
  'isha',
] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const QADA_PRAYERS = [...PRAYERS, 'witr'] as const;
export type QadaPrayer = (typeof QADA_PRAYERS)[number];

export const METHODS = ['diyanet', 'mwl'] as const;
export type Method = (typeof METHODS)[number];

export const MAX_ADJUSTMENT = 30;

export interface City {
  id: string;
  name: string;
  /** Empty where the list knows none. */
  region: string;
  /** ISO 3166 code. */
  country: string;
  countryName: string;
  lat: number;
  lng: number;
  tz: string;
}

/** Everything that a day's times depend on. */
export interface TimeSettings {
  lat: number;
  lng: number;
  tz: string;
  country: string;
  method: Method;
  europeCalendar: boolean;
  hanafiAsr: boolean;
  /** Minutes added to each prayer, to match a mosque. */
  adjustments: Record<Prayer, number>;
}

export interface DayTimes {
  /** The city's date at solar noon. */
  date: DateKey;
  /** Whole minutes; null where the sun never reaches the angle. */
  times: Record<TimeName, Instant | null>;
  /** The times that Diyanet's northern rules estimate, instead of taking them from the sun. */
  estimated: TimeName[];
}

export const byPrayer = <T>(
  valueOf: (prayer: Prayer) => T,
): Record<Prayer, T> =>
  Object.fromEntries(
    PRAYERS.map(prayer => [prayer, valueOf(prayer)]),
  ) as Record<Prayer, T>;
