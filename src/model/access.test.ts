import fc from 'fast-check';
import {anyInstant} from '../../tests/store/arbitraries';
import {hasPremium, isLocked, monthsAfter, noEntitlement} from './access';
import {DAY, toIso} from './dates';

test('premium holds until the instant of expiry, and needs both the flag and an expiry', () => {
  fc.assert(
    fc.property(anyInstant, end => {
      const bought = {
        ...noEntitlement(0),
        premium: true,
        expiresAt: toIso(end),
      };
      expect([hasPremium(bought, end - 1), hasPremium(bought, end)]).toEqual([
        true,
        false,
      ]);
      expect(hasPremium({...bought, premium: false}, end - 1)).toBe(false);
      expect(hasPremium({...bought, expiresAt: null}, end - 1)).toBe(false);
    }),
  );
});

test('only premium content is locked, and only without premium', () => {
  expect(
    [true, false].flatMap(premium => [
      isLocked({premium}, false),
      isLocked({premium}, true),
    ]),
  ).toEqual([true, false, false, false]);
});

test('a term ends that many months on at the same time, on the same day or the month’s last', () => {
  const month = date => date.getUTCFullYear() * 12 + date.getUTCMonth();
  fc.assert(
    fc.property(anyInstant, fc.constantFrom(1, 3, 6, 24), (start, months) => {
      const [from, to] = [
        new Date(start),
        new Date(monthsAfter(start, months)),
      ];
      const lastDay = new Date(
        Date.UTC(to.getUTCFullYear(), to.getUTCMonth() + 1, 0),
      ).getUTCDate();
      expect(month(to) - month(from)).toBe(months);
      expect(to.getTime() % DAY).toBe(start % DAY);
      expect(to.getUTCDate()).toBe(Math.min(from.getUTCDate(), lastDay));
    }),
    {numRuns: 500},
  );
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-08-31', 6, '2028-02-29'],
])('%s and %i months is %s', (start, months, end) => {
  expect(monthsAfter(Date.parse(start), months)).toBe(Date.parse(end));
});
