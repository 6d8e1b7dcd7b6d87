import type {TimeSettings} from '../prayers';
import {
  LEVEL_HORIZON,
  altitude,
  moved,
  type Observer,
  type SolarTimes,
} from './sky';
import {EVENING, movingSun} from './sunPath';

/** Nearer the poles, a once-a-day sun can be out by more than maghrib's margin. */
const HIGH_LATITUDE = 60;
const SUNSET = altitude(-LEVEL_HORIZON);

const notAfter = (time: number | null, limit: number | null): number | null =>
  time !== null && limit !== null && time > limit ? limit : time;

const notBefore = (time: number | null, limit: number | null): number | null =>
  time !== null && limit !== null && time < limit ? limit : time;

/** Otherwise dhuhr and maghrib come from the city's own sun, and need no second look at it. */
const mayBeEarly = ({minutes, lat, area}: TimeSettings): boolean =>
  minutes.dhuhr < 0 ||
  minutes.maghrib < 0 ||
  Math.abs(lat) > HIGH_LATITUDE ||
  area !== null;

/**
 * Adds the user's minutes. They can use up a method's margin, but never bring dhuhr before noon
 * or maghrib before sunset, and where two times would cross they meet instead.
 */
export function adjust(
  times: SolarTimes,
  settings: TimeSettings,
  observer: Observer,
  day: number,
): SolarTimes {
  const {minutes} = settings;
  let dhuhr = times.dhuhr + minutes.dhuhr;
  let maghrib = moved(times.maghrib, minutes.maghrib);
  if (mayBeEarly(settings)) {
    const sun = movingSun(observer, day);
    const sunset = sun.crossing(SUNSET, EVENING) ?? times.maghrib;
    // An estimate may stand before a very late sunset, but is brought no further forward.
    const earliest = times.estimated.includes('maghrib')
      ? notAfter(sunset, times.maghrib)
      : sunset;
    dhuhr = Math.max(dhuhr, sun.noon);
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
    estimated: times.estimated,
    sky: times.sky,
  };
}
