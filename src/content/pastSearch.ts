import {fold} from '../model/folding';
import {plainDigits} from '../model/numbers';
import type {DailyLog} from '../model/records';
import {findItem} from '.';

const REFERENCE = /(\d+) *: *(\d+)(?:-(\d+))?/g;

/** Each verse of a reference becomes one word, so that 94:6 finds 94:5-6 and not Sahih Muslim 946. */
const withReferences = (text: string): string =>
  text.replace(REFERENCE, (_, surah, first, last = first) =>
    Array.from(
      {length: Math.min(Math.max(last - first + 1, 1), 20)},
      (__, i) => ` ${surah}v${Number(first) + i}v `,
    ).join(''),
  );

/** With a space in front, so that every word's beginning can be looked for. */
const searchable = (...texts: (string | null | undefined)[]): string =>
  ` ${fold(texts.join(' '))}`;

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
  once(
    findItem(id),
    ({title, meaning, transliteration, arabic, source, quran}) =>
      searchable(
        title,
        meaning,
        transliteration,
        arabic,
        source,
        withReferences(source),
        quran?.surah,
      ),
  );

const noteText = (log: DailyLog): string =>
  once(log, ({eveningAnswer, gratitude}) =>
    searchable(eveningAnswer, gratitude),
  );

export interface PastSearch {
  day(log: DailyLog): boolean;
  item(id: string): boolean;
  text(text: string): boolean;
}

/** Matches where every word of the query begins a word, in any order. Null for a query with no words. */
export function pastSearch(query: string): PastSearch | null {
  const terms = fold(withReferences(plainDigits(query)))
    .split(' ')
    .filter(Boolean)
    .map(word => ` ${word}`);
  const holdsAll = (...texts: string[]): boolean =>
    terms.every(term => texts.some(text => text.includes(term)));
  return terms.length === 0
    ? null
    : {
        day: log =>
          holdsAll(noteText(log), itemText(log.verseId), itemText(log.duaId)),
        item: id => holdsAll(itemText(id)),
        text: text => holdsAll(searchable(text)),
      };
}
