// What happens to several records at once. One action is one write, so they cannot come apart.
import {createAction} from '@reduxjs/toolkit';
import type {DateKey} from '../model/dates';
import type {DailyLog, DhikrSession, PathProgress} from '../model/records';
import type {ReadResults} from './persistence/reader';

export const recordsRead = createAction<ReadResults>('recordsRead');

export const recordsErased = createAction('recordsErased');

/** On launch, and on each return to the foreground. */
export const appOpened = createAction('appOpened');

export const dayPrepared = createAction<{log: DailyLog; shown: string[]}>(
  'dayPrepared',
);

export const pathActivated = createAction<PathProgress>('pathActivated');

export const sessionReplaced = createAction<{
  next: DhikrSession;
  previous: DhikrSession;
  today: DateKey;
}>('sessionReplaced');
