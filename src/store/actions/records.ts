import {withDeadline} from '../../services/deadline';
import {recordsRead, recordsReplaced} from '../events';
import {decode} from '../persistence/format';
import {damagedKey, type RecordKey} from '../persistence/keys';
import {failedReads, readKeys, type ReadResults} from '../persistence/reader';
import {areLoaded} from '../selectors/records';
import {entitlementChecked} from '../slices/entitlement';
import type {AppThunk} from '../types';
import {prepareDay} from './prepareDay';
import {cancelReminders} from './reminders';
import {keepRefusal, selectRefusesUsage} from './usage';

/** After this the user is told, though an answer that comes later is still taken. */
const LONGEST_SILENCE = 4000;

/** Reads those of the keys that are not loaded yet. An answer never replaces a record that is. */
export const readMissing =
  (keys: RecordKey[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, context) => {
    const isMissing = (key: RecordKey): boolean => !areLoaded(getState(), key);
    const missing = [...new Set(keys)].filter(isMissing);
    if (missing.length === 0) {
      return;
    }
    const {generation} = getState().storage;

    function take(results: ReadResults): void {
      const {storage, entitlement, ui} = getState();
      if (storage.generation === generation) {
        dispatch(recordsRead(results.filter(([key]) => isMissing(key))));
        // A stored entitlement is older than any answer of this run.
        if (ui.billingQuestion > 0 && getState().entitlement !== entitlement) {
          dispatch(entitlementChecked(entitlement));
        }
      }
    }

    const read = readKeys(context, missing).then(take);
    await withDeadline(read, LONGEST_SILENCE).catch(() => {
      take(failedReads(missing));
      read.then(() => dispatch(prepareDay()));
    });
    if (getState().storage.generation !== generation) {
      await dispatch(readMissing(keys));
    }
  };

/** Keeps a copy of each damaged record under another key, and lets the record begin again. */
export const setAside =
  (keys: RecordKey[]): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {storage, clock, log}) => {
    const isDamaged = (key: RecordKey): boolean =>
      getState().storage.keys[key] === 'damaged';
    const asked = keys.filter(isDamaged);
    try {
      const stored = await storage.getMany(asked);
      // An earlier press may have begun one again by now.
      const damaged = asked.filter(
        key => isDamaged(key) && stored[key] !== null,
      );
      await storage.setMany(
        Object.fromEntries(
          damaged.map(key => [damagedKey(key, clock.now()), stored[key] ?? '']),
        ),
      );
      await storage.removeMany(damaged);
    } catch (error) {
      log.error('storage.setAside', error);
      return false;
    }
    await dispatch(readMissing(asked));
    return true;
  };

/** False where the storage could not be emptied in time, and then the app carries on as it was. */
export const eraseEverything =
  (): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {writer, storage, log}) => {
    const refuses = selectRefusesUsage(getState());
    try {
      await dispatch(keepRefusal());
      await writer.alone(async () => {
        await storage.clear();
        const keys = Object.keys(getState().storage.keys) as RecordKey[];
        dispatch(recordsReplaced(keys.map(key => [key, decode(key, null)])));
      });
    } catch (error) {
      log.error('storage.erase', error);
      return false;
    }
    dispatch(cancelReminders());
    // On a full disk, there is only now room for it.
    dispatch(keepRefusal(refuses));
    return true;
  };
