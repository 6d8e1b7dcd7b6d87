import fc from 'fast-check';
import {timesFor} from '../../model/times';
import {isKnownZone, wallClock} from '../../model/zone';
import packed from '../generated/cities.json';
import {timeSettingsFor} from '../timeSettings';
import {nearestCity, searchCities, suggestedCities} from '.';
import {cityAt, cityCount} from './list';

const all = Array.from({length: cityCount}, (_, i) => cityAt(i));
const anyCity = fc.nat(cityCount - 1).map(i => all[i]);
const label = ({name, country}) => `${name}, ${country}`;
const first = query => label(searchCities(query)[0]);
const expectFirst = (city, ...queries) =>
  expect(queries.map(first)).toEqual(queries.map(() => city));

describe('cases', () => {
  test('Search: that city first, with region and country', () => {
    expectFirst('Istanbul, TR', 'istanbul', 'ISTANBUL', 'İstanbul', 'ıstanbul');
    expectFirst('Diyarbakır, TR', 'diyarbakir');
    expectFirst('Köln, DE', 'koln', 'Köln', 'Cologne', 'Koeln');
    expect(searchCities('koln')[0]).toEqual({
      id: '2886242',
      name: 'Köln',
      region: 'North Rhine-Westphalia',
      country: 'DE',
      countryName: 'Germany',
      lat: 50.933,
      lng: 6.95,
      tz: 'Europe/Berlin',
    });
  });

  test('Nearest city: Bradford, not Leeds', () => {
    const {city, km} = nearestCity(53.8, -1.76);
    expect(label(city)).toBe('Bradford, GB');
    expect(km).toBeCloseTo(0.85, 1);
  });
});

