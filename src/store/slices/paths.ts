import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PathProgress} from '../../model/records';
import {pathActivated} from '../events';

type Paths = Partial<Record<string, PathProgress>>;

function keep(state: Paths, {payload}: PayloadAction<PathProgress>): void {
  state[payload.pathId] = payload;
}

export const paths = createSlice({
  name: 'paths',
  initialState: {} as Paths,
  reducers: {progressChanged: keep},
  extraReducers: builder => builder.addCase(pathActivated, keep),
});

export const {progressChanged} = paths.actions;
