import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DateKey} from '../../model/dates';
import {applyMark, type MarkChange} from '../../model/marks';
import type {PrayerMark} from '../../model/records';

export const marks = createSlice({
  name: 'marks',
  initialState: {} as Partial<Record<DateKey, PrayerMark[]>>,
  reducers: {
    prayerMarked(state, {payload}: PayloadAction<MarkChange>) {
      const changed = applyMark(state[payload.date] ?? [], payload);
      if (changed) {
        state[payload.date] = changed;
      }
    },
  },
});

export const {prayerMarked} = marks.actions;
