import {
  DAY_MINUTES,
  FAJR_ALTITUDE,
  HORIZON,
  ISHA_ALTITUDE,
  asrAltitude,
  hourAngleCosine,
  isReached,
  minutesFromNoon,
  type Observer,
  type SolarTimes,
} from './sky';
import {sunAt} from './sun';

const MORNING = -1;
const EVENING = 1;
const MAX_PASSES = 8;
/** Minutes. A pass that moves a time by less leaves an error of under a second. */
const SETTLED = 0.2;

/** Each event from the apparent sun at that event's own moment, with no margins. */
export function mwlTimes(observer: Observer, day: number): SolarTimes {
  const {meanNoon} = observer;
  // The sun moves so smoothly that a parabola through three samples stands in for it all day.
  const middle = day + meanNoon / DAY_MINUTES;
  const before = sunAt(middle - 0.5, 'apparent');
  const sun = sunAt(middle, 'apparent');
  const after = sunAt(middle + 0.5, 'apparent');
  const slope = after.declination - before.declination;
  const bend =
    2 * (after.declination + before.declination - 2 * sun.declination);
  const drift = after.equationOfTime - before.equationOfTime;
  const dhuhr = meanNoon - sun.equationOfTime;

  function crossing(target: number, side: number): number | null {
    let time = dhuhr;
    let cosine = NaN;
    for (let pass = 0; pass < MAX_PASSES; pass++) {
      const part = (time - meanNoon) / DAY_MINUTES;
      const declination = sun.declination + part * (slope + part * bend);
      cosine = hourAngleCosine(observer, declination, target);
      const previous = time;
      time = dhuhr - part * drift + side * minutesFromNoon(cosine);
      if (Math.abs(time - previous) < SETTLED) {
        break;
      }
    }
    return isReached(cosine) ? time : null;
  }

  const asr = asrAltitude(
    observer,
    sun.declination - (slope * sun.equationOfTime) / DAY_MINUTES,
  );
  return {
    fajr: crossing(FAJR_ALTITUDE, MORNING),
    sunrise: crossing(HORIZON, MORNING),
    dhuhr,
    asr: asr === null ? null : crossing(asr, EVENING),
    maghrib: crossing(HORIZON, EVENING),
    isha: crossing(ISHA_ALTITUDE, EVENING),
  };
}
