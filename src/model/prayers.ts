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

/** The timetables that times can follow. Profiles store these names. */
export const METHODS = [
  'diyanet',
  'mwl',
  'algeria',
  'bangladesh',
  'brunei',
  'diyanetEurope',
  'egypt',
  'emirates',
  'france',
  'indonesia',
  'iran',
  'iraq',
  'jordan',
  'karachi',
  'kazakhstan',
  'kuwait',
  'london',
  'malaysia',
  'maldives',
  'moonsighting',
  'morocco',
  'northAmerica',
  'oman',
  'qatar',
  'russia',
  'russiaCentral',
  'singapore',
  'sriLanka',
  'syria',
  'tatarstan',
  'tunisia',
  'ummAlQura',
  'uzbekistan',
  'wifaqulUlama',
  'yemen',
] as const;
export type Method = (typeof METHODS)[number];

export const ASR_SCHOOLS = ['standard', 'hanafi'] as const;
export type AsrSchool = (typeof ASR_SCHOOLS)[number];

export const MAX_ADJUSTMENT = 30;

export interface Place {
  /** GeoNames' id. */
  id: string;
  /** ISO 3166 code. */
  country: string;
  lat: number;
  lng: number;
  tz: string;
}

export interface City extends Place {
  name: string;
  /** Empty where the list knows none. */
  region: string;
  countryName: string;
}

/** What its country's timetable needs to know of a city beyond its coordinates. */
export interface Site {
  /** Metres; 0 where no timetable asks. */
  height: number;
  /** The authority's zone that the city lies in. */
  area: string | null;
}

/** Everything that a day's times depend on. */
export interface TimeSettings extends Omit<Place, 'id'>, Site {
  method: Method;
  asr: AsrSchool;
  /** Added to each prayer, to match a mosque. */
  minutes: Record<Prayer, number>;
  estimateMissing: boolean;
  /** Takes days since 1970. */
  isRamadan: (day: number) => boolean;
}

/** The polar night includes its edge, where the sun shows but too low to cast a shadow for asr. */
export type Sky = 'usual' | 'lightNight' | 'midnightSun' | 'polarNight';

export interface DayTimes {
  /** The city's date at solar noon. */
  date: DateKey;
  /** Whole minutes; null where the sun never reaches the angle. */
  times: Record<TimeName, Instant | null>;
  /**
   * The end of suhoor, where that is not fajr: the timetable prints one before it, or a
   * mosque's minutes have put fajr after the timetable's dawn.
   */
  imsak: Instant | null;
  /** The times that a rule has put in place of an angle never reached. */
  estimated: TimeName[];
  /** Those of them that would be null without `estimateMissing`. */
  filled: TimeName[];
  /** Isha is later because it is Ramadan. */
  ramadanIsha: boolean;
  /** Why a time is absent, or would be without an estimate. */
  sky: Sky;
}

export const byPrayer = <T>(
  valueOf: (prayer: Prayer) => T,
): Record<Prayer, T> =>
  Object.fromEntries(
    PRAYERS.map(prayer => [prayer, valueOf(prayer)]),
  ) as Record<Prayer, T>;
