import {createReducer, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DateKey} from '../../model/dates';
import {LIMITS, type DailyLog} from '../../model/records';
import {fitEdit} from '../../model/text';
import {dayPrepared, pathActivated} from '../events';

interface Note {
  date: DateKey;
  text: string;
}

export const logs = createSlice({
  name: 'logs',
  initialState: {} as Partial<Record<DateKey, DailyLog>>,
  reducers: {
    answerWritten(state, {payload}: PayloadAction<Note & {question: string}>) {
      const log = state[payload.date];
      if (log) {
        log.eveningAnswer =
          fitEdit(log.eveningAnswer ?? '', payload.text, LIMITS.answer) || null;
        log.eveningQuestion ??= payload.question;
      }
    },
    gratitudeWritten(state, {payload}: PayloadAction<Note>) {
      const log = state[payload.date];
      if (log) {
        log.gratitude =
          fitEdit(log.gratitude ?? '', payload.text, LIMITS.gratitude) || null;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(dayPrepared, (state, {payload: {log}}) => {
        state[log.date] = Object.assign(state[log.date] ?? {}, log);
      })
      .addCase(pathActivated, (state, {payload}) => {
        // A question with no answer gives way to the new path's.
        const log = state[payload.lastActiveDate];
        if (log && !log.eveningAnswer) {
          log.eveningQuestion = null;
        }
      }),
});

/** The supplications shown in the current round. */
export const rotation = createReducer<string[]>([], builder =>
  builder.addCase(dayPrepared, (_, {payload}) => payload.shown),
);

export const {answerWritten, gratitudeWritten} = logs.actions;
