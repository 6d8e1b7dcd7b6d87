import {
  createReducer,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {PHRASE_IDS, getItem} from '../../content';
import type {DateKey, Instant} from '../../model/dates';
import {
  TARGET_PRESETS,
  beginSession,
  countTap,
  filingDate,
  isUntouched,
  undoTap,
} from '../../model/dhikr';
import type {DhikrSession} from '../../model/records';
import {sessionReplaced} from '../events';

const RECENT_PHRASES = 6;
const [phraseId] = PHRASE_IDS;

/** The running session. It has a key to itself, so that a tap writes very little. */
export const dhikr = createSlice({
  name: 'dhikr',
  initialState: beginSession(
    {phrase: getItem(phraseId).title, phraseId, target: TARGET_PRESETS[0]},
    'first',
    0,
  ),
  reducers: {
    tapCounted: (
      state,
      {payload}: PayloadAction<{now: Instant; today: DateKey}>,
    ) => countTap(original(state) ?? state, payload.now, payload.today),
    tapUndone: undoTap,
  },
  extraReducers: builder =>
    builder.addCase(sessionReplaced, (_, {payload}) => payload.next),
});

/** Earlier sessions, by date. */
export const sessions = createReducer<Partial<Record<DateKey, DhikrSession[]>>>(
  {},
  builder =>
    builder.addCase(
      sessionReplaced,
      (state, {payload: {previous, next, today}}) => {
        // A session that is taken up again leaves the list. A new one was never in it.
        const resumed = original(state)?.[today]?.indexOf(next) ?? -1;
        if (resumed >= 0) {
          state[today]?.splice(resumed, 1);
        }
        if (!isUntouched(previous)) {
          (state[filingDate(previous, today)] ??= []).push(previous);
        }
      },
    ),
);

/** The user's own phrases, latest first. */
export const phrases = createReducer<string[]>([], builder =>
  builder.addCase(sessionReplaced, (state, {payload: {next}}) =>
    next.phraseId === null && state[0] !== next.phrase
      ? [next.phrase, ...state.filter(phrase => phrase !== next.phrase)].slice(
          0,
          RECENT_PHRASES,
        )
      : state,
  ),
);

export const {tapCounted, tapUndone} = dhikr.actions;
