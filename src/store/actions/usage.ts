import {withDeadline} from '../../services/deadline';
import type {UsageEvent} from '../../services/types';
import {selectStage} from '../selectors/records';
import {preferencesChanged} from '../slices/profile';
import type {AppThunk, RootState} from '../types';

const REFUSAL = 'usage';
const DEADLINE = 5000;

/** Nothing is noted before Start, or unless the user's choice could be read and allows it. */
export const noteUsage =
  (name: UsageEvent): AppThunk =>
  (_, getState, {analytics}) => {
    if (selectStage(getState()) === 'ready' && getState().profile.shareUsage) {
      analytics.track(name);
    }
  };

export const selectRefusesUsage = (state: RootState): boolean =>
  selectStage(state) === 'ready' && !state.profile.shareUsage;

/** Copies a refusal to where neither Delete all nor a damaged profile can take it. */
export const keepRefusal =
  (refuses?: boolean): AppThunk<Promise<void>> =>
  async (_, getState, {refusals, log}) => {
    if (refuses ?? selectRefusesUsage(getState())) {
      await withDeadline(
        refusals.setMany({[REFUSAL]: 'refused'}),
        DEADLINE,
      ).catch(error => log.error('storage.refusal', error));
    }
  };

export const switchUsage =
  (shareUsage: boolean): AppThunk =>
  (dispatch, _, {refusals, log}) => {
    dispatch(preferencesChanged({shareUsage}));
    if (shareUsage) {
      refusals.clear().catch(error => log.error('storage.refusal', error));
    } else {
      dispatch(keepRefusal());
    }
  };

/** Whether events were refused before this profile was made. An answer that cannot be had is a refusal. */
export const wasRefused =
  (): AppThunk<Promise<boolean>> =>
  (_, __, {refusals, log}) =>
    withDeadline(refusals.getMany([REFUSAL]), DEADLINE).then(
      stored => Boolean(stored[REFUSAL]),
      error => {
        log.error('storage.refusal', error);
        return true;
      },
    );
