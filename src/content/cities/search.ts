import type {City} from '../../model/prayers';
import {NAME_BREAK, isAscii, searchKey} from './format';
import {
  areaOf,
  areas,
  cityAt,
  countryKeys,
  largestIn,
  latinAliases,
  names,
  regionKeys,
  scriptAliases,
  unspacedNames,
} from './list';
import type {Match} from './NameList';

const DEFAULT_LIMIT = 30;
/** Bounds the work on pasted text. */
const MOST_NAME_WORDS = 10;

const aliasesFor = (key: string) =>
  isAscii(key) ? latinAliases : scriptAliases;

const largestFirst = (...groups: number[][]): number[] =>
  groups.flat().sort((a, b) => a - b);

function inRegionOrCountry(key: string, match: Match, limit: number): number[] {
  const regions = regionKeys.find(key, match);
  const countries = new Set(countryKeys.find(key, match));
  if (regions.length === 0 && countries.size === 0) {
    return [];
  }
  const marked = areas.map(area => countries.has(area.country));
  for (const area of regions) {
    marked[area] = true;
  }
  return largestIn(marked, limit);
}

/** Whether each word begins a word of the city's region or country. */
function liesIn(city: number, words: string[]): boolean {
  const area = areaOf[city];
  const place = `${regionKeys.lines[area]} ${countryKeys.lines[areas[area].country]}`;
  const placeWords = ` ${place.split(NAME_BREAK).join(' ')}`;
  return words.every(word => placeWords.includes(` ${searchKey(word)}`));
}

/** Each way to read the words as a name and then a place, longest name first. */
function readingsOf(key: string): {name: string; place: string[]}[] {
  const words = key.split(' ');
  const readings = [];
  for (let n = Math.min(words.length - 1, MOST_NAME_WORDS); n > 0; n--) {
    readings.push({name: words.slice(0, n).join(' '), place: words.slice(n)});
  }
  return readings;
}

/** Groups of matches, best first. Each is looked for only while more are wanted. */
function* matches(key: string, limit: number): Generator<number[]> {
  const aliases = aliasesFor(key);
  yield names.find(key, 'whole', limit);
  // Size decides between these two: roma is Rome sooner than Roman.
  yield largestFirst(
    names.find(key, 'start', limit),
    aliases.find(key, 'whole', limit),
  );
  yield names.find(key, 'laterWord', limit);
  yield inRegionOrCountry(key, 'whole', limit);
  for (const {name, place} of readingsOf(key)) {
    const isThere = (city: number) => liesIn(city, place);
    yield names.find(name, 'whole').filter(isThere);
    yield largestFirst(
      aliasesFor(name).find(name, 'whole'),
      names.find(name, 'firstWords', limit),
      names.find(name, 'lastWords', limit),
    ).filter(isThere);
  }
  yield aliases.find(key, 'start', limit);
  yield inRegionOrCountry(key, 'start', limit);
}

/** For when nothing matches: spaces in the wrong places, or a county that the list does not know. */
function* guesses(key: string, limit: number): Generator<number[]> {
  const unspaced = key.replace(/ /g, '');
  yield unspacedNames.find(unspaced, 'whole', limit);
  yield unspacedNames.find(unspaced, 'start', limit);
  for (const {name} of readingsOf(key)) {
    yield names.find(name, 'whole', limit);
  }
}

function firstOf(groups: Iterable<number[]>, limit: number): number[] {
  const found = new Set<number>();
  for (const group of groups) {
    group.forEach(city => found.add(city));
    if (found.size >= limit) {
      break;
    }
  }
  return Array.from(found).slice(0, limit);
}

/** Cities by name, other name, region or country, best match first. */
export function searchCities(
  query: string,
  limit: number = DEFAULT_LIMIT,
): City[] {
  const key = searchKey(query);
  if (!key) {
    return [];
  }
  const found = firstOf(matches(key, limit), limit);
  return (found.length ? found : firstOf(guesses(key, limit), limit)).map(
    cityAt,
  );
}
