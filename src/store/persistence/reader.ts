import {TimeoutError} from '../../services/deadline';
import type {Log} from '../../services/types';
import {decode, type ReadResult} from './format';
import {splitKey, type RecordKey} from './keys';
import type {Staging} from './staging';

export type ReadResults = [RecordKey, ReadResult][];

export const failedReads = (keys: RecordKey[]): ReadResults =>
  keys.map(key => [key, {status: 'failed'}]);

/** Never rejects. Where a batch fails, each key is tried alone, so that one bad row blocks no other. */
export async function readKeys(
  services: {staging: Staging; log: Log},
  keys: RecordKey[],
): Promise<ReadResults> {
  const {staging, log} = services;
  try {
    const stored = await staging.read(keys);
    if (!stored) {
      return keys.map(key => [key, {status: 'restoring'}]);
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
