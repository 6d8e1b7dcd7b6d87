// Unpacks what every look-up needs. A City is made only for the few that are shown.
import type {City} from '../../model/prayers';
import generated from '../generated/cities.json';
import {
  BASE,
  DEGREE_OFFSET,
  FIELDS,
  FIRST_DIGIT,
  NAME_BREAK,
  RECORD_WIDTH,
  STEPS_PER_DEGREE,
  capitalise,
  type PackedCities,
} from './format';
import {NameList} from './NameList';

const packed: PackedCities = generated;
const {records} = packed;
const rowsOf = (text: string): string[][] =>
  text.split('\n').map(line => line.split(NAME_BREAK));

export const names = new NameList(packed.names);
export const unspacedNames = new NameList(packed.names.replace(/ /g, ''));
export const latinAliases = new NameList(packed.latinAliases);
export const scriptAliases = new NameList(packed.scriptAliases);
export const regionKeys = new NameList(packed.regionKeys);
export const countryKeys = new NameList(packed.countryKeys);

const spellings = packed.spellings.split('\n');
const countries = rowsOf(packed.countries);
const zones = packed.zones.split('\n');

export const areas = rowsOf(packed.areas).map(([country, zone, region]) => ({
  country: Number(country),
  tz: zones[Number(zone)],
  region,
}));

export const cityCount = names.lines.length;

function read(city: number, field: {start: number; width: number}): number {
  const start = city * RECORD_WIDTH + field.start;
  let value = 0;
  for (let i = start; i < start + field.width; i++) {
    value = value * BASE + records.charCodeAt(i) - FIRST_DIGIT;
  }
  return value;
}

const degrees = (steps: number): number =>
  (steps - DEGREE_OFFSET * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;

export const latitudeOf = (city: number): number =>
  degrees(read(city, FIELDS.lat));

export const longitudeOf = (city: number): number =>
  degrees(read(city, FIELDS.lng));

// Searches scan this from end to end, so it is read once.
export const areaOf = new Uint16Array(cityCount);
for (let city = 0; city < cityCount; city++) {
  areaOf[city] = read(city, FIELDS.area);
}

export function cityAt(city: number): City {
  const area = areas[areaOf[city]];
  const [country, countryName] = countries[area.country];
  return {
    id: String(read(city, FIELDS.id)),
    name: decodeURIComponent(spellings[city]) || capitalise(names.lines[city]),
    region: decodeURIComponent(area.region),
    country,
    countryName,
    lat: latitudeOf(city),
    lng: longitudeOf(city),
    tz: area.tz,
  };
}

/** The largest cities of the areas that are marked true. */
export function largestIn(marked: boolean[], limit: number): number[] {
  const found: number[] = [];
  if (marked.includes(true)) {
    for (let city = 0; city < cityCount && found.length < limit; city++) {
      if (marked[areaOf[city]]) {
        found.push(city);
      }
    }
  }
  return found;
}
