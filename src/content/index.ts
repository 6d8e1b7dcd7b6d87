import type {ContentItem, Path} from '../model/content';
import {dayOfYear, type DateKey} from '../model/dates';
import {FREE_STORY_IDS, ITEMS, PATHS} from './generated/items';

export {CONCEPT_IDS, PATHS, PHRASE_IDS, POOLS} from './generated/items';

const made = new Map<string, ContentItem>();

/** Undefined for an id that an update has removed. An item is built when first asked for. */
export function findItem(id: string): ContentItem | undefined {
  const item = made.get(id) ?? (hasItem(id) ? ITEMS[id]?.() : undefined);
  if (item) {
    made.set(id, item);
  }
  return item;
}

export const hasItem = (id: string): boolean => Object.hasOwn(ITEMS, id);

/** For the ids that the content itself names, which the build has checked. */
export const getItem = (id: string): ContentItem => findItem(id) as ContentItem;

export const findPath = (id: string | null): Path | undefined =>
  PATHS.find(path => path.id === id);

export const freeStoryOn = (date: DateKey): ContentItem =>
  getItem(FREE_STORY_IDS[dayOfYear(date) % FREE_STORY_IDS.length]);
