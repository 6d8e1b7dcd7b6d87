import type {DateKey} from '../../model/dates';
import type {Prayer} from '../../model/prayers';
import {selectPrayerDate} from '../selectors/prayer';
import {prayerMarked} from '../slices/marks';
import type {AppThunk} from '../types';

export const markPrayer =
  (date: DateKey, prayer: Prayer, done: boolean): AppThunk =>
  (dispatch, getState, {clock}) => {
    dispatch(
      prayerMarked({
        date,
        prayer,
        done,
        today: selectPrayerDate(getState()),
        now: clock.now(),
      }),
    );
  };
