import type {Unsubscribe} from '../../services/types';
import {appOpened} from '../events';
import {entitlementChecked} from '../slices/entitlement';
import type {AppThunk} from '../types';
import {checkEntitlement} from './billing';
import {followClock, openDay} from './day';
import {saveNow} from './records';
import {noteUsage} from './usage';

const SECOND = 1000;

/** The work of an opening that the first paint does not wait for. */
const greet = (): AppThunk => dispatch => {
  dispatch(appOpened());
  dispatch(noteUsage('app_opened'));
  dispatch(checkEntitlement());
};

/** Follows the clock, the foreground and the store's billing. Call it once `openDay` has ended. */
export const keepCurrent =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _, {clock, billing}) => {
    dispatch(greet());
    const ticking = setInterval(() => dispatch(followClock()), SECOND);
    const subscriptions = [
      billing.onEntitlement(entitlement =>
        dispatch(entitlementChecked(entitlement)),
      ),
      clock.onForeground(async () => {
        dispatch(saveNow());
        await dispatch(openDay());
        dispatch(greet());
      }),
    ];
    return () => {
      clearInterval(ticking);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };
