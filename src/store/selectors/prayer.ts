import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import {corrected} from '../../content/sites';
import {timeSettingsFor} from '../../content/timeSettings';
import {addDays, type DateKey} from '../../model/dates';
import {isLateNight} from '../../model/dayParts';
import {EDITABLE_DAYS} from '../../model/marks';
import {firstGaps, prayerNow, type Gap} from '../../model/prayerNow';
import type {DayTimes, TimeName, TimeSettings} from '../../model/prayers';
import {choicesAt, type NamedPlace} from '../../model/profile';
import type {Profile} from '../../model/records';
import {isPausedOn} from '../../model/reminderPlan';
import {timesFor} from '../../model/times';
import {isKnownZone, offsetAt, wallClock} from '../../model/zone';
import type {RootState} from '../types';

const CACHED_DAYS = 30;

export interface PrayerTimesCache extends DayTimes {
  cityId: string;
  sourced: 'computed';
}

const select = createSelector.withTypes<RootState>();
// The default memoiser would keep a result for every minute that the app has been open.
const LATEST_ONLY = {memoize: lruMemoize};
const selectNow = (state: RootState): number => state.clock.now;

/** Null with no city, or one whose zone neither the phone nor the app knows. */
export const selectPlace = select(
  [
    state => state.profile.cityId,
    state => state.profile.place,
    state => state.profile.lat,
    state => state.profile.lng,
  ],
  (id, place, lat, lng): NamedPlace | null =>
    id && place && lat !== null && lng !== null && isKnownZone(place.tz)
      ? corrected({...place, id, lat, lng})
      : null,
);

export const selectChoices = select(
  [state => state.profile, selectPlace],
  choicesAt,
  {
    ...LATEST_ONLY,
    memoizeOptions: {resultEqualityCheck: shallowEqual},
  },
);

export const selectTimeSettings = select(
  [selectPlace, selectChoices],
  (place, choices): TimeSettings | null =>
    place && timeSettingsFor(place, choices),
);

/** Prayer follows the city's clock, and the phone's until there is a city. */
export const selectPrayerZone = (state: RootState): string =>
  selectTimeSettings(state)?.tz ?? state.clock.zone;

const selectPrayerClock = select(
  [selectNow, selectPrayerZone],
  wallClock,
  LATEST_ONLY,
);

export const selectPrayerDate = (state: RootState): DateKey =>
  selectPrayerClock(state).date;

export const selectClocksDiffer = select(
  [selectNow, selectPrayerZone, state => state.clock.zone],
  (now, city, phone) => offsetAt(now, city) !== offsetAt(now, phone),
  LATEST_ONLY,
);

/** The editable week, today and 30 days ahead. It is rebuilt when anything that the times depend on changes. */
export const selectTimes = select(
  [selectTimeSettings, selectPrayerDate, state => state.profile.cityId],
  (settings, today, cityId): PrayerTimesCache[] =>
    settings && cityId
      ? timesFor(
          settings,
          addDays(today, 1 - EDITABLE_DAYS),
          EDITABLE_DAYS + CACHED_DAYS,
        ).map(day => ({...day, cityId, sourced: 'computed'}))
      : [],
  LATEST_ONLY,
);

export const selectTimesOn = (
  state: RootState,
  date: DateKey,
): DayTimes | undefined => selectTimes(state).find(day => day.date === date);

export const selectPrayerNow = select(
  [selectTimes, selectNow],
  prayerNow,
  LATEST_ONLY,
);

export const selectIsLateNight = (state: RootState): boolean =>
  isLateNight(
    state.clock.now,
    selectPrayerClock(state),
    selectTimesOn(state, selectPrayerDate(state)),
  );

export const selectPause = (state: RootState): Profile['prayerPause'] =>
  isPausedOn(state.profile.prayerPause, selectPrayerDate(state))
    ? state.profile.prayerPause
    : null;

/** The date whose Hijri day it now is. That day begins at maghrib, or at midnight where there is none. */
export function selectHijriDay(state: RootState): DateKey {
  const today = selectPrayerDate(state);
  const unended = selectTimes(state).find(({date, times: {maghrib}}) =>
    maghrib === null ? date >= today : maghrib > state.clock.now,
  );
  return unended?.date ?? today;
}

const DAYS_OF_WARNING = 10;

/** The times that the sun does not give today, or soon will not. */
export const selectGaps = select(
  [selectTimes, selectPrayerDate],
  (days, today): Gap[] =>
    firstGaps(
      days.filter(({date}) => date >= today).slice(0, DAYS_OF_WARNING + 1),
    ),
  LATEST_ONLY,
);

/** Those of them whose reminder is on. */
export const selectRemindedGaps = select(
  [selectGaps, state => state.reminders],
  (gaps, reminders): TimeName[] =>
    gaps
      .flatMap(({names}) => names)
      .filter(name =>
        reminders.some(({id, enabled}) => enabled && id === name),
      ),
  LATEST_ONLY,
);
