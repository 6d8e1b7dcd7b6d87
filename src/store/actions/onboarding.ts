import type {Intention} from '../../model/content';
import {toIso} from '../../model/dates';
import {firstUndoneDay} from '../../model/paths';
import type {Method} from '../../model/prayers';
import type {NamedPlace} from '../../model/profile';
import type {DayPart} from '../../model/records';
import {selectPathUnderWay} from '../selectors/today';
import {
  cityChosen,
  methodChosen,
  onboarded,
  preferencesChanged,
} from '../slices/profile';
import type {AppThunk} from '../types';
import {checkEntitlement} from './billing';
import {resumePath, startPath} from './paths';
import {prepareDay} from './prepareDay';
import {noteUsage, wasRefused} from './usage';

const SEEDS = 1_000_000;

/** A skipped question is left out, and the profile keeps what it had. */
export interface Answers {
  intentions?: Intention[];
  preferredTime?: DayPart;
  city?: NamedPlace;
  /** For that city's country. */
  method?: Method;
  pathId?: string;
}

export const finishOnboarding =
  ({intentions, preferredTime, city, method, pathId}: Answers): AppThunk =>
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
    if (city && method) {
      dispatch(methodChosen(method));
    }
    if (pathId && pathId !== selectPathUnderWay(getState())) {
      const progress = getState().paths[pathId];
      dispatch(
        progress && firstUndoneDay(progress)
          ? resumePath(pathId)
          : startPath(pathId),
      );
    }
    if (!profile.onboardedAt) {
      dispatch(
        onboarded({
          seed: Math.floor(Math.random() * SEEDS),
          onboardedAt: toIso(clock.now()),
        }),
      );
      dispatch(prepareDay());
      dispatch(checkEntitlement());
      dispatch(wasRefused()).then(refused => {
        dispatch(preferencesChanged({shareUsage: !refused}));
        dispatch(noteUsage('onboarding_finished'));
      });
    }
  };
