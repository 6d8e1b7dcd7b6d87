import fc from 'fast-check';
import {DAY, HOUR, MINUTE, addDays, minutesOf, timeOf} from '../dates';
import {
  MAX_ADJUSTMENT,
  METHODS,
  PRAYERS,
  TIME_NAMES,
  byPrayer,
} from '../prayers';
import {instantAt, wallClock} from '../zone';
import {defaultMethod, europeCalendarFit, nextPrayer, timesFor} from '.';

const NONE = byPrayer(() => 0);
const place = (country, lat, lng, tz) => ({
  country,
  lat,
  lng,
  tz,
  method: 'mwl',
  europeCalendar: false,
  hanafiAsr: false,
  adjustments: NONE,
});
const BERLIN = place('DE', 52.5137, 13.394, 'Europe/Berlin');
const BRADFORD = place('GB', 53.796, -1.759, 'Europe/London');
const ISTANBUL = place('TR', 41.006, 28.976, 'Europe/Istanbul');
const MARSEILLE = place('FR', 43.297, 5.381, 'Europe/Paris');
const REYKJAVIK = place('IS', 64.147, -21.943, 'Atlantic/Reykjavik');
const TROMSO = place('NO', 69.649, 18.955, 'Europe/Oslo');
const LONGYEARBYEN = place('SJ', 78.223, 15.627, 'Arctic/Longyearbyen');
const CAIRO = place('EG', 30.063, 31.25, 'Africa/Cairo');
const APIA = place('WS', -13.833, -171.767, 'Pacific/Apia');
const KIRITIMATI = place('KI', 1.872, -157.428, 'Pacific/Kiritimati');
const SUVA = place('FJ', -18.142, 178.442, 'Pacific/Fiji');
const PAGO_PAGO = place('AS', -14.278, -170.703, 'Pacific/Pago_Pago');
const KASHGAR = place('CN', 39.47, 75.99, 'Asia/Shanghai');

const diyanet = settings => ({...settings, method: 'diyanet'});
const europe = settings => ({...diyanet(settings), europeCalendar: true});
const moved = (settings, minutes) => ({
  ...settings,
  adjustments: {...NONE, ...minutes},
});

const dayOf = (settings, date) => timesFor(settings, date, 1)[0];
const yearOf = settings => timesFor(settings, '2027-01-01', 365);
const clock = (at, {tz}) =>
  at === null ? null : timeOf(wallClock(at, tz).minutes);
const shown = (settings, date, name) =>
  clock(dayOf(settings, date).times[name], settings);
const row = (settings, date) =>
  TIME_NAMES.map(name => shown(settings, date, name)).join(' ');

function nextAt(settings, date, time) {
  const now = instantAt({date, minutes: minutesOf(time)}, settings.tz);
  const next = nextPrayer(timesFor(settings, addDays(date, -1), 3), now);
  return {...next, clock: clock(next.at, settings), wait: next.at - now};
}

describe('cases', () => {
  test('No twilight: fajr and isha are absent in a Berlin summer', () => {
    const {times, estimated} = dayOf(BERLIN, '2027-06-21');
    expect([times.fajr, times.isha]).toEqual([null, null]);
    expect(estimated).toEqual([]);
    expect(nextAt(BERLIN, '2027-06-21', '22:00')).toMatchObject({
      prayer: 'dhuhr',
      date: '2027-06-22',
    });
  });

  test('Diyanet abroad: its European calendar estimates fajr and isha, and says so', () => {
    expect(row(europe(BERLIN), '2027-06-21')).toBe(
      '03:15 04:36 13:13 17:37 21:40 22:52',
    );
    expect(dayOf(europe(BERLIN), '2027-06-21').estimated).toEqual([
      'fajr',
      'isha',
    ]);
    expect(dayOf(europe(BERLIN), '2027-01-15').estimated).toEqual([]);
  });

  test('Margins: maghrib is later on diyanet, as in its published table', () => {
    expect(shown(BERLIN, '2027-01-15', 'maghrib')).toBe('16:22');
    expect(shown(diyanet(BERLIN), '2027-01-15', 'maghrib')).toBe('16:28');
  });

  test('Clock change: times worked out a week before follow the new clock', () => {
    const days = timesFor(BERLIN, '2027-03-20', 30);
    expect(clock(days[7].times.dhuhr, BERLIN)).toBe('12:12');
    expect(clock(days[8].times.dhuhr, BERLIN)).toBe('13:12');
    expect(nextAt(BERLIN, '2027-03-28', '01:30')).toMatchObject({
      prayer: 'fajr',
      wait: 2 * HOUR + 22 * MINUTE,
    });
  });

  test("Isha after midnight: the next prayer is yesterday's", () => {
    expect(nextAt(BERLIN, '2027-05-21', '00:10')).toMatchObject({
      prayer: 'isha',
      date: '2027-05-20',
      clock: '00:28',
    });
  });

  test("After isha: the next prayer is tomorrow's fajr", () => {
    expect(nextAt(BRADFORD, '2027-01-15', '22:00')).toMatchObject({
      prayer: 'fajr',
      date: '2027-01-16',
      clock: '06:08',
    });
  });

  test('Asr schools: Hanafi asr is later', () => {
    expect(shown(BRADFORD, '2027-06-21', 'asr')).toBe('17:37');
    expect(shown({...BRADFORD, hanafiAsr: true}, '2027-06-21', 'asr')).toBe(
      '18:52',
    );
  });
});

