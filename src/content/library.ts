import type {ContentItem} from '../model/content';
import {fold} from '../model/folding';
import {CONCEPT_IDS, POOLS, getItem} from '.';

export type Shelf = 'story' | 'concept';

const folded = new Map<string, string>();

function foldOnce(text: string): string {
  const result = folded.get(text) ?? fold(text);
  folded.set(text, result);
  return result;
}

/**
 * A shelf's pieces that hold every word of the query: those with it in the title or summary first,
 * and open ones before locked. A locked piece is matched only on what its card shows.
 */
export function searchShelf(
  shelf: Shelf,
  query: string,
  isLocked: (item: ContentItem) => boolean,
): ContentItem[] {
  const words = fold(query).split(' ').filter(Boolean);
  const holdsAll = (...texts: string[]): boolean =>
    words.every(word => texts.some(text => foldOnce(text).includes(word)));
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
