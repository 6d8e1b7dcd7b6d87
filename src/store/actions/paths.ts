import {findPath} from '../../content';
import {isLocked} from '../../model/access';
import {eveningDate} from '../../model/dayParts';
import {beginPath, firstUndoneDay, markDay, pickUp} from '../../model/paths';
import type {PathProgress} from '../../model/records';
import {pathActivated} from '../events';
import {areLoaded, selectPremium} from '../selectors/records';
import {selectQuestionOn} from '../selectors/today';
import {progressChanged} from '../slices/paths';
import type {AppThunk, RootState} from '../types';
import {thisMoment} from './moment';
import {writeNote} from './notes';

function mayChange(state: RootState, pathId: string): boolean {
  const path = findPath(pathId);
  return (
    path !== undefined &&
    !isLocked(path, selectPremium(state)) &&
    areLoaded(state, 'paths')
  );
}

/** Last night's question follows from the start that is about to move, so after midnight it is logged first. */
const activate =
  (progress: PathProgress): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const date = eveningDate(state.clock, null);
    if (date && date < state.clock.today && !state.logs[date]?.eveningAnswer) {
      const question = selectQuestionOn(state, date);
      if (question) {
        dispatch(writeNote(date, '', question));
      }
    }
    dispatch(pathActivated(progress));
  };

/** Makes the path the active one, from day 1. */
export const startPath =
  (pathId: string): AppThunk =>
  (dispatch, getState) => {
    if (mayChange(getState(), pathId)) {
      const {today} = dispatch(thisMoment());
      dispatch(activate(beginPath(pathId, today, getState().paths[pathId])));
    }
  };

/** Makes a path that was left the active one, with its first undone day as today's. */
export const resumePath =
  (pathId: string): AppThunk =>
  (dispatch, getState) => {
    const progress = getState().paths[pathId];
    if (progress && firstUndoneDay(progress) && mayChange(getState(), pathId)) {
      dispatch(activate(pickUp(progress, dispatch(thisMoment()).today)));
    }
  };

export const markPathDay =
  (pathId: string, day: number, done: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const progress = state.paths[pathId];
    if (progress && mayChange(state, pathId)) {
      dispatch(
        progressChanged(
          markDay(progress, day, done, dispatch(thisMoment()).today),
        ),
      );
    }
  };
