import {
  addDays,
  datesFrom,
  monthOf,
  type DateKey,
  type MonthKey,
} from '../../model/dates';
import type {RecordKey} from '../persistence/keys';
import {selectReadDates} from '../selectors/records';
import type {AppThunk} from '../types';
import {readMissing} from './records';

export const loadLogs =
  (dates: DateKey[]): AppThunk<Promise<void>> =>
  (dispatch, _, {storageTurn}) =>
    storageTurn(() =>
      dispatch(readMissing(dates.map((date): RecordKey => `logs/${date}`))),
    );

export const loadMonth = (month: MonthKey): AppThunk<Promise<void>> =>
  loadLogs(
    datesFrom(`${month}-01`, 31).filter(date => monthOf(date) === month),
  );

/** Yesterday's month, which Past days opens on. */
export const loadRecentMonth =
  (): AppThunk<Promise<void>> => (dispatch, getState) =>
    dispatch(loadMonth(monthOf(addDays(getState().clock.today, -1))));

/** Every date with a log, latest first. */
export const listLoggedDates =
  (): AppThunk<Promise<DateKey[]>> =>
  async (_, getState, {storage}) => {
    const stored = (await storage.getAllKeys())
      .filter(key => key.startsWith('logs/'))
      .map(key => key.slice('logs/'.length));
    return [...new Set([...stored, ...selectReadDates(getState())])]
      .sort()
      .reverse();
  };
