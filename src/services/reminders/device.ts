import type {
  NotificationSettings,
  TimestampTrigger,
} from '@notifee/react-native';
import {Linking, Platform} from 'react-native';
import {DAY, MINUTE, type Instant} from '../../model/dates';
import {asPrompt} from '../prompts';
import type {ReminderAccess, ReminderMessage, Reminders} from '../types';
import {onOpen} from './events';
import {loadNotifee} from './notifee';

const CHANNEL_ID = 'reminders';
export const SMALL_ICON = 'ic_notification';
// An inexact alarm can be an hour late and still be wanted.
const STALE_AFTER = 90 * MINUTE;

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
  {title, body, tab, lasting}: ReminderMessage,
  exact: boolean,
): Promise<string> {
  const {default: notifee, AlarmType, TriggerType} = loadNotifee();
  return notifee.createTriggerNotification(
    {
      title,
      body,
      data: lasting ? {tab} : {tab, staleAt: String(fireAt + STALE_AFTER)},
      android: {
        channelId: CHANNEL_ID,
        smallIcon: SMALL_ICON,
        pressAction: {id: 'default'},
        // Android drops an app's new notifications once too many are on show.
        ...(!lasting && {timeoutAfter: DAY}),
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

async function showSettings(page: keyof ReminderAccess): Promise<void> {
  const notifee = loadNotifee().default;
  if (Platform.OS === 'ios') {
    // Both of Notifee's pages are Android's alone.
    await Linking.openSettings();
  } else if (page === 'exact') {
    await notifee.openAlarmPermissionSettings();
  } else {
    await notifee.openNotificationSettings();
  }
}

/** `channelName` is what Android's settings call the reminders. */
export function deviceReminders(channelName: string): Reminders {
  // Only those set by this process are trusted. A force-stop or the loss of exact alarms ends the
  // process and drops Android's alarms, yet Notifee goes on listing them.
  let setHere = new Map<string, {fireAt: Instant; exact: boolean}>();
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

  async function cancel(id: string): Promise<void> {
    setHere.delete(id);
    await loadNotifee().default.cancelTriggerNotification(id);
  }

  return {
    delivers: true,
    access() {
      prepared = null;
      return access();
    },
    async requestAccess() {
      const settings = await asPrompt(() =>
        loadNotifee().default.requestPermission({badge: false, carPlay: false}),
      );
      prepared = null;
      return accessFrom(settings);
    },
    openSettings: page => asPrompt(() => showSettings(page)),
    async schedule(_reminder, fireAt, message) {
      const begunWith = setHere;
      const {allowed, exact} = await (prepared ??= prepare());
      if (!allowed) {
        return null;
      }
      try {
        const id = await createTrigger(fireAt, message, exact);
        if (setHere !== begunWith) {
          // `cancelAll` overtook this call.
          await cancel(id);
          return null;
        }
        setHere.set(id, {fireAt, exact});
        return id;
      } catch (error) {
        // Notifee throws for a time that is not ahead, judged by this same clock.
        if (fireAt <= Date.now()) {
          return null;
        }
        throw error;
      }
    },
    async waiting() {
      prepared = null;
      const {allowed, exact} = await access();
      const stored = await loadNotifee().default.getTriggerNotifications();
      const listed = stored.map(
        ({notification: {id = '', body = ''}, trigger}) => ({
          id,
          fireAt: (trigger as TimestampTrigger).timestamp,
          body: allowed && setHere.get(id)?.exact === exact ? body : '',
        }),
      );
      // Android stores a trigger after answering, and an alarm without its row shows nothing.
      const unlisted = [...setHere].flatMap(([id, {fireAt}]) =>
        fireAt > Date.now() && !listed.some(each => each.id === id)
          ? {id, fireAt, body: ''}
          : [],
      );
      return [...listed, ...unlisted];
    },
    cancel,
    async cancelAll() {
      const notifee = loadNotifee().default;
      const own = [...setHere.keys()];
      setHere = new Map();
      prepared = null;
      // By id, since Android's cancel-everything empties Notifee's table after it has answered
      // and can take the next reminders with it. Ids are random for the same reason.
      const stored = await notifee.getTriggerNotificationIds();
      const ids = new Set([...own, ...stored.filter(id => !setHere.has(id))]);
      if (ids.size > 0) {
        await notifee.cancelAllNotifications([...ids]);
      }
      await notifee.cancelDisplayedNotifications();
    },
    onOpen,
  };
}
