import type {ContentItem} from '../model/content';
import {CONCEPT_IDS, POOLS, getItem} from '.';
import {searchOver, type Match, type Search} from './search';
import {termsOf} from './searchTerms';

export type Shelf = 'story' | 'concept';
type IsLocked = (item: ContentItem) => boolean;

let indexed: {locks: string; search: Search} | undefined;
let latest: {asked: string; matches: Match[]} | undefined;

/** Both shelves are searched at once, so that a word from one is not taken for a misspelling on the other. */
function matchesFor(terms: string[], isLocked: IsLocked): Match[] {
  const items = [...POOLS.stories, ...CONCEPT_IDS].map(getItem);
  const locks = items.map(item => Number(isLocked(item))).join('');
  if (indexed?.locks !== locks) {
    // Locked text never enters the index, so it cannot sway an order or a correction either.
    const readable = items.map(item =>
      isLocked(item) ? {...item, body: ''} : item,
    );
    indexed = {locks, search: searchOver(readable)};
  }
  const asked = [locks, ...terms].join(' ');
  if (latest?.asked !== asked) {
    latest = {asked, matches: indexed.search(terms)};
  }
  return latest.matches;
}

/**
 * A shelf's pieces that answer every word of the query: those that do so in the title or summary first,
 * unlocked ones before locked, then the best first. A locked piece is matched only on what its card shows.
 */
export function searchShelf(
  shelf: Shelf,
  query: string,
  isLocked: IsLocked,
): ContentItem[] {
  const onShelf = (ids: string[]): ContentItem[] =>
    ids.map(getItem).filter(({kind}) => kind === shelf);
  const unlockedFirst = (items: ContentItem[]): ContentItem[] => [
    ...items.filter(item => !isLocked(item)),
    ...items.filter(isLocked),
  ];
  const terms = termsOf(query);
  if (terms.length === 0) {
    const all = onShelf(shelf === 'story' ? POOLS.stories : CONCEPT_IDS);
    return unlockedFirst(all.sort((a, b) => (a.title < b.title ? -1 : 1)));
  }
  const matches = matchesFor(terms, isLocked);
  const where = (onCard: boolean): ContentItem[] =>
    onShelf(matches.filter(match => match.onCard === onCard).map(({id}) => id));
  return [...unlockedFirst(where(true)), ...where(false)];
}
