import type {UnknownAction} from '@reduxjs/toolkit';
import type {Reminder} from '../../model/records';
import {planReminders} from '../../model/reminderPlan';
import {appOpened, recordsErased} from '../events';
import {notificationsFor} from '../notifications';
import {
  selectPrayerZone,
  selectTimeSettings,
  selectTimes,
} from '../selectors/prayer';
import {areLoaded} from '../selectors/records';
import {reminderChanged, remindersScheduled} from '../slices/reminders';
import {uiChanged} from '../slices/ui';
import type {AppThunk, RootState} from '../types';

const inputsOf = (state: RootState): unknown[] => [
  selectTimeSettings(state),
  state.clock.zone,
  state.clock.today,
  state.clock.uses24Hours,
  state.storage.keys.reminders,
  state.storage.keys.profile,
];

export function needsRescheduling(
  action: UnknownAction,
  after: RootState,
  before: RootState,
): boolean {
  if (
    appOpened.match(action) ||
    recordsErased.match(action) ||
    reminderChanged.match(action)
  ) {
    return true;
  }
  // Launch leaves it to `appOpened`, which comes after the first paint.
  if (before.clock.today === '') {
    return false;
  }
  const earlier = inputsOf(before);
  return inputsOf(after).some((input, i) => input !== earlier[i]);
}

const scheduleAll =
  (signal: {aborted: boolean}): AppThunk<Promise<void>> =>
  async (dispatch, getState, {reminders: service, clock}) => {
    await service.cancelAll();
    const {allowed, exact} = await service.access();
    const state = getState();
    const wanted = state.reminders.some(({enabled}) => enabled);
    dispatch(
      uiChanged({
        remindersRefused: !allowed && (wanted || state.ui.remindersRefused),
        remindersMayBeLate: allowed && wanted && !exact,
      }),
    );
    const plan =
      allowed && wanted
        ? planReminders(
            state.reminders,
            selectTimes(state),
            clock.now(),
            state.clock.zone,
          )
        : [];
    const next: Partial<Record<Reminder['id'], string | null>> = {};
    for (const {reminder, fireAt, message} of notificationsFor(
      plan,
      state,
      selectPrayerZone(state),
    )) {
      const id = await service.schedule(reminder, fireAt, message);
      next[reminder.id] ??= id;
      if (signal.aborted) {
        return;
      }
    }
    dispatch(remindersScheduled(next));
  };

/** Rebuilds take turns, and one that a later rebuild has overtaken stops early. */
export const reschedule =
  (signal: {aborted: boolean}): AppThunk<Promise<void>> =>
  (dispatch, getState, {remindersTurn}) =>
    remindersTurn(async () => {
      // With the settings unreadable, what is already scheduled is better than nothing.
      if (!signal.aborted && areLoaded(getState(), 'profile', 'reminders')) {
        const remindersFailed = await dispatch(scheduleAll(signal)).then(
          () => false,
          () => true,
        );
        dispatch(uiChanged({remindersFailed}));
      }
    });

/** Permission is asked for here and nowhere else. */
export const switchReminder =
  (id: Reminder['id'], enabled: boolean): AppThunk<Promise<void>> =>
  async (dispatch, _, {reminders}) => {
    try {
      if (enabled && !(await reminders.requestAccess()).allowed) {
        dispatch(uiChanged({remindersRefused: true}));
      } else {
        dispatch(reminderChanged({id, enabled}));
      }
    } catch {
      dispatch(uiChanged({remindersFailed: true}));
    }
  };
