import type {Event, Notification} from '@notifee/react-native';
import type {Reminders, ReminderTab} from '../types';
import {loadNotifee} from './notifee';

/** Gathers the three ways in which Notifee reports a tap. */
export function reminderTaps(): Reminders['onOpen'] {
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

  async function onEvent({type, detail}: Event): Promise<void> {
    if (type === loadNotifee().EventType.PRESS) {
      tell(detail.notification);
    }
  }

  return listener => {
    const notifee = loadNotifee().default;
    listeners.add(listener);
    // A tap from before this point is not lost: iOS queues its event, and Android keeps it as
    // the initial notification. So the background handler need not be set during launch.
    notifee.onBackgroundEvent(onEvent);
    const stop = notifee.onForegroundEvent(onEvent);
    notifee.getInitialNotification().then(
      initial => tell(initial?.notification),
      () => {},
    );
    return () => {
      listeners.delete(listener);
      stop();
    };
  };
}
