import fc from 'fast-check';
import {anyDate, between} from '../../tests/store/arbitraries';
import {GLORY, afterPrayer, own} from '../../tests/store/phrases';
import {MINUTE, addDays, toIso} from './dates';
import {
  countTap,
  findOwnPhrase,
  freshSession,
  isDueForRenewal,
  isUntouched,
  phraseKey,
  undoTap,
  withTarget,
} from './dhikr';

const TODAY = '2027-01-15';
const begin = (target, phrase = GLORY) => freshSession({...phrase, target});
const tap = (session, now = 0, today = TODAY) =>
  countTap(session, {now, today}, `id-${now}`);
const counted = (count, target) =>
  tap({...begin(target), id: 'id-0', count: count - 1});

test('the count never falls below 0, and completion stays at the tap that first reached the target', () => {
  fc.assert(
    fc.property(
      between(1, 8),
      fc.array(fc.constantFrom(1, 1, -1), {maxLength: 40, size: 'max'}),
      (target, steps) => {
        let [session, count, completedAt] = [begin(target), 0, null];
        steps.forEach((step, now) => {
          session = step > 0 ? tap(session, now) : undoTap(session);
          count = Math.max(0, count + step);
          completedAt ??= count === target ? toIso(now) : null;
          expect(session).toMatchObject({count, completedAt});
        });
      },
    ),
  );
});

test('a session takes its start and its id from its first tap', () => {
  expect(tap(tap(begin(33), 5000), 9000)).toMatchObject({
    id: 'id-5000',
    startedAt: toIso(5000),
    tappedAt: toIso(9000),
  });
});

test('only a finished session gives way, and only on another date', () => {
  fc.assert(
    fc.property(anyDate, between(-2, 2), (date, days) => {
      const later = {now: 60 * MINUTE, today: addDays(date, days)};
      const finished = undoTap(tap(begin(1), 0, date));
      expect(isUntouched(finished)).toBe(false);
      expect(finished.completedOn).toBe(date);
      expect(isDueForRenewal(finished, later)).toBe(days !== 0);
      expect(isDueForRenewal(tap(begin(2), 0, date), later)).toBe(false);
    }),
  );
});

test.each([
  ['past midnight', GLORY, '2027-01-16', 2],
  ['after prayer', afterPrayer(), TODAY, 10],
])(
  'a finished round %s stays until it has rested',
  (_, phrase, today, minutes) => {
    const finished = tap(begin(1, phrase));
    expect(isDueForRenewal(finished, {now: minutes * MINUTE - 1, today})).toBe(
      false,
    );
    expect(isDueForRenewal(finished, {now: minutes * MINUTE, today})).toBe(
      true,
    );
  },
);

test('a target above the count carries it on, and any other begins at 0', () => {
  const upTo9 = between(1, 9);
  fc.assert(
    fc.property(upTo9, upTo9, upTo9, (count, before, target) => {
      expect(withTarget(counted(count, before), target, [])).toMatchObject({
        target,
        completedAt: null,
        ...(target > count ? {id: 'id-0', count} : {count: 0}),
      });
    }),
  );
});

test('a count paused on its way to the target comes back, unless another is under way', () => {
  const waiting = {...counted(400, 1000), id: 'long'};
  const countAfter = session => withTarget(session, 1000, [waiting]).count;
  expect(countAfter(begin(33))).toBe(400);
  expect(countAfter(counted(33, 33))).toBe(400);
  expect(countAfter(counted(5, 33))).toBe(5);
  expect(countAfter(begin(33, own('Yā Latīf')))).toBe(0);
});

test('an own phrase is never taken for a bundled one', () => {
  const phrases = [
    GLORY,
    afterPrayer(),
    own(GLORY.phrase),
    own(GLORY.phraseId),
    own('after-prayer'),
  ];
  expect(new Set(phrases.map(phraseKey)).size).toBe(phrases.length);
});

test.each([
  ['YĀ LATĪF', 'Yā Latīf'],
  ['Ya\u0304 Lati\u0304f', 'Yā Latīf'],
  ['Yā Latīf!', undefined],
])('typing “%s” finds %s', (typed, found) => {
  expect(findOwnPhrase(['Yā Rahmān', 'Yā Latīf'], typed)).toBe(found);
});
