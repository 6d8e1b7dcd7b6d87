import {datesFrom, daysBetween} from '../model/dates';
import {hijriOf} from './hijri';

const formatter = new Intl.DateTimeFormat('en-US-u-ca-islamic-umalqura', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

function byIntl(date) {
  const [month, day, year] = formatter.format(Date.parse(date)).split(/\D+/);
  return {year: Number(year), month: Number(month), day: Number(day)};
}

const span = (first, last) => datesFrom(first, daysBetween(first, last) + 1);

test('Ramadan 1448 begins on 8 February 2027', () => {
  expect(hijriOf('2027-02-07')).toMatchObject({year: 1448, month: 8});
  expect(hijriOf('2027-02-08')).toEqual({year: 1448, month: 9, day: 1});
});

test('it agrees with Intl on every day from August 2006 to July 2029', () => {
  const dates = span('2006-08-01', '2029-07-31');
  expect(dates.map(hijriOf)).toEqual(dates.map(byIntl));
});

test('after that, where the two tables part, they stay within a day', () => {
  const dates = span('2029-08-01', '2077-11-01');
  const seconds = dates.filter(date => hijriOf(date).day === 2);
  for (const date of seconds) {
    const {day, ...month} = byIntl(date);
    expect(hijriOf(date)).toMatchObject(month);
    expect(day).toBeLessThanOrEqual(3);
  }
});

test('there is no date outside the table', () => {
  expect(hijriOf('2002-03-14')).toBeNull();
  expect(hijriOf('2002-03-15')).toEqual({year: 1423, month: 1, day: 1});
  expect(hijriOf('2077-11-16')).toEqual({year: 1500, month: 12, day: 30});
  expect(hijriOf('2077-11-17')).toBeNull();
});
