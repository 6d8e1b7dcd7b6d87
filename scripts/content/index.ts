import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {ContentItem, Pools} from '../../src/model/content';
import {GENERATED, ROOT} from '../root';
import {allItems, compileContent} from './compile';

/** Writes the content as one module. Each item is a function, so launch builds only those it shows. */
export function buildContent(): void {
  const content = compileContent();
  const ids = (items: ContentItem[]): string[] => items.map(({id}) => id);
  const shelf = (wanted: string): string[] =>
    ids(content.library.filter(({kind}) => kind === wanted));
  const pools: Pools = {
    verses: ids(content.verses),
    duas: content.duas.map(({id, tags}) => ({id, tags})),
    stories: shelf('story'),
  };
  const freeStories = ids(
    content.library.filter(({kind, premium}) => kind === 'story' && !premium),
  );
  const json = JSON.stringify;
  writeFileSync(
    join(GENERATED, 'items.ts'),
    `/*!\n${readFileSync(join(ROOT, 'licences/tanzil.txt'), 'utf8')}*/
import type {ContentItem, Path, Pools} from '../../model/content';
export const POOLS: Pools = ${json(pools)};
export const FREE_STORY_IDS: string[] = ${json(freeStories)};
export const CONCEPT_IDS: string[] = ${json(shelf('concept'))};
export const PHRASE_IDS: string[] = ${json(ids(content.phrases))};
export const PATHS: Path[] = ${json(content.paths)};
export const ITEMS: Record<string, (() => ContentItem) | undefined> = {
${allItems(content)
  .map(item => `${json(item.id)}: () => (${json(item)}),`)
  .join('\n')}
};
`,
  );
}
