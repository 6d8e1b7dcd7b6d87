import fc from 'fast-check';
import {anyDate} from '../../tests/store/arbitraries';
import {addDays} from './dates';
import {applyMark, isMarked} from './marks';
import {PRAYERS} from './prayers';

test('only today and the six days before can be marked', () => {
  fc.assert(
    fc.property(anyDate, fc.integer({min: -9, max: 2}), (today, days) => {
      const marks = applyMark([], {
        date: addDays(today, days),
        prayer: 'asr',
        done: true,
        today,
        now: 0,
      });
      expect(marks !== null).toBe(days >= -6 && days <= 0);
    }),
  );
});

test('each prayer keeps one mark, its latest', () => {
  fc.assert(
    fc.property(
      anyDate,
      fc.array(fc.tuple(fc.constantFrom(...PRAYERS), fc.boolean())),
      (date, changes) => {
        const marks = changes.reduce(
          (so, [prayer, done]) =>
            applyMark(so, {date, prayer, done, today: date, now: 0}),
          [],
        );
        const latest = new Map(changes);
        expect(marks).toHaveLength(latest.size);
        expect(PRAYERS.filter(prayer => isMarked(marks, prayer))).toEqual(
          PRAYERS.filter(prayer => latest.get(prayer)),
        );
      },
    ),
  );
});
