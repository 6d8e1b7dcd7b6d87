// The phone's side of a copy: all that it holds, and the rows that go out of it or into it.
import type {Instant} from '../../model/dates';
import {inTurns, partOf, readRows, type Progress} from '../persistence/batches';
import {heldRecords} from '../persistence/changes';
import {
  decode,
  encode,
  type ReadFault,
  type ReadResult,
} from '../persistence/format';
import {damagedKey, isDamagedKey, type RecordKey} from '../persistence/keys';
import type {Context, RootState} from '../types';
import {isCopied, type Records} from './file';

type Row = [key: string, text: string];

export interface Stored {
  rows: Map<string, string>;
  records: Records;
  faults: Map<string, ReadFault>;
}

/** A copy matters most when storage is full, so it takes in what could not be written. */
const heldToCopy = (state: RootState): [RecordKey, unknown][] =>
  heldRecords(state).filter(([key]) => isCopied(key));

/** Validating is most of the cost, so a row that equals its record in `checked` is spared it. */
export async function readEverything(
  {storage, staging}: Context,
  getState: () => RootState,
  onProgress: Progress,
  checked: Records = new Map(),
): Promise<Stored> {
  if (!(await staging.read([]))) {
    throw new Error('A restore is unfinished');
  }
  const rows = await readRows(
    storage,
    key => isCopied(key) || isDamagedKey(key),
    partOf(onProgress, 0, 0.4),
  );
  const stored: Stored = {rows, records: new Map(), faults: new Map()};
  await inTurns(
    [...rows].filter(([key]) => !isDamagedKey(key)) as [RecordKey, string][],
    ([key, text]) => {
      const value = checked.get(key);
      const result: ReadResult =
        value && encode(value) === text
          ? {status: 'loaded', value}
          : decode(key, text);
      if (result.status === 'loaded') {
        stored.records.set(key, result.value);
      } else {
        stored.faults.set(key, result.status);
      }
    },
    partOf(onProgress, 0.4, 1),
  );
  for (const [key, record] of heldToCopy(getState())) {
    stored.records.set(key, record);
  }
  return stored;
}

/** A damaged record goes along as text. A newer one goes as it is, for the version that can read it. */
export function rowsToCopy(
  {rows, faults}: Stored,
  state: RootState,
  now: Instant,
): Row[] {
  const copied = new Map<string, string>();
  for (const [key, text] of rows) {
    const name = faults.get(key) === 'damaged' ? damagedKey(key, now) : key;
    copied.set(name, isDamagedKey(name) ? JSON.stringify(text) : text);
  }
  for (const [key, record] of heldToCopy(state)) {
    copied.set(key, encode(record));
  }
  return [...copied];
}

/** The rows that must change for the phone to hold `merged`. A damaged record in the way is set aside. */
export async function rowsToRestore(
  {rows, faults}: Stored,
  merged: Records,
  now: Instant,
  onProgress: Progress,
): Promise<Row[]> {
  const changed: Row[] = [];
  await inTurns(
    [...merged],
    ([key, record]) => {
      if (faults.get(key) === 'newer') {
        throw new Error('A newer record is in the way');
      }
      if (faults.has(key)) {
        changed.push([damagedKey(key, now), rows.get(key) ?? '']);
      }
      const text = encode(record);
      if (text !== rows.get(key)) {
        changed.push([key, text]);
      }
    },
    onProgress,
  );
  return changed;
}
