import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {PATH_LENGTH} from '../../model/content';
import type {DateKey} from '../../model/dates';
import {followDate} from '../../model/paths';
import {LIMITS, type PathProgress} from '../../model/records';
import {fitEdit} from '../../model/text';
import {pathActivated} from '../events';

type Paths = Partial<Record<string, PathProgress>>;

function keep(state: Paths, {payload}: PayloadAction<PathProgress>): void {
  state[payload.pathId] = payload;
}

export const paths = createSlice({
  name: 'paths',
  initialState: {} as Paths,
  reducers: {
    progressChanged: keep,
    pathsFollowedDate(state, {payload: today}: PayloadAction<DateKey>) {
      for (const [id, progress] of Object.entries(original(state) ?? {})) {
        state[id] = progress && followDate(progress, today);
      }
    },
  },
  extraReducers: builder => builder.addCase(pathActivated, keep),
});

/** What the user wrote for each day of a path. Starting it again leaves this alone. */
export const words = createSlice({
  name: 'words',
  initialState: {} as Partial<Record<string, string[]>>,
  reducers: {
    wordsWritten(
      state,
      {
        payload: {pathId, day, text},
      }: PayloadAction<{pathId: string; day: number; text: string}>,
    ) {
      const days = (state[pathId] ??= Array(PATH_LENGTH).fill(''));
      if (day - 1 in days) {
        days[day - 1] = fitEdit(days[day - 1], text, LIMITS.pathWords);
      }
    },
  },
});

export const {progressChanged, pathsFollowedDate} = paths.actions;
export const {wordsWritten} = words.actions;
