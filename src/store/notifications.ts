import {RAMADAN, hijriOf} from '../content/hijri';
import {t} from '../i18n';
import {formatTime} from '../i18n/format';
import {MINUTE, addDays, type Instant} from '../model/dates';
import type {Reminder} from '../model/records';
import type {PlannedReminder} from '../model/reminderPlan';
import {wallClock} from '../model/zone';
import type {ReminderMessage} from '../services/types';
import {selectTimes} from './selectors/prayer';
import type {RootState} from './types';

export interface PlannedNotification {
  reminder: Reminder;
  fireAt: Instant;
  message: ReminderMessage;
}

/** The words for each reminder, and a last notice that the plan has run out. */
export function notificationsFor(
  plan: PlannedReminder[],
  state: RootState,
  cityZone: string,
): PlannedNotification[] {
  const {profile, clock} = state;
  const timeAt = (at: Instant): string =>
    formatTime(wallClock(at, cityZone).minutes, clock.uses24Hours);

  /** Someone woken for suhoor must not take fajr's time for its end. */
  function imsakBefore(fajr: Instant): string[] {
    const day = selectTimes(state).find(({times}) => times.fajr === fajr);
    return day?.imsak &&
      hijriOf(addDays(day.date, profile.hijriShift))?.month === RAMADAN
      ? [t('notification.imsak', {time: timeAt(day.imsak)})]
      : [];
  }

  // Naming the clock time keeps a reminder true when it arrives late.
  function messageFor({
    reminder: {prayer, kind},
    eventAt,
    estimated,
  }: PlannedReminder): ReminderMessage {
    if (!prayer) {
      const part = kind === 'evening' ? 'evening' : 'morning';
      return {
        title: t(`notification.${part}.title`),
        body: t(`notification.${part}.body`),
        tab: 'Today',
      };
    }
    const words = {
      prayer: t(`prayers.${prayer}`),
      time: timeAt(eventAt),
      city: profile.place?.name,
    };
    return {
      title: words.prayer,
      body: [
        ...imsakBefore(eventAt),
        t(estimated ? 'notification.estimate' : 'notification.prayer', words),
      ].join(' '),
      tab: 'Prayer',
    };
  }

  const notifications = plan.map(planned => ({
    ...planned,
    message: messageFor(planned),
  }));
  const last = plan.at(-1);
  return last
    ? [
        ...notifications,
        {
          reminder: last.reminder,
          fireAt: last.fireAt + MINUTE,
          message: {
            title: t('notification.last.title'),
            body: t('notification.last.body'),
            lasting: true,
            tab: 'Today',
          },
        },
      ]
    : [];
}