describe('edges', () => {
  test('sunrise is never the next prayer, nor is one that begins this instant', () => {
    const days = timesFor(BERLIN, '2027-01-15', 1);
    expect(nextPrayer(days, days[0].times.fajr).prayer).toBe('dhuhr');
    expect(nextPrayer(days, days[0].times.isha)).toBeNull();
  });

  test('a row belongs to the local date of its noon, on both sides of the date line', () => {
    for (const city of [APIA, KIRITIMATI, SUVA, PAGO_PAGO, KASHGAR]) {
      for (const {date, times} of timesFor(city, '2027-12-30', 4)) {
        expect(wallClock(times.dhuhr, city.tz).date).toBe(date);
      }
    }
  });

  test('maghrib can fall on the next date', () => {
    const {maghrib} = dayOf(REYKJAVIK, '2027-06-21').times;
    expect(wallClock(maghrib, REYKJAVIK.tz).date).toBe('2027-06-22');
  });

  test('the polar night has no sunrise, asr or maghrib', () => {
    for (const settings of [TROMSO, diyanet(TROMSO)]) {
      const {times} = dayOf(settings, '2027-12-21');
      expect(TIME_NAMES.filter(name => times[name] === null)).toEqual([
        'sunrise',
        'asr',
        'maghrib',
      ]);
    }
  });

  test('a zone that the phone lacks does not throw', () => {
    expect(yearOf({...BERLIN, tz: 'Mars/Olympus'})).toEqual(yearOf(BERLIN));
  });

  test('diyanet is the default in Turkey only', () => {
    expect(['TR', 'DE'].map(defaultMethod)).toEqual(['diyanet', 'mwl']);
  });
});

describe("Diyanet's calendar for Europe", () => {
  test.each([
    ['Berlin', 'checked', BERLIN],
    ['Marseille', 'checked', MARSEILLE],
    ['Gällivare', 'checked', {country: 'SE', lat: 67.134, lng: 20.653}],
    ['Kiruna', 'unchecked', {country: 'SE', lat: 67.856, lng: 20.225}],
    ['Bradford', 'unchecked', BRADFORD],
    ['Athens', 'unchecked', {country: 'GR', lat: 37.984, lng: 23.728}],
    ['Montreal', 'unchecked', {country: 'CA', lat: 45.509, lng: -73.588}],
    ['Toronto', 'none', {country: 'CA', lat: 43.7, lng: -79.416}],
    ['Vladivostok', 'none', {country: 'RU', lat: 43.106, lng: 131.874}],
    ['Las Palmas', 'none', {country: 'ES', lat: 28.1, lng: -15.413}],
    ['Ushuaia', 'none', {country: 'AR', lat: -54.8, lng: -68.3}],
    ['Istanbul', 'none', ISTANBUL],
  ])('its fit for %s is %s', (_, fit, city) => {
    expect(europeCalendarFit(city)).toBe(fit);
  });

  test('it changes nothing where it does not apply, or on mwl', () => {
    for (const settings of [diyanet(ISTANBUL), diyanet(CAIRO), BERLIN]) {
      expect(yearOf({...settings, europeCalendar: true})).toEqual(
        yearOf(settings),
      );
    }
  });

  test('in the south it only brings isha forward', () => {
    const plain = dayOf(diyanet(MARSEILLE), '2027-06-21');
    const {times, estimated} = dayOf(europe(MARSEILLE), '2027-06-21');
    expect(times.isha).toBeLessThan(plain.times.isha);
    expect({...times, isha: 0}).toEqual({...plain.times, isha: 0});
    expect(estimated).toEqual([]);
  });

  test('day and night each last five hours where the sun does not rise or set', () => {
    const hours = ({times}) =>
      Math.round((times.maghrib - times.sunrise) / HOUR);
    const winter = dayOf(europe(TROMSO), '2027-12-21');
    expect(hours(winter)).toBe(5);
    expect(winter.times.asr).toBe(winter.times.dhuhr);
    expect(winter.estimated).toEqual(['sunrise', 'asr', 'maghrib']);
    expect(hours(dayOf(europe(TROMSO), '2027-06-21'))).toBe(19);
  });

  test('fajr and isha exist all year and never jump', () => {
    for (const city of [BERLIN, BRADFORD, REYKJAVIK, TROMSO]) {
      const days = yearOf(europe(city));
      for (const name of ['fajr', 'isha']) {
        const steps = days
          .slice(1)
          .map(({times}, i) => times[name] - days[i].times[name] - DAY);
        expect(Math.max(...steps.map(Math.abs))).toBeLessThan(8 * MINUTE);
      }
    }
  });
});

