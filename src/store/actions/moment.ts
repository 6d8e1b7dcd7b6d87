import {MINUTE, type Moment} from '../../model/dates';
import {wallClock} from '../../model/zone';
import type {AppThunk} from '../types';

/** For an action that records a date: the store's own can be a second behind at midnight. */
export const thisMoment =
  (): AppThunk<Moment> =>
  (_, getState, {clock}) => {
    const now = clock.now();
    const shown = getState().clock;
    const sameMinute = now >= shown.now && now < shown.now + MINUTE;
    return {
      now,
      today: sameMinute ? shown.today : wallClock(now, shown.zone).date,
    };
  };
