import {nanoid} from '@reduxjs/toolkit';
import {beginSession, type DhikrChoice} from '../../model/dhikr';
import {dhikrSessionSchema, type DhikrSession} from '../../model/records';
import {sessionReplaced} from '../events';
import {selectDhikrKeys, selectUnfinished} from '../selectors/dhikr';
import {areLoaded} from '../selectors/records';
import {tapCounted} from '../slices/dhikr';
import type {AppThunk} from '../types';

export const countDhikr =
  (): AppThunk =>
  (dispatch, getState, {clock, haptics}) => {
    const before = getState();
    dispatch(tapCounted({now: clock.now(), today: before.clock.today}));
    if (getState().dhikr.completedAt === before.dhikr.completedAt) {
      haptics.light();
    } else {
      haptics.strong();
    }
  };

const replaceSession =
  (next: DhikrSession): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (
      areLoaded(state, ...selectDhikrKeys(state)) &&
      dhikrSessionSchema.safeParse(next).success
    ) {
      dispatch(
        sessionReplaced({
          previous: state.dhikr,
          next,
          today: state.clock.today,
        }),
      );
    }
  };

/** Keeps the running session and starts another, like it except for `choice`. */
export const newSession =
  (choice: Partial<DhikrChoice>): AppThunk =>
  (dispatch, getState, {clock}) =>
    dispatch(
      replaceSession(
        beginSession({...getState().dhikr, ...choice}, nanoid(), clock.now()),
      ),
    );

/** Choosing what is already chosen leaves the count alone. */
export const chooseDhikr =
  (choice: Partial<DhikrChoice>): AppThunk =>
  (dispatch, getState) => {
    const {dhikr} = getState();
    const chosen = {...dhikr, ...choice};
    if (
      chosen.phrase !== dhikr.phrase ||
      chosen.phraseId !== dhikr.phraseId ||
      chosen.target !== dhikr.target
    ) {
      dispatch(newSession(choice));
    }
  };

/** Takes up a session that was left unfinished today, and keeps the running one in its turn. */
export const resumeSession =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const next = selectUnfinished(getState()).find(each => each.id === id);
    if (next) {
      dispatch(replaceSession(next));
    }
  };
