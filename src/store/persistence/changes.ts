import type {RootState} from '../reducer';
import {CURRENT_KINDS, DATED_KINDS, type RecordKey} from './keys';

/** The records that an action changed, less any whose stored value has not been read. */
export function changedRecords(
  before: RootState,
  after: RootState,
): [RecordKey, unknown][] {
  const changes: [RecordKey, unknown][] = CURRENT_KINDS.filter(
    kind => before[kind] !== after[kind],
  ).map(kind => [kind, after[kind]]);
  for (const kind of DATED_KINDS.filter(each => before[each] !== after[each])) {
    for (const [date, value] of Object.entries(after[kind])) {
      if (before[kind][date] !== value) {
        changes.push([`${kind}/${date}`, value]);
      }
    }
  }
  return changes.filter(([key]) => after.storage.keys[key] === 'loaded');
}
