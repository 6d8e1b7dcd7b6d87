import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import type {City, Method} from '../../model/prayers';
import {NEW_PROFILE, withCity} from '../../model/profile';
import {profileSchema, type Profile} from '../../model/records';
import {pathActivated} from '../events';

export type Preferences = Pick<
  Profile,
  | 'intentions'
  | 'preferredTime'
  | 'europeCalendar'
  | 'hanafiAsr'
  | 'adjustments'
  | 'hijriShift'
  | 'textScale'
  | 'theme'
  | 'shareUsage'
>;

export const profile = createSlice({
  name: 'profile',
  initialState: NEW_PROFILE,
  reducers: {
    preferencesChanged(state, {payload}: PayloadAction<Partial<Preferences>>) {
      // A value that the next launch would refuse must never reach storage.
      if (profileSchema.safeParse({...original(state), ...payload}).success) {
        Object.assign(state, payload);
      }
    },
    cityChosen: (state, {payload}: PayloadAction<City>) =>
      withCity(state, payload),
    methodChosen(state, {payload}: PayloadAction<Method>) {
      state.method = payload;
      state.methodChosen = true;
    },
    onboarded(
      state,
      {payload}: PayloadAction<Pick<Profile, 'seed' | 'onboardedAt'>>,
    ) {
      Object.assign(state, payload);
    },
  },
  extraReducers: builder =>
    builder.addCase(pathActivated, (state, {payload}) => {
      state.activePathId = payload.pathId;
      state.pathStartDate = payload.startDate;
    }),
});

export const {preferencesChanged, cityChosen, methodChosen, onboarded} =
  profile.actions;
