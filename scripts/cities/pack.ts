import {
  DEGREE_OFFSET,
  STEPS_PER_DEGREE,
  capitalise,
  isAscii,
  searchKey,
  type PackedCities,
} from '../../src/content/cities/format';
import {aliasesOf} from './aliases';
import {countryAliases, countryName} from './countries';
import {escaped, index, lines, numbers, wideNumbers} from './encode';
import type {Place} from './places';
import {regionAliases} from './regions';
import {CURRENT_NAMES} from './zoneNames';

/** How many cities a search for a region or country can list. */
const MOST_LISTED = 30;

interface Division {
  number: number;
  name: string;
  keys: string[];
  cities: number[];
}

/** By code for a country, and by `regionId` for a region. */
function divisionsOf(
  places: Place[],
  regions: string[],
): Map<string, Division> {
  const divisions = new Map<string, Division>();
  places.forEach((place, city) => {
    function addTo(id: string, describe: () => [string, string[]]): void {
      if (!divisions.has(id)) {
        const [name, typedAs] = describe();
        const keys = typedAs.map(searchKey);
        divisions.set(id, {number: divisions.size, name, keys, cities: []});
      }
      divisions.get(id)!.cities.push(city);
    }
    const {country} = place;
    const region = regions[city];
    addTo(country, () => [
      country + countryName(country),
      countryAliases(country),
    ]);
    addTo(regionId(place, region), () => [
      region,
      regionAliases(place, region),
    ]);
  });
  return divisions;
}

const regionId = ({country, tz}: Place, region: string): string =>
  [country, tz, region].join();

const steps = (degrees: number): number =>
  Math.round((degrees + DEGREE_OFFSET) * STEPS_PER_DEGREE);

const laterWordsOf = (key: string): string[] =>
  Array.from(key.matchAll(/ /g), space => key.slice(space.index + 1));

const formerNamesOf = (tz: string): string[] =>
  [...CURRENT_NAMES.keys()].filter(name => CURRENT_NAMES.get(name) === tz);

export function pack(places: Place[], regions: string[]): PackedCities {
  const keys = places.map(place => searchKey(place.name));
  const names = index(keys.map(key => [key]));
  const keyLines = places.map(() => 0);
  keys.forEach((_, line) => (keyLines[names.values.charCodeAt(line)] = line));
  const aliases = aliasesOf(places, regions);
  const zones = [...new Set(places.map(place => place.tz))];

  const byId = divisionsOf(places, regions);
  const numberOf = (id: string) => byId.get(id)!.number;
  const divisions = [...byId.values()];
  const chiefCities = divisions.map(({cities}) => places[cities[0]]);
  const largest = divisions.map(({cities}) => cities.slice(0, MOST_LISTED));
  let listed = 0;

  return {
    cities: {
      id: wideNumbers(places.map(place => place.id)),
      lat: wideNumbers(places.map(place => steps(place.lat))),
      lng: wideNumbers(places.map(place => steps(place.lng))),
      division: numbers(
        places.map((place, i) => numberOf(regionId(place, regions[i]))),
      ),
      key: numbers(keyLines),
      spelling: lines(
        places.map(({name}, i) =>
          name === capitalise(keys[i]) ? '' : escaped(name),
        ),
      ),
    },
    divisions: {
      name: lines(divisions.map(({name}) => escaped(name))),
      country: numbers(chiefCities.map(({country}) => numberOf(country))),
      zone: numbers(chiefCities.map(({tz}) => zones.indexOf(tz))),
      start: numbers([0, ...largest.map(({length}) => (listed += length))]),
    },
    largest: numbers(largest.flat()),
    zones: lines(zones),
    names,
    laterWords: index(keys.map(laterWordsOf)),
    latinAliases: index(aliases.map(all => all.filter(isAscii))),
    scriptAliases: index(aliases.map(all => all.filter(key => !isAscii(key)))),
    divisionNames: index(divisions.map(division => division.keys)),
    divisionLaterWords: index(
      divisions.map(division => division.keys.flatMap(laterWordsOf)),
    ),
    zoneNames: index(zones.map(tz => [tz, ...formerNamesOf(tz)])),
  };
}
