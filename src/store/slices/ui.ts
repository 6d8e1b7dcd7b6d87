import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Instant} from '../../model/dates';

/** What is known for this run only. */
export interface UiState {
  /** `wanted` names the locked piece that was tapped. */
  paywall: {wanted?: string} | null;
  toast: string | null;
  /** Rises on coming back after an hour or more, so that screens begin afresh. */
  visit: number;
  /** The user wants a reminder and the system does not allow it. */
  remindersRefused: boolean;
  remindersMayBeLate: boolean;
  remindersFailed: boolean;
  /** Which question to the app store the entitlement answers. 0 is the stored one. */
  billingQuestion: number;
  /** When the last check that has ended was begun, whether or not it was answered. */
  billingCheckedAt: Instant;
}

const initialState: UiState = {
  paywall: null,
  toast: null,
  visit: 0,
  remindersRefused: false,
  remindersMayBeLate: false,
  remindersFailed: false,
  billingQuestion: 0,
  billingCheckedAt: 0,
};

export const ui = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    uiChanged(state, {payload}: PayloadAction<Partial<UiState>>) {
      Object.assign(state, payload);
    },
    cameBack(state) {
      state.visit++;
    },
  },
});

export const {uiChanged, cameBack} = ui.actions;
