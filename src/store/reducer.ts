import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';
import {isStepDone} from '../model/paths';
import {recordsErased, recordsRead} from './events';
import {splitKey} from './persistence/keys';
import type {ReadResults} from './persistence/reader';
import {clock} from './slices/clock';
import {dhikr, phrases, sessions} from './slices/dhikr';
import {entitlement} from './slices/entitlement';
import {logs, rotation} from './slices/logs';
import {marks} from './slices/marks';
import {paths} from './slices/paths';
import {profile} from './slices/profile';
import {qada} from './slices/qada';
import {reminders} from './slices/reminders';
import {storage} from './slices/storage';
import {ui} from './slices/ui';

const slices = combineReducers({
  clock: clock.reducer,
  storage: storage.reducer,
  ui: ui.reducer,
  profile: profile.reducer,
  paths: paths.reducer,
  rotation,
  qada: qada.reducer,
  dhikr: dhikr.reducer,
  phrases,
  reminders: reminders.reducer,
  entitlement: entitlement.reducer,
  logs: logs.reducer,
  marks: marks.reducer,
  sessions,
});

export type RootState = ReturnType<typeof slices>;

const EMPTY = slices(undefined, {type: 'init'});

function withResults(state: RootState, results: ReadResults): RootState {
  let next = state;
  for (const [key, result] of results) {
    if (result.status === 'loaded') {
      const place = splitKey(key);
      next = {
        ...next,
        [place[0]]:
          place.length === 1
            ? (result.value ?? EMPTY[place[0]])
            : {...next[place[0]], [place[1]]: result.value},
      };
    }
  }
  return next;
}

/** Keeps the two flags of today's log in step with the records that they mirror. */
function withMirrors(state: RootState): RootState {
  const {today} = state.clock;
  const log = state.logs[today];
  if (!log) {
    return state;
  }
  const progress = state.paths[state.profile.activePathId ?? ''];
  const pathTaskDone = progress
    ? isStepDone(progress, today)
    : log.pathTaskDone;
  const dhikrDone =
    log.dhikrDone ||
    [state.dhikr, ...(state.sessions[today] ?? [])].some(
      ({completedOn}) => completedOn === today,
    );
  return pathTaskDone === log.pathTaskDone && dhikrDone === log.dhikrDone
    ? state
    : {
        ...state,
        logs: {...state.logs, [today]: {...log, pathTaskDone, dhikrDone}},
      };
}

export function rootReducer(
  state: RootState = EMPTY,
  action: UnknownAction,
): RootState {
  if (recordsErased.match(action)) {
    const keys = Object.fromEntries(
      Object.keys(state.storage.keys).map(key => [key, 'loaded' as const]),
    );
    // Someone who has refused usage events is not opted back in.
    const {shareUsage} = state.profile;
    return {
      ...EMPTY,
      clock: state.clock,
      storage: {...EMPTY.storage, keys},
      profile: {...EMPTY.profile, shareUsage},
    };
  }
  const next = slices(state, action);
  return recordsRead.match(action)
    ? withResults(next, action.payload)
    : withMirrors(next);
}
