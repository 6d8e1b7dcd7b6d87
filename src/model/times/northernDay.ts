import type {TimeName} from '../prayers';
import type {SolarTimes} from './sky';

// Day and night each last five hours or more.
const SHORTEST_HALF_DAY = 150;
const LONGEST_HALF_DAY = 570;

export interface NorthernDay extends SolarTimes {
  sunrise: number;
  asr: number;
  maghrib: number;
}

const withinLimits = (halfDay: number): number =>
  Math.min(Math.max(halfDay, SHORTEST_HALF_DAY), LONGEST_HALF_DAY);

/** A day of Diyanet's northern calendar, before any estimate of fajr and isha. */
export function northernDay(sun: SolarTimes): NorthernDay {
  const {fajr, dhuhr, isha, sky} = sun;
  const polar = sky === 'midnightSun' ? Infinity : 0;
  const morning = sun.sunrise === null ? polar : dhuhr - sun.sunrise;
  const evening = sun.maghrib === null ? polar : sun.maghrib - dhuhr;
  const keptMorning = withinLimits(morning);
  const keptEvening = withinLimits(evening);
  const asr = sun.asr !== null && sun.asr > dhuhr ? sun.asr : dhuhr;

  const estimated: TimeName[] = [];
  if (keptMorning !== morning) {
    estimated.push('sunrise');
  }
  if (asr !== sun.asr) {
    estimated.push('asr');
  }
  if (keptEvening !== evening) {
    estimated.push('maghrib');
  }
  return {
    fajr,
    sunrise: dhuhr - keptMorning,
    dhuhr,
    asr,
    maghrib: dhuhr + keptEvening,
    isha,
    estimated,
    sky,
  };
}
