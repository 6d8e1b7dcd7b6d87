import fc from 'fast-check';
import {anyDate} from '../../tests/store/arbitraries';
import {PATHS} from '../content';
import {INTENTIONS} from './content';
import {addDays, datesFrom} from './dates';
import {
  beginPath,
  bestFitFirst,
  followDate,
  isDayUnlocked,
  isPathOver,
  markDay,
  unlockDate,
  pathDayNumber,
  pickUp,
  stepOn,
} from './paths';

const DAYS = [1, 2, 3, 4, 5, 6, 7];
const anyDay = fc.constantFrom(...DAYS);
const elapsed = fc.integer({min: -3, max: 10});

test('one day opens each date, from day 1 to day 7, and the step ends after seven dates', () => {
  fc.assert(
    fc.property(anyDate, elapsed, (start, days) => {
      const [progress, today] = [beginPath('a', start), addDays(start, days)];
      const open = DAYS.filter(day => day === 1 || day <= days + 1);
      expect(DAYS.filter(day => isDayUnlocked(progress, day, today))).toEqual(
        open,
      );
      expect(pathDayNumber(progress, today)).toBe(open.length);
      expect(stepOn(progress, today)).toBe(days < 7 ? open.length : null);
      expect(isPathOver(progress, today)).toBe(days >= 7);
    }),
  );
});

test('a day can be ticked on its opening date and not the date before', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({min: 2, max: 7}), (start, day) => {
      const progress = beginPath('a', start);
      const opens = unlockDate(progress, day);
      expect(markDay(progress, day, true, addDays(opens, -1))).toBe(progress);
      expect(markDay(progress, day, true, opens).completedDays).toEqual([day]);
    }),
  );
});

test('the completed days are those last ticked, each once and in order, and never relock', () => {
  fc.assert(
    fc.property(
      anyDate,
      fc.array(fc.tuple(anyDay, fc.boolean())),
      (start, ticks) => {
        const progress = ticks.reduce(
          (so, [day, done]) => markDay(so, day, done, addDays(start, 6)),
          beginPath('a', start),
        );
        const last = new Map(ticks);
        expect(progress.completedDays).toEqual(
          DAYS.filter(day => last.get(day)),
        );
        expect(
          progress.completedDays.every(day =>
            isDayUnlocked(progress, day, addDays(start, -1)),
          ),
        ).toBe(true);
        expect(isPathOver(progress, addDays(start, 6))).toBe(
          last.get(7) ?? false,
        );
      },
    ),
  );
});

test.each([0, -1, 8, 1.5, NaN])('there is no day %p to tick', day => {
  const progress = beginPath('a', '2027-01-01');
  expect(markDay(progress, day, true, '2027-02-01')).toBe(progress);
});

test('every path is offered, those that suit the intentions first', () => {
  fc.assert(
    fc.property(fc.subarray([...INTENTIONS]), intentions => {
      const ranked = bestFitFirst(PATHS, intentions);
      const suits = ranked.map(path =>
        Number(path.intentions.some(each => intentions.includes(each))),
      );
      expect(ranked.map(({id}) => id).sort()).toEqual(
        PATHS.map(({id}) => id).sort(),
      );
      expect(suits).toEqual(suits.toSorted().reverse());
    }),
  );
});

describe('after the clock was a year ahead', () => {
  const through = (progress, ...dates) => dates.reduce(followDate, progress);
  const ahead = beginPath('a', '2028-01-10');

  test('a path picked up then goes on from its first undone day', () => {
    const left = {...beginPath('a', '2027-01-01'), completedDays: [1, 2, 6]};
    const progress = through(pickUp(left, '2028-01-10'), '2027-01-10');
    expect(stepOn(progress, '2027-01-10')).toBe(3);
  });

  test('a later moment in 2100 leaves it on its day', () => {
    const progress = through(
      ahead,
      '2027-01-10',
      '2027-01-11',
      '2100-01-01',
      '2027-01-11',
    );
    expect(stepOn(progress, '2027-01-11')).toBe(2);
  });

  test('a path whose week has been lived does not come back a year later', () => {
    const progress = through(
      ahead,
      ...datesFrom('2027-01-10', 9),
      '2028-01-11',
    );
    expect(stepOn(progress, '2028-01-11')).toBeNull();
  });
});
