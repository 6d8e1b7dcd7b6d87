import {
  DAY,
  MINUTE,
  ZONE_SPREAD,
  datesFrom,
  daysBetween,
  minutesOf,
  type DateKey,
  type Instant,
} from './dates';
import type {DayTimes} from './prayers';
import type {Profile, Reminder} from './records';
import {instantAt, wallClock} from './zone';

const DAYS_AHEAD = 7;
/** Android keeps 50 and iOS 64. */
export const MOST_WAITING = 50;

export const PAUSE_DAYS = [3, 5, 7, 10];

export interface PlannedReminder {
  reminder: Reminder;
  fireAt: Instant;
  /** The prayer's own time, or `fireAt` for the morning and the evening. */
  eventAt: Instant;
  estimated: boolean;
}

function occurrences(
  reminder: Reminder,
  days: DayTimes[],
  now: Instant,
  zone: string,
  daysAhead: number,
): PlannedReminder[] {
  const {prayer, time, offsetMin} = reminder;
  if (prayer) {
    return days.flatMap(({times, estimated}) => {
      const eventAt = times[prayer];
      return eventAt === null
        ? []
        : {
            reminder,
            eventAt,
            fireAt: eventAt - offsetMin * MINUTE,
            estimated: estimated.includes(prayer),
          };
    });
  }
  return datesFrom(wallClock(now, zone).date, daysAhead + 1).map(date => {
    const fireAt = instantAt({date, minutes: minutesOf(time ?? '00:00')}, zone);
    return {reminder, fireAt, eventAt: fireAt, estimated: false};
  });
}

/** A pause that ends further off than any can was set under a wrong clock, and silences nothing. */
export function isPausedOn(
  pause: Profile['prayerPause'],
  date: DateKey,
): boolean {
  if (!pause?.resumesOn) {
    return pause !== null;
  }
  const left = daysBetween(date, pause.resumesOn);
  return left > 0 && left <= Math.max(...PAUSE_DAYS) + ZONE_SPREAD;
}

/**
 * The next seven days' reminders, soonest first. Morning and evening follow the phone's zone.
 * The week is counted from a pause's end, so that it ends without the app being opened.
 */
export function planReminders(
  reminders: Reminder[],
  days: DayTimes[],
  now: Instant,
  zone: string,
  pause: Profile['prayerPause'] = null,
): PlannedReminder[] {
  const wanted = days.filter(({date}) => !isPausedOn(pause, date));
  const pausedAhead = pause?.resumesOn
    ? days.filter(day => !wanted.includes(day) && (day.times.dhuhr ?? 0) > now)
    : [];
  const daysAhead = DAYS_AHEAD + pausedAhead.length;
  return (
    reminders
      .filter(({enabled}) => enabled)
      .flatMap(reminder => occurrences(reminder, wanted, now, zone, daysAhead))
      .filter(({fireAt}) => fireAt > now && fireAt <= now + daysAhead * DAY)
      .sort((a, b) => a.fireAt - b.fireAt)
      // One place is left for the notice that reminders have run out.
      .slice(0, MOST_WAITING - 1)
  );
}
