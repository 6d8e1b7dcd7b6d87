import type {Instant} from '../../model/dates';
import type {Reminder} from '../../model/records';
import type {ReminderAccess, ReminderMessage, Reminders} from '../types';

export interface LocalReminders extends Reminders {
  /** What the system would answer. */
  permission: ReminderAccess;
  scheduled: Map<
    string,
    ReminderMessage & {reminder: Reminder; fireAt: Instant}
  >;
}

/** Records in memory what a phone would be asked to show. */
export function localReminders(): LocalReminders {
  let made = 0;
  const local: LocalReminders = {
    delivers: false,
    permission: {allowed: true, exact: true},
    scheduled: new Map(),
    access: async () => local.permission,
    requestAccess: async () => local.permission,
    openSettings: async () => {},
    async schedule(reminder, fireAt, message) {
      if (!local.permission.allowed) {
        return null;
      }
      const id = `${reminder.id}-${++made}`;
      local.scheduled.set(id, {...message, reminder, fireAt});
      return id;
    },
    waiting: async () =>
      [...local.scheduled].map(([id, {fireAt, body}]) => ({id, fireAt, body})),
    async cancel(id) {
      local.scheduled.delete(id);
    },
    cancelAll: async () => local.scheduled.clear(),
    onOpen: () => () => {},
  };
  return local;
}
