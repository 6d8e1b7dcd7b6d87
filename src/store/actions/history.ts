import type {DateKey} from '../../model/dates';
import type {DailyLog} from '../../model/records';
import {readRows} from '../persistence/batches';
import {decode} from '../persistence/format';
import type {RecordKey} from '../persistence/keys';
import {selectReadDates} from '../selectors/records';
import type {AppThunk} from '../types';

const isLogKey = (key: string): key is RecordKey => key.startsWith('logs/');

/** Every date with a log. */
export const listLoggedDates =
  (): AppThunk<Promise<DateKey[]>> =>
  async (_, getState, {storage}) => {
    const stored = (await storage.getAllKeys())
      .filter(isLogKey)
      .map(key => key.slice('logs/'.length));
    return [...new Set([...stored, ...selectReadDates(getState())])]
      .sort()
      .reverse();
  };

/** For searching. They stay out of the state, whose size would otherwise slow each later change. */
export const readAllLogs =
  (): AppThunk<Promise<DailyLog[]>> =>
  async (_, __, {storage}) =>
    [...(await readRows(storage, isLogKey))].flatMap(([key, text]) => {
      const result = decode(key as RecordKey, text);
      return result.status === 'loaded' ? (result.value as DailyLog) : [];
    });
