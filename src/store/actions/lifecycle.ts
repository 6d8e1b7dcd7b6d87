import {LONG_ABSENCE} from '../../model/dayParts';
import type {Unsubscribe} from '../../services/types';
import {rebuildAsked} from '../events';
import type {RecordKey} from '../persistence/keys';
import {cameBack} from '../slices/ui';
import type {AppThunk} from '../types';
import {checkEntitlement, takeAnswer} from './billing';
import {followClock, loadToday} from './day';
import {keepRefusal, noteUsage} from './usage';

const SECOND = 1000;
const READ_AGAIN_EVERY = 5 * SECOND;

/** The work of an opening that the first paint does not wait for. */
const catchUp = (): AppThunk => dispatch => {
  dispatch(rebuildAsked());
  dispatch(checkEntitlement());
};

const retryFailedReads = (): AppThunk => (dispatch, getState) => {
  const {keys} = getState().storage;
  const failed = (Object.keys(keys) as RecordKey[]).filter(
    key => keys[key] === 'failed' || keys[key] === 'restoring',
  );
  if (failed.length > 0) {
    dispatch(loadToday(failed));
  }
};

/** Follows the clock, the foreground and the store's billing. Call it once `loadToday` has ended. */
export const keepCurrent =
  (): AppThunk<Unsubscribe> =>
  (dispatch, _, {clock, billing, writer}) => {
    const launching = setTimeout(() => {
      dispatch(catchUp());
      dispatch(keepRefusal());
      dispatch(noteUsage('app_opened'));
    }, 0);
    const timers = [
      setInterval(() => dispatch(followClock()), SECOND),
      setInterval(() => dispatch(retryFailedReads()), READ_AGAIN_EVERY),
    ];
    const subscriptions = [
      billing.onEntitlement(entitlement => dispatch(takeAnswer(entitlement))),
      clock.onForeground(async away => {
        writer.flush();
        if (away.ms >= LONG_ABSENCE) {
          dispatch(cameBack());
        }
        await dispatch(loadToday());
        dispatch(catchUp());
        if (!away.forPrompt) {
          dispatch(noteUsage('app_opened'));
        }
      }),
    ];
    return () => {
      clearTimeout(launching);
      timers.forEach(timer => clearInterval(timer));
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  };
