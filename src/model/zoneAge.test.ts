import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  CURRENT,
  dataOf,
  frozen,
  launchWith,
  withRules,
} from '../../tests/support/zoneData';
import {zoneTable} from '../../scripts/zones';
import {HOUR, MINUTE, timeOf, toIso} from './dates';

// Dated, so that the same changes stay past and planned when the package is updated.
const mockTable = zoneTable(Date.parse('2026-10-29'));
jest.mock('./generated/zones.json', () => mockTable);

const zones = fc.constantFrom(...moment.tz.names());
const instants = fc
  .integer({min: mockTable.from / MINUTE, max: mockTable.until / MINUTE - 1})
  .map(minutes => minutes * MINUTE);

const hoursOn = (app, date, zone) =>
  app.offsetAt(Date.parse(date), zone) / HOUR;
const formattersMade = () =>
  Intl.DateTimeFormat.mock.calls.map(([, {timeZone}]) => timeZone);
const withoutPlans = (...names) =>
  Object.fromEntries(
    names.map(name => [name, frozen(CURRENT(name), '2026-10-01')]),
  );
const movedOn = (date, name, minutes) => ({
  [name]: at => (at < Date.parse(date) ? CURRENT(name)(at) : minutes),
});

describe('on a phone with old zone data', () => {
  test("Casablanca's fajr on 15 November 2026 reads 05:31, not 06:31", () => {
    const zone = 'Africa/Casablanca';
    const fajr = Date.parse('2026-11-15T05:31Z');
    const {wallClock, instantAt} = launchWith(dataOf('2025-12-31'));
    expect(new Intl.DateTimeFormat('en', {timeZone: zone}).format(fajr)).toBe(
      '11/15/2026, 06:31',
    );
    expect(timeOf(wallClock(fajr, zone).minutes)).toBe('05:31');
    expect(instantAt({date: '2026-11-15', minutes: 331}, zone)).toBe(fajr);
    expect(wallClock(Date.parse('2026-11-15T23:30Z'), zone).date).toBe(
      '2026-11-15',
    );
  });

  test.each([
    ['Europe/Istanbul', '2016-08-01', '2027-01-15', 3],
    ['Africa/Khartoum', '2017-08-01', '2027-01-15', 2],
    ['Asia/Tehran', '2022-03-01', '2027-06-15', 3.5],
    ['Asia/Amman', '2022-08-01', '2027-01-15', 3],
    ['Asia/Damascus', '2022-08-01', '2027-01-15', 3],
    ['Africa/Cairo', '2023-01-01', '2026-06-15', 3],
    ['Asia/Almaty', '2024-01-01', '2027-01-15', 5],
    ['Africa/Casablanca', '2026-05-01', '2027-01-15', 0],
    ['America/Vancouver', '2026-03-01', '2027-01-15', -7],
    ['Canada/Mountain', '2026-05-01', '2027-01-15', -6],
    ['America/Edmonton', '2026-05-01', '2027-01-15', -6],
  ])('%s is right with the data of %s', (zone, age, date, hours) => {
    const data = dataOf(age);
    expect(data(zone)(Date.parse(date))).not.toBe(hours * 60);
    expect(hoursOn(launchWith(data), date, zone)).toBe(hours);
  });

  test('any zone is right at any time, whatever the age of the data', () => {
    const ages = fc.date({
      min: new Date('2016-01-01'),
      max: new Date('2026-09-01'),
      noInvalidDate: true,
    });
    const readings = fc.array(fc.tuple(instants, zones), {minLength: 100});
    fc.assert(
      fc.property(ages, fc.noBias(readings), (age, all) => {
        const {wallClock} = launchWith(dataOf(age));
        for (const [instant, zone] of all) {
          const {date, minutes} = wallClock(instant, zone);
          expect(`${date} ${timeOf(minutes)}`).toBe(
            moment.tz(instant, zone).format('YYYY-MM-DD HH:mm'),
          );
        }
      }),
      {numRuns: 30},
    );
  });

  test('a skipped and a repeated time follow a clock change that the phone has never heard of', () => {
    const {instantAt} = launchWith(dataOf('2022-01-01'));
    const at = (date, minutes) =>
      toIso(instantAt({date, minutes}, 'Africa/Cairo'));
    expect(at('2026-04-24', 30)).toBe('2026-04-23T22:30:00.000Z');
    expect(at('2026-10-29', 23 * 60 + 30)).toBe('2026-10-29T20:30:00.000Z');
  });

  test("lacking only two countries' planned changes is enough", () => {
    const app = launchWith(
      withRules(CURRENT, withoutPlans('America/Winnipeg', 'America/Havana')),
    );
    expect(hoursOn(app, '2026-12-15', 'America/Winnipeg')).toBe(-5);
  });

  test("past the table's years, the phone's summer time is kept", () => {
    const app = launchWith(dataOf('2020-01-01'));
    expect(hoursOn(app, '2070-07-01', 'Europe/Berlin')).toBe(2);
  });

  test.each([
    ['Asia/Qostanay', 5, 5],
    ['Asia/Yangon', 6.5, 6.5],
    ['Europe/Kyiv', 2, 3],
    ['America/Ciudad_Juarez', -7, -6],
  ])('%s works though the phone lacks its name', (zone, winter, summer) => {
    const app = launchWith(withRules(CURRENT, {[zone]: null}));
    expect(app.isKnownZone(zone)).toBe(true);
    expect(hoursOn(app, '2026-01-15', zone)).toBe(winter);
    expect(hoursOn(app, '2026-07-15', zone)).toBe(summer);
    expect(hoursOn(app, '2099-01-15', zone)).toBe(winter);
    expect(formattersMade()).toEqual([zone]);
  });
});

