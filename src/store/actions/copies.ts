import {t} from '../../i18n';
import {MINUTE, toIso} from '../../model/dates';
import {withDeadline} from '../../services/deadline';
import type {KeyValueStore} from '../../services/types';
import {
  LARGEST_COPY_MB,
  isCopied,
  readCopy,
  recordIn,
  writeCopy,
  type Copy,
  type CopyFault,
  type Records,
} from '../copy/file';
import {mergeRecords} from '../copy/merge';
import {recordsReplaced} from '../events';
import {inTurns, readRows, type Progress} from '../persistence/batches';
import {recordAt} from '../persistence/changes';
import {decode, encode} from '../persistence/format';
import {
  damagedKey,
  isDamagedKey,
  keysFor,
  type RecordKey,
} from '../persistence/keys';
import {readKeys} from '../persistence/reader';
import {moveStaged, stage} from '../persistence/staging';
import {preferencesChanged} from '../slices/profile';
import {uiChanged} from '../slices/ui';
import type {AppThunk} from '../types';
import {checkEntitlement} from './billing';
import {loadToday} from './day';
import {thisMoment} from './moment';
import {wasRefused} from './usage';

const part =
  (onProgress: Progress, from: number, to: number): Progress =>
  share =>
    onProgress(from + share * (to - from));

interface Stored {
  rows: Map<string, string>;
  records: Records;
  /** Those that could not be read as records, set aside or not. */
  damaged: string[];
}

async function readEverything(
  storage: KeyValueStore,
  onProgress: Progress,
): Promise<Stored> {
  const rows = await readRows(
    storage,
    key => isCopied(key) || isDamagedKey(key),
    part(onProgress, 0, 0.4),
  );
  const stored: Stored = {rows, records: new Map(), damaged: []};
  await inTurns(
    [...rows],
    ([key, text]) => {
      const result = isCopied(key) ? decode(key, text) : undefined;
      if (result?.status === 'loaded') {
        stored.records.set(key as RecordKey, result.value);
      } else {
        stored.damaged.push(key);
      }
    },
    part(onProgress, 0.4, 1),
  );
  return stored;
}

export const saveCopy =
  (onProgress: Progress): AppThunk<Promise<'saved' | 'cancelled' | 'failed'>> =>
  async (dispatch, getState, {storage, writer, files, log}) => {
    try {
      await writer.flush();
      const {rows, damaged} = await readEverything(storage, onProgress);
      // A copy matters most when storage is full, so it takes in what could not be written.
      for (const key of writer.unsaved().filter(isCopied)) {
        rows.set(key, encode(recordAt(getState(), key)));
      }
      const {now, today} = dispatch(thisMoment());
      const text = writeCopy(
        [...rows].map(([key, stored]) =>
          damaged.includes(key)
            ? [
                isDamagedKey(key) ? key : damagedKey(key, now),
                JSON.stringify(stored),
              ]
            : [key, stored],
        ),
        now,
      );
      const outcome = await files.save(`daily-devotion-${today}.json`, text);
      if (outcome === 'saved') {
        dispatch(preferencesChanged({copySavedAt: toIso(now)}));
      }
      return outcome;
    } catch (error) {
      log.error('copy.save', error);
      return 'failed';
    }
  };

/** Null where the user picks nothing. It changes no record. */
export const pickCopy =
  (
    onProgress: Progress,
  ): AppThunk<Promise<Copy | CopyFault | 'unreadable' | null>> =>
  async (_, __, {files, log}) => {
    try {
      const file = await files.pick();
      if ((file?.size ?? 0) > LARGEST_COPY_MB * 2 ** 20) {
        return 'tooLarge';
      }
      onProgress(0);
      return (
        file &&
        (await readCopy(await withDeadline(file.read(), MINUTE), onProgress))
      );
    } catch (error) {
      log.error('copy.read', error);
      return 'unreadable';
    }
  };

/** It lands whole or not at all. */
export const restoreCopy =
  (copy: Copy, onProgress: Progress): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, context) => {
    const {storage, writer, clock, log} = context;

    async function land(): Promise<void> {
      const mine = await readEverything(storage, part(onProgress, 0, 0.3));
      const stored = new Map(mine.records);
      for (const key of writer.unsaved().filter(isCopied)) {
        mine.records.set(key, recordAt(getState(), key));
      }
      const all = mergeRecords(mine.records, copy.records);
      if (await dispatch(wasRefused())) {
        all.set('profile', {...recordIn(all, 'profile'), shareUsage: false});
      }
      const rows = [...copy.damaged];
      for (const [key, record] of all) {
        const [before, after] = [
          mine.rows.get(key),
          record !== stored.get(key) && encode(record),
        ];
        if (after && after !== before) {
          rows.push([key, after]);
        }
        if (before !== undefined && !stored.has(key)) {
          rows.push([damagedKey(key, clock.now()), before]);
        }
      }
      await stage(storage, rows, part(onProgress, 0.3, 0.6));
      // It is committed. Should the move fail now, each later read tries it again.
      await moveStaged(storage, part(onProgress, 0.6, 1)).catch(error =>
        log.error('copy.move', error),
      );
      dispatch(
        recordsReplaced(
          await readKeys(context, keysFor(getState().clock.today)),
        ),
      );
    }

    try {
      await writer.replace(land);
    } catch (error) {
      log.error('copy.restore', error);
      return false;
    }
    await dispatch(loadToday());
    dispatch(checkEntitlement());
    dispatch(uiChanged({toast: t('copy.restored')}));
    return true;
  };
