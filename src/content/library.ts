import type {ContentItem} from '../model/content';
import {fold} from '../model/folding';
import {CONCEPT_IDS, POOLS, getItem} from '.';
import {termsOf} from './searchTerms';

export type Shelf = 'story' | 'concept';

const folded = new Map<string, string>();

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
  const terms = termsOf(query);
  const holdsAll = (...texts: string[]): boolean =>
    terms.every(spellings =>
      spellings.some(word =>
        texts.some(text => foldOnce(text).includes(` ${word}`)),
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
