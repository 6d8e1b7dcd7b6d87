import {fromDayNumber} from '../model/dates';
import {
  byPrayer,
  type Method,
  type Place,
  type TimeSettings,
} from '../model/prayers';
import type {TimeChoices} from '../model/profile';
import {methodsAt, printedAsr} from '../model/times';
import {RAMADAN, hijriOf} from './hijri';
import {corrected, siteOf} from './sites';

export {isChecked, printedAsr} from '../model/times';

const NO_MINUTES = byPrayer(() => 0);
const SHORTEST_MONTH = 29;

// Days are asked for in runs, and `hijriOf` walks its table from the start each time.
let lastMonth = {first: Infinity, isRamadan: false};

function isRamadan(day: number): boolean {
  if (day < lastMonth.first || day >= lastMonth.first + SHORTEST_MONTH) {
    const hijri = hijriOf(fromDayNumber(day));
    if (!hijri) {
      return false;
    }
    lastMonth = {
      first: day - hijri.day + 1,
      isRamadan: hijri.month === RAMADAN,
    };
  }
  return lastMonth.isRamadan;
}

/** The city's default, then any others that its mosques follow. */
export const methodsInUse = (place: Place): Method[] =>
  methodsAt(place, siteOf(place.id).area);

export function timeSettingsFor(
  place: Place,
  choices: TimeChoices = {},
): TimeSettings {
  const {id, country, lat, lng, tz} = corrected(place);
  const method = choices.method ?? methodsInUse(place)[0];
  return {
    country,
    lat,
    lng,
    tz,
    ...siteOf(id),
    method,
    asr: choices.asr ?? printedAsr(method),
    minutes: choices.minutes ?? NO_MINUTES,
    estimateMissing: choices.estimateMissing ?? false,
    isRamadan,
  };
}
