import {NEW_PROFILE, withCity} from '../../src/model/profile';
import {encode} from '../../src/store/persistence/format';

const city = (id, name, country, lat, lng, tz) => ({
  id,
  name,
  region: '',
  country,
  countryName: '',
  lat,
  lng,
  tz,
});

export const CITIES = {
  berlin: city('2950159', 'Berlin', 'DE', 52.524, 13.411, 'Europe/Berlin'),
  bradford: city('2654993', 'Bradford', 'GB', 53.794, -1.752, 'Europe/London'),
  istanbul: city('745044', 'Istanbul', 'TR', 41.014, 28.95, 'Europe/Istanbul'),
  jakarta: city('1642911', 'Jakarta', 'ID', -6.215, 106.845, 'Asia/Jakarta'),
  london: city('2643743', 'London', 'GB', 51.509, -0.126, 'Europe/London'),
  makkah: city('104515', 'Makkah', 'SA', 21.427, 39.826, 'Asia/Riyadh'),
  manchester: city(
    '2643123',
    'Manchester',
    'GB',
    53.481,
    -2.237,
    'Europe/London',
  ),
  newYork: city(
    '5128581',
    'New York City',
    'US',
    40.714,
    -74.006,
    'America/New_York',
  ),
};

/** Someone who has finished onboarding. `city` is one of CITIES. */
export function returningProfile({city: home = null, ...fields} = {}) {
  const profile = {
    ...NEW_PROFILE,
    seed: 7,
    onboardedAt: '2026-01-01T08:00:00.000Z',
  };
  return {...(home ? withCity(profile, home) : profile), ...fields};
}

export const PREMIUM = {
  premium: true,
  plan: '6m',
  expiresAt: '2099-01-01T00:00:00.000Z',
  checkedAt: '2027-01-01T00:00:00.000Z',
};

/** Records by key, as storage holds them. Text is taken as already stored, so it can be damaged. */
export const stored = records =>
  Object.fromEntries(
    Object.entries(records).map(([key, value]) => [
      key,
      typeof value === 'string' ? value : encode(value),
    ]),
  );
