import type {Prayer} from '../../model/prayers';
import {preferencesChanged} from '../slices/profile';
import type {AppThunk} from '../types';

export const adjustPrayer =
  (prayer: Prayer, minutes: number): AppThunk =>
  (dispatch, getState) => {
    const adjustments = {...getState().profile.adjustments, [prayer]: minutes};
    dispatch(preferencesChanged({adjustments}));
  };
