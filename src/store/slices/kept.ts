import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Kept} from '../../model/records';

/** The verses and supplications that the user has kept, latest first. */
export const kept = createSlice({
  name: 'kept',
  initialState: [] as Kept[],
  reducers: {
    keptToggled: (state, {payload}: PayloadAction<Kept>) =>
      state.some(({id}) => id === payload.id)
        ? state.filter(({id}) => id !== payload.id)
        : [payload, ...state],
  },
});

export const {keptToggled} = kept.actions;
