import {recordsErased, recordsRead} from '../events';
import type {RecordKey} from '../persistence/keys';
import {readKeys} from '../persistence/reader';
import {areLoaded} from '../selectors/records';
import {entitlement, entitlementChecked} from '../slices/entitlement';
import type {AppThunk} from '../types';

/** Reads those of the keys that are not open yet. Call it only within a storage turn. */
export const readMissing =
  (keys: RecordKey[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {storage}) => {
    const missing = keys.filter(key => !areLoaded(getState(), key));
    if (missing.length === 0) {
      return;
    }
    const results = await readKeys(storage, missing);
    const heard = getState().entitlement;
    dispatch(recordsRead(results));
    // What billing said in this run is newer than a stored entitlement that is read late.
    if (heard !== entitlement.getInitialState()) {
      dispatch(entitlementChecked(heard));
    }
  };

/** Keeps a copy of each damaged record under another key, and lets the record begin again. */
export const setAside =
  (keys: RecordKey[]): AppThunk<Promise<void>> =>
  (dispatch, getState, {storage, storageTurn, clock}) =>
    storageTurn(async () => {
      const damaged = keys.filter(
        key => getState().storage.keys[key] === 'damaged',
      );
      const stored = await storage.getMany(damaged);
      await storage.setMany(
        Object.fromEntries(
          damaged.map(key => [
            `damaged/${clock.now()}/${key}`,
            stored[key] ?? '',
          ]),
        ),
      );
      await storage.removeMany(damaged);
      await dispatch(readMissing(damaged));
    });

export const saveNow =
  (): AppThunk<Promise<void>> =>
  (_, __, {writer}) =>
    writer.flush();

/** Rejects where the storage could not be emptied, and then nothing has changed. */
export const eraseEverything =
  (): AppThunk<Promise<void>> =>
  (dispatch, _, {writer, storageTurn}) =>
    storageTurn(() => writer.erase(() => dispatch(recordsErased())));
