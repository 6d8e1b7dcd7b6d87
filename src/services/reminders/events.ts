import type {Event, Notification} from '@notifee/react-native';
import {deviceLog} from '../log';
import type {Reminders, ReminderTab, Unsubscribe} from '../types';
import {loadNotifee} from './notifee';

const listeners = new Set<(tab: ReminderTab) => void>();
// Android reports one tap both as an event and as the initial notification.
const told = new Set<string | undefined>();

function tell({id, data}: Notification = {}): void {
  const tab = data?.tab;
  if ((tab === 'Today' || tab === 'Prayer') && !told.has(id)) {
    for (const listener of listeners) {
      told.add(id);
      listener(tab);
    }
  }
}

/** Never rejects, which would leave Android's background task unfinished. */
export async function onReminderEvent({
  type,
  detail: {notification},
}: Event): Promise<void> {
  try {
    const {default: notifee, EventType} = loadNotifee();
    if (type === EventType.PRESS) {
      tell(notification);
    } else if (
      type === EventType.DELIVERED &&
      notification?.id &&
      Date.now() > Number(notification.data?.staleAt)
    ) {
      // After a restart, Notifee shows every reminder that fell due while the phone was off.
      await notifee.cancelDisplayedNotification(notification.id);
    }
  } catch (error) {
    deviceLog.error('reminders.event', error);
  }
}

export const onOpen: Reminders['onOpen'] = listener => {
  let stop: Unsubscribe | undefined;
  listeners.add(listener);
  // The first paint need not wait. An earlier tap is not lost: iOS queues its event, and Android
  // keeps it as the initial notification.
  const timer = setTimeout(async () => {
    try {
      const notifee = loadNotifee().default;
      notifee.onBackgroundEvent(onReminderEvent);
      stop = notifee.onForegroundEvent(onReminderEvent);
      tell((await notifee.getInitialNotification())?.notification);
    } catch (error) {
      deviceLog.error('reminders.listen', error);
    }
  }, 0);
  return () => {
    clearTimeout(timer);
    listeners.delete(listener);
    stop?.();
  };
};
