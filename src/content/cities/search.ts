import type {City} from '../../model/prayers';
import {searchKey} from './format';
import {cityAt, zoneNamed, zoneOf} from './list';
import {guesses, matches, type Group} from './matches';

/** Longer than any name with its region and country. */
const LONGEST_QUERY = 200;

/**
 * A city's place by size is divided by this in the phone's zone. In Chicago, Birmingham is then
 * the one in Alabama, but Paris is still in France.
 */
const HOME_ADVANTAGE = 10;

/** The first cities of the groups. A later group is looked for only while more are wanted. */
function firstOf(
  groups: Iterable<Group>,
  most: number,
  zone: number,
): number[] {
  const rankOf = (city: number) =>
    zoneOf(city) === zone ? city / HOME_ADVANTAGE : city;
  const found: number[] = [];
  for (const [cities, test] of groups) {
    const settled = found.length;
    // A group may hold thousands, so the best few are kept in order as it is read.
    let rankToBeat = Infinity;
    for (let i = 0; i < cities.length; i++) {
      const city = cities.charCodeAt(i);
      if (
        city / HOME_ADVANTAGE < rankToBeat &&
        (!test || test(city)) &&
        rankOf(city) < rankToBeat &&
        !found.includes(city)
      ) {
        const rank = rankOf(city);
        let place = found.length;
        while (place > settled && rankOf(found[place - 1]) > rank) {
          place--;
        }
        found.splice(place, 0, city);
        if (found.length > most) {
          rankToBeat = rankOf(found.pop()!);
        }
      }
    }
    if (found.length >= most) {
      break;
    }
  }
  return found;
}

/** Cities by name, other name, region or country, best match first. */
export function searchCities(
  query: string,
  most: number = 30,
  phoneZone: string = '',
): City[] {
  const key = query.length > LONGEST_QUERY ? '' : searchKey(query);
  if (!key) {
    return [];
  }
  const zone = zoneNamed(phoneZone);
  const found = firstOf(matches(key, zone), most, zone);
  return (found.length ? found : firstOf(guesses(key), most, zone)).map(cityAt);
}
