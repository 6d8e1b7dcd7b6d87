import type {City} from '../../model/prayers';
import packed from '../generated/cities.json';
import {
  DEGREE_OFFSET,
  STEPS_PER_DEGREE,
  capitalise,
  type WideNumbers,
} from './format';
import {find, lineAt, wideAt} from './lookup';

const {cities, divisions, zones} = packed;

export const cityCount = cities.division.length;

const degreesAt = (steps: WideNumbers, city: number): number =>
  (wideAt(steps, city) - DEGREE_OFFSET * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

export const keyOf = (city: number): string =>
  lineAt(packed.names.keys, cities.key.charCodeAt(city));

export const zoneOf = (city: number): number =>
  divisions.zone.charCodeAt(cities.division.charCodeAt(city));

/** A zone's number, by its present or a former name. It is NaN, which no city has, if unknown. */
export const zoneNamed = (tz: string): number =>
  find(packed.zoneNames, tz, 'whole').charCodeAt(0);

export function cityAt(city: number): City {
  const division = cities.division.charCodeAt(city);
  const country = lineAt(
    divisions.name,
    divisions.country.charCodeAt(division),
  );
  return {
    id: String(wideAt(cities.id, city)),
    name:
      decodeURIComponent(lineAt(cities.spelling, city)) ||
      capitalise(keyOf(city)),
    region: decodeURIComponent(lineAt(divisions.name, division)),
    country: country.slice(0, 2),
    countryName: decodeURIComponent(country.slice(2)),
    lat: degreesAt(cities.lat, city),
    lng: degreesAt(cities.lng, city),
    tz: lineAt(zones.name, zoneOf(city)),
  };
}

/** The largest cities of a zone, to offer before anything is typed. */
export function suggestedCities(tz: string): City[] {
  const zone = zoneNamed(tz);
  const listed = Number.isNaN(zone)
    ? []
    : lineAt(zones.largest, zone).split(',');
  return listed.map(city => cityAt(Number(city)));
}
