import {CalculationMethod, Coordinates, PrayerTimes} from 'adhan';
import {clock, dayOf, row, shown, yearOf} from '../../tests/support/times';
import {MINUTE} from '../model/dates';
import {METHODS, TIME_NAMES, byPrayer} from '../model/prayers';
import {nearestCity} from './cities';
import {hijriOf} from './hijri';
import {
  isChecked,
  methodsInUse,
  printedAsr,
  timeSettingsFor,
} from './timeSettings';

const AT = {
  Astana: [51.18, 71.446],
  Bandung: [-6.922, 107.607],
  Berlin: [52.524, 13.411],
  Casablanca: [33.588, -7.611],
  Croydon: [51.383, -0.1],
  Delhi: [28.652, 77.231],
  Dhaka: [23.71, 90.407],
  Doha: [25.285, 51.531],
  Glasgow: [55.865, -4.258],
  Istanbul: [41.014, 28.95],
  Jakarta: [-6.215, 106.845],
  Karachi: [24.861, 67.01],
  Kazan: [55.789, 49.122],
  Kiruna: [67.856, 20.225],
  KualaLumpur: [3.141, 101.687],
  Lagos: [6.454, 3.395],
  London: [51.509, -0.126],
  Madrid: [40.417, -3.703],
  Makkah: [21.427, 39.826],
  Manchester: [53.481, -2.237],
  Reykjavik: [64.135, -21.895],
  Sydney: [-33.868, 151.207],
  Tabuk: [28.4, 36.572],
  Tehran: [35.694, 51.422],
  Toronto: [43.7, -79.416],
  Watford: [51.655, -0.396],
};
const city = name => nearestCity(...AT[name]).city;
const picked = (name, choices) => timeSettingsFor(city(name), choices);
const minutes = some => ({...byPrayer(() => 0), ...some});

describe('cases', () => {
  test('Local fajr: Jakarta follows Kemenag', () => {
    expect(row(picked('Jakarta'), '2026-03-01')).toBe(
      '04:43 05:55 12:09 15:12 18:15 19:24',
    );
  });

  test('High ground: maghrib waits in Bandung', () => {
    expect(shown(picked('Bandung'), '2026-03-01', 'maghrib')).toBe('18:16');
  });

  test.each([
    ['2026-02-17', '19:56', false],
    ['2026-02-18', '20:27', true],
    ['2026-03-19', '20:45', true],
    ['2026-03-20', '20:15', false],
  ])("Ramadan's isha: Tabuk on %s has %s", (date, isha, ramadanIsha) => {
    expect(shown(picked('Tabuk'), date, 'isha')).toBe(isha);
    expect(dayOf(picked('Tabuk'), date).ramadanIsha).toBe(ramadanIsha);
  });

  test('Local asr: Karachi prints the Hanafi one, and a chosen school wins', () => {
    expect(shown(picked('Karachi'), '2026-10-15', 'asr')).toBe('16:28');
    expect(['karachi', 'diyanet'].map(printedAsr)).toEqual([
      'hanafi',
      'standard',
    ]);
    expect(picked('Karachi', {asr: 'standard'}).asr).toBe('standard');
    expect(picked('Karachi', {method: 'mwl', asr: null}).asr).toBe('standard');
  });

  test('A northern summer: London has fajr and isha, as estimates', () => {
    expect(row(picked('London'), '2026-06-15')).toMatch(/^02:39 .* 22:44$/);
    expect(dayOf(picked('London'), '2026-06-15')).toMatchObject({
      estimated: ['fajr', 'isha'],
      filled: [],
    });
    expect(dayOf(picked('London'), '2026-01-15').estimated).toEqual([]);
  });

  test("Old zone data: Casablanca's fajr is at 05:31 on GMT, whatever the phone's clock", () => {
    expect(
      clock(dayOf(picked('Casablanca'), '2026-11-15').times.fajr, {tz: 'UTC'}),
    ).toBe('05:31');
  });

  test.each([
    [
      'KualaLumpur',
      '2027-02-08',
      'mwl',
      'standard',
      {fajr: -8, maghrib: 2},
      '06:08 07:27 13:27 16:49 19:29 20:34',
    ],
    [
      'Bandung',
      '2027-03-01',
      'diyanetEurope',
      'hanafi',
      {},
      '04:45 05:48 12:07 16:23 18:16 19:15',
    ],
    [
      'London',
      '2027-06-15',
      'diyanetEurope',
      'hanafi',
      {dhuhr: -30, isha: 30},
      '03:07 04:36 13:01 18:42 21:26 23:15',
    ],
    [
      'Makkah',
      '2027-02-20',
      'mwl',
      'standard',
      {isha: 20},
      '05:34 06:48 12:34 15:53 18:21 19:51',
    ],
    [
      'Reykjavik',
      '2027-04-01',
      'diyanet',
      'standard',
      {maghrib: -30},
      '03:31 06:41 13:37 16:57 20:18 23:16',
    ],
  ])(
    'An update: %s on %s has the times that release 1.0 gave',
    (name, date, method, asr, some, times) => {
      expect(
        row(picked(name, {method, asr, minutes: minutes(some)}), date),
      ).toBe(times);
    },
  );
});

