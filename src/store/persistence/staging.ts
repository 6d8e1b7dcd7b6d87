// A restored copy is too many rows for one transaction. They are first written beside the records,
// and one last row then commits them. From that row on, any read finishes the move before it answers.
import type {KeyValueStore} from '../../services/types';
import {inBatches, type Progress} from './batches';

const STAGED = 'staged/';
export const COMMITTED = 'staged';

const stagedKeys = async (storage: KeyValueStore): Promise<string[]> =>
  (await storage.getAllKeys()).filter(key => key.startsWith(STAGED));

const discard = async (storage: KeyValueStore): Promise<void> =>
  inBatches(await stagedKeys(storage), keys => storage.removeMany(keys));

/** Where this rejects, no record has changed. */
export async function stage(
  storage: KeyValueStore,
  rows: [key: string, text: string][],
  onProgress: Progress,
): Promise<void> {
  await discard(storage);
  try {
    await inBatches(
      rows.map(([key, text]) => [STAGED + key, text]),
      batch => storage.setMany(Object.fromEntries(batch)),
      onProgress,
    );
    await storage.setMany({[COMMITTED]: 'true'});
  } catch (error) {
    await storage.removeMany([COMMITTED]);
    await discard(storage);
    throw error;
  }
}

async function move(
  storage: KeyValueStore,
  onProgress?: Progress,
): Promise<void> {
  await inBatches(
    await stagedKeys(storage),
    async keys => {
      const rows = Object.entries(await storage.getMany(keys));
      await storage.setMany(
        Object.fromEntries(
          rows.flatMap(([key, text]) =>
            text === null ? [] : [[key.slice(STAGED.length), text]],
          ),
        ),
      );
      await storage.removeMany(keys);
    },
    onProgress,
  );
  await storage.removeMany([COMMITTED]);
}

const moves = new WeakMap<KeyValueStore, Promise<void>>();

/** Callers share one move, since a second could land on records that had changed since the first. */
export function moveStaged(
  storage: KeyValueStore,
  onProgress?: Progress,
): Promise<void> {
  const moving =
    moves.get(storage) ??
    move(storage, onProgress).finally(() => moves.delete(storage));
  moves.set(storage, moving);
  return moving;
}
