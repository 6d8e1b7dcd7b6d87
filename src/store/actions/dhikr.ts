import {nanoid} from '@reduxjs/toolkit';
import {beginSession, filingDate, type DhikrChoice} from '../../model/dhikr';
import {dhikrSessionSchema} from '../../model/records';
import {sessionReplaced} from '../events';
import {selectDhikrKeys} from '../selectors/dhikr';
import {areOpen} from '../selectors/records';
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

/** Keeps the running session and starts another, like it except for `choice`. */
export const newSession =
  (choice: Partial<DhikrChoice>): AppThunk =>
  (dispatch, getState, {clock}) => {
    const state = getState();
    const next = beginSession(
      {...state.dhikr, ...choice},
      nanoid(),
      clock.now(),
    );
    if (
      areOpen(state, ...selectDhikrKeys(state)) &&
      dhikrSessionSchema.safeParse(next).success
    ) {
      dispatch(
        sessionReplaced({
          previous: state.dhikr,
          filedUnder: filingDate(state.dhikr, state.clock.today),
          next,
        }),
      );
    }
  };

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
