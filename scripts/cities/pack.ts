import {
  DEGREE_OFFSET,
  STEPS_PER_DEGREE,
  capitalise,
  isAscii,
  searchKey,
} from '../../src/content/cities/format';
import {aliasesOf} from './aliases';
import {countryAliases, countryName} from './countries';
import {escaped, index, lines, numbers, wideNumbers} from './encode';
import type {Place} from './places';
import {regionAliases} from './regions';
import {CURRENT_NAMES} from './zoneNames';

/** How many cities a search for a region or country can list. */
const MOST_LISTED = 30;
const SUGGESTIONS = 8;

/** A country, or the part of one of its regions that lies in one zone. */
interface Division {
  number: number;
  /** A country's has its code in front. */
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

/** Cities are numbered from the largest. Shown names are percent-encoded, to keep them ASCII. */
export function pack(places: Place[], regions: string[]): object {
  const keys = places.map(place => searchKey(place.name));
  const names = index(keys.map(key => [key]));
  const keyLines = places.map(() => 0);
  keys.forEach((_, line) => (keyLines[names.values.charCodeAt(line)] = line));
  const aliases = aliasesOf(places, regions);
  const zones = [...new Set(places.map(place => place.tz))];
  const inZone = zones.map((): number[] => []);
  places.forEach(({tz}, city) => inZone[zones.indexOf(tz)].push(city));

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
      // A city's line in `names`. Its spelling is kept only where that key does not give it.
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
      // Where a division's cities begin in `largest`.
      start: numbers([0, ...largest.map(({length}) => (listed += length))]),
    },
    largest: numbers(largest.flat()),
    zones: {
      name: lines(zones),
      largest: lines(inZone.map(all => all.slice(0, SUGGESTIONS).join())),
    },
    names,
    laterWords: index(keys.map(laterWordsOf)),
    // Other scripts stand apart, so that these stay ASCII.
    latinAliases: index(aliases.map(all => all.filter(isAscii))),
    scriptAliases: index(aliases.map(all => all.filter(key => !isAscii(key)))),
    divisionNames: index(divisions.map(division => division.keys)),
    divisionLaterWords: index(
      divisions.map(division => division.keys.flatMap(laterWordsOf)),
    ),
    zoneNames: index(zones.map(tz => [tz, ...formerNamesOf(tz)])),
  };
}
