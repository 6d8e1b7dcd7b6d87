// What a search key may mean, as groups of cities from the likeliest on.
import packed from '../generated/cities.json';
import {isAscii, unspaced, type Numbers} from './format';
import {keyOf, zoneOf} from './list';
import {find, type Match} from './lookup';

/** Cities that match equally well, less those that fail the test. */
export type Group = [cities: Numbers, test?: (city: number) => boolean];

const {cities, divisions, names, laterWords, divisionNames} = packed;

/** Bounds the work on pasted text. */
const MOST_WORDS = 10;
/** Only the largest cities are known by their other names well enough to offer at half a word. */
const WELL_KNOWN = 1000;

const byAlias = (key: string, match: Match): Numbers =>
  find(
    isAscii(key) ? packed.latinAliases : packed.scriptAliases,
    unspaced(key),
    match,
  );

const byDivision = (key: string, match: Match): Numbers =>
  Array.from(find(divisionNames, key, match), division =>
    packed.largest.slice(
      divisions.start.charCodeAt(division.charCodeAt(0)),
      divisions.start.charCodeAt(division.charCodeAt(0) + 1),
    ),
  ).join('');

/** Marks the divisions with a word that begins with this one. */
function divisionsWith(word: string): Uint8Array {
  const marks = new Uint8Array(divisions.name.count);
  const found =
    find(divisionNames, word, 'start') +
    find(packed.divisionLaterWords, word, 'start');
  for (let i = 0; i < found.length; i++) {
    marks[found.charCodeAt(i)] = 1;
  }
  return marks;
}

function liesIn(city: number, places: Uint8Array[]): boolean {
  const region = cities.division.charCodeAt(city);
  const country = divisions.country.charCodeAt(region);
  for (let i = places.length - 1; i >= 0; i--) {
    if (!places[i][region] && !places[i][country]) {
      return false;
    }
  }
  return true;
}

/** A name with its region or country, or both, on either side. */
function* namesWithPlace(words: string[]): Generator<Group> {
  const textOf = (from: number, to: number) => words.slice(from, to).join(' ');
  const pastPlace = (from: number) =>
    [...words.keys()].filter(
      to => to > from && find(divisionNames, textOf(from, to), 'whole'),
    );
  const places = words.map(divisionsWith);
  const pastOne = pastPlace(0);
  // A place in front is tried first, or Çanakkale Çan would be Çanakkale in Çan(akkale).
  const starts = new Set([...pastOne.flatMap(pastPlace), ...pastOne, 0]);
  // These wait for all whole names, or Auckland New Zealand would be New Lynn.
  const looser: Group[] = [];
  for (let length = words.length - 1; length > 0; length--) {
    for (const from of [...starts].filter(n => n + length <= words.length)) {
      const to = from + length;
      const name = textOf(from, to);
      const around = [...places.slice(0, from), ...places.slice(to)];
      const isThere = (city: number) => liesIn(city, around);
      // "al k" is an Arabic name half typed, not the start of a town in Albania.
      const isBeingTyped = to === words.length && textOf(0, from).length > 2;
      yield [find(names, name, 'whole'), isThere];
      looser.push([
        find(names, name, isBeingTyped ? 'start' : 'words') +
          find(laterWords, name, 'whole') +
          byAlias(name, isBeingTyped && !isAscii(name) ? 'start' : 'whole'),
        isThere,
      ]);
    }
  }
  yield* looser;
}

export function* matches(key: string, phoneZone: number): Generator<Group> {
  const named = find(names, key, 'whole');
  const alsoNamed = byAlias(key, 'whole');
  // At home, Newcastle is the whole name of Newcastle upon Tyne.
  yield [
    find(names, key, 'words'),
    city =>
      zoneOf(city) === phoneZone || named.includes(String.fromCharCode(city)),
  ];
  // Size decides between these two: roma is Rome sooner than Roman.
  yield [find(names, key, 'start') + alsoNamed];
  if (!isAscii(key)) {
    yield [byAlias(key, 'start')];
  } else if (!named && !alsoNamed) {
    // Mecca makes sense after makk. Havana after lah, for La Habana, would not.
    yield [
      byAlias(key, 'start'),
      city => city < WELL_KNOWN && keyOf(city)[0] === key[0],
    ];
  }
  yield [find(laterWords, key, 'start')];
  yield [byDivision(key, 'whole')];
  yield* namesWithPlace(key.split(' ', MOST_WORDS));
}

/** For when nothing matches: half a word, a space too many, or a county that the list does not know. */
export function* guesses(key: string): Generator<Group> {
  yield [find(names, unspaced(key), 'start')];
  yield [byDivision(key, 'start') + byAlias(key, 'start')];
  const words = key.split(' ', MOST_WORDS);
  for (let length = words.length - 1; length > 0; length--) {
    for (const part of [words.slice(0, length), words.slice(-length)]) {
      const name = part.join(' ');
      yield [find(names, name, 'whole') || byAlias(name, 'whole')];
    }
  }
}
