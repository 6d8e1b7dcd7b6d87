import type {ContentItem, Path} from '../model/content';
import {dayOfYear, type DateKey} from '../model/dates';
import {remembered} from '../model/remembered';
import {FREE_STORY_IDS, ITEMS, PATHS} from './generated/items';

export {CONCEPT_IDS, PATHS, PHRASE_IDS, POOLS} from './generated/items';

/** Undefined for an id that an update has removed. An item is built when first asked for. */
export const findItem = remembered((id: string): ContentItem | undefined =>
  hasItem(id) ? ITEMS[id]?.() : undefined,
);

export const hasItem = (id: string): boolean => Object.hasOwn(ITEMS, id);

/** For the ids that the content itself names, which the build has checked. */
export const getItem = (id: string): ContentItem => findItem(id) as ContentItem;

export const findPath = (id: string | null): Path | undefined =>
  PATHS.find(path => path.id === id);

export const freeStoryOn = (date: DateKey): ContentItem =>
  getItem(FREE_STORY_IDS[dayOfYear(date) % FREE_STORY_IDS.length]);
