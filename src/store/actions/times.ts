import {byPrayer, type Prayer} from '../../model/prayers';
import {NOWHERE} from '../../model/profile';
import {preferencesChanged} from '../slices/profile';
import type {AppThunk} from '../types';

export const adjustPrayer =
  (prayer: Prayer, by: number): AppThunk =>
  (dispatch, getState) => {
    const city = getState().profile.cityId ?? NOWHERE;
    const {[city]: before = byPrayer(() => 0), ...others} =
      getState().profile.minutes;
    const after = {...before, [prayer]: by};
    dispatch(
      preferencesChanged({
        minutes: Object.values(after).some(Boolean)
          ? {...others, [city]: after}
          : others,
      }),
    );
  };
