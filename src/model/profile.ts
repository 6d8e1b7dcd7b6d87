import {byPrayer, type City} from './prayers';
import type {Profile} from './records';
import {defaultMethod} from './times';

export const NEW_PROFILE: Profile = {
  intentions: ['peace'],
  preferredTime: 'morning',
  cityId: null,
  lat: null,
  lng: null,
  place: null,
  method: 'mwl',
  methodChosen: false,
  europeCalendar: false,
  hanafiAsr: false,
  adjustments: byPrayer(() => 0),
  hijriShift: 0,
  activePathId: null,
  pathStartDate: null,
  textScale: 1,
  theme: 'system',
  shareUsage: true,
  seed: 0,
  onboardedAt: null,
};

export const withCity = (
  profile: Profile,
  {id, lat, lng, name, country, tz}: City,
): Profile => ({
  ...profile,
  cityId: id,
  lat,
  lng,
  place: {name, country, tz},
  method: profile.methodChosen ? profile.method : defaultMethod(country),
});
