import fc from 'fast-check';
import {timeSettingsFor} from '../../src/content/timeSettings';
import {addDays, timeOf} from '../../src/model/dates';
import {
  ASR_SCHOOLS,
  MAX_ADJUSTMENT,
  METHODS,
  TIME_NAMES,
  byPrayer,
} from '../../src/model/prayers';
import {timesFor} from '../../src/model/times';
import {wallClock} from '../../src/model/zone';

const NONE = byPrayer(() => 0);
const place = (country, lat, lng, tz) =>
  timeSettingsFor({id: '', country, lat, lng, tz}, {method: 'mwl'});
export const BERLIN = place('DE', 52.5137, 13.394, 'Europe/Berlin');
export const BRADFORD = place('GB', 53.796, -1.759, 'Europe/London');
export const ISTANBUL = place('TR', 41.006, 28.976, 'Europe/Istanbul');
export const MARSEILLE = place('FR', 43.297, 5.381, 'Europe/Paris');
export const REYKJAVIK = place('IS', 64.147, -21.943, 'Atlantic/Reykjavik');
export const TROMSO = place('NO', 69.649, 18.955, 'Europe/Oslo');
export const LONGYEARBYEN = place('SJ', 78.223, 15.627, 'Arctic/Longyearbyen');
export const CAIRO = place('EG', 30.063, 31.25, 'Africa/Cairo');
export const APIA = place('WS', -13.833, -171.767, 'Pacific/Apia');
export const KIRITIMATI = place('KI', 1.872, -157.428, 'Pacific/Kiritimati');
export const SUVA = place('FJ', -18.142, 178.442, 'Pacific/Fiji');
export const PAGO_PAGO = place('AS', -14.278, -170.703, 'Pacific/Pago_Pago');
export const KASHGAR = place('CN', 39.47, 75.99, 'Asia/Shanghai');
export const MANCHESTER = place('GB', 53.481, -2.237, 'Europe/London');

export const diyanet = settings => ({...settings, method: 'diyanet'});
export const europe = settings => ({...settings, method: 'diyanetEurope'});
export const moved = (settings, minutes) => ({
  ...settings,
  minutes: {...NONE, ...minutes},
});

export const dayOf = (settings, date) => timesFor(settings, date, 1)[0];
export const yearOf = settings => timesFor(settings, '2027-01-01', 365);
export const clock = (at, {tz}) =>
  at === null ? null : timeOf(wallClock(at, tz).minutes);
export const shown = (settings, date, name) =>
  clock(dayOf(settings, date).times[name], settings);
export const row = (settings, date) =>
  TIME_NAMES.map(name => shown(settings, date, name)).join(' ');

const degrees = (min, max) =>
  fc.integer({min: min * 1000, max: max * 1000}).map(n => n / 1000);
const minutes = fc.integer({min: -MAX_ADJUSTMENT, max: MAX_ADJUSTMENT});
const anyZone = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const anySettings = method =>
  fc
    .record({
      lat: fc.oneof(degrees(-90, 90), degrees(44, 80)),
      lng: degrees(-180, 180),
      tz: anyZone,
      country: fc.constantFrom('TR', 'SE', 'GB', 'CA', 'ID'),
      height: fc.constantFrom(0, 1500),
      asr: fc.constantFrom(...ASR_SCHOOLS),
      minutes: fc.oneof(fc.constant(NONE), fc.record(byPrayer(() => minutes))),
      estimateMissing: fc.boolean(),
    })
    .map(settings => ({...BERLIN, ...settings, method}));
const anyDate = fc.nat(50 * 365).map(n => addDays('2020-01-01', n));

/** Holds at any place, on any date, with any options, on each method in turn. */
export function always(check, ...more) {
  const {seed} = fc.readConfigureGlobal();
  METHODS.forEach((method, i) =>
    fc.assert(fc.property(anySettings(method), anyDate, ...more, check), {
      numRuns: 50,
      seed: seed + i,
    }),
  );
}
