import {lruMemoize} from '@reduxjs/toolkit';
import {timeSettingsFor} from '../../content/timeSettings';
import {useAppSelector} from '../../hooks/store';
import type {DateKey, Instant} from '../../model/dates';
import type {DayTimes, Place} from '../../model/prayers';
import {choicesAt, type TimeChoices} from '../../model/profile';
import {timesFor} from '../../model/times';
import {wallClock} from '../../model/zone';

const dateIn = lruMemoize(
  (now: Instant, zone: string): DateKey => wallClock(now, zone).date,
);

/** Today's times at a place as they would be with some of the user's choices changed. */
export function useTimesIf(
  place: Place | null,
): (changed: Partial<TimeChoices>) => DayTimes | null {
  const profile = useAppSelector(state => state.profile);
  const today = useAppSelector(({clock}) =>
    dateIn(clock.now, place?.tz ?? clock.zone),
  );
  return changed =>
    place &&
    timesFor(
      timeSettingsFor(place, {...choicesAt(profile, place), ...changed}),
      today,
      1,
    )[0];
}
