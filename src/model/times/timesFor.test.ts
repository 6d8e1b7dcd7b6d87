import {
  APIA,
  BERLIN,
  BRADFORD,
  KASHGAR,
  KIRITIMATI,
  PAGO_PAGO,
  REYKJAVIK,
  SUVA,
  TROMSO,
  always,
  dayOf,
  diyanet,
  europe,
  shown,
  yearOf,
} from '../../../tests/support/times';
import {MINUTE, addDays} from '../dates';
import {TIME_NAMES} from '../prayers';
import {wallClock} from '../zone';
import {timesFor} from '.';

describe('cases', () => {
  test('Margins: maghrib is later on diyanet, as in its published table', () => {
    expect(shown(BERLIN, '2027-01-15', 'maghrib')).toBe('16:22');
    expect(shown(diyanet(BERLIN), '2027-01-15', 'maghrib')).toBe('16:28');
  });

  test('Asr schools: Hanafi asr is later', () => {
    expect(shown(BRADFORD, '2027-06-21', 'asr')).toBe('17:37');
    expect(shown({...BRADFORD, asr: 'hanafi'}, '2027-06-21', 'asr')).toBe(
      '18:52',
    );
  });
});

describe('edges', () => {
  test('a row belongs to the local date of its noon, on both sides of the date line', () => {
    for (const city of [APIA, KIRITIMATI, SUVA, PAGO_PAGO, KASHGAR]) {
      for (const {date, times} of timesFor(city, '2027-12-30', 4)) {
        expect(wallClock(times.dhuhr, city.tz).date).toBe(date);
      }
    }
  });

  test('maghrib can fall on the next date', () => {
    const {maghrib} = dayOf(REYKJAVIK, '2027-06-21').times;
    expect(wallClock(maghrib, REYKJAVIK.tz).date).toBe('2027-06-22');
  });

  test('the polar night has no sunrise, asr or maghrib', () => {
    for (const settings of [TROMSO, diyanet(TROMSO)]) {
      const {times} = dayOf(settings, '2027-12-21');
      expect(TIME_NAMES.filter(name => times[name] === null)).toEqual([
        'sunrise',
        'asr',
        'maghrib',
      ]);
    }
  });

  test('a zone that the phone lacks does not throw', () => {
    expect(yearOf({...BERLIN, tz: 'Mars/Olympus'})).toEqual(yearOf(BERLIN));
  });

  test('the sky says why a time is absent, in both hemispheres', () => {
    const skies = settings =>
      ['2027-06-21', '2027-12-21'].map(date => dayOf(settings, date).sky);
    expect(skies(BERLIN)).toEqual(['lightNight', 'usual']);
    expect(skies(europe(BERLIN))).toEqual(['lightNight', 'usual']);
    expect(skies(TROMSO)).toEqual(['midnightSun', 'polarNight']);
    expect(skies({...TROMSO, lat: -70})).toEqual(['polarNight', 'midnightSun']);
  });
});

describe('at any place, on any date, with any options', () => {
  test('the times that exist are whole minutes, in order', () => {
    always((settings, date) => {
      const {times, estimated} = dayOf(settings, date);
      const present = TIME_NAMES.map(name => times[name]).filter(
        at => at !== null,
      );
      expect(times.dhuhr).not.toBeNull();
      expect(present.every(at => at % MINUTE === 0)).toBe(true);
      expect(present).toEqual([...present].sort((a, b) => a - b));
      expect(estimated.map(name => times[name])).not.toContain(null);
    });
  });

  test('no time is absent under a usual sky', () => {
    always((settings, date) => {
      const {times, sky} = dayOf(settings, date);
      expect(sky === 'usual' && Object.values(times).includes(null)).toBe(
        false,
      );
    });
  });

  test('a day is the same alone as in a longer run', () => {
    always((anywhere, date) => {
      const settings = {...anywhere, tz: 'UTC', lng: anywhere.lng * 0.9};
      expect(timesFor(settings, addDays(date, -20), 21)[20]).toEqual(
        dayOf(settings, date),
      );
    });
  });
});
