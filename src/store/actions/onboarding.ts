import type {Intention} from '../../model/content';
import {toIso} from '../../model/dates';
import type {City} from '../../model/prayers';
import type {DayPart} from '../../model/records';
import {cityChosen, onboarded, preferencesChanged} from '../slices/profile';
import type {AppThunk} from '../types';
import {checkEntitlement} from './billing';
import {prepareDay} from './day';
import {startPath} from './paths';
import {noteUsage} from './usage';

const SEEDS = 1_000_000;

/** A skipped question is left out, and the profile keeps what it had. */
export interface Answers {
  intentions?: Intention[];
  preferredTime?: DayPart;
  city?: City;
  pathId?: string;
}

export const finishOnboarding =
  ({intentions, preferredTime, city, pathId}: Answers): AppThunk =>
  (dispatch, getState, {clock}) => {
    const {profile} = getState();
    dispatch(
      preferencesChanged({
        ...(intentions?.length && {intentions}),
        ...(preferredTime && {preferredTime}),
      }),
    );
    if (city) {
      dispatch(cityChosen(city));
    }
    if (pathId && pathId !== profile.activePathId) {
      dispatch(startPath(pathId));
    }
    if (!profile.onboardedAt) {
      dispatch(
        onboarded({
          seed: Math.floor(Math.random() * SEEDS),
          onboardedAt: toIso(clock.now()),
        }),
      );
      dispatch(prepareDay());
      dispatch(noteUsage('onboarding_finished'));
      dispatch(checkEntitlement());
    }
  };
