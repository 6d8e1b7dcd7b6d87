import {
  createReducer,
  createSlice,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {PHRASE_IDS, getItem} from '../../content';
import type {DateKey, Moment} from '../../model/dates';
import {
  TARGET_PRESETS,
  countTap,
  freshSession,
  isUnfinished,
  phraseKey,
  undoTap,
  withSession,
  type Phrase,
} from '../../model/dhikr';
import type {DhikrSession} from '../../model/records';
import {unfinishedPaused, phraseChanged, sessionReplaced} from '../events';

export const FIRST_PHRASE: Phrase = {
  phrase: getItem(PHRASE_IDS[0]).title,
  phraseId: PHRASE_IDS[0],
};

const isOwn = (session: Phrase, text: string): boolean =>
  session.phraseId === null && session.phrase === text;

/** The running session. It has a key to itself, so that a tap writes very little. */
export const dhikr = createSlice({
  name: 'dhikr',
  initialState: freshSession({...FIRST_PHRASE, target: TARGET_PRESETS[0]}),
  reducers: {
    tapCounted: (state, {payload}: PayloadAction<Moment & {newId: string}>) =>
      countTap(original(state) ?? state, payload, payload.newId),
    tapUndone: undoTap,
  },
  extraReducers: builder =>
    builder
      .addCase(sessionReplaced, (_, {payload}) => payload.next)
      .addCase(phraseChanged, (state, {payload: {from, to}}) => {
        if (to && isOwn(state, from)) {
          state.phrase = to;
        }
      }),
});

/** Unfinished sessions, latest first. They wait until they are finished or discarded. */
export const paused = createSlice({
  name: 'paused',
  initialState: [] as DhikrSession[],
  reducers: {
    pausedDiscarded: (state, {payload}: PayloadAction<string>) =>
      state.filter(({id}) => id !== payload),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionReplaced, (state, {payload: {previous, next}}) =>
        (previous && isUnfinished(previous)
          ? [previous, ...state]
          : state
        ).filter(({id}) => id !== next.id),
      )
      .addCase(unfinishedPaused, (state, {payload}) => [
        ...state,
        ...payload.left,
      ])
      .addCase(phraseChanged, (state, {payload: {from, to}}) =>
        state.flatMap(each =>
          !isOwn(each, from) ? each : to ? {...each, phrase: to} : [],
        ),
      ),
});

/** Finished sessions, by the date on which each reached its target. */
export const sessions = createReducer<Partial<Record<DateKey, DhikrSession[]>>>(
  {},
  builder =>
    builder
      .addCase(sessionReplaced, (state, {payload: {previous}}) => {
        if (previous?.completedOn) {
          state[previous.completedOn] = withSession(
            state[previous.completedOn] ?? [],
            previous,
          );
        }
      })
      .addCase(unfinishedPaused, (state, {payload: {date}}) => {
        state[date] = state[date]?.filter(each => !isUnfinished(each));
      }),
);

/** The target that each phrase last had, by `phraseKey`. */
export const targets = createReducer<Partial<Record<string, number>>>(
  {},
  builder =>
    builder
      .addCase(sessionReplaced, (state, {payload: {previous, next}}) => {
        for (const session of [previous ?? next, next]) {
          state[phraseKey(session)] = session.target;
        }
      })
      .addCase(phraseChanged, (state, {payload: {from, to}}) => {
        const key = phraseKey({phrase: from, phraseId: null});
        const target = state[key];
        delete state[key];
        if (to && target) {
          state[phraseKey({phrase: to, phraseId: null})] = target;
        }
      }),
);

/** The user's own phrases, newest first. */
export const phrases = createReducer<string[]>([], builder =>
  builder
    .addCase(sessionReplaced, (state, {payload: {next}}) =>
      next.phraseId === null && !state.includes(next.phrase)
        ? [next.phrase, ...state]
        : state,
    )
    .addCase(phraseChanged, (state, {payload: {from, to}}) => [
      ...new Set(state.flatMap(each => (each === from ? (to ?? []) : each))),
    ]),
);

export const {tapCounted, tapUndone} = dhikr.actions;
export const {pausedDiscarded} = paused.actions;
