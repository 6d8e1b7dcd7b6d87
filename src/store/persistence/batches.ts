import type {KeyValueStore} from '../../services/types';

/** async-storage binds a variable for each key, even to write, and Android's SQLite long allowed only 999. */
export const BATCH = 400;

/** Told the share of a long job that is done, from 0 to 1. */
export type Progress = (share: number) => void;

export const partOf =
  (onProgress: Progress, from: number, to: number): Progress =>
  share =>
    onProgress(from + share * (to - from));

export async function inBatches<T>(
  all: T[],
  job: (batch: T[]) => Promise<unknown>,
  onProgress?: Progress,
): Promise<void> {
  for (let done = 0; done < all.length; done += BATCH) {
    await job(all.slice(done, done + BATCH));
    onProgress?.(Math.min(1, (done + BATCH) / all.length));
  }
}

/** Works through a long list, letting the screen draw between batches. */
export const inTurns = <T>(
  all: T[],
  each: (item: T) => void,
  onProgress?: Progress,
): Promise<void> =>
  inBatches(
    all,
    async batch => {
      batch.forEach(each);
      if (all.length > BATCH) {
        await new Promise<void>(resolve => setTimeout(resolve, 0));
      }
    },
    onProgress,
  );

/** The stored text of every key that is wanted. */
export async function readRows(
  storage: KeyValueStore,
  wanted: (key: string) => boolean,
  onProgress?: Progress,
): Promise<Map<string, string>> {
  const rows = new Map<string, string>();
  await inBatches(
    (await storage.getAllKeys()).filter(wanted).sort(),
    async keys => {
      for (const [key, text] of Object.entries(await storage.getMany(keys))) {
        if (text !== null) {
          rows.set(key, text);
        }
      }
    },
    onProgress,
  );
  return rows;
}
