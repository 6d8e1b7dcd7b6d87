import {
  BERLIN,
  BRADFORD,
  CAIRO,
  ISTANBUL,
  MARSEILLE,
  REYKJAVIK,
  TROMSO,
  dayOf,
  diyanet,
  europe,
  row,
  yearOf,
} from '../../../tests/support/times';
import {DAY, HOUR, MINUTE} from '../dates';
import {hasEuropeCalendar} from './europe';

describe("Diyanet's calendar for Europe", () => {
  test('Diyanet abroad: its European calendar estimates fajr and isha, and says so', () => {
    expect(row(europe(BERLIN), '2027-06-21')).toBe(
      '03:15 04:36 13:13 17:37 21:40 22:52',
    );
    expect(dayOf(europe(BERLIN), '2027-06-21').estimated).toEqual([
      'fajr',
      'isha',
    ]);
    expect(dayOf(europe(BERLIN), '2027-01-15').estimated).toEqual([]);
  });

  test.each([
    ['Berlin', true, BERLIN],
    ['Marseille', true, MARSEILLE],
    ['Gällivare', true, {country: 'SE', lat: 67.134, lng: 20.653}],
    ['Kiruna', true, {country: 'SE', lat: 67.856, lng: 20.225}],
    ['Bradford', true, BRADFORD],
    ['Athens', true, {country: 'GR', lat: 37.984, lng: 23.728}],
    ['Montreal', true, {country: 'CA', lat: 45.509, lng: -73.588}],
    ['Toronto', false, {country: 'CA', lat: 43.7, lng: -79.416}],
    ['Vladivostok', false, {country: 'RU', lat: 43.106, lng: 131.874}],
    ['Las Palmas', false, {country: 'ES', lat: 28.1, lng: -15.413}],
    ['Ushuaia', false, {country: 'AR', lat: -54.8, lng: -68.3}],
    ['Istanbul', false, ISTANBUL],
  ])('whether it applies in %s is %s', (_, applies, city) => {
    expect(hasEuropeCalendar(city)).toBe(applies);
  });

  test('it is plain diyanet where it does not apply', () => {
    for (const city of [ISTANBUL, CAIRO]) {
      expect(yearOf(europe(city))).toEqual(yearOf(diyanet(city)));
    }
  });

  test('in the south it only brings isha forward', () => {
    const plain = dayOf(diyanet(MARSEILLE), '2027-06-21');
    const {times, estimated} = dayOf(europe(MARSEILLE), '2027-06-21');
    expect(times.isha).toBeLessThan(plain.times.isha);
    expect({...times, isha: 0}).toEqual({...plain.times, isha: 0});
    expect(estimated).toEqual([]);
  });

  test('day and night each last five hours where the sun does not rise or set', () => {
    const hours = ({times}) =>
      Math.round((times.maghrib - times.sunrise) / HOUR);
    const winter = dayOf(europe(TROMSO), '2027-12-21');
    expect(hours(winter)).toBe(5);
    expect(winter.times.asr).toBe(winter.times.dhuhr);
    expect(winter.estimated).toEqual(['sunrise', 'asr', 'maghrib']);
    expect(hours(dayOf(europe(TROMSO), '2027-06-21'))).toBe(19);
  });

  test('fajr and isha exist all year and never jump', () => {
    for (const city of [BERLIN, BRADFORD, REYKJAVIK, TROMSO]) {
      const days = yearOf(europe(city));
      for (const name of ['fajr', 'isha']) {
        const steps = days
          .slice(1)
          .map(({times}, i) => times[name] - days[i].times[name] - DAY);
        expect(Math.max(...steps.map(Math.abs))).toBeLessThan(8 * MINUTE);
      }
    }
  });
});
