import {
  BASE,
  DEGREE_OFFSET,
  FIELDS,
  FIRST_DIGIT,
  NAME_BREAK,
  STEPS_PER_DEGREE,
  capitalise,
  isAscii,
  searchKey,
  type PackedCities,
} from '../../src/content/cities/format';
import {aliasesOf} from './aliases';
import {countryAliases, countryName} from './countries';
import type {Place} from './places';
import {shortRegion} from './regions';

function digits(value: number, {width}: {width: number}): string {
  if (!(value >= 0 && value < BASE ** width)) {
    throw new Error(`${value} does not fit ${width} digits of a city record`);
  }
  return Array.from({length: width}, (_, i) =>
    String.fromCharCode(
      FIRST_DIGIT + (Math.floor(value / BASE ** (width - 1 - i)) % BASE),
    ),
  ).join('');
}

const steps = (degrees: number): number =>
  Math.round((degrees + DEGREE_OFFSET) * STEPS_PER_DEGREE);

const escaped = (text: string): string =>
  text.replace(/[^ -~]|[%|]/gu, encodeURIComponent);

const keysOf = (names: string[]): string =>
  [...new Set(names.map(searchKey))].filter(Boolean).join(NAME_BREAK);

const lines = <T>(items: T[], lineOf: (item: T, i: number) => string): string =>
  items.map(lineOf).join('\n');

export function pack(places: Place[], regions: string[]): PackedCities {
  const countries = [...new Set(places.map(place => place.country))];
  const zones = [...new Set(places.map(place => place.tz))];
  const areas = new Map<string, {index: number; keys: string}>();
  const records = places.map((place, i) => {
    const {country, tz, regionCode} = place;
    const line = [
      countries.indexOf(country),
      zones.indexOf(tz),
      escaped(regions[i]),
    ].join(NAME_BREAK);
    // GeoNames' codes for American states are the postal ones: Paris TX.
    const code = country === 'US' ? regionCode : '';
    const area = areas.get(line) ?? {
      index: areas.size,
      keys: keysOf([regions[i], shortRegion(regions[i]), code]),
    };
    areas.set(line, area);
    return (
      digits(place.id, FIELDS.id) +
      digits(steps(place.lat), FIELDS.lat) +
      digits(steps(place.lng), FIELDS.lng) +
      digits(area.index, FIELDS.area)
    );
  });
  const names = places.map(place => searchKey(place.name));
  const aliases = places.map((place, i) => aliasesOf(place, regions[i]));
  return {
    names: names.join('\n'),
    spellings: lines(places, ({name}, i) =>
      name === capitalise(names[i]) ? '' : escaped(name),
    ),
    latinAliases: lines(aliases, keys => keys.filter(isAscii).join(NAME_BREAK)),
    scriptAliases: lines(aliases, keys =>
      keys.filter(key => !isAscii(key)).join(NAME_BREAK),
    ),
    records: records.join(''),
    areas: [...areas.keys()].join('\n'),
    regionKeys: lines([...areas.values()], area => area.keys),
    countries: lines(countries, code => code + NAME_BREAK + countryName(code)),
    countryKeys: lines(countries, code => keysOf(countryAliases(code))),
    zones: zones.join('\n'),
  };
}
