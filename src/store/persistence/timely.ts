import {withDeadline} from '../../services/deadline';
import type {KeyValueStore} from '../../services/types';

const DEADLINE = 10_000;

/**
 * The storage with a deadline on every call. A change that lands after its deadline may have
 * covered a newer one, so `onLate` is told its keys, or none where it emptied everything.
 */
export function timelyStorage(
  storage: KeyValueStore,
  onLate: (keys?: string[]) => void,
): KeyValueStore {
  const change = (call: Promise<void>, keys?: string[]): Promise<void> =>
    withDeadline(call, DEADLINE).catch(error => {
      call.then(
        () => onLate(keys),
        () => {},
      );
      throw error;
    });
  return {
    getMany: keys => withDeadline(storage.getMany(keys), DEADLINE),
    getAllKeys: () => withDeadline(storage.getAllKeys(), DEADLINE),
    setMany: rows => change(storage.setMany(rows), Object.keys(rows)),
    removeMany: keys => change(storage.removeMany(keys), keys),
    clear: () => change(storage.clear()),
  };
}
