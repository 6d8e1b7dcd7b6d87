import {timeSettingsFor} from '../../content/timeSettings';
import {useAppSelector} from '../../hooks/store';
import type {DayTimes, Place} from '../../model/prayers';
import {choicesAt, type TimeChoices} from '../../model/profile';
import {timesFor} from '../../model/times';
import {wallClock} from '../../model/zone';

/** Today's times at a place as they would be with some of the user's choices changed. */
export function useTimesIf(
  place: Place | null,
): (changed: Partial<TimeChoices>) => DayTimes | null {
  const profile = useAppSelector(state => state.profile);
  const now = useAppSelector(state => state.clock.now);
  return changed =>
    place &&
    timesFor(
      timeSettingsFor(place, {...choicesAt(profile, place), ...changed}),
      wallClock(now, place.tz).date,
      1,
    )[0];
}
