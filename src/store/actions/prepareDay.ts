import {POOLS, hasItem} from '../../content';
import {addDays, type DateKey} from '../../model/dates';
import {isEvening} from '../../model/dayParts';
import {pickForDay} from '../../model/selection';
import {dayPrepared} from '../events';
import {areLoaded, selectStage} from '../selectors/records';
import {pathsFollowedDate} from '../slices/paths';
import type {AppThunk} from '../types';
import {pauseUnfinished, renewSessionIfDue} from './dhikr';
import {thisMoment} from './moment';

/** Makes a date's selection where there is none. */
export const prepareLog =
  (date: DateKey): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const {seed, intentions} = state.profile;
    const {log, shown} = pickForDay(
      {
        date,
        seed,
        intentions,
        pools: POOLS,
        shown: state.rotation,
        exists: hasItem,
      },
      state.logs[date],
    );
    const isToday = date === state.clock.today;
    const early = isToday && !isEvening(state.clock.minutes);
    dispatch(
      dayPrepared({
        log: {...log, openedEarly: log.openedEarly || early},
        // Only a supplication that Today shows, and that can be saved, uses up its turn.
        shown:
          isToday && areLoaded(state, `logs/${date}`) ? shown : state.rotation,
      }),
    );
  };

/** Brings every record that depends on the date up to today. */
export const prepareDay = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  if (selectStage(state) === 'ready') {
    dispatch(pathsFollowedDate(state.clock.today));
    dispatch(prepareLog(state.clock.today));
    dispatch(pauseUnfinished(state.clock.today));
    dispatch(pauseUnfinished(addDays(state.clock.today, -1)));
    dispatch(renewSessionIfDue(dispatch(thisMoment())));
  }
};
