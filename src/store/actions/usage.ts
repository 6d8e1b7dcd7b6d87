import type {UsageEvent} from '../../services/types';
import {areLoaded} from '../selectors/records';
import type {AppThunk} from '../types';

/** Nothing is noted unless the user's choice could be read, and allows it. */
export const noteUsage =
  (name: UsageEvent): AppThunk =>
  (_, getState, {analytics}) => {
    if (areLoaded(getState(), 'profile') && getState().profile.shareUsage) {
      analytics.track(name);
    }
  };
