import fc from 'fast-check';
import {anyInstant} from '../../tests/store/arbitraries';
import {CITIES} from '../../tests/support/records';
import {timeSettingsFor} from '../content/timeSettings';
import {DAY, MINUTE, addDays, datesFrom, timeOf} from './dates';
import {PRAYERS} from './prayers';
import {PAUSE_DAYS, planReminders} from './reminderPlan';
import {timesFor} from './times';
import {wallClock} from './zone';

const daily = (id, time) => ({
  id,
  prayer: null,
  time,
  offsetMin: 0,
  enabled: true,
});
const before = (prayer, offsetMin) => ({
  id: prayer,
  prayer,
  time: null,
  offsetMin,
  enabled: true,
});
const daysAround = (city, now) =>
  timesFor(
    timeSettingsFor(city, {method: 'mwl'}),
    addDays(wallClock(now, city.tz).date, -1),
    20,
  );
const anyCity = fc.constantFrom(...Object.values(CITIES));
const anyZone = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'Asia/Kathmandu',
  'Pacific/Auckland',
);

test('a plan holds only switched-on reminders of the next seven days, soonest first, once each, at most 49', () => {
  const all = [
    daily('morning', '07:00'),
    daily('evening', '21:00'),
    ...PRAYERS.map(prayer => before(prayer, 30)),
  ];
  fc.assert(
    fc.property(
      anyInstant,
      anyCity,
      anyZone,
      fc.subarray(all),
      (now, city, zone, off) => {
        const plan = planReminders(
          all.map(each => ({...each, enabled: !off.includes(each)})),
          daysAround(city, now),
          now,
          zone,
        );
        const instants = plan.map(({fireAt}) => fireAt);
        expect(plan.length).toBeLessThanOrEqual(49);
        expect(
          plan.every(
            ({reminder, fireAt}) =>
              reminder.enabled && fireAt > now && fireAt <= now + 7 * DAY,
          ),
        ).toBe(true);
        expect(instants).toEqual(instants.toSorted((a, b) => a - b));
        expect(
          new Set(plan.map(({reminder, fireAt}) => reminder.id + fireAt)).size,
        ).toBe(plan.length);
      },
    ),
  );
});

test('a prayer’s reminder comes its offset before every time that exists in those days', () => {
  fc.assert(
    fc.property(
      anyInstant,
      anyCity,
      fc.constantFrom(...PRAYERS),
      fc.nat(30),
      (now, city, prayer, offset) => {
        const days = daysAround(city, now);
        const due = days
          .map(({times}) => times[prayer])
          .filter(
            at =>
              at &&
              at - offset * MINUTE > now &&
              at - offset * MINUTE <= now + 7 * DAY,
          );
        expect(
          planReminders([before(prayer, offset)], days, now, 'UTC'),
        ).toMatchObject(
          due.map(eventAt => ({eventAt, fireAt: eventAt - offset * MINUTE})),
        );
      },
    ),
  );
});

test('a daily reminder keeps its time on the phone’s clock, with no date missed', () => {
  fc.assert(
    fc.property(
      anyInstant,
      anyZone,
      fc.integer({min: 4 * 60, max: 1439}),
      (now, zone, minutes) => {
        const clocks = planReminders(
          [daily('morning', timeOf(minutes))],
          [],
          now,
          zone,
        ).map(({fireAt}) => wallClock(fireAt, zone));
        const start = wallClock(now, zone);
        const first = addDays(start.date, start.minutes < minutes ? 0 : 1);
        expect(clocks.length).toBeGreaterThanOrEqual(6);
        expect(clocks).toEqual(
          clocks.map((_, i) => ({date: addDays(first, i), minutes})),
        );
      },
    ),
  );
});

test.each([
  ['skips', '2027-03-28', '01:30'],
  ['repeats', '2027-10-31', '00:30'],
])(
  '02:30 reminds once on the night that a clock change %s it',
  (_, date, utc) => {
    const now = Date.parse(date) - DAY / 2;
    const plan = planReminders(
      [daily('morning', '02:30')],
      [],
      now,
      'Europe/Berlin',
    );
    expect(plan.filter(({fireAt}) => fireAt < now + DAY)).toMatchObject([
      {fireAt: Date.parse(`${date}T${utc}Z`)},
    ]);
  },
);

test('a time that the sun never reaches has no reminder', () => {
  const now = Date.parse('2027-06-21');
  expect(
    planReminders(
      [before('isha', 10)],
      daysAround(CITIES.berlin, now),
      now,
      'Europe/Berlin',
    ),
  ).toEqual([]);
});

test('a pause silences only its own days’ prayers, and a week after it is set ahead', () => {
  fc.assert(
    fc.property(
      anyInstant,
      anyCity,
      fc.constantFrom(...PAUSE_DAYS, null),
      (now, city, length) => {
        const dateOf = instant => wallClock(instant, city.tz).date;
        const resumesOn = length && addDays(dateOf(now), length);
        const datesOf = (id, pause) =>
          planReminders(
            [daily('morning', '07:00'), before('asr', 10)],
            daysAround(city, now),
            now,
            city.tz,
            pause,
          )
            .filter(({reminder}) => reminder.id === id)
            .map(({fireAt}) => dateOf(fireAt));
        expect(datesOf('asr', {resumesOn}).slice(0, 6)).toEqual(
          resumesOn ? datesFrom(resumesOn, 6) : [],
        );
        expect(datesOf('morning', {resumesOn})).toEqual(
          expect.arrayContaining(datesOf('morning', null)),
        );
      },
    ),
  );
});

test.each([
  ['has ended', '2027-01-15'],
  ['was set under a clock years ahead', '2031-06-04'],
])('a pause that %s changes nothing', (_, resumesOn) => {
  const now = Date.parse('2027-01-15T08:00Z');
  const plan = pause =>
    planReminders(
      [before('asr', 0)],
      daysAround(CITIES.berlin, now),
      now,
      'UTC',
      pause,
    );
  expect(plan({resumesOn})).toEqual(plan(null));
});
