import type {ContentItem} from '../model/content';
import {fold} from '../model/folding';
import {CONCEPT_IDS, POOLS, getItem} from '.';

export type Shelf = 'story' | 'concept';

const folded = new Map<string, string>();

/** The pieces use Arabic names, and people also search by these. */
const ARABIC_NAMES = new Map(
  Object.entries({
    aaron: 'harun',
    abraham: 'ibrahim',
    david: 'dawud',
    gabriel: 'jibril',
    hagar: 'hajar',
    ishmael: 'ismail',
    jacob: 'yaqub',
    jesus: 'isa',
    job: 'ayyub',
    jonah: 'yunus',
    joseph: 'yusuf',
    mary: 'maryam',
    moses: 'musa',
    noah: 'nuh',
    solomon: 'sulayman',
    zechariah: 'zakariyya',
    mecca: 'makkah',
    medina: 'madinah',
    muhammad: 'the prophet',
    mohammed: 'the prophet',
  }),
);

/** With a space in front, so that every word's beginning can be looked for. */
function foldOnce(text: string): string {
  const result = folded.get(text) ?? ` ${fold(text)}`;
  folded.set(text, result);
  return result;
}

/**
 * A shelf's pieces in which every word of the query begins a word: those with it in the title or summary first,
 * and open ones before locked. A locked piece is matched only on what its card shows.
 */
export function searchShelf(
  shelf: Shelf,
  query: string,
  isLocked: (item: ContentItem) => boolean,
): ContentItem[] {
  const words = fold(query).split(' ').filter(Boolean);
  const holdsAll = (...texts: string[]): boolean =>
    words.every(word =>
      [word, ARABIC_NAMES.get(word) ?? word].some(name =>
        texts.some(text => foldOnce(text).includes(` ${name}`)),
      ),
    );
  const items = (shelf === 'story' ? POOLS.stories : CONCEPT_IDS)
    .map(getItem)
    .sort((a, b) => (a.title < b.title ? -1 : 1));
  const onCard = items.filter(({title, meaning}) => holdsAll(title, meaning));
  return [
    ...onCard.filter(item => !isLocked(item)),
    ...onCard.filter(isLocked),
    ...items.filter(
      item =>
        !onCard.includes(item) &&
        !isLocked(item) &&
        holdsAll(item.title, item.meaning, item.body),
    ),
  ];
}
