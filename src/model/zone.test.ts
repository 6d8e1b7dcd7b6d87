import fc from 'fast-check';
import {MINUTE, addDays, dayOfYear, daysBetween, toIso} from './dates';
import {instantAt, isKnownZone, wallClock} from './zone';

const zones = fc.constantFrom(
  'Europe/Berlin',
  'America/Santiago',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Australia/Lord_Howe',
  'Pacific/Pago_Pago',
);
const instants = fc
  .integer({min: 28_000_000, max: 36_000_000})
  .map(n => n * MINUTE);

test('a clock reading leads back to an instant with that reading, and never a later one', () => {
  fc.assert(
    fc.property(instants, zones, (instant, zone) => {
      const clock = wallClock(instant, zone);
      expect(wallClock(instantAt(clock, zone), zone)).toEqual(clock);
      expect(instantAt(clock, zone)).toBeLessThanOrEqual(instant);
    }),
  );
});

test('midnight belongs to the new date', () => {
  expect(wallClock(Date.parse('2027-01-05T23:00Z'), 'Europe/Berlin')).toEqual({
    date: '2027-01-06',
    minutes: 0,
  });
});

test('a skipped time falls after the clock change, and a repeated one is its first showing', () => {
  const at = date => toIso(instantAt({date, minutes: 150}, 'Europe/Berlin'));
  expect(at('2027-03-28')).toBe('2027-03-28T01:30:00.000Z');
  expect(at('2027-10-31')).toBe('2027-10-31T00:30:00.000Z');
});

test('a zone that the phone lacks is reported', () => {
  expect(isKnownZone('Europe/Kyiv')).toBe(true);
  expect(isKnownZone('Mars/Olympus')).toBe(false);
});

test('dates count across leap days and years', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-12-31', '2028-01-02')).toBe(2);
  expect(dayOfYear('2028-12-31')).toBe(366);
});
