import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {recordsRead} from '../events';
import type {ReadResult} from '../persistence/format';
import type {RecordKey} from '../persistence/keys';

export interface StorageState {
  /** Only a loaded key is ever written. One not listed has not been read. */
  keys: Partial<Record<RecordKey, ReadResult['status']>>;
  unsaved: boolean;
  /** Rises when the records are replaced, so that a read from before then is dropped. */
  generation: number;
}

const initialState: StorageState = {keys: {}, unsaved: false, generation: 0};

export const storage = createSlice({
  name: 'storage',
  initialState,
  reducers: {
    writeEnded(state, {payload: saved}: PayloadAction<boolean>) {
      state.unsaved = !saved;
    },
  },
  extraReducers: builder =>
    builder.addCase(recordsRead, (state, {payload}) => {
      for (const [key, {status}] of payload) {
        state.keys[key] = status;
      }
    }),
});

export const {writeEnded} = storage.actions;
