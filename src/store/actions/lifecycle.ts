import type {Unsubscribe} from '../../services/types';
import {appOpened} from '../events';
import {entitlementChecked} from '../slices/entitlement';
import type {AppThunk} from '../types';
import {checkEntitlement} from './billing';
import {followClock, loadToday} from './day';
import {saveNow} from './records';
import {noteUsage} from './usage';

const SECOND = 1000;

/** The work of an opening that the first paint does not wait for. */
const noteOpening = (): AppThunk => dispatch => {
  dispatch(appOpened());
  dispatch(noteUsage('app_opened'));
  dispatch(checkEntitlement());
};

/** Follows the clock, the foreground and the store's billing. Call it once `loadToday` has ended. */
export const keepCurrent =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _, {clock, billing}) => {
    dispatch(noteOpening());
    const ticking = setInterval(() => dispatch(followClock()), SECOND);
    const subscriptions = [
      billing.onEntitlement(entitlement =>
        dispatch(entitlementChecked(entitlement)),
      ),
      clock.onForeground(async () => {
        dispatch(saveNow());
        await dispatch(loadToday());
        dispatch(noteOpening());
      }),
    ];
    return () => {
      clearInterval(ticking);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };
