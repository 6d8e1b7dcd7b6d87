import type {AsrSchool, Sky, TimeName} from '../prayers';
import {RADIAN} from './sun';

/** Minutes after 0h UT of the solar day, unrounded; null where the event does not occur. */
export interface SolarTimes extends Record<TimeName, number | null> {
  dhuhr: number;
  /** Those that a rule has put in place of the sun's. */
  estimated: TimeName[];
  sky: Sky;
}

/** Takes days since 1970. */
export type Calendar = (day: number) => SolarTimes;

export const DAY_MINUTES = 1440;

/** The sine of an altitude in degrees, which is how the formulas take it. */
export const altitude = (degrees: number): number => Math.sin(degrees * RADIAN);

/** Degrees by which the sun's centre is below a level horizon as it rises and sets. */
export const LEVEL_HORIZON = 0.833;

export const moved = (time: number | null, minutes: number): number | null =>
  time === null ? null : time + minutes;

export interface Observer {
  /** Radians. */
  latitude: number;
  sinLatitude: number;
  cosLatitude: number;
  /** Minutes after 0h UT. */
  meanNoon: number;
  /** Heights by which a shadow has grown since noon when asr begins. */
  shadowFactor: number;
}

export function observerAt(lat: number, lng: number, asr: AsrSchool): Observer {
  const latitude = lat * RADIAN;
  return {
    latitude,
    sinLatitude: Math.sin(latitude),
    cosLatitude: Math.cos(latitude),
    meanNoon: DAY_MINUTES / 2 - 4 * lng,
    shadowFactor: asr === 'hanafi' ? 2 : 1,
  };
}

/** Over 1 where the sun stays below the altitude all day, under −1 where it stays above. */
export const hourAngleCosine = (
  observer: Observer,
  declination: number,
  target: number,
): number =>
  (target - observer.sinLatitude * Math.sin(declination)) /
  (observer.cosLatitude * Math.cos(declination));

export const isReached = (cosine: number): boolean =>
  cosine >= -1 && cosine <= 1;

/** An altitude that is never reached gives the moment when the sun comes closest. */
export const minutesFromNoon = (cosine: number): number =>
  (4 / RADIAN) * Math.acos(cosine > 1 ? 1 : cosine < -1 ? -1 : cosine);

/** Null where the noon sun is below the horizon and casts no shadow. */
export function asrAltitude(
  observer: Observer,
  declination: number,
): number | null {
  const zenithDistance = Math.abs(observer.latitude - declination);
  if (zenithDistance >= Math.PI / 2) {
    return null;
  }
  const shadow = observer.shadowFactor + Math.tan(zenithDistance);
  return 1 / Math.sqrt(1 + shadow * shadow);
}
