import {TimeoutError} from '../../services/deadline';
import type {Services} from '../../services/types';
import {decode, type ReadResult} from './format';
import {splitKey, type RecordKey} from './keys';
import {COMMITTED, moveStaged} from './staging';

export type ReadResults = [RecordKey, ReadResult][];

export const failedReads = (keys: RecordKey[]): ReadResults =>
  keys.map(key => [key, {status: 'failed'}]);

/** Never rejects. Where a batch fails, each key is tried alone, so that one bad row blocks no other. */
export async function readKeys(
  services: Pick<Services, 'storage' | 'log'>,
  keys: RecordKey[],
): Promise<ReadResults> {
  const {storage, log} = services;
  try {
    let stored = await storage.getMany([...keys, COMMITTED]);
    if (stored[COMMITTED]) {
      await moveStaged(storage);
      stored = await storage.getMany(keys);
    }
    return keys.map(key => {
      const result = decode(key, stored[key] ?? null);
      if (result.status !== 'loaded') {
        log.error(`storage.${result.status}`, {code: splitKey(key)[0]});
      }
      return [key, result];
    });
  } catch (error) {
    log.error('storage.read', error);
    return keys.length === 1 || error instanceof TimeoutError
      ? failedReads(keys)
      : (await Promise.all(keys.map(key => readKeys(services, [key])))).flat();
  }
}
