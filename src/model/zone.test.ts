import fc from 'fast-check';
import {MINUTE, addDays, dayOfYear, daysBetween, toIso} from './dates';
import {instantAt, isKnownZone, offsetAt, usableZone, wallClock} from './zone';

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

test('a zone that neither the phone nor the app has is reported', () => {
  expect(isKnownZone('Europe/Kyiv')).toBe(true);
  expect(isKnownZone('Mars/Olympus')).toBe(false);
  expect(() => wallClock(0, 'Mars/Olympus')).toThrow('Mars/Olympus');
});

test("a phone's zone keeps its name where that is known", () => {
  expect(usableZone('Europe/Berlin', 180)).toBe('Europe/Berlin');
  expect(usableZone('Asia/Calcutta', 0)).toBe('Asia/Calcutta');
});

// Hermes's Date may still hold the offset of the zone that the app started in.
test.each([
  ['GMT+03:00', 180],
  ['GMT-03:30', -210],
  ['GMT+0545', 345],
  ['GMT+3', 180],
  ['-00:30', -30],
  ['Etc/GMT+3', -180],
])('the offset that %p names comes before the one given', (name, minutes) => {
  expect(offsetAt(Date.parse('2027-01-15'), usableZone(name, 60))).toBe(
    minutes * MINUTE,
  );
});

test("a phone's zone with an unknown name keeps its offset", () => {
  const names = fc.constantFrom('Etc/Unknown', '', 'GMT+99', 'constructor');
  const offsets = fc.integer({min: -12 * 60, max: 14 * 60});
  fc.assert(
    fc.property(names, offsets, instants, (name, minutes, instant) => {
      const zone = usableZone(name, minutes);
      const clock = wallClock(instant, zone);
      expect(isKnownZone(zone)).toBe(true);
      expect(clock).toEqual(wallClock(instant + minutes * MINUTE, 'UTC'));
      expect(instantAt(clock, zone)).toBe(instant);
    }),
  );
});

test('dates count across leap days and years', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(daysBetween('2027-12-31', '2028-01-02')).toBe(2);
  expect(dayOfYear('2028-12-31')).toBe(366);
});
