import {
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

/** Diyanet's published margins (temkin), in minutes. */
const MARGINS = {sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7};

export interface DiyanetTimes extends SolarTimes {
  /** Tells a sun that never sets from one that never rises. */
  midnightSun: boolean;
}

/** Diyanet takes the sun once a day, at 0h UT. Anything finer moves away from its tables. */
export function diyanetTimes(
  observer: Observer,
  day: number,
  ishaAltitude: number = ISHA_ALTITUDE,
): DiyanetTimes {
  const {declination, equationOfTime} = sunAt(day, 'geometric');
  const noon = observer.meanNoon - equationOfTime;

  function span(target: number | null): number | null {
    const cosine =
      target === null ? NaN : hourAngleCosine(observer, declination, target);
    return isReached(cosine) ? minutesFromNoon(cosine) : null;
  }

  const dawn = span(FAJR_ALTITUDE);
  const daylight = span(HORIZON);
  const shadow = span(asrAltitude(observer, declination));
  const dusk = span(ishaAltitude);
  return {
    fajr: dawn === null ? null : noon - dawn,
    sunrise: daylight === null ? null : noon - daylight + MARGINS.sunrise,
    dhuhr: noon + MARGINS.dhuhr,
    asr: shadow === null ? null : noon + shadow + MARGINS.asr,
    maghrib: daylight === null ? null : noon + daylight + MARGINS.maghrib,
    isha: dusk === null ? null : noon + dusk,
    midnightSun:
      daylight === null && hourAngleCosine(observer, declination, HORIZON) < 0,
  };
}
