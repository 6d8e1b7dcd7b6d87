import {
  DAY_MINUTES,
  hourAngleCosine,
  isReached,
  minutesFromNoon,
  type Observer,
} from './sky';
import {sunAt, type SunKind} from './sun';

export const MORNING = -1;
export const EVENING = 1;

const MAX_PASSES = 8;
/** Minutes. A pass that moves a time by less leaves an error of under a second. */
const SETTLED = 0.2;

/** The sun's way across one day's sky. Times are minutes after 0h UT. */
export interface SunPath {
  noon: number;
  /** Radians. */
  noonDeclination: number;
  /** When the sun passes an altitude; null if it never does. */
  crossing: (
    target: number,
    side: typeof MORNING | typeof EVENING,
  ) => number | null;
}

/** The sun held all day where it stood at 0h UT. */
export function dailySun(
  observer: Observer,
  day: number,
  kind: SunKind,
): SunPath {
  const {declination, equationOfTime} = sunAt(day, kind);
  const noon = observer.meanNoon - equationOfTime;
  return {
    noon,
    noonDeclination: declination,
    crossing(target, side) {
      const cosine = hourAngleCosine(observer, declination, target);
      return isReached(cosine) ? noon + side * minutesFromNoon(cosine) : null;
    },
  };
}

/** The apparent sun at each event's own moment. */
export function movingSun(observer: Observer, day: number): SunPath {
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
  const noon = meanNoon - sun.equationOfTime;
  return {
    noon,
    noonDeclination:
      sun.declination - (slope * sun.equationOfTime) / DAY_MINUTES,
    crossing(target, side) {
      let time = noon;
      let cosine = NaN;
      for (let pass = 0; pass < MAX_PASSES; pass++) {
        const part = (time - meanNoon) / DAY_MINUTES;
        const declination = sun.declination + part * (slope + part * bend);
        cosine = hourAngleCosine(observer, declination, target);
        const previous = time;
        time = noon - part * drift + side * minutesFromNoon(cosine);
        if (Math.abs(time - previous) < SETTLED) {
          break;
        }
      }
      return isReached(cosine) ? time : null;
    },
  };
}
