import {t} from '../../i18n';
import {MINUTE, toIso} from '../../model/dates';
import {withDeadline} from '../../services/deadline';
import {
  LARGEST_COPY_MB,
  readCopy,
  recordIn,
  writeCopy,
  type Copy,
  type CopyFault,
} from '../copy/file';
import {mergeRecords} from '../copy/merge';
import {readEverything, rowsToCopy, rowsToRestore} from '../copy/stored';
import {recordsReplaced} from '../events';
import {partOf, type Progress} from '../persistence/batches';
import {keysFor} from '../persistence/keys';
import {readKeys} from '../persistence/reader';
import {selectStage} from '../selectors/records';
import {preferencesChanged} from '../slices/profile';
import {uiChanged} from '../slices/ui';
import type {AppThunk} from '../types';
import {checkEntitlement} from './billing';
import {loadToday} from './day';
import {thisMoment} from './moment';
import {switchReminder} from './reminders';
import {keepRefusal, wasRefused} from './usage';

export const saveCopy =
  (onProgress: Progress): AppThunk<Promise<'saved' | 'cancelled' | 'failed'>> =>
  async (dispatch, getState, context) => {
    const {writer, files, log} = context;
    const {generation} = getState().storage;
    const {now, today} = dispatch(thisMoment());
    try {
      const text = await writer.alone(async () => {
        const stored = await readEverything(context, getState, onProgress);
        return writeCopy(rowsToCopy(stored, getState(), now), now);
      });
      const outcome = await files.save(`daily-devotion-${today}.json`, text);
      if (outcome === 'saved' && getState().storage.generation === generation) {
        dispatch(preferencesChanged({copySavedAt: toIso(now)}));
        dispatch(uiChanged({toast: t('copy.saved')}));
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
      if (!file) {
        return null;
      }
      if ((file.size ?? 0) > LARGEST_COPY_MB * 2 ** 20) {
        return 'tooLarge';
      }
      onProgress(0);
      return await readCopy(
        await withDeadline(file.read(), MINUTE),
        onProgress,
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
    const {staging, writer, clock, log} = context;
    const part = (from: number, to: number): Progress =>
      partOf(onProgress, from, to);

    async function land(): Promise<void> {
      const mine = await readEverything(
        context,
        getState,
        part(0, 0.3),
        copy.records,
      );
      const all = mergeRecords(mine.records, copy.records);
      if (await dispatch(wasRefused())) {
        all.set('profile', {...recordIn(all, 'profile'), shareUsage: false});
      }
      const rows = await rowsToRestore(mine, all, clock.now(), part(0.3, 0.4));
      await staging.stage([...copy.damaged, ...rows], part(0.4, 0.7));
      // There is no way back from here. Should the move fail, each later read tries it again.
      await staging.settle(part(0.7, 1));
      const keys = keysFor(getState().clock.today);
      dispatch(recordsReplaced(await readKeys(context, keys)));
    }

    try {
      await writer.alone(land);
    } catch (error) {
      log.error('copy.restore', error);
      return false;
    }
    await dispatch(loadToday());
    dispatch(checkEntitlement());
    if (selectStage(getState()) === 'ready') {
      dispatch(keepRefusal());
      dispatch(uiChanged({toast: t('copy.restored')}));
    }
    // Permission does not travel in a copy, and without it the reminders would never come.
    const wanted = getState().reminders.find(({enabled}) => enabled);
    if (wanted) {
      dispatch(switchReminder(wanted.id, true));
    }
    return true;
  };
