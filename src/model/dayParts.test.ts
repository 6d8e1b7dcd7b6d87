import fc from 'fast-check';
import {anyInstant} from '../../tests/store/arbitraries';
import {HOUR, MINUTE} from './dates';
import {eveningDate, isLateNight, isNight} from './dayParts';

const today = '2027-01-16';
const MINUTES = Array.from({length: 1440}, (_, minutes) => minutes);

test('the evening card is open from 18:00 to midnight, and night lasts until 06:00', () => {
  expect(
    MINUTES.filter(
      minutes => eveningDate({now: 0, today, minutes}, null) === today,
    ),
  ).toEqual(MINUTES.slice(18 * 60));
  expect(MINUTES.filter(minutes => !isNight(minutes))).toEqual(
    MINUTES.slice(6 * 60, 18 * 60),
  );
});

test('writing holds its date past midnight until an hour’s pause', () => {
  fc.assert(
    fc.property(anyInstant, fc.integer({min: 0, max: 120}), (at, pause) => {
      const clock = {now: at + pause * MINUTE, today, minutes: pause};
      expect(eveningDate(clock, {date: '2027-01-15', at})).toBe(
        pause < 60 ? '2027-01-15' : null,
      );
    }),
  );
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
