import fc from 'fast-check';
import {anyDate} from '../../tests/store/arbitraries';
import {addDays, datesFrom, daysBetween} from './dates';
import {
  beginPath,
  closingDate,
  dayToPickUp,
  firstUndoneDay,
  followDate,
  hasBegun,
  isDayUnlocked,
  isPathOver,
  markDay,
  pickUp,
  startsOf,
  stepOn,
} from './paths';
import {pathProgressSchema} from './records';

const DAYS = [1, 2, 3, 4, 5, 6, 7];
const MANY = {numRuns: 300};
const openOn = (progress, date) =>
  DAYS.filter(day => isDayUnlocked(progress, day, date));
const through = (progress, dates) =>
  dates.reduce((so, date) => followDate(so, date), progress);
const walked = (start, days) =>
  days.reduce(
    (so, day) => markDay(so, day, true, addDays(start, day - 1)),
    beginPath('a', start),
  );
const anyError = fc.oneof(
  fc.integer({min: -12, max: 12}),
  fc.integer({min: -20_000, max: 20_000}),
);

describe('picking up', () => {
  test.each([4, 40])(
    'Days away: two days done and %d away offers day 3, and keeps 2/7',
    away => {
      const today = addDays('2027-01-15', away);
      const progress = followDate(walked('2027-01-13', [1, 2]), today);
      expect(dayToPickUp(progress, today)).toBe(3);
      expect(pickUp(progress, today)).toMatchObject({
        startDate: addDays(today, -2),
        completedDays: [1, 2],
      });
      expect(openOn(pickUp(progress, today), today)).toEqual([1, 2, 3]);
    },
  );

  test('makes the first undone day today’s, whichever days were ticked, and the path is under way again', () => {
    fc.assert(
      fc.property(
        anyDate,
        fc.subarray(DAYS, {maxLength: 6}),
        fc.nat(400),
        (start, days, away) => {
          const today = addDays(start, 6 + away);
          const progress = pickUp(
            followDate(walked(start, days), today),
            today,
          );
          expect(stepOn(progress, today)).toBe(
            DAYS.find(day => !days.includes(day)),
          );
          expect(progress.completedDays).toEqual(days);
          expect(openOn(progress, today)).toEqual(expect.arrayContaining(days));
          expect(isPathOver(progress, today)).toBe(false);
          expect(dayToPickUp(progress, today)).toBeUndefined();
          expect(startsOf(progress)).toContain(start);
        },
      ),
      MANY,
    );
  });

  test('a path picked up for its one missing day closes when that day is ticked', () => {
    const picked = pickUp(
      walked('2027-01-01', [1, 2, 4, 5, 6, 7]),
      '2027-02-01',
    );
    const progress = markDay(picked, 3, true, '2027-02-01');
    expect(isPathOver(progress, '2027-02-01')).toBe(true);
    expect(closingDate(progress)).toBe('2027-02-01');
  });
});

test('starting again loses something once a day is ticked or a second is open', () => {
  expect(hasBegun(walked('2027-01-15', []), '2027-01-15')).toBe(false);
  expect(hasBegun(walked('2027-01-15', []), '2027-01-16')).toBe(true);
  expect(hasBegun(walked('2027-01-15', [1]), '2027-01-15')).toBe(true);
});

describe('a wrong clock', () => {
  test('under any dates, ticks and pickings up, no date relocks a day, clears a tick or leaves the start far ahead', () => {
    const events = fc.array(
      fc.tuple(anyError, fc.constantFrom(...DAYS, 'pick up', 'look')),
      {maxLength: 30, size: 'max'},
    );
    fc.assert(
      fc.property(anyDate, events, (start, all) => {
        let before = beginPath('a', start);
        for (const [error, act] of all) {
          const today = addDays(start, error);
          const after = followDate(before, today);
          expect(openOn(after, today).length).toBeGreaterThanOrEqual(
            Math.max(before.openDays, ...before.completedDays),
          );
          expect(after.completedDays).toBe(before.completedDays);
          expect(daysBetween(today, after.startDate)).toBeLessThanOrEqual(2);
          expect(followDate(after, today)).toBe(after);
          expect(pathProgressSchema.safeParse(after).success).toBe(true);
          before =
            act === 'pick up' && firstUndoneDay(after)
              ? pickUp(after, today)
              : markDay(after, act, true, today);
        }
      }),
    );
  });

  test('however many wrong dates are seen, the right one brings the right day back', () => {
    fc.assert(
      fc.property(
        anyDate,
        fc.oneof(fc.nat(6), fc.nat(300)),
        fc.array(fc.integer({min: -50, max: 50})),
        (start, days, years) => {
          const today = addDays(start, days);
          const wrong = years.map(each => addDays(today, 365 * each));
          const progress = through(beginPath('a', start), [
            today,
            ...wrong,
            today,
          ]);
          expect(progress).toMatchObject({startDate: start, futureStart: null});
        },
      ),
      MANY,
    );
  });

  test('a wrong year in mid-week is undone, though the week has ended by then', () => {
    const dates = ['2027-01-03', '2020-01-01', '2027-01-09', '2027-01-10'];
    expect(through(beginPath('a', '2027-01-01'), dates).startDate).toBe(
      '2027-01-01',
    );
  });

  test('a date set back by any number of days is undone as well', () => {
    fc.assert(
      fc.property(anyDate, fc.nat(6), fc.nat(20), (start, days, back) => {
        const today = addDays(start, days);
        expect(
          through(beginPath('a', start), [today, addDays(today, -back), today])
            .startDate,
        ).toBe(start);
      }),
      MANY,
    );
  });

  test('a path started with the clock ahead opens a day a date once it is corrected', () => {
    fc.assert(
      fc.property(anyDate, fc.integer({min: 3, max: 400}), (today, ahead) => {
        let progress = beginPath('a', addDays(today, ahead));
        const steps = datesFrom(today, 8).map(date => {
          progress = followDate(progress, date);
          return stepOn(progress, date);
        });
        expect(steps).toEqual([...DAYS, null]);
      }),
    );
  });

  test('that path does not come back when the wrong date really arrives', () => {
    const progress = through(beginPath('a', '2028-01-15'), [
      ...datesFrom('2027-01-15', 9),
      '2028-01-12',
      '2028-01-17',
    ]);
    expect(progress.startDate).toBe('2027-01-15');
  });

  test('the evenings written under the wrong date can still be found', () => {
    const progress = through(beginPath('a', '2027-01-15'), [
      '2020-05-05',
      '2027-01-16',
    ]);
    expect(startsOf(progress).sort()).toEqual(['2020-05-05', '2027-01-15']);
  });
});
