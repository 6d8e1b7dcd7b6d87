import type {ContentItem} from '../model/content';
import {foldLong} from '../model/folding';
import {plainDigits} from '../model/numbers';
import type {DailyLog} from '../model/records';
import {remembered} from '../model/remembered';
import {findItem} from '.';

const REFERENCE = /(\d+) *: *(\d+)(?:[-–](\d+))?/g;
/** Arabic joins "and" and "the" to a word, and Chinese has no spaces, so these match inside words. */
const UNSPACED = /^[\u0590-\uFFFF]/;
/** The Quran writes some alifs small, where a keyboard has only the full one. */
const SMALL_ALIF = /\u0648?\u0670/g;
const WORDS_BEFORE_MATCH = 4;

/** With a space at each end, so that a word's beginning and end can be looked for. */
const searchable = (...texts: (string | null | undefined)[]): string =>
  ` ${foldLong(texts.join(' '))} `;

/** 94:5-6 as "94 5 | 94 6", which 94:6 is found in and 5:6 is not. */
const versesOf = (source: string): string[] =>
  [...source.matchAll(REFERENCE)].flatMap(([, surah, first, last = first]) =>
    Array.from(
      {length: Number(last) - Number(first) + 1},
      (_, i) => ` ${surah} ${Number(first) + i} `,
    ),
  );

export type SearchedDay = Pick<
  DailyLog,
  'date' | 'verseId' | 'duaId' | 'eveningAnswer' | 'gratitude'
>;

function once<Of extends object, T>(make: (of: Of) => T): (of: Of) => T {
  const known = new WeakMap<Of, T>();
  return of => known.get(of) ?? (known.set(of, make(of)).get(of) as T);
}

const itemText = once((item: ContentItem) =>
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

const noteText = once(({eveningAnswer, gratitude}: SearchedDay) =>
  searchable(eveningAnswer, gratitude),
);

function itemHolds(id: string, term: string): boolean {
  const item = findItem(id);
  return !!item && itemText(item).includes(term);
}

/** The days that have the term, in a note or in their verse or supplication. */
function daysWith(days: SearchedDay[], term: string): SearchedDay[] {
  const inItem = remembered((id: string) => itemHolds(id, term));
  return days.filter(
    day =>
      noteText(day).includes(term) || inItem(day.verseId) || inItem(day.duaId),
  );
}

function termsOf(query: string): string[] {
  const plain = plainDigits(query);
  const references = [...plain.matchAll(REFERENCE)].map(
    ([, surah, verse]) => ` ${surah} ${verse} `,
  );
  const words = foldLong(plain.replace(REFERENCE, ' '))
    .split(' ')
    .filter(Boolean)
    .map(word => (UNSPACED.test(word) ? word : ` ${word}`));
  return [...new Set([...references, ...words])];
}

export interface PastSearch {
  days(all: SearchedDay[]): SearchedDay[];
  item(id: string): boolean;
  text(text: string): boolean;
  /** A note from just before the first of the query's words, if it has one. */
  excerpt(note: string): string | undefined;
}

/** Matches where every word of the query begins a word, in any order. Null for a query with no words. */
export function pastSearch(query: string): PastSearch | null {
  const terms = termsOf(query);
  const holdsAll = (text: string): boolean =>
    terms.every(term => text.includes(term));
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
        days: all => terms.reduce(daysWith, all),
        item: id => terms.every(term => itemHolds(id, term)),
        text: text => holdsAll(searchable(text)),
        excerpt,
      };
}
