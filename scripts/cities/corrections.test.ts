import moment from 'moment-timezone';
import {searchCities} from '../../src/content/cities';
import {cityAt, cityCount} from '../../src/content/cities/list';
import {corrected} from '../../src/content/sites';
import {timeSettingsFor} from '../../src/content/timeSettings';
import {minutesOf} from '../../src/model/dates';
import {row, shown} from '../../tests/support/times';
import {POSITIONS, TIME_ZONES} from './corrections';

const all = Array.from({length: cityCount}, (_, i) => cityAt(i));
const stored = (id, country, lat, lng, tz) => ({id, country, lat, lng, tz});

// As release 1.0 put them in a profile.
const STORED = {
  'Balung East Java': stored('1650460', 'ID', -7.733, 113.917, 'Asia/Jakarta'),
  'Banjar West Java': stored('1650234', 'ID', -7.195, 107.431, 'Asia/Jakarta'),
  'Batang Indonesia': stored('1649881', 'ID', -6.485, 110.708, 'Asia/Jakarta'),
  Bahawalnagar: stored('1332083', 'PK', 30.551, 73.391, 'Asia/Karachi'),
  Karakoyunlu: stored('309610', 'TR', 39.87, 43.63, 'Europe/Istanbul'),
  Quvasoy: stored('1513331', 'UZ', 40.297, 71.98, 'Asia/Bishkek'),
};

test.each([
  ['Balung East Java', '04:09 05:24 11:43 14:56 17:54 19:06'],
  ['Banjar West Java', '04:31 05:46 12:04 15:18 18:14 19:26'],
  ['Batang Indonesia', '04:27 05:41 11:59 15:13 18:09 19:20'],
])("%s is within a minute of Kemenag's table", (name, printed) => {
  const ours = row(timeSettingsFor(STORED[name]), '2027-02-10').split(' ');
  const gaps = printed
    .split(' ')
    .map((time, i) => Math.abs(minutesOf(time) - minutesOf(ours[i])));
  expect(Math.max(...gaps)).toBeLessThanOrEqual(1);
});

test("Quvasoy is on Uzbekistan's clock, not Kyrgyzstan's", () => {
  const settings = timeSettingsFor(STORED.Quvasoy);
  expect(shown(settings, '2027-02-10', 'dhuhr')).toBe('12:26');
});

test('Karakoyunlu lies in its district, and keeps its id', () => {
  expect(searchCities('Karakoyunlu')[0]).toMatchObject({
    id: '309610',
    region: 'Iğdır',
    lat: 39.971,
    lng: 44.177,
  });
});

test('a town that the dump has twice is listed once', () => {
  expect(searchCities('Bahawalnagar').map(({id}) => id)).toEqual(['1183883']);
});

test.each(Object.keys(STORED))(
  'whoever stored %s has the times of someone who picks it now',
  name => {
    expect(timeSettingsFor(STORED[name])).toEqual(
      timeSettingsFor(searchCities(name)[0]),
    );
  },
);

test('a city as it is listed now needs no correction', () => {
  const differs = city =>
    JSON.stringify(corrected(city)) !== JSON.stringify(city);
  expect(all.filter(differs)).toEqual([]);
});

test('every correction leads to a listed city', () => {
  const positions = new Set(all.map(({lat, lng}) => `${lat} ${lng}`));
  const ids = new Set(all.map(({id}) => id));
  expect(
    Object.values(POSITIONS).filter(
      ({lat, lng}) => !positions.has(`${lat} ${lng}`),
    ),
  ).toEqual([]);
  expect(Object.keys(TIME_ZONES).filter(id => !ids.has(id))).toEqual([]);
});

test("every city is on one of its own country's clocks", () => {
  const clockOf = tz =>
    [0, 6]
      .map(month => moment.tz.zone(tz).utcOffset(Date.UTC(2027, month)))
      .join();
  const oneOfEach = new Map(all.map(city => [city.country + city.tz, city]));
  const strays = [...oneOfEach.values()].filter(({country, tz}) =>
    // The zone database has no Kosovo.
    moment.tz
      .zonesForCountry(country)
      ?.every(own => clockOf(own) !== clockOf(tz)),
  );
  expect(strays).toEqual([]);
});
