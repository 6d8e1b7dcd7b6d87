import type {TimeSettings} from '../prayers';
import {mwlTimes} from './mwl';
import type {Observer, SolarTimes} from './sky';

/** Nearer the poles, Diyanet's once-a-day sun can be out by more than maghrib's margin. */
const POLAR_LATITUDE = 65;

const moved = (time: number | null, minutes: number): number | null =>
  time === null ? null : time + minutes;

const notAfter = (time: number | null, limit: number | null): number | null =>
  time !== null && limit !== null && time > limit ? limit : time;

const notBefore = (time: number | null, limit: number | null): number | null =>
  time !== null && limit !== null && time < limit ? limit : time;

/**
 * Adds the user's minutes. They can use up a method's margin, but never bring dhuhr before noon
 * or maghrib before sunset, and where two times would cross they meet instead.
 */
export function adjust(
  times: SolarTimes,
  {adjustments: minutes, method, lat}: TimeSettings,
  observer: Observer,
  day: number,
): SolarTimes {
  let dhuhr = times.dhuhr + minutes.dhuhr;
  let maghrib = moved(times.maghrib, minutes.maghrib);
  if (
    minutes.dhuhr < 0 ||
    minutes.maghrib < 0 ||
    Math.abs(lat) > POLAR_LATITUDE
  ) {
    const sun = method === 'mwl' ? times : mwlTimes(observer, day);
    const sunset = sun.maghrib ?? times.maghrib;
    // An estimate may stand before a very late sunset, but is brought no further forward.
    const earliest = times.estimated?.includes('maghrib')
      ? notAfter(sunset, times.maghrib)
      : sunset;
    dhuhr = Math.max(dhuhr, sun.dhuhr);
    maghrib = notBefore(maghrib, earliest);
  }
  if (maghrib !== null && dhuhr > maghrib) {
    dhuhr = maghrib;
  }
  const asr = notAfter(
    notBefore(moved(times.asr, minutes.asr), dhuhr),
    maghrib,
  );
  const sunrise = notAfter(times.sunrise, dhuhr);
  return {
    fajr: notAfter(moved(times.fajr, minutes.fajr), sunrise ?? dhuhr),
    sunrise,
    dhuhr,
    asr,
    maghrib,
    isha: notBefore(moved(times.isha, minutes.isha), maghrib ?? asr ?? dhuhr),
  };
}
