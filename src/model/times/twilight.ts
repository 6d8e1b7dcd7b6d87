import {curve, dayOfCommonYear, type Curve} from './seasons';

interface Night {
  /** Days since 1970. */
  day: number;
  lat: number;
  /** Minutes from sunset to sunrise. */
  length: number;
  /** Whether the sun sinks as far as fajr's angle. */
  getsDark: boolean;
}

/** The most minutes from fajr to sunrise, and from sunset to isha. */
export type TwilightLimit = (
  night: Night,
) => {dawn: number; dusk: number} | null;

export const shareOfNight =
  (dawn: number, dusk: number): TwilightLimit =>
  ({length}) => ({dawn: dawn * length, dusk: dusk * length});

export const tatarstanSummer: TwilightLimit = ({getsDark}) =>
  getsDark ? null : {dawn: 120, dusk: 90};

// From Khalid Shaukat's booklet "Fajr and Isha", section 11. Days count from midwinter.
const throughSeasons = (a: number, b: number, c: number, d: number): Curve =>
  curve([0, 91, 137, 183, 229, 275, 366], [a, b, c, d, c, b, a]);
const DAWN_GROWTH = throughSeasons(28.65, 19.44, 32.74, 48.1);
const DUSK_GROWTH = throughSeasons(25.6, 2.05, -9.21, 6.14);
const AT_EQUATOR = 75;
const FORMULA_LATITUDE = 55;
const MIDWINTER = {north: 354, south: 171};

/** The Moonsighting Committee's twilight by season; from 55°, a seventh of the night at most. */
export const moonsighting: TwilightLimit = ({day, lat, length}) => {
  const midwinter = lat < 0 ? MIDWINTER.south : MIDWINTER.north;
  const season = (dayOfCommonYear(day) - midwinter + 365) % 365;
  const reach = Math.abs(lat) / FORMULA_LATITUDE;
  const most = reach < 1 ? Infinity : length / 7;
  return {
    dawn: Math.min(AT_EQUATOR + reach * DAWN_GROWTH(season), most),
    dusk: Math.min(AT_EQUATOR + reach * DUSK_GROWTH(season), most),
  };
};
