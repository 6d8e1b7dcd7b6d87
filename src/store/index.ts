import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
} from '@reduxjs/toolkit';
import type {Services} from '../services/types';
import {needsRescheduling, reschedule} from './actions/reminders';
import {recordsErased, recordsRead} from './events';
import {changedRecords} from './persistence/changes';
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
    const result = next(action);
    const changes =
      recordsRead.match(action) || recordsErased.match(action)
        ? []
        : changedRecords(before, api.getState());
    if (changes.length > 0) {
      writer.save(changes);
    }
    return result;
  };

export function createAppStore(services: Services): AppStore {
  const writer = new Writer(services.storage, saved => {
    if (saved === store.getState().storage.unsaved) {
      store.dispatch(writeEnded(saved));
    }
  });
  const context: Context = {
    ...services,
    writer,
    storageTurn: createQueue(),
    remindersTurn: createQueue(),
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
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: context},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(listeners.middleware, saving(writer)),
  });
  return store;
}
