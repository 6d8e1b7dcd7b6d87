import {fold} from '../model/folding';
import {plainDigits} from '../model/numbers';
import type {DailyLog} from '../model/records';
import {findItem} from '.';

const REFERENCE = /(\d+) *: *(\d+)(?:[-–](\d+))?/g;
const OTHER_DIGITS = /[\u0660-\u0669\u06F0-\u06F9\u0966-\u096F\u09E6-\u09EF]+/g;
/** Arabic joins "and" and "the" to a word, and Chinese has no spaces, so these match inside words. */
const UNSPACED = /^[\u0590-\uFFFF]/;
/** The Quran writes some alifs small, where a keyboard has only the full one. */
const SMALL_ALIF = /\u0648?\u0670/g;
const WORDS_BEFORE_MATCH = 4;

/** With a space at each end, so that a word's beginning and end can be looked for. */
const searchable = (...texts: (string | null | undefined)[]): string =>
  ` ${fold(texts.join(' ').replace(OTHER_DIGITS, plainDigits))} `;

/** 94:5-6 as "94 5 | 94 6", which 94:6 is found in and 5:6 is not. */
const versesOf = (source: string): string[] =>
  [...source.matchAll(REFERENCE)].flatMap(([, surah, first, last = first]) =>
    Array.from(
      {length: Number(last) - Number(first) + 1},
      (_, i) => ` ${surah} ${Number(first) + i} `,
    ),
  );

const known = new WeakMap<object, string>();

function once<T extends object>(
  of: T | undefined,
  make: (of: T) => string,
): string {
  if (of && !known.has(of)) {
    known.set(of, make(of));
  }
  return (of && known.get(of)) ?? '';
}

const itemText = (id: string): string =>
  once(findItem(id), item =>
    [
      searchable(
        item.title,
        item.meaning,
        item.transliteration,
        item.arabic,
        item.arabic?.replace(SMALL_ALIF, '\u0627'),
        item.source.replace(REFERENCE, ''),
        item.quran?.surah,
      ),
      ...versesOf(item.source),
    ].join('|'),
  );

const noteText = (log: DailyLog): string =>
  once(log, ({eveningAnswer, gratitude}) =>
    searchable(eveningAnswer, gratitude),
  );

function termsOf(query: string): string[] {
  const plain = plainDigits(query);
  const references = [...plain.matchAll(REFERENCE)].map(
    ([, surah, verse]) => ` ${surah} ${verse} `,
  );
  const words = fold(plain.replace(REFERENCE, ' '))
    .split(' ')
    .filter(Boolean)
    .map(word => (UNSPACED.test(word) ? word : ` ${word}`));
  return [...new Set([...references, ...words])];
}

export interface PastSearch {
  day(log: DailyLog): boolean;
  item(id: string): boolean;
  text(text: string): boolean;
  /** A note from just before the first of the query's words, if it has one. */
  excerpt(note: string): string | undefined;
}

/** Matches where every word of the query begins a word, in any order. Null for a query with no words. */
export function pastSearch(query: string): PastSearch | null {
  const terms = termsOf(query);
  const holdsAll = (...texts: string[]): boolean =>
    terms.every(term => texts.some(text => text.includes(term)));
  const holdsAny = (text: string): boolean =>
    terms.some(term => text.includes(term));

  function excerpt(note: string): string | undefined {
    if (!holdsAny(searchable(note))) {
      return undefined;
    }
    const words = note.match(/\S+\s*/g) ?? [];
    const from =
      words.findIndex(word => holdsAny(searchable(word))) - WORDS_BEFORE_MATCH;
    return from > 1 ? `…${words.slice(from).join('')}` : note;
  }

  return terms.length === 0
    ? null
    : {
        day: log =>
          holdsAll(noteText(log), itemText(log.verseId), itemText(log.duaId)),
        item: id => holdsAll(itemText(id)),
        text: text => holdsAll(searchable(text)),
        excerpt,
      };
}
