import {
  datesFrom,
  monthOf,
  type DateKey,
  type MonthKey,
} from '../../model/dates';
import {recordsErased, recordsRead} from '../events';
import type {RecordKey} from '../persistence/keys';
import {readKeys} from '../persistence/reader';
import {areOpen} from '../selectors/records';
import {entitlement, entitlementChecked} from '../slices/entitlement';
import type {AppThunk} from '../types';

/** Reads those of the keys that are not open yet. Call it only within a storage turn. */
export const readMissing =
  (keys: RecordKey[]): AppThunk<Promise<void>> =>
  async (dispatch, getState, {storage}) => {
    const missing = keys.filter(key => !areOpen(getState(), key));
    if (missing.length === 0) {
      return;
    }
    const readings = await readKeys(storage, missing);
    const heard = getState().entitlement;
    dispatch(recordsRead(readings));
    // What billing said in this run is newer than a stored entitlement that is read late.
    if (heard !== entitlement.getInitialState()) {
      dispatch(entitlementChecked(heard));
    }
  };

export const loadLogs =
  (dates: DateKey[]): AppThunk<Promise<void>> =>
  (dispatch, _, {storageTurn}) =>
    storageTurn(() =>
      dispatch(readMissing(dates.map((date): RecordKey => `logs/${date}`))),
    );

/** The month's dates that have a log, latest first. It reads them, and costs the same however many there are. */
export const loadMonth =
  (month: MonthKey): AppThunk<Promise<DateKey[]>> =>
  async (dispatch, getState) => {
    const dates = datesFrom(`${month}-01`, 31).filter(
      date => monthOf(date) === month,
    );
    await dispatch(loadLogs(dates));
    return dates
      .filter(
        date => getState().logs[date] || !areOpen(getState(), `logs/${date}`),
      )
      .reverse();
  };

/** Every date with a log, latest first. */
export const listLoggedDates =
  (): AppThunk<Promise<DateKey[]>> =>
  async (_, getState, {storage}) => {
    const stored = (await storage.getAllKeys())
      .filter(key => key.startsWith('logs/'))
      .map(key => key.slice('logs/'.length));
    const {logs} = getState();
    return [
      ...new Set([...stored, ...Object.keys(logs).filter(date => logs[date])]),
    ]
      .sort()
      .reverse();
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