describe('a phone newer than the app', () => {
  test('keeps a later change in Morocco', () => {
    const app = launchWith(
      withRules(CURRENT, movedOn('2027-03-14', 'Africa/Casablanca', 60)),
    );
    expect(hoursOn(app, '2027-03-01', 'Africa/Casablanca')).toBe(0);
    expect(hoursOn(app, '2027-04-01', 'Africa/Casablanca')).toBe(1);
  });

  test("keeps the cancelling of a country's planned changes, even beside a later change elsewhere", () => {
    const app = launchWith(
      withRules(CURRENT, {
        ...withoutPlans('America/Vancouver', 'America/Edmonton'),
        ...movedOn('2027-03-14', 'Africa/Casablanca', 60),
      }),
    );
    expect(hoursOn(app, '2027-01-15', 'America/Vancouver')).toBe(-8);
    expect(hoursOn(app, '2027-01-15', 'America/Edmonton')).toBe(-7);
  });

  test('keeps what follows a change that it knows, however many plans were cancelled', () => {
    const app = launchWith(
      withRules(CURRENT, {
        ...withoutPlans('America/Winnipeg', 'America/Havana'),
        ...movedOn('2027-03-14', 'Africa/Casablanca', 60),
      }),
    );
    expect(hoursOn(app, '2027-04-01', 'Africa/Casablanca')).toBe(1);
  });

  test('keeps any change, in any zone, made since the table was published', () => {
    const dates = fc.date({
      min: new Date('2026-10-30'),
      max: new Date('2029-01-01'),
      noInvalidDate: true,
    });
    const changed = fc.oneof(
      zones,
      fc.constantFrom(
        ...[...mockTable.pastChanges, ...mockTable.plannedChanges].map(
          ({zone}) => zone,
        ),
      ),
    );
    fc.assert(
      fc.property(dates, changed, (date, zone) => {
        const minutes = CURRENT(zone)(date.getTime()) + 30;
        const app = launchWith(
          withRules(CURRENT, movedOn(toIso(date), zone, minutes)),
        );
        expect(hoursOn(app, toIso(date), zone)).toBe(minutes / 60);
      }),
    );
  });

  test('keeps a zone that the table lacks', () => {
    const app = launchWith(withRules(CURRENT, {'Asia/Newtown': () => 270}));
    expect(app.usableZone('Asia/Newtown', 0)).toBe('Asia/Newtown');
    expect(hoursOn(app, '2028-01-01', 'Asia/Newtown')).toBe(4.5);
  });
});

describe('formatters', () => {
  test.each([
    ['current', CURRENT],
    ['old', dataOf('2019-01-01')],
  ])('a phone with %s data that agrees makes only one', (_, data) => {
    const app = launchWith(data);
    hoursOn(app, '2027-01-15', app.usableZone('Asia/Riyadh', 180));
    hoursOn(app, '2027-07-15', 'Asia/Riyadh');
    expect(formattersMade()).toEqual(['Asia/Riyadh']);
  });

  test('an old phone that disagrees makes one more', () => {
    const app = launchWith(dataOf('2023-01-01'));
    hoursOn(app, '2027-01-15', 'Asia/Almaty');
    hoursOn(app, '2027-07-15', 'Asia/Almaty');
    expect(formattersMade()).toEqual(['Asia/Almaty', 'Africa/Casablanca']);
  });
});
