import {createSelector, lruMemoize} from '@reduxjs/toolkit';
import {addDays, type DateKey} from '../../model/dates';
import {isLateNight} from '../../model/dayParts';
import {EDITABLE_DAYS} from '../../model/marks';
import type {DayTimes, TimeSettings} from '../../model/prayers';
import {
  europeCalendarFit,
  nextPrayer,
  timesFor,
  type EuropeCalendarFit,
} from '../../model/times';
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

/** Null with no city, or where the phone does not know the city's zone. */
export const selectTimeSettings = select(
  [
    state => state.profile.place,
    state => state.profile.lat,
    state => state.profile.lng,
    state => state.profile.method,
    state => state.profile.europeCalendar,
    state => state.profile.hanafiAsr,
    state => state.profile.adjustments,
  ],
  (
    place,
    lat,
    lng,
    method,
    europeCalendar,
    hanafiAsr,
    adjustments,
  ): TimeSettings | null =>
    place && lat !== null && lng !== null && isKnownZone(place.tz)
      ? {
          lat,
          lng,
          tz: place.tz,
          country: place.country,
          method,
          europeCalendar,
          hanafiAsr,
          adjustments,
        }
      : null,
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

export const selectNextPrayer = select([selectTimes, selectNow], nextPrayer);

export const selectIsLateNight = (state: RootState): boolean =>
  isLateNight(
    state.clock.now,
    selectPrayerClock(state),
    selectTimesOn(state, selectPrayerDate(state)),
  );

export function selectEuropeFit(state: RootState): EuropeCalendarFit {
  const settings = selectTimeSettings(state);
  return settings ? europeCalendarFit(settings) : 'none';
}

export const selectUsesEuropeCalendar = (state: RootState): boolean =>
  state.profile.method === 'diyanet' &&
  state.profile.europeCalendar &&
  selectEuropeFit(state) !== 'none';

/** On Diyanet's method, in a city where Diyanet itself publishes by the other calendar. */
export const selectLacksEuropeCalendar = (state: RootState): boolean =>
  state.profile.method === 'diyanet' &&
  !state.profile.europeCalendar &&
  selectEuropeFit(state) !== 'none';
