import type {Place} from './places';
import {isSamePlace, readRegions, readTowns} from './towns';

function grouped<T>(items: T[], keyOf: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key) ?? [];
    groups.set(key, group);
    group.push(item);
  }
  return groups;
}

/** GeoNames calls only some of Turkey's provinces "Province", and one German state "State of". */
const tidy = (code: string, name: string): string =>
  /^(TR|DE)\./.test(code) ? name.replace(/ Province$|^State of /, '') : name;

/**
 * Each place's region, or '' where none is known. The names come from a newer GeoNames export
 * whose region codes have changed, so towns are matched by name and position.
 */
export function regionsOf(places: Place[]): string[] {
  const regionNames = new Map(
    readRegions().map(({code, name}) => [code, tidy(code, name)]),
  );
  const towns = grouped(readTowns(), town => town.country + town.name);
  const matched = places.map(place => {
    const town = towns
      .get(place.country + place.name)
      ?.find(each => isSamePlace(each, place));
    // Turkey's codes have not changed.
    const code = place.country === 'TR' ? place.regionCode : town?.admin1;
    const region = regionNames.get(`${place.country}.${code}`);
    return {place, region};
  });

  // A renamed town goes with the nearest one that shared its old region.
  const oldRegion = ({place}: {place: Place}) =>
    `${place.country}.${place.regionCode}`;
  const known = grouped(
    matched.filter(({region}) => region),
    oldRegion,
  );
  return matched.map(entry => {
    if (entry.region) {
      return entry.region;
    }
    const distance = ({place}: {place: Place}) =>
      Math.hypot(place.lat - entry.place.lat, place.lng - entry.place.lng);
    const neighbours = known.get(oldRegion(entry)) ?? [];
    return (
      neighbours.sort((a, b) => distance(a) - distance(b))[0]?.region ?? ''
    );
  });
}

const KIND_OF_REGION =
  / (Province|Region|Governorate|State|District|Division|Department|County|Oblast|Prefecture)$/;

const ALSO_KNOWN_AS: Record<string, string> = {
  Afyonkarahisar: 'Afyon',
  Gaziantep: 'Antep',
  Hatay: 'Antakya',
  Kahramanmaraş: 'Maraş',
  Kocaeli: 'İzmit',
  Mersin: 'İçel',
  Sakarya: 'Adapazarı',
  Şanlıurfa: 'Urfa',
};

/** Mecca for Mecca Region. */
export const shortRegion = (region: string): string =>
  region.replace(KIND_OF_REGION, '');

/** What people may type for a place's region. */
export const regionAliases = (place: Place, region: string): string[] => [
  region,
  shortRegion(region),
  ALSO_KNOWN_AS[region] ?? '',
  // GeoNames' codes for American states are the postal ones: Paris TX.
  place.country === 'US' ? place.regionCode : '',
];