describe('adjustments', () => {
  test('each prayer moves by its own minutes, and sunrise stays', () => {
    const minutes = {fajr: -30, dhuhr: 4, asr: -2, maghrib: 30, isha: 9};
    const before = dayOf(ISTANBUL, '2027-03-01').times;
    const after = dayOf(moved(ISTANBUL, minutes), '2027-03-01').times;
    for (const name of TIME_NAMES) {
      expect((after[name] - before[name]) / MINUTE).toBe(minutes[name] ?? 0);
    }
  });

  test("they can use up Diyanet's margins and no more", () => {
    const early = {dhuhr: -30, maghrib: -30};
    const {dhuhr, maghrib} = dayOf(BERLIN, '2027-01-15').times;
    for (const settings of [BERLIN, diyanet(BERLIN)]) {
      expect(dayOf(moved(settings, early), '2027-01-15').times).toMatchObject({
        dhuhr,
        maghrib,
      });
    }
    expect(
      shown(moved(diyanet(BERLIN), {maghrib: -3}), '2027-01-15', 'maghrib'),
    ).toBe('16:25');
  });

  test('an estimated maghrib before sunset goes no earlier', () => {
    const settings = europe(REYKJAVIK);
    expect(
      shown(moved(settings, {maghrib: -30}), '2027-06-21', 'maghrib'),
    ).toBe(shown(settings, '2027-06-21', 'maghrib'));
  });

  test("diyanet's own maghrib is not before sunset in the Arctic", () => {
    const sun = yearOf(LONGYEARBYEN);
    const early = yearOf(diyanet(LONGYEARBYEN)).filter(
      ({times}, i) => times.maghrib && times.maghrib < sun[i].times.maghrib,
    );
    expect(early).toEqual([]);
  });
});

describe('at any place, on any date, with any options', () => {
  const degrees = (min, max) =>
    fc.integer({min: min * 1000, max: max * 1000}).map(n => n / 1000);
  const minutes = fc.integer({min: -MAX_ADJUSTMENT, max: MAX_ADJUSTMENT});
  const anySettings = fc.record({
    lat: fc.oneof(degrees(-90, 90), degrees(44, 80)),
    lng: degrees(-180, 180),
    tz: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
    country: fc.constantFrom('TR', 'SE', 'GB', 'CA', 'ID'),
    method: fc.constantFrom(...METHODS),
    europeCalendar: fc.boolean(),
    hanafiAsr: fc.boolean(),
    adjustments: fc.oneof(
      fc.constant(NONE),
      fc.record(byPrayer(() => minutes)),
    ),
  });
  const anyDate = fc.nat(50 * 365).map(n => addDays('2020-01-01', n));
  const always = (check, ...more) =>
    fc.assert(fc.property(anySettings, anyDate, ...more, check), {
      numRuns: 1000,
    });

  test('the times that exist are whole minutes, in order', () => {
    always((settings, date) => {
      const {times, estimated} = dayOf(settings, date);
      const present = TIME_NAMES.map(name => times[name]).filter(
        at => at !== null,
      );
      expect(times.dhuhr).not.toBeNull();
      expect(present.every(at => at % MINUTE === 0)).toBe(true);
      expect(present).toEqual([...present].sort((a, b) => a - b));
      expect(estimated.map(name => times[name])).not.toContain(null);
    });
  });

  test('the next prayer is always ahead, and none comes before it', () => {
    always((settings, date, minute) => {
      const now = instantAt({date, minutes: minute}, settings.tz);
      // Four days, since a random zone can put noon on either side of midnight.
      const days = timesFor(settings, addDays(date, -1), 4);
      const ahead = days
        .flatMap(({times}) => PRAYERS.map(prayer => times[prayer]))
        .filter(at => at > now);
      const {at} = nextPrayer(days, now);
      expect(at).toBe(Math.min(...ahead));
      expect(at - now).toBeGreaterThan(0);
      expect(at - now).toBeLessThan(DAY + 2 * MINUTE);
    }, fc.nat(1439));
  });

  test('dhuhr is never before noon, nor maghrib before sunset unless marked as an estimate', () => {
    always((settings, date) => {
      const {times, estimated} = dayOf(settings, date);
      const sun = dayOf(moved({...settings, method: 'mwl'}, {}), date).times;
      expect(times.dhuhr).toBeGreaterThanOrEqual(sun.dhuhr);
      if (times.maghrib && sun.maghrib && !estimated.includes('maghrib')) {
        expect(times.maghrib).toBeGreaterThanOrEqual(sun.maghrib);
      }
    });
  });

  test('a day is the same alone as in a longer run', () => {
    always((anywhere, date) => {
      const settings = {...anywhere, tz: 'UTC', lng: anywhere.lng * 0.9};
      expect(timesFor(settings, addDays(date, -20), 21)[20]).toEqual(
        dayOf(settings, date),
      );
    });
  });
});
