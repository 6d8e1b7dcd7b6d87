import {DAY, MINUTE, datesFrom, minutesOf, type Instant} from './dates';
import type {DayTimes} from './prayers';
import type {Reminder} from './records';
import {instantAt, wallClock} from './zone';

const DAYS_AHEAD = 7;
// Android keeps 50 and iOS 64. One place is left for the notice that reminders have run out.
const MOST_PLANNED = 49;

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
  return datesFrom(wallClock(now, zone).date, DAYS_AHEAD + 1).map(date => {
    const fireAt = instantAt({date, minutes: minutesOf(time ?? '00:00')}, zone);
    return {reminder, fireAt, eventAt: fireAt, estimated: false};
  });
}

/** The next seven days' reminders, soonest first. Morning and evening follow the phone's zone. */
export const planReminders = (
  reminders: Reminder[],
  days: DayTimes[],
  now: Instant,
  zone: string,
): PlannedReminder[] =>
  reminders
    .filter(({enabled}) => enabled)
    .flatMap(reminder => occurrences(reminder, days, now, zone))
    .filter(({fireAt}) => fireAt > now && fireAt <= now + DAYS_AHEAD * DAY)
    .sort((a, b) => a.fireAt - b.fireAt)
    .slice(0, MOST_PLANNED);
