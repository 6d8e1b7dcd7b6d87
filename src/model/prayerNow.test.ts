import fc from 'fast-check';
import {
  BERLIN,
  BRADFORD,
  MANCHESTER,
  TROMSO,
  always,
  clock,
  dayOf,
  moved,
  yearOf,
} from '../../tests/support/times';
import {DAY, HOUR, MINUTE, addDays, minutesOf} from './dates';
import {
  causeOfGap,
  firstGaps,
  leadingPrayers,
  missingFrom,
  prayerNow,
} from './prayerNow';
import {PRAYERS} from './prayers';
import {timesFor} from './times';
import {instantAt} from './zone';

function at(settings, date, time) {
  const now = instantAt({date, minutes: minutesOf(time)}, settings.tz);
  const found = prayerNow(timesFor(settings, addDays(date, -1), 3), now);
  const {next} = found;
  return {
    ...found,
    next: {...next, clock: clock(next.at, settings), wait: next.at - now},
  };
}
const names = prayers => prayers.map(({prayer}) => prayer).join(' ');

test.each([
  [
    'Isha after midnight',
    BERLIN,
    '2027-05-21',
    '00:10',
    {prayer: 'isha', date: '2027-05-20', clock: '00:28'},
  ],
  [
    'After isha',
    BRADFORD,
    '2027-01-15',
    '22:00',
    {prayer: 'fajr', date: '2027-01-16', clock: '06:08'},
  ],
  [
    'Clock change',
    BERLIN,
    '2027-03-28',
    '01:30',
    {prayer: 'fajr', wait: 2 * HOUR + 22 * MINUTE},
  ],
  [
    'Leap day',
    BERLIN,
    '2028-02-28',
    '22:00',
    {prayer: 'fajr', date: '2028-02-29'},
  ],
])('%s: the next prayer', (_, city, date, time, next) => {
  expect(at(city, date, time)).toMatchObject({next, due: [], fajrEnds: null});
});

test.each([
  ['No time, still due', MANCHESTER, '2027-06-15', '22:30', 'isha fajr'],
  ['No twilight', BERLIN, '2027-06-21', '22:00', 'isha fajr'],
  [
    'a light night, until sunrise',
    MANCHESTER,
    '2027-06-16',
    '04:30',
    'isha fajr',
  ],
  ['a light night, from sunrise', MANCHESTER, '2027-06-16', '04:45', 'dhuhr'],
  ['the midnight sun', TROMSO, '2027-06-21', '23:00', 'maghrib isha fajr'],
  ['its morning', TROMSO, '2027-06-21', '09:00', 'dhuhr'],
  ['the polar night', TROMSO, '2027-12-21', '13:00', 'asr maghrib'],
])('%s: no prayer is skipped', (_, city, date, time, lead) => {
  expect(names(leadingPrayers(at(city, date, time)))).toBe(lead);
});

test('sunrise is never the next prayer, nor is one that begins this instant', () => {
  const days = timesFor(BERLIN, '2027-01-15', 1);
  expect(prayerNow(days, days[0].times.fajr).next.prayer).toBe('dhuhr');
  expect(prayerNow(days, days[0].times.isha)).toBeNull();
});

test('Fajr’s end: it leads from fajr until sunrise, and at no other time', () => {
  const days = timesFor(BERLIN, '2027-01-15', 1);
  const {fajr, sunrise} = days[0].times;
  expect(
    [fajr - 1, fajr, sunrise - 1, sunrise]
      .map(now => prayerNow(days, now))
      .map(now => [names(leadingPrayers(now)), now.fajrEnds]),
  ).toEqual([
    ['fajr', null],
    ['fajr', sunrise],
    ['fajr', sunrise],
    ['dhuhr', null],
  ]);
});

test('a fajr that a mosque’s minutes put before last night’s isha is still next', () => {
  const city = moved({...MANCHESTER, method: 'karachi'}, {fajr: -30, isha: 30});
  const days = yearOf(city);
  const crossed = days.find(
    ({times}, i) => times.fajr && times.fajr < days[i - 1]?.times.isha,
  );
  expect(prayerNow(days, crossed.times.fajr - MINUTE).next.prayer).toBe('fajr');
  expect(prayerNow(days, crossed.times.fajr).next.prayer).toBe('isha');
});

test('each time’s first missing day is found', () => {
  expect(firstGaps(timesFor(MANCHESTER, '2027-05-10', 11))).toMatchObject([
    {day: {date: '2027-05-14'}, names: ['fajr']},
    {day: {date: '2027-05-18'}, names: ['isha']},
  ]);
});

test('the sun is never said not to rise on a day that has a sunrise', () => {
  const gaps = yearOf(TROMSO).filter(day => missingFrom(day).length > 0);
  const dark = gaps.filter(day => causeOfGap(day) === 'polarNight');
  expect(dark.filter(({times}) => times.sunrise)).toEqual([]);
  expect(causeOfGap(dayOf(TROMSO, '2027-12-21'))).toBe('polarNight');
});

test('anywhere, the next prayer is the first ahead, the one at hand has begun, and only those with no time are due', () => {
  always((settings, date, minutes) => {
    const now = instantAt({date, minutes}, settings.tz);
    // Five days, since a random zone can put noon on either side of midnight.
    const days = timesFor(settings, addDays(date, -2), 5);
    const all = days.flatMap(day =>
      PRAYERS.map(prayer => ({
        prayer,
        date: day.date,
        time: day.times[prayer],
      })),
    );
    const placeOf = one =>
      all.findIndex(
        each => each.prayer === one.prayer && each.date === one.date,
      );
    const {begun, due, next, fajrEnds} = prayerNow(days, now);

    expect(next.at).toBe(
      Math.min(...all.map(({time}) => time).filter(time => time > now)),
    );
    expect(next.at - now).toBeLessThan(DAY + 2 * MINUTE);
    expect(all[placeOf(begun)].time ?? now).toBeLessThanOrEqual(now);
    expect(fajrEnds ?? Infinity).toBeGreaterThan(now);
    expect(
      all
        .slice(placeOf(begun) + 1, placeOf(next))
        .filter(({time}) => time === null),
    ).toMatchObject(due);
  }, fc.nat(1439));
});
