import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import type {Services} from '../services/types';
import {needsRescheduling, reschedule} from './actions/reminders';
import {recordsRead, recordsReplaced} from './events';
import {changedRecords, heldRecords, recordAt} from './persistence/changes';
import {Staging} from './persistence/staging';
import {timelyStorage} from './persistence/timely';
import {Writer} from './persistence/writer';
import {createQueue} from './queue';
import {rootReducer} from './reducer';
import {writeEnded} from './slices/storage';
import type {AppDispatch, Context, RootState} from './types';

export type AppStore = Omit<Store<RootState>, 'dispatch'> & {
  dispatch: AppDispatch;
};

const saving =
  (writer: Writer): Middleware<object, RootState> =>
  api =>
  next =>
  action => {
    const before = api.getState();
    const replaced = recordsReplaced.match(action);
    if (replaced) {
      writer.forget();
    }
    const result = next(action);
    if (!replaced && !recordsRead.match(action)) {
      const changed = changedRecords(before, api.getState());
      if (changed.length > 0) {
        writer.save(changed);
      }
    }
    return result;
  };

export function createAppStore(services: Services): AppStore {
  // Delete all has by then been reported as failed, so what the screens still show must be stored.
  const storage = timelyStorage(services, () =>
    writer.save(heldRecords(store.getState()).map(([key]) => key)),
  );
  const writer = new Writer(
    {...services, storage},
    key => recordAt(store.getState(), key),
    saved => {
      if (saved === store.getState().storage.unsaved) {
        store.dispatch(writeEnded(saved));
      }
    },
  );
  const context: Context = {
    ...services,
    storage,
    writer,
    staging: new Staging({...services, storage}),
    reminderQueue: createQueue(),
  };

  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    predicate: needsRescheduling,
    async effect(_, api) {
      api.cancelActiveListeners();
      await api.dispatch(reschedule(api.signal));
    },
  });

  const store: AppStore = configureStore({
    reducer: rootReducer,
    devTools: __DEV__,
    middleware: defaults =>
      defaults({thunk: {extraArgument: context}}).concat(
        listeners.middleware,
        saving(writer),
      ),
  });
  return store;
}
