import type {NotificationSettings} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import type {Instant} from '../../model/dates';
import type {ReminderAccess, ReminderMessage, Reminders} from '../types';
import {loadNotifee} from './notifee';
import {reminderTaps} from './taps';

const CHANNEL_ID = 'reminders';
export const SMALL_ICON = 'ic_notification';

async function accessFrom(
  settings: NotificationSettings,
): Promise<ReminderAccess> {
  const {
    default: notifee,
    AndroidNotificationSetting,
    AuthorizationStatus,
  } = loadNotifee();
  return {
    allowed:
      settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID)),
    exact: settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

function createTrigger(
  fireAt: Instant,
  {title, body, tab}: ReminderMessage,
  exact: boolean,
): Promise<string> {
  const {default: notifee, AlarmType, TriggerType} = loadNotifee();
  return notifee.createTriggerNotification(
    {
      title,
      body,
      data: {tab},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON,
        pressAction: {id: 'default'},
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // Asked for an exact alarm that Android forbids, Notifee silently sets none.
      alarmManager: {
        type: exact
          ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
          : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
      },
    },
  );
}

/** `channelName` is what Android's settings call the reminders. */
export function deviceReminders(channelName: string): Reminders {
  // Notifee stores a trigger after answering, so its own list may lack the newest.
  const scheduled = new Set<string>();
  // Made once a rebuild, which leaves each reminder a single native call.
  let prepared: Promise<ReminderAccess> | null = null;

  async function access(): Promise<ReminderAccess> {
    return accessFrom(await loadNotifee().default.getNotificationSettings());
  }

  async function prepare(): Promise<ReminderAccess> {
    const {default: notifee, AndroidImportance} = loadNotifee();
    try {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: channelName,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
      return await access();
    } catch (error) {
      prepared = null;
      throw error;
    }
  }

  return {
    delivers: true,
    access() {
      prepared = null;
      return access();
    },
    async requestAccess() {
      const settings = await loadNotifee().default.requestPermission({
        badge: false,
        carPlay: false,
      });
      prepared = null;
      return accessFrom(settings);
    },
    async openSettings(page) {
      const notifee = loadNotifee().default;
      if (Platform.OS === 'ios') {
        // Both of Notifee's pages are Android's alone.
        await Linking.openSettings();
      } else if (page === 'exact') {
        await notifee.openAlarmPermissionSettings();
      } else {
        await notifee.openNotificationSettings();
      }
    },
    async schedule(_reminder, fireAt, message) {
      const {allowed, exact} = await (prepared ??= prepare());
      if (!allowed) {
        return null;
      }
      try {
        const id = await createTrigger(fireAt, message, exact);
        scheduled.add(id);
        return id;
      } catch (error) {
        // Notifee throws for a time that is not ahead, judged by this same clock.
        if (fireAt <= Date.now()) {
          return null;
        }
        throw error;
      }
    },
    async cancel(id) {
      await loadNotifee().default.cancelNotification(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      const notifee = loadNotifee().default;
      prepared = null;
      // By id, since Android's cancel-everything empties Notifee's table after it has answered
      // and can take the next reminders with it. Ids are random for the same reason.
      const stored = await notifee.getTriggerNotificationIds();
      const ids = [...new Set([...stored, ...scheduled])];
      if (ids.length > 0) {
        await notifee.cancelAllNotifications(ids);
        ids.forEach(id => scheduled.delete(id));
      }
      await notifee.cancelDisplayedNotifications();
    },
    onOpen: reminderTaps(),
  };
}
