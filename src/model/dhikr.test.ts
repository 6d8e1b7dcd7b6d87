import fc from 'fast-check';
import {anyDate} from '../../tests/store/arbitraries';
import {addDays, toIso} from './dates';
import {
  beginSession,
  countTap,
  filingDate,
  hasHadItsDay,
  isUntouched,
  undoTap,
} from './dhikr';

const begin = target =>
  beginSession({phrase: 'a', phraseId: null, target}, 'id', 0);

test('the count never falls below 0, and completion stays at the tap that first reached the target', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 8}),
      fc.array(fc.constantFrom(1, 1, -1), {maxLength: 40, size: 'max'}),
      (target, steps) => {
        let [session, count, completedAt] = [begin(target), 0, null];
        steps.forEach((step, now) => {
          session =
            step > 0 ? countTap(session, now, '2027-01-15') : undoTap(session);
          count = Math.max(0, count + step);
          completedAt ??= count === target ? toIso(now) : null;
          expect(session).toMatchObject({count, completedAt});
        });
      },
    ),
  );
});

test('a session starts with its first tap', () => {
  const session = countTap(
    countTap(begin(33), 5000, '2027-01-15'),
    9000,
    '2027-01-15',
  );
  expect(session.startedAt).toBe(toIso(5000));
});

test('only a finished session gives way, on a later date, and it is kept under the date it finished', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({min: -2, max: 2}), (date, days) => {
      const today = addDays(date, days);
      const finished = undoTap(countTap(begin(1), 0, date));
      const unfinished = countTap(begin(2), 0, date);
      expect(isUntouched(finished)).toBe(false);
      expect([
        hasHadItsDay(finished, today),
        filingDate(finished, today),
      ]).toEqual([days > 0, date]);
      expect([
        hasHadItsDay(unfinished, today),
        filingDate(unfinished, today),
      ]).toEqual([false, today]);
    }),
  );
});
