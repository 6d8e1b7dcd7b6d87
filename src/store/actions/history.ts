import type {SearchedDay} from '../../content/pastSearch';
import type {DateKey} from '../../model/dates';
import type {DailyLog} from '../../model/records';
import {readRows} from '../persistence/batches';
import {migrate} from '../persistence/format';
import type {RecordKey} from '../persistence/keys';
import {selectReadDates} from '../selectors/records';
import type {AppThunk} from '../types';

const isLogKey = (key: string): key is RecordKey => key.startsWith('logs/');

const dateOf = (key: string): DateKey => key.slice('logs/'.length);

/** Every date with a log. */
export const listLoggedDates =
  (): AppThunk<Promise<DateKey[]>> =>
  async (_, getState, {storage}) => {
    const stored = (await storage.getAllKeys()).filter(isLogKey).map(dateOf);
    return [...new Set([...stored, ...selectReadDates(getState())])]
      .sort()
      .reverse();
  };

/** For searching. They stay out of the state, whose size would otherwise slow each later change. */
export const readAllLogs =
  (): AppThunk<Promise<SearchedDay[]>> =>
  async (_, __, {storage, log}) =>
    [...(await readRows(storage, isLogKey))].flatMap(([key, text]) => {
      try {
        const {format, data} = JSON.parse(text);
        const day = migrate(key as RecordKey, format, data) as DailyLog;
        // The schema would double the wait. It is applied when the day is opened.
        return {
          date: dateOf(key),
          verseId: String(day.verseId),
          duaId: String(day.duaId),
          eveningAnswer: String(day.eveningAnswer ?? ''),
          gratitude: String(day.gratitude ?? ''),
        };
      } catch {
        log.error('storage.damaged', {code: 'logs'});
        return [];
      }
    });
