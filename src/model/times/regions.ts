import type {Method} from '../prayers';

/** Diyanet's rules for short nights apply from here northwards. */
export const NORTHERN_LATITUDE = 44.3;

const EUROPE = new Set(
  (
    'AD AL AT AX BA BE BG BY CH CZ DE DK EE ES FI FO FR GB GG GI GR HR HU IE IM IS IT ' +
    'JE LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS RU SE SI SJ SK SM UA VA XK'
  ).split(' '),
);
// Those countries reach beyond Europe: to the Canaries and Madeira, and past the Urals.
const EUROPE_SOUTH = 34;
const EUROPE_EAST = 60;

const CHECKED_COUNTRIES = new Set(['AT', 'BE', 'CH', 'DE', 'FR', 'NL', 'SE']);
/** The published tables that the rules were compared with end just past 67° N. */
const CHECKED_LATITUDE = 67.2;

export type EuropeCalendarFit = 'none' | 'checked' | 'unchecked';

export const defaultMethod = (country: string): Method =>
  country === 'TR' ? 'diyanet' : 'mwl';

/** Whether Diyanet's calendar for Europe and the north applies, and was compared with tables there. */
export function europeCalendarFit(place: {
  country: string;
  lat: number;
  lng: number;
}): EuropeCalendarFit {
  const {country, lat, lng} = place;
  const inEurope =
    EUROPE.has(country) && lat >= EUROPE_SOUTH && lng <= EUROPE_EAST;
  if (country === 'TR' || !(inEurope || lat >= NORTHERN_LATITUDE)) {
    return 'none';
  }
  return CHECKED_COUNTRIES.has(country) && lat <= CHECKED_LATITUDE
    ? 'checked'
    : 'unchecked';
}
