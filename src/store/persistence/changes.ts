import type {RootState} from '../types';
import {CURRENT_KINDS, KEYED_KINDS, splitKey, type RecordKey} from './keys';

/** A record as the state holds it. */
export function recordAt(state: RootState, key: RecordKey): unknown {
  const place = splitKey(key);
  return place.length === 1 ? state[place[0]] : state[place[0]][place[1]];
}

/** Every record that has been read, with its changes since, whether or not they are saved. */
export const heldRecords = (state: RootState): [RecordKey, unknown][] =>
  (Object.keys(state.storage.keys) as RecordKey[])
    .filter(key => state.storage.keys[key] === 'loaded' && recordAt(state, key))
    .map(key => [key, recordAt(state, key)]);

/** The records that an action changed, less any whose stored value has not been read. */
export function changedRecords(
  before: RootState,
  after: RootState,
): RecordKey[] {
  const changed: RecordKey[] = CURRENT_KINDS.filter(
    kind => before[kind] !== after[kind],
  );
  for (const kind of KEYED_KINDS.filter(each => before[each] !== after[each])) {
    for (const [part, value] of Object.entries(after[kind])) {
      if (before[kind][part] !== value) {
        changed.push(`${kind}/${part}`);
      }
    }
  }
  return changed.filter(key => after.storage.keys[key] === 'loaded');
}
