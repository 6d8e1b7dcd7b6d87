import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** What is known for this run only. */
export interface UiState {
  paywallOpen: boolean;
  /** The user wants a reminder and the system does not allow it. */
  remindersRefused: boolean;
  remindersMayBeLate: boolean;
  remindersFailed: boolean;
}

const initialState: UiState = {
  paywallOpen: false,
  remindersRefused: false,
  remindersMayBeLate: false,
  remindersFailed: false,
};

export const ui = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    uiChanged(state, {payload}: PayloadAction<Partial<UiState>>) {
      Object.assign(state, payload);
    },
  },
});

export const {uiChanged} = ui.actions;