describe('which timetables', () => {
  test.each([
    ['Istanbul', ['diyanet']],
    ['Berlin', ['diyanetEurope', 'mwl']],
    ['Kiruna', ['mwl', 'diyanetEurope']],
    ['Madrid', ['mwl', 'diyanetEurope']],
    ['Croydon', ['london', 'moonsighting', 'wifaqulUlama']],
    ['Watford', ['moonsighting', 'wifaqulUlama', 'karachi', 'london']],
    ['Lagos', ['mwl']],
  ])('%s uses %j, and starts on the first', (name, methods) => {
    expect(methodsInUse(city(name))).toEqual(methods);
    expect(picked(name, {method: null}).method).toBe(methods[0]);
  });

  test.each([
    ['Karachi', ['karachi']],
    ['Delhi', []],
    ['Berlin', ['diyanetEurope']],
    ['Kiruna', []],
  ])('for %s, %j was compared with a table', (name, methods) => {
    expect(METHODS.filter(method => isChecked(method, city(name)))).toEqual(
      methods,
    );
  });

  test("all of Greater London has London's one table", () => {
    expect(yearOf(picked('Croydon'))).toEqual(yearOf(picked('London')));
  });
});

describe('the end of suhoor', () => {
  function lead(name, fajr) {
    const day = dayOf(picked(name, {minutes: minutes({fajr})}), '2027-02-08');
    return day.imsak && (day.times.fajr - day.imsak) / MINUTE;
  }

  test.each([
    ['Jakarta', 0, 10],
    ['Jakarta', -5, 10],
    ['Jakarta', 8, 18],
    ['Dhaka', 0, 3],
    ['Istanbul', 0, null],
    ['Istanbul', -5, null],
    ['Istanbul', 20, 20],
  ])(
    'in %s with fajr moved by %d, it is %s minutes before',
    (name, fajr, before) => {
      expect(lead(name, fajr)).toBe(before);
    },
  );
});

describe('Ramadan', () => {
  test("Makkah's isha is later on just the days of the Hijri table's ninth month", () => {
    for (const {date, ramadanIsha} of yearOf(picked('Makkah'))) {
      expect(ramadanIsha).toBe(hijriOf(date).month === 9);
    }
  });

  test("Doha's maghrib waits a minute more, and isha keeps its distance", () => {
    expect(row(picked('Doha'), '2027-02-10')).toMatch(/17:27 18:57$/);
    expect(dayOf(picked('Doha'), '2027-02-10').ramadanIsha).toBe(false);
  });
});

describe('twilight', () => {
  test.each(['Toronto', 'Manchester', 'Glasgow', 'Sydney'])(
    "Moonsighting's in %s is within a minute of adhan's all year",
    name => {
      const settings = picked(name, {method: 'moonsighting'});
      const where = new Coordinates(settings.lat, settings.lng);
      const gaps = yearOf(settings).flatMap(({times}, i) => {
        const theirs = new PrayerTimes(
          where,
          new Date(2027, 0, 1 + i),
          CalculationMethod.MoonsightingCommittee(),
        );
        return [times.fajr - theirs.fajr, times.isha - theirs.isha];
      });
      const widest = Math.max(...gaps.map(Math.abs));
      expect(Math.round(widest / MINUTE)).toBeLessThanOrEqual(1);
    },
  );

  test.each([
    ['wifaqulUlama', 'Manchester', 1 / 2, 1 / 7],
    ['kazakhstan', 'Glasgow', 1 / 4, 1 / 4],
    ['russia', 'Kazan', 0.3, 0.3],
  ])(
    'on a light night, %s takes its shares of the night',
    (method, name, dawn, dusk) => {
      const {sunrise, maghrib} = dayOf(
        picked(name, {method: 'mwl'}),
        '2027-06-21',
      ).times;
      const night = 1440 * MINUTE - (maghrib - sunrise);
      const {times, estimated} = dayOf(picked(name, {method}), '2027-06-21');
      expect((sunrise - times.fajr) / night).toBeCloseTo(dawn, 2);
      expect((times.isha - maghrib) / night).toBeCloseTo(dusk, 2);
      expect(estimated).toEqual(['fajr', 'isha']);
    },
  );

  test.each([
    ['russiaCentral', 'Kazan'],
    ['tatarstan', 'Kazan'],
    ['kazakhstan', 'Astana'],
  ])('%s has all six times all year in %s', (method, name) => {
    const gaps = yearOf(picked(name, {method})).filter(({times}) =>
      TIME_NAMES.some(time => times[time] === null),
    );
    expect(gaps).toEqual([]);
  });

  test("Tehran's maghrib waits beyond sunset, and minutes bring it back no further", () => {
    const maghrib = choices =>
      dayOf(picked('Tehran', choices), '2027-03-21').times.maghrib;
    const sunset = maghrib({method: 'mwl'});
    expect((maghrib() - sunset) / MINUTE).toBe(19);
    expect(maghrib({minutes: minutes({maghrib: -30})})).toBe(sunset);
  });
});
