import {withDeadline} from '../../services/deadline';
import type {KeyValueStore, Services} from '../../services/types';
import {createQueue} from '../queue';
import {inBatches} from './batches';

const DEADLINE = 10_000;
export const RETRY_DELAY = 3000;

/** Null is a row that was removed. */
type Rows = Record<string, string | null>;

/** What has changed since a call missed its deadline. */
interface Since {
  emptied: boolean;
  rows: Rows;
}

/**
 * The storage with a deadline on every call, and its changes in order. A call cannot be taken
 * back, so when one lands late, whatever it covered is written or removed again.
 */
export function timelyStorage(
  {storage, log}: Pick<Services, 'storage' | 'log'>,
  onEmptiedLate: () => void,
): KeyValueStore {
  const inTurn = createQueue();
  const overdue = new Set<Since>();

  async function change(
    call: Promise<void>,
    rows: Rows | 'all',
  ): Promise<void> {
    await withDeadline(call, DEADLINE).catch(error => {
      const since = {emptied: false, rows: {}};
      overdue.add(since);
      call.then(
        () => mend(rows, since),
        () => overdue.delete(since),
      );
      throw error;
    });
    for (const since of overdue) {
      since.emptied ||= rows === 'all';
      since.rows = rows === 'all' ? {} : Object.assign(since.rows, rows);
    }
  }

  const set = (rows: Record<string, string>): Promise<void> =>
    change(storage.setMany(rows), rows);
  const remove = (keys: string[]): Promise<void> =>
    change(
      storage.removeMany(keys),
      Object.fromEntries(keys.map(key => [key, null])),
    );

  function mend(late: Rows | 'all', since: Since): void {
    inTurn(async () => {
      const written: [string, string][] = [];
      const removed: string[] = [];
      for (const key of Object.keys(late === 'all' ? since.rows : late)) {
        const text = since.rows[key];
        if (typeof text === 'string') {
          written.push([key, text]);
        } else if (text === null || since.emptied) {
          removed.push(key);
        }
      }
      await inBatches(written, batch => set(Object.fromEntries(batch)));
      await inBatches(removed, remove);
      overdue.delete(since);
      if (late === 'all' && !since.emptied) {
        onEmptiedLate();
      }
    }).catch(error => {
      log.error('storage.mend', error);
      setTimeout(() => mend(late, since), RETRY_DELAY);
    });
  }

  return {
    getMany: keys => withDeadline(storage.getMany(keys), DEADLINE),
    getAllKeys: () => withDeadline(storage.getAllKeys(), DEADLINE),
    setMany: rows => inTurn(() => set(rows)),
    removeMany: keys => inTurn(() => remove(keys)),
    clear: () => inTurn(() => change(storage.clear(), 'all')),
  };
}
