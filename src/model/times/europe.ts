import type {Place} from '../prayers';

export type Position = Pick<Place, 'country' | 'lat' | 'lng'>;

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

export const isInEurope = ({country, lat, lng}: Position): boolean =>
  EUROPE.has(country) && lat >= EUROPE_SOUTH && lng <= EUROPE_EAST;

/** Whether Diyanet's calendar for Europe and the north applies. */
export const hasEuropeCalendar = (place: Position): boolean =>
  place.country !== 'TR' &&
  (isInEurope(place) || place.lat >= NORTHERN_LATITUDE);
