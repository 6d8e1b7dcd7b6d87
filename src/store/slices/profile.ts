import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {isAfterPrayer} from '../../model/afterPrayer';
import type {Method} from '../../model/prayers';
import {
  NEW_PROFILE,
  NOWHERE,
  withCity,
  type NamedPlace,
} from '../../model/profile';
import {profileSchema, type Profile} from '../../model/records';
import {pathActivated, sessionReplaced} from '../events';

export type Preferences = Pick<
  Profile,
  | 'intentions'
  | 'preferredTime'
  | 'asr'
  | 'minutes'
  | 'formerMethod'
  | 'hijriShift'
  | 'textScale'
  | 'theme'
  | 'shareUsage'
  | 'prayerPause'
  | 'copySavedAt'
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
    cityChosen: (state, {payload}: PayloadAction<NamedPlace>) =>
      withCity(state, payload),
    methodChosen(state, {payload}: PayloadAction<Method>) {
      state.methods[state.place?.country ?? NOWHERE] = payload;
      state.formerMethod = null;
    },
    estimateSwitched(state, {payload: on}: PayloadAction<boolean>) {
      const others = state.estimatedIn.filter(id => id !== state.cityId);
      state.estimatedIn =
        on && state.cityId ? [...others, state.cityId] : others;
    },
    onboarded(
      state,
      {payload}: PayloadAction<Pick<Profile, 'seed' | 'onboardedAt'>>,
    ) {
      // Events stay off until it is known that they were not refused before.
      Object.assign(state, payload, {shareUsage: false});
    },
  },
  extraReducers: builder =>
    builder
      .addCase(pathActivated, (state, {payload}) => {
        state.activePathId = payload.pathId;
      })
      .addCase(sessionReplaced, (state, {payload: {next}}) => {
        if (isAfterPrayer(next.phraseId)) {
          state.afterPrayer = next.phraseId;
        }
      }),
});

export const {
  preferencesChanged,
  cityChosen,
  methodChosen,
  estimateSwitched,
  onboarded,
} = profile.actions;
