// What happens to several records at once. One action is one write, so they cannot come apart.
import {createAction} from '@reduxjs/toolkit';
import type {DateKey} from '../model/dates';
import type {DailyLog, DhikrSession, PathProgress} from '../model/records';
import type {ReadResults} from './persistence/reader';

export const recordsRead = createAction<ReadResults>('recordsRead');

/** Delete all or a restored copy: these are now the only records that have been read. */
export const recordsReplaced = createAction<ReadResults>('recordsReplaced');

/** Of the reminders: on launch, on each return to the foreground, and to try again. */
export const rebuildAsked = createAction('rebuildAsked');

export const dayPrepared = createAction<{log: DailyLog; shown: string[]}>(
  'dayPrepared',
);

export const pathActivated = createAction<PathProgress>('pathActivated');

/** Another session takes the counter. `previous` is absent where it is dropped. */
export const sessionReplaced = createAction<{
  next: DhikrSession;
  previous?: DhikrSession;
}>('sessionReplaced');

/** Unfinished sessions that format 1 kept under their date join the paused ones. */
export const unfinishedPaused = createAction<{
  date: DateKey;
  left: DhikrSession[];
}>('unfinishedPaused');

/** One of the user's own phrases is corrected, or removed where `to` is null. */
export const phraseChanged = createAction<{from: string; to: string | null}>(
  'phraseChanged',
);
