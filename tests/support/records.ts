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