describe('search', () => {
  test.each([
    ['Mecca, SA', ['Makkah', 'mecca', 'Mekke', 'مكة', 'مَكَّة المكرمة', 'مکه']],
    ['Medina, SA', ['Madinah', 'medina', 'al-Madinah', 'المدينة المنورة']],
    ['Cairo, EG', ['القاهرة', 'قاهره', 'Kahire']],
    ['Munich, DE', ['München', 'muenchen']],
    ['Rome, IT', ['roma']],
    ['Moscow, RU', ['Москва']],
    ['Dhaka, BD', ['ঢাকা']],
    ['Lahore, PK', ['لاہور']],
    ['London, GB', ['lon', 'لندن', 'Londres']],
    ['New York City, US', ['  new   york ', 'newyork', 'NYC', 'new york, ny']],
    ['St. Louis, US', ['st louis', 'St.Louis', 'saint louis missouri']],
    ['İzmit, TR', ['Kocaeli']],
    ['Bradford, GB', ['bradford uk', 'bradford u', 'Bradford, West Yorkshire']],
    ['Paris, FR', ['paris, france', 'paris,', 'باريس فرنسا']],
    ['Paris, US', ['paris tx', 'Paris Texas USA']],
    ['Birmingham, US', ['Birmingham United States', 'birmingham u.s.a.']],
    ['Hyderabad, PK', ['hyderabad pakistan']],
    ['Frankfurt am Main, DE', ['frankfurt germany', 'frankfurt deutschland']],
    ['Istanbul, TR', ['turkey', 'Türkiye']],
    ['Mecca, SA', ['makk', 'السعودية مكة', 'السعودية مك']],
    ['Anamur, TR', ['Mersin Anamur', 'Anamur Turkey', 'mersin/anam']],
    ['Alanya, TR', ['Antalya Alanya', 'Alanya, Antalya', 'Antalya Alanya TR']],
    ['Çan, TR', ['Çanakkale Çan']],
    ['Auckland, NZ', ['Auckland, New Zealand']],
    ['Pristina, XK', ['Pristina Kosovo']],
    ['Damascus, SY', ['Şam']],
    ['Siverek, TR', ['Urfa Siverek']],
    ['Paris, US', ['Texas Paris', 'USA Texas Paris', 'tx paris']],
    ['Bradford, GB', ['UK Bradford', 'Yorkshire Bradford', 'brad ford']],
    ['Kuala Lumpur, MY', ['kuala lumpur malaysia xx']],
  ])('%s is first for %j', (city, queries) => {
    expectFirst(city, ...queries);
  });

  test("a real name comes before a larger city's other name", () => {
    const found = searchCities('sidney').map(label);
    expect(found[0]).toBe('Sidney, US');
    expect(found).toContain('Sydney, AU');
  });

  test.each([
    ['philadelphia', 'Amman, JO'],
    ['batavia', 'Jakarta, ID'],
    ['london', 'Derry, GB'],
    ['medina', 'Al Fayyūm, EG'],
    ['alexandria', 'İskenderun, TR'],
    ['lah', 'Havana, CU'],
  ])('%s does not bring up %s by an obscure other name', (query, city) => {
    expect(searchCities(query).map(label)).not.toContain(city);
  });

  test.each([
    ['Newcastle', 'Europe/London', 'Newcastle upon Tyne, GB'],
    ['Newcastle', 'Australia/Sydney', 'Newcastle, AU'],
    ['Newcastle', 'Mars/Olympus', 'Newcastle, ZA'],
    ['Hyderabad', 'Asia/Karachi', 'Hyderabad, PK'],
    ['Tripoli', 'Asia/Beirut', 'Tripoli, LB'],
    ['طرابلس', 'Asia/Beirut', 'Tripoli, LB'],
    ['Birmingham', 'US/Central', 'Birmingham, US'],
    ['sams', 'Europe/Istanbul', 'Samsun, TR'],
    ['Paris', 'America/Chicago', 'Paris, FR'],
    ['Medina', 'America/New_York', 'Medina, SA'],
    ['London', 'Africa/Johannesburg', 'London, GB'],
    ['Newcastle Australia', 'Europe/London', 'Newcastle, AU'],
  ])('%s on a phone in %s is %s', (query, zone, city) => {
    expect(label(searchCities(query, 12, zone)[0])).toBe(city);
  });

  test('a pasted page finds nothing', () => {
    expect(searchCities('istanbul '.repeat(600_000))).toEqual([]);
  });

  test('a region lists its towns', () => {
    expect(searchCities('kocaeli').map(label)).toContain('Gebze, TR');
  });

  test('blank or unknown text finds nothing', () => {
    for (const query of ['', '   ', ' ,. ', '|', 'zzzzq', 'constructor']) {
      expect(searchCities(query)).toEqual([]);
    }
  });

  test('any city is found by its name, region and country in any order', () => {
    const anyOrder = fc
      .shuffledSubarray(['name', 'region', 'countryName'], {minLength: 2})
      .filter(parts => parts.includes('name'));
    fc.assert(
      fc.property(anyCity, anyOrder, (city, parts) => {
        const query = parts.map(part => city[part]).join(', ');
        expect(searchCities(query)).toContainEqual(city);
      }),
      {numRuns: 500},
    );
  });

  test('any text gives no more than the limit, and no city twice', () => {
    const text = fc.oneof(
      fc.string({unit: 'binary'}),
      fc.stringMatching(/^[a-z ]{1,4}$/),
    );
    fc.assert(
      fc.property(text, fc.nat(40), (query, limit) => {
        const ids = searchCities(query, limit).map(city => city.id);
        expect(ids.length).toBeLessThanOrEqual(limit);
        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });

  test('a shorter list is the start of a longer one', () => {
    const start = fc.stringMatching(/^[a-z]{1,2}$/);
    fc.assert(
      fc.property(start, fc.nat(12), anyCity, (query, most, {tz}) => {
        expect(searchCities(query, most, tz)).toEqual(
          searchCities(query, 60, tz).slice(0, most),
        );
      }),
    );
  });
});

describe('the nearest city', () => {
  const RADIAN = Math.PI / 180;
  const {asin, cos, sin, sqrt} = Math;
  const haversine = (a, b) => {
    const north = sin(((a.lat - b.lat) * RADIAN) / 2);
    const east = sin(((a.lng - b.lng) * RADIAN) / 2);
    const across = cos(a.lat * RADIAN) * cos(b.lat * RADIAN);
    return 2 * 6371 * asin(sqrt(north * north + across * east * east));
  };

  const inTurkey = tz => tz === 'Europe/Istanbul';
  const nearest = (...args) => label(nearestCity(...args).city);

  test("is one on the phone's clock where that is little farther", () => {
    expect(nearest(36.738, 27.684, inTurkey)).toBe('Datça, TR');
    const knidos = {lat: 36.686, lng: 27.375};
    expect(nearest(knidos.lat, knidos.lng)).toBe('Kos, GR');
    const {city, km} = nearestCity(knidos.lat, knidos.lng, inTurkey);
    expect(city.country).toBe('TR');
    expect(km).toBeCloseTo(haversine(knidos, city), 2);
  });

  test("ignores a traveller's home clock, and asks once about each nearby zone", () => {
    const onClock = jest.fn(inTurkey);
    expect(nearest(47.558, 7.573, onClock)).toBe('Basel, CH');
    expect(onClock.mock.calls.flat().sort()).toEqual([
      'Europe/Berlin',
      'Europe/Paris',
      'Europe/Zurich',
    ]);
  });

  test('is the nearest of all, across the date line and at the poles too', () => {
    const anyFix = fc.record({
      lat: fc.integer({min: -900, max: 900}).map(n => n / 10),
      lng: fc.integer({min: -1800, max: 1800}).map(n => n / 10),
    });
    fc.assert(
      fc.property(anyFix, fix => {
        const {city, km} = nearestCity(fix.lat, fix.lng);
        expect(km).toBeCloseTo(haversine(fix, city), 2);
        expect(all.some(other => haversine(fix, other) < km - 0.01)).toBe(
          false,
        );
      }),
    );
  });
});

describe('suggestions', () => {
  test("are the zone's largest cities", () => {
    const names = suggestedCities('Europe/Istanbul').map(city => city.name);
    expect(names).toHaveLength(8);
    expect(names.slice(0, 2)).toEqual(['Istanbul', 'Ankara']);
  });

  test('exist under every former name that Intl gives a zone', () => {
    for (const tz of new Set(all.map(city => city.tz))) {
      const {timeZone} = new Intl.DateTimeFormat('en', {
        timeZone: tz,
      }).resolvedOptions();
      expect(suggestedCities(timeZone)).not.toEqual([]);
    }
    expect(suggestedCities('Asia/Calcutta')[0].name).toBe('Mumbai');
  });

  test('are empty for a zone with no city', () => {
    expect(suggestedCities('UTC')).toEqual([]);
  });
});

describe('the list', () => {
  test('holds about 26,000 cities, each once, in known zones', () => {
    expect(new Set(all.map(city => city.id)).size).toBe(cityCount);
    expect(cityCount).toBeGreaterThan(25_000);
    expect(all.filter(city => !city.name || !isKnownZone(city.tz))).toEqual([]);
  });

  test('holds all 81 Turkish provinces, and the large city sections', () => {
    const turkish = all.filter(city => city.country === 'TR');
    expect(new Set(turkish.map(city => city.region)).size).toBe(81);
    expectFirst('East Jerusalem, PS', 'east jerusalem');
    expectFirst('Navi Mumbai, IN', 'navi mumbai');
  });

  test.each([
    ['Kaş', 'Antalya', 36.202, 29.638],
    ['Datça', 'Muğla', 36.738, 27.684],
    ['Darıca', 'Kocaeli', 40.78, 29.395],
    ['Bahçe', 'Osmaniye', 37.197, 36.577],
    ['Kahramankazan', 'Ankara', 40.232, 32.684],
    ['Demirköy', 'Kırklareli', 41.824, 27.765],
    ['Kadıköy', 'Istanbul', 41.014, 28.95],
  ])('holds the district of %s in %s', (name, region, lat, lng) => {
    expect(searchCities(name)[0]).toMatchObject({name, region, lat, lng});
  });

  test('stays within 1.9 MB as Hermes stores it', () => {
    const bytesOf = part =>
      typeof part === 'string'
        ? part.length * (/[^\n -~]/.test(part) ? 2 : 1)
        : Object.values(part).reduce((sum, each) => sum + bytesOf(each), 0);
    expect(bytesOf(packed)).toBeLessThan(1_900_000);
  });

  test("every city's dhuhr falls on the date of its row", () => {
    const strays = all.filter(city => {
      const settings = timeSettingsFor(city);
      const [{date, times}] = timesFor(settings, '2027-07-01', 1);
      return wallClock(times.dhuhr, city.tz).date !== date;
    });
    expect(strays).toEqual([]);
  });
});
