import type {Sky, TimeName} from '../prayers';
import type {Figures} from './row';
import {
  DAY_MINUTES,
  LEVEL_HORIZON,
  altitude,
  asrAltitude,
  hourAngleCosine,
  moved,
  type Calendar,
  type Observer,
} from './sky';
import {RADIAN} from './sun';
import {EVENING, MORNING, dailySun, movingSun} from './sunPath';

const NO_MINUTES = [0, 0, 0, 0, 0, 0];

function altitudesOf(figures: Figures, height: number) {
  const {fajr, isha, maghrib, dip = 0, twilightDip = 0} = figures;
  const root = Math.sqrt(height);
  return {
    dawn: altitude(-fajr - twilightDip * root),
    horizon: altitude(-(figures.horizon ?? LEVEL_HORIZON) - dip * root),
    maghrib: maghrib === undefined ? null : altitude(-maghrib),
    dusk:
      typeof isha === 'number' ? altitude(-isha - twilightDip * root) : null,
  };
}

/** Turns any timetable's figures into each day's six times. */
export function solver(
  figures: Figures,
  observer: Observer,
  height: number,
): Calendar {
  const {isha, minutes = NO_MINUTES, longestTwilight} = figures;
  const targets = altitudesOf(figures, height);
  const lat = observer.latitude / RADIAN;

  return day => {
    const {noon, noonDeclination, crossing} = figures.dailySun
      ? dailySun(observer, day, figures.dailySun)
      : movingSun(observer, day);
    const shadow = asrAltitude(observer, noonDeclination);
    const sunrise = crossing(targets.horizon, MORNING);
    const asr = shadow === null ? null : crossing(shadow, EVENING);
    const sunset = crossing(targets.horizon, EVENING);
    const maghrib = moved(
      targets.maghrib === null ? sunset : crossing(targets.maghrib, EVENING),
      minutes[4],
    );
    let dawn = crossing(targets.dawn, MORNING);
    let dusk = targets.dusk === null ? null : crossing(targets.dusk, EVENING);
    if (typeof isha !== 'number') {
      dusk = moved(maghrib, isha.minutesAfterMaghrib);
    }

    let sky: Sky = dawn === null || dusk === null ? 'lightNight' : 'usual';
    if (sunrise === null || asr === null || sunset === null) {
      const cosine = hourAngleCosine(
        observer,
        noonDeclination,
        targets.horizon,
      );
      sky = cosine < 0 ? 'midnightSun' : 'polarNight';
    }

    const estimated: TimeName[] = [];
    if (longestTwilight && sunrise !== null && sunset !== null) {
      const length = DAY_MINUTES - (sunset - sunrise);
      const getsDark = dawn !== null;
      const longest = longestTwilight({day, lat, length, getsDark});
      if (longest) {
        const latest = sunset + longest.dusk;
        if (!getsDark) {
          estimated.push('fajr');
        }
        if (dusk === null || (!getsDark && dusk > latest)) {
          estimated.push('isha');
        }
        dawn = Math.max(dawn ?? -Infinity, sunrise - longest.dawn);
        dusk = Math.min(dusk ?? Infinity, latest);
      }
    }

    return {
      fajr: moved(dawn, minutes[0]),
      sunrise: moved(sunrise, minutes[1]),
      dhuhr: noon + minutes[2],
      asr: moved(asr, minutes[3]),
      maghrib,
      isha: moved(dusk, minutes[5]),
      estimated,
      sky,
    };
  };
}
