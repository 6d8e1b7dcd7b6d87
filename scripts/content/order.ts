import {createHash} from 'node:crypto';

const digest = (id: string): string =>
  createHash('sha1').update(id).digest('hex');

/**
 * A fixed, scattered order in which neighbours share no trait where that can be helped.
 * The most common traits go first, so that they are not left to bunch up at the end.
 */
export function scatter<T extends {id: string}>(
  items: T[],
  traitsOf: (item: T) => string[],
): T[] {
  const waiting = items
    .map(item => ({item, key: digest(item.id), traits: traitsOf(item)}))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
  const ordered: typeof waiting = [];
  while (waiting.length > 0) {
    const previous = ordered.at(-1)?.traits ?? [];
    const fresh = waiting.filter(
      ({traits}) => !traits.some(trait => previous.includes(trait)),
    );
    const isCrowded = (trait: string): boolean =>
      waiting.filter(({traits}) => traits.includes(trait)).length * 3 >
      waiting.length;
    const next =
      fresh.find(({traits}) => traits.some(isCrowded)) ??
      fresh[0] ??
      waiting[0];
    ordered.push(...waiting.splice(waiting.indexOf(next), 1));
  }
  return ordered.map(({item}) => item);
}
