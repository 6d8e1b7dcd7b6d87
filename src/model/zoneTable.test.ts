import moment from 'moment-timezone';
import {CURRENT} from '../../tests/support/zoneData';
import {cityAt, cityCount} from '../content/cities/list';
import {MINUTE} from './dates';
import {TABLE, tableOffset} from './zoneTable';

test('the table agrees with moment-timezone on both sides of every clock change', () => {
  const wrong = moment.tz.names().filter(name =>
    [TABLE.from + 1, ...moment.tz.zone(name).untils, TABLE.until - 1]
      .filter(at => at > TABLE.from && at < TABLE.until)
      .flatMap(at => [at - 1, at])
      .some(at => tableOffset(at, name) !== CURRENT(name)(at) * MINUTE),
  );
  expect(wrong).toEqual([]);
});

test("it holds every city's zone, so that no phone lacks one", () => {
  const zones = new Set(
    Array.from({length: cityCount}, (_, i) => cityAt(i).tz),
  );
  expect([...zones].filter(zone => tableOffset(0, zone) === undefined)).toEqual(
    [],
  );
});

test.each(['', 'Europe', 'Berlin', 'Africa/Abidjan Africa/Accra'])(
  '%p is no zone',
  name => {
    expect(tableOffset(0, name)).toBeUndefined();
  },
);
