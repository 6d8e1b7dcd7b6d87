import {POOLS} from '../../content';
import {MINUTE} from '../../model/dates';
import {hasHadItsDay} from '../../model/dhikr';
import {selectForDay} from '../../model/selection';
import {isKnownZone, wallClock} from '../../model/zone';
import type {Clock} from '../../services/types';
import {dayPrepared} from '../events';
import {keysFor, type RecordKey} from '../persistence/keys';
import {selectDhikrKeys} from '../selectors/dhikr';
import {areLoaded, selectStage} from '../selectors/records';
import {clockMoved, type ClockState} from '../slices/clock';
import type {AppThunk} from '../types';
import {newSession} from './dhikr';
import {readMissing} from './records';

const thisMinute = (clock: Clock): number =>
  Math.floor(clock.now() / MINUTE) * MINUTE;

/** The system can name a zone that the engine lacks, and the app must still open. */
function zoneOf(clock: Clock): string {
  const named = clock.zone();
  if (isKnownZone(named)) {
    return named;
  }
  const own = new Intl.DateTimeFormat().resolvedOptions().timeZone;
  return isKnownZone(own) ? own : 'UTC';
}

function readClock(clock: Clock): ClockState {
  const now = thisMinute(clock);
  const zone = zoneOf(clock);
  const {date, minutes} = wallClock(now, zone);
  return {now, zone, today: date, minutes, uses24Hours: clock.uses24Hours()};
}

/** Makes today's selection where there is none, and retires a dhikr session finished earlier. */
export const prepareDay = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  if (selectStage(state) !== 'ready') {
    return;
  }
  const {today} = state.clock;
  const {seed, intentions} = state.profile;
  const {log, shown} = selectForDay(
    {date: today, seed, intentions, pools: POOLS, shown: state.rotation},
    state.logs[today],
  );
  // A log that cannot be saved must not use up a turn of the rotation.
  dispatch(
    dayPrepared({
      log,
      shown: areLoaded(state, `logs/${today}`) ? shown : state.rotation,
    }),
  );
  if (hasHadItsDay(state.dhikr, today)) {
    dispatch(newSession({}));
  }
};

/** Reads what the phone's date needs, and `more`, before the screens are told of that date. */
export const loadToday =
  (more: RecordKey[] = []): AppThunk<Promise<void>> =>
  (dispatch, getState, {clock, storageTurn}) =>
    storageTurn(async () => {
      const reading = readClock(clock);
      await dispatch(
        readMissing([...new Set([...keysFor(reading.today), ...more])]),
      );
      if (getState().dhikr.completedOn) {
        await dispatch(readMissing(selectDhikrKeys(getState())));
      }
      dispatch(clockMoved(reading));
      dispatch(prepareDay());
    });

/** Cheap enough to call each second: it does nothing until the minute or the zone changes. */
export const followClock =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, {clock}) => {
    const shown = getState().clock;
    if (thisMinute(clock) === shown.now && zoneOf(clock) === shown.zone) {
      return;
    }
    const reading = readClock(clock);
    if (reading.today === shown.today) {
      dispatch(clockMoved(reading));
    } else {
      await dispatch(loadToday());
    }
  };
