import fc from 'fast-check';
import {anyDate, anyInstant} from '../../tests/store/arbitraries';
import {HOUR, MINUTE, addDays} from './dates';
import {eveningDate, isLateNight, isNight} from './dayParts';

const today = '2027-01-16';
const MINUTES = Array.from({length: 1440}, (_, minutes) => minutes);

test('an evening lasts from 18:00 until 04:00, and belongs to the date on which it began', () => {
  fc.assert(
    fc.property(anyDate, date => {
      expect(
        MINUTES.map(minutes =>
          eveningDate({now: 0, today: date, minutes}, null),
        ),
      ).toEqual([
        ...Array(4 * 60).fill(addDays(date, -1)),
        ...Array(14 * 60).fill(null),
        ...Array(6 * 60).fill(date),
      ]);
    }),
    {numRuns: 10, examples: [['2028-01-01'], ['2028-03-01']]},
  );
});

test('night lasts from 18:00 until 06:00', () => {
  expect(MINUTES.filter(minutes => !isNight(minutes))).toEqual(
    MINUTES.slice(6 * 60, 18 * 60),
  );
});

test('writing holds its evening past 04:00 until a pause of a quarter of an hour', () => {
  fc.assert(
    fc.property(anyInstant, fc.integer({min: 0, max: 30}), (at, pause) => {
      const clock = {now: at + pause * MINUTE, today, minutes: 240 + pause};
      expect(eveningDate(clock, {date: '2027-01-15', at})).toBe(
        pause < 15 ? '2027-01-15' : null,
      );
    }),
  );
});

test('writing under a clock that was ahead holds nothing once it is corrected', () => {
  expect(
    eveningDate({now: 0, today, minutes: 720}, {date: '2100-01-01', at: HOUR}),
  ).toBeNull();
});

test('late night ends at fajr, or else at sunrise, or else at 06:00', () => {
  fc.assert(
    fc.property(fc.noBias(fc.nat(9 * 60)), minutes => {
      const late = times =>
        isLateNight(minutes * MINUTE, {date: today, minutes}, times && {times});
      expect(late({fajr: 3 * HOUR, sunrise: 5 * HOUR})).toBe(minutes < 3 * 60);
      expect(late({fajr: null, sunrise: 5 * HOUR})).toBe(minutes < 5 * 60);
      expect(late({fajr: null, sunrise: null})).toBe(minutes < 6 * 60);
      expect(late(undefined)).toBe(minutes < 6 * 60);
    }),
  );
});
