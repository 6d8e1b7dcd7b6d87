import type {KeyValueStore} from '../../services/types';
import {decode, type ReadResult} from './format';
import type {RecordKey} from './keys';

export type ReadResults = [RecordKey, ReadResult][];

/** Never rejects. Where a batch fails, each key is tried alone, so that one bad row blocks no other. */
export async function readKeys(
  storage: KeyValueStore,
  keys: RecordKey[],
): Promise<ReadResults> {
  try {
    const stored = await storage.getMany(keys);
    return keys.map(key => [key, decode(key, stored[key] ?? null)]);
  } catch {
    return keys.length === 1
      ? [[keys[0], {status: 'failed'}]]
      : (await Promise.all(keys.map(key => readKeys(storage, [key])))).flat();
  }
}
