import {findPath} from '../../content';
import {isLocked} from '../../model/access';
import {beginPath, firstUndoneDay, markDay, pickUp} from '../../model/paths';
import {pathActivated} from '../events';
import {areLoaded, selectPremium} from '../selectors/records';
import {progressChanged} from '../slices/paths';
import type {AppThunk, RootState} from '../types';
import {thisMoment} from './moment';

function mayChange(state: RootState, pathId: string): boolean {
  const path = findPath(pathId);
  return (
    path !== undefined &&
    !isLocked(path, selectPremium(state)) &&
    areLoaded(state, 'paths')
  );
}

/** Makes the path the active one, from day 1. */
export const startPath =
  (pathId: string): AppThunk =>
  (dispatch, getState) => {
    if (mayChange(getState(), pathId)) {
      const {today} = dispatch(thisMoment());
      dispatch(
        pathActivated(beginPath(pathId, today, getState().paths[pathId])),
      );
    }
  };

/** Makes a path that was left the active one, with its first undone day as today's. */
export const resumePath =
  (pathId: string): AppThunk =>
  (dispatch, getState) => {
    const progress = getState().paths[pathId];
    if (progress && firstUndoneDay(progress) && mayChange(getState(), pathId)) {
      dispatch(pathActivated(pickUp(progress, dispatch(thisMoment()).today)));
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
