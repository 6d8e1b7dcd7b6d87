import fc from 'fast-check';
import {
  BERLIN,
  BRADFORD,
  always,
  clock,
  dayOf,
} from '../../../tests/support/times';
import {DAY, HOUR, MINUTE, addDays, minutesOf} from '../dates';
import {PRAYERS} from '../prayers';
import {instantAt} from '../zone';
import {nextPrayer, timesFor} from '.';

function nextAt(settings, date, time) {
  const now = instantAt({date, minutes: minutesOf(time)}, settings.tz);
  const next = nextPrayer(timesFor(settings, addDays(date, -1), 3), now);
  return {...next, clock: clock(next.at, settings), wait: next.at - now};
}

describe('cases', () => {
  test('No twilight: fajr and isha are absent in a Berlin summer', () => {
    const {times, estimated} = dayOf(BERLIN, '2027-06-21');
    expect([times.fajr, times.isha]).toEqual([null, null]);
    expect(estimated).toEqual([]);
    expect(nextAt(BERLIN, '2027-06-21', '22:00')).toMatchObject({
      prayer: 'dhuhr',
      date: '2027-06-22',
    });
  });

  test('Clock change: times worked out a week before follow the new clock', () => {
    const days = timesFor(BERLIN, '2027-03-20', 30);
    expect(clock(days[7].times.dhuhr, BERLIN)).toBe('12:12');
    expect(clock(days[8].times.dhuhr, BERLIN)).toBe('13:12');
    expect(nextAt(BERLIN, '2027-03-28', '01:30')).toMatchObject({
      prayer: 'fajr',
      wait: 2 * HOUR + 22 * MINUTE,
    });
  });

  test("Isha after midnight: the next prayer is yesterday's", () => {
    expect(nextAt(BERLIN, '2027-05-21', '00:10')).toMatchObject({
      prayer: 'isha',
      date: '2027-05-20',
      clock: '00:28',
    });
  });

  test("After isha: the next prayer is tomorrow's fajr", () => {
    expect(nextAt(BRADFORD, '2027-01-15', '22:00')).toMatchObject({
      prayer: 'fajr',
      date: '2027-01-16',
      clock: '06:08',
    });
  });
});

describe('edges', () => {
  test('sunrise is never the next prayer, nor is one that begins this instant', () => {
    const days = timesFor(BERLIN, '2027-01-15', 1);
    expect(nextPrayer(days, days[0].times.fajr).prayer).toBe('dhuhr');
    expect(nextPrayer(days, days[0].times.isha)).toBeNull();
  });
});

describe('at any place, on any date, with any options', () => {
  test('the next prayer is always ahead, and none comes before it', () => {
    always((settings, date, minute) => {
      const now = instantAt({date, minutes: minute}, settings.tz);
      // Four days, since a random zone can put noon on either side of midnight.
      const days = timesFor(settings, addDays(date, -1), 4);
      const ahead = days
        .flatMap(({times}) => PRAYERS.map(prayer => times[prayer]))
        .filter(at => at > now);
      const {at} = nextPrayer(days, now);
      expect(at).toBe(Math.min(...ahead));
      expect(at - now).toBeGreaterThan(0);
      expect(at - now).toBeLessThan(DAY + 2 * MINUTE);
    }, fc.nat(1439));
  });
});
