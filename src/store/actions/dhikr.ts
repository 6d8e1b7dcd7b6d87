import {nanoid} from '@reduxjs/toolkit';
import {
  AFTER_PRAYER_TARGET,
  isAfterPrayer,
  currentPhrase,
  type CurrentPhrase,
} from '../../model/afterPrayer';
import type {DateKey, Moment} from '../../model/dates';
import {
  TARGET_PRESETS,
  freshSession,
  isDueForRenewal,
  isUnfinished,
  phraseKey,
  withTarget,
  type Phrase,
} from '../../model/dhikr';
import {dhikrSessionSchema, type DhikrSession} from '../../model/records';
import {unfinishedPaused, phraseChanged, sessionReplaced} from '../events';
import {selectDhikrKeys, selectRoundKept} from '../selectors/dhikr';
import {areLoaded} from '../selectors/records';
import {FIRST_PHRASE, tapCounted} from '../slices/dhikr';
import type {AppThunk, RootState} from '../types';
import {thisMoment} from './moment';

/** `keep` is false where an unfinished count is dropped. A completion is always kept. */
const replaceSession =
  (next: DhikrSession, keep: boolean = true): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    if (
      areLoaded(state, ...selectDhikrKeys(state)) &&
      dhikrSessionSchema.safeParse(next).success
    ) {
      const previous =
        keep || state.dhikr.completedOn ? state.dhikr : undefined;
      dispatch(sessionReplaced({previous, next}));
    }
  };

export const resetSession = (): AppThunk => (dispatch, getState) =>
  dispatch(replaceSession(freshSession(getState().dhikr), false));

export const renewSessionIfDue =
  (moment: Moment): AppThunk =>
  (dispatch, getState) => {
    if (isDueForRenewal(getState().dhikr, moment)) {
      dispatch(resetSession());
    }
  };

export const countDhikr =
  (): AppThunk<CurrentPhrase> =>
  (dispatch, getState, {haptics}) => {
    const moment = dispatch(thisMoment());
    dispatch(renewSessionIfDue(moment));
    const before = getState().dhikr;
    dispatch(tapCounted({...moment, newId: nanoid()}));
    const after = getState().dhikr;
    if (after.completedAt !== before.completedAt) {
      haptics.strong();
    } else if (currentPhrase(after).step !== currentPhrase(before).step) {
      haptics.change();
    } else {
      haptics.light();
    }
    return currentPhrase(after);
  };

/** Where a phrase was left, or a new round of it with the target that it last had. */
function sessionFor(
  {paused, targets}: RootState,
  phrase: Phrase,
): DhikrSession {
  const key = phraseKey(phrase);
  const waiting = paused.find(each => phraseKey(each) === key);
  const target = isAfterPrayer(phrase.phraseId)
    ? AFTER_PRAYER_TARGET
    : (targets[key] ?? TARGET_PRESETS[0]);
  return waiting ? {...waiting, ...phrase} : freshSession({...phrase, target});
}

/** The current phrase goes on, or begins a new round if it is finished. */
export const choosePhrase =
  (phrase: Phrase): AppThunk =>
  (dispatch, getState) => {
    const {dhikr} = getState();
    if (phraseKey(dhikr) === phraseKey(phrase)) {
      const same = {...dhikr, ...phrase};
      dispatch(replaceSession(same.completedOn ? freshSession(same) : same));
    } else {
      dispatch(replaceSession(sessionFor(getState(), phrase)));
    }
  };

export const chooseTarget =
  (target: number): AppThunk =>
  (dispatch, getState) => {
    const {dhikr, paused} = getState();
    if (target !== dhikr.target && !isAfterPrayer(dhikr.phraseId)) {
      // A finished round that was carried on by no tap has nothing to pause.
      const keep = selectRoundKept(getState())?.count !== dhikr.count;
      dispatch(replaceSession(withTarget(dhikr, target, paused), keep));
    }
  };

export const resumeSession =
  (id: string): AppThunk =>
  (dispatch, getState) => {
    const next = getState().paused.find(each => each.id === id);
    if (next) {
      dispatch(replaceSession(next));
    }
  };

/** Its unfinished counts go with it. What was finished stays in the days' lists. */
export const removePhrase =
  (phrase: string): AppThunk =>
  (dispatch, getState) => {
    if (phraseKey(getState().dhikr) === phraseKey({phrase, phraseId: null})) {
      dispatch(choosePhrase(FIRST_PHRASE));
    }
    dispatch(phraseChanged({from: phrase, to: null}));
  };

export const pauseUnfinished =
  (date: DateKey): AppThunk =>
  (dispatch, getState) => {
    const left = getState().sessions[date]?.filter(isUnfinished) ?? [];
    if (left.length > 0 && areLoaded(getState(), 'paused')) {
      dispatch(unfinishedPaused({date, left: left.reverse()}));
    }
  };
