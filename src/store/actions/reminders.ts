import type {UnknownAction} from '@reduxjs/toolkit';
import type {Reminder} from '../../model/records';
import {planReminders} from '../../model/reminderPlan';
import {withDeadline} from '../../services/deadline';
import type {ReminderAccess} from '../../services/types';
import {rebuildAsked, recordsReplaced} from '../events';
import {notificationsFor} from '../notifications';
import {replaceReminders, type Attempt} from '../replaceReminders';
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
  state.profile.prayerPause,
  state.profile.hijriShift,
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
    rebuildAsked.match(action) ||
    recordsReplaced.match(action) ||
    reminderChanged.match(action)
  ) {
    return true;
  }
  // Launch leaves it to `catchUp`, which comes after the first paint.
  if (before.clock.today === '') {
    return false;
  }
  const earlier = inputsOf(before);
  return inputsOf(after).some((input, i) => input !== earlier[i]);
}

const DEADLINE = 5000;

const rebuild =
  (signal: {aborted: boolean}): AppThunk<Promise<void>> =>
  async (dispatch, getState, {reminders: service, clock, log}) => {
    let failed = false;
    const attempt: Attempt = call =>
      withDeadline(call, DEADLINE).catch(error => {
        log.error('reminders.rebuild', error);
        failed = true;
        dispatch(uiChanged({remindersFailed: true}));
        // A reminder set or cancelled late may undo a newer plan. Calls that change nothing answer with an object.
        call.then(
          late => typeof late !== 'object' && dispatch(rebuildAsked()),
          () => {},
        );
        return undefined;
      });

    const access = await attempt(service.access());
    if (!access) {
      return;
    }
    const state = getState();
    const wanted = state.reminders.some(({enabled}) => enabled);
    dispatch(
      uiChanged({
        remindersRefused:
          !access.allowed && (wanted || state.ui.remindersRefused),
        remindersMayBeLate: access.allowed && wanted && !access.exact,
      }),
    );
    const plan = notificationsFor(
      access.allowed && wanted
        ? planReminders(
            state.reminders,
            selectTimes(state),
            clock.now(),
            state.clock.zone,
            state.profile.prayerPause,
          )
        : [],
      state,
      selectPrayerZone(state),
    );
    const ids = await replaceReminders(service, plan, attempt, signal);
    if (ids) {
      const next: Partial<Record<Reminder['id'], string | null>> = {};
      plan.forEach(({reminder}, i) => (next[reminder.id] ??= ids[i]));
      dispatch(remindersScheduled(next));
      dispatch(uiChanged({remindersFailed: failed}));
    }
  };

/** Rebuilds take turns, and one that a later rebuild has overtaken stops early. */
export const reschedule =
  (signal: {aborted: boolean}): AppThunk<Promise<void>> =>
  (dispatch, getState, {reminderQueue}) =>
    reminderQueue(async () => {
      // With the settings unreadable, what is already scheduled is better than nothing.
      if (!signal.aborted && areLoaded(getState(), 'profile', 'reminders')) {
        await dispatch(rebuild(signal));
      }
    });

/** For Delete all. It waits for no rebuild, and the one that follows takes whatever it misses. */
export const cancelReminders =
  (): AppThunk =>
  (_, __, {reminders, log}) => {
    reminders
      .cancelAll()
      .catch(error => log.error('reminders.cancelAll', error));
  };

const timesSwitched: Partial<Record<Reminder['id'], number>> = {};

/** Permission is asked for here and nowhere else. */
export const switchReminder =
  (id: Reminder['id'], enabled: boolean): AppThunk<Promise<void>> =>
  (dispatch, getState, {reminders, log}) => {
    const turn = (timesSwitched[id] = (timesSwitched[id] ?? 0) + 1);
    const {generation} = getState().storage;
    const isOvertaken = (): boolean =>
      turn !== timesSwitched[id] ||
      generation !== getState().storage.generation;

    async function change(): Promise<void> {
      const refused = enabled && !(await reminders.requestAccess()).allowed;
      if (!isOvertaken()) {
        dispatch(
          refused
            ? uiChanged({remindersRefused: true, remindersFailed: false})
            : reminderChanged({id, enabled}),
        );
      }
    }
    // The user may be reading the system's question, so a later answer still counts.
    return withDeadline(change(), 4 * DEADLINE).catch(error => {
      log.error('reminders.access', error);
      if (!isOvertaken()) {
        dispatch(uiChanged({remindersFailed: true}));
      }
    });
  };

export const openReminderSettings =
  (page: keyof ReminderAccess): AppThunk =>
  (_, __, {reminders, log}) => {
    reminders
      .openSettings(page)
      .catch(error => log.error('reminders.settings', error));
  };
