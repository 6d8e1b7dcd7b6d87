import {MINUTE} from '../../model/dates';
import {LONG_ABSENCE} from '../../model/dayParts';
import {usableZone, wallClock} from '../../model/zone';
import type {Clock} from '../../services/types';
import {keysFor, type RecordKey} from '../persistence/keys';
import {selectAwaitsBilling} from '../selectors/records';
import {clockMoved, type ClockState} from '../slices/clock';
import {cameBack} from '../slices/ui';
import type {AppThunk} from '../types';
import {checkEntitlement} from './billing';
import {renewSessionIfDue} from './dhikr';
import {thisMoment} from './moment';
import {prepareDay} from './prepareDay';
import {readMissing} from './records';

const thisMinute = (clock: Clock): number =>
  Math.floor(clock.now() / MINUTE) * MINUTE;

const zoneOf = (clock: Clock): string =>
  usableZone(clock.zone(), clock.offset());

function readClock(clock: Clock): ClockState {
  const now = thisMinute(clock);
  const zone = zoneOf(clock);
  const {date, minutes} = wallClock(now, zone);
  return {now, zone, today: date, minutes, uses24Hours: clock.uses24Hours()};
}

const moveClock =
  (time: ClockState): AppThunk =>
  (dispatch, getState) => {
    const shown = getState().clock;
    dispatch(clockMoved(time));
    if (shown.today !== '' && Math.abs(time.now - shown.now) >= LONG_ABSENCE) {
      dispatch(cameBack());
    }
  };

/** Reads what the phone's date needs, and `more`, before the screens are told of that date. */
export const loadToday =
  (more: RecordKey[] = []): AppThunk<Promise<void>> =>
  async (dispatch, getState, {clock}) => {
    const {today} = readClock(clock);
    await dispatch(readMissing([...keysFor(today), ...more]));
    const {completedOn} = getState().dhikr;
    if (completedOn) {
      await dispatch(readMissing([`sessions/${completedOn}`]));
    }
    const time = readClock(clock);
    // The date can turn, and the records be replaced, during a read.
    if (keysFor(time.today).some(key => !getState().storage.keys[key])) {
      return dispatch(loadToday());
    }
    dispatch(moveClock(time));
    dispatch(prepareDay());
  };

/** Cheap enough to call each second: it does nothing until the minute or the zone changes. */
export const followClock =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {clock}) => {
    const shown = getState().clock;
    if (thisMinute(clock) === shown.now && zoneOf(clock) === shown.zone) {
      return;
    }
    const time = readClock(clock);
    if (time.today === shown.today) {
      dispatch(moveClock(time));
      dispatch(renewSessionIfDue(dispatch(thisMoment())));
    } else {
      await dispatch(loadToday());
    }
    if (selectAwaitsBilling(getState())) {
      dispatch(checkEntitlement());
    }
  };
