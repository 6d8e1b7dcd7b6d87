import {findPath} from '../../content';
import {isLocked} from '../../model/access';
import {beginPath, markDay} from '../../model/paths';
import {pathActivated} from '../events';
import {areLoaded, selectPremium} from '../selectors/records';
import {progressChanged} from '../slices/paths';
import type {AppThunk, RootState} from '../types';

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
      dispatch(pathActivated(beginPath(pathId, getState().clock.today)));
    }
  };

/** Makes a path that was started earlier the active one again, as it stands. */
export const resumePath =
  (pathId: string): AppThunk =>
  (dispatch, getState) => {
    const progress = getState().paths[pathId];
    if (progress && mayChange(getState(), pathId)) {
      dispatch(pathActivated(progress));
    }
  };

export const markPathDay =
  (pathId: string, day: number, done: boolean): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const progress = state.paths[pathId];
    if (progress && mayChange(state, pathId)) {
      dispatch(
        progressChanged(markDay(progress, day, done, state.clock.today)),
      );
    }
  };
