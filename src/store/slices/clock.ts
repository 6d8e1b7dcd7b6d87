import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DateKey, Instant} from '../../model/dates';

export interface ClockState {
  /** To the minute. */
  now: Instant;
  zone: string;
  today: DateKey;
  minutes: number;
  uses24Hours: boolean;
}

const initialState: ClockState = {
  now: 0,
  zone: 'UTC',
  today: '',
  minutes: 0,
  uses24Hours: true,
};

export const clock = createSlice({
  name: 'clock',
  initialState,
  reducers: {clockMoved: (_, {payload}: PayloadAction<ClockState>) => payload},
});

export const {clockMoved} = clock.actions;
