import {combineReducers, type UnknownAction} from '@reduxjs/toolkit';
import {isStepDone} from '../model/paths';
import {recordsRead, recordsReplaced} from './events';
import {splitKey} from './persistence/keys';
import type {ReadResults} from './persistence/reader';
import {clock} from './slices/clock';
import {dhikr, paused, phrases, sessions, targets} from './slices/dhikr';
import {entitlement} from './slices/entitlement';
import {kept} from './slices/kept';
import {logs, rotation} from './slices/logs';
import {marks} from './slices/marks';
import {paths, words} from './slices/paths';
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
  words: words.reducer,
  rotation,
  kept: kept.reducer,
  qada: qada.reducer,
  dhikr: dhikr.reducer,
  paused: paused.reducer,
  targets,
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

/** The profile holds the active path's start too. */
function withPathStart(state: RootState): RootState {
  const start = state.paths[state.profile.activePathId ?? '']?.startDate;
  return start && start !== state.profile.pathStartDate
    ? {...state, profile: {...state.profile, pathStartDate: start}}
    : state;
}

/** Keeps the two flags that the log must hold in step with their sources, which screens read instead. */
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
  if (recordsReplaced.match(action)) {
    const emptied = {
      ...EMPTY,
      clock: state.clock,
      storage: {...EMPTY.storage, generation: state.storage.generation + 1},
      ui: {...EMPTY.ui, visit: state.ui.visit + 1},
    };
    return rootReducer(emptied, recordsRead(action.payload));
  }
  const next = slices(state, action);
  return recordsRead.match(action)
    ? withResults(next, action.payload)
    : withMirrors(withPathStart(next));
}
