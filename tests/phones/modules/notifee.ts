// After Notifee's NotifeeApiModule on both systems, and NotificationManager.java in its core.
import type {Device} from '../device/Device';
import {ANDROID_API_LEVEL} from './core';
import {Notifications} from './Notifications';

const [ALL, DISPLAYED, TRIGGER] = [0, 1, 2];
const [NOT_DETERMINED, DENIED, AUTHORIZED] = [-1, 0, 1];

export function notifee(device: Device): Notifications {
  const centre = new Notifications(device);
  const {permission, stored, shown} = centre;
  const onAndroid = device.system === 'android';
  const channels = new Set<string>();

  const settings = () => ({
    authorizationStatus: {
      granted: AUTHORIZED,
      denied: DENIED,
      unasked: onAndroid ? DENIED : NOT_DETERMINED,
    }[permission.status],
    ...(onAndroid ? {android: {alarm: Number(centre.exactAlarms)}} : {ios: {}}),
  });

  function cancel(ids: string[], kind = ALL) {
    for (const id of ids) {
      if (kind !== TRIGGER) {
        shown.delete(id);
      }
      if (kind !== DISPLAYED) {
        centre.cancelAlarm(id);
        stored.delete(id);
      }
    }
  }

  function cancelEvery(kind: number) {
    cancel([...stored.keys(), ...shown.keys()], kind);
    if (onAndroid && kind !== DISPLAYED) {
      // Android empties the table after it has answered, and so can take the next reminders too.
      device.clock.after(1, () => stored.clear());
    }
  }

  const openSettings = () => device.setAppState('background');

  const ownMethods = {
    android: {
      createChannel({id}) {
        channels.add(id);
      },
      isChannelBlocked: id => channels.has(id) && centre.channelBlocked,
      openNotificationSettings: openSettings,
      openAlarmPermissionSettings: openSettings,
    },
    ios: {
      cancelNotification: id => cancel([id]),
      cancelDisplayedNotification: id => cancel([id], DISPLAYED),
      cancelTriggerNotification: id => cancel([id], TRIGGER),
      cancelDisplayedNotificationsWithIds: ids => cancel(ids, DISPLAYED),
      cancelTriggerNotificationsWithIds: ids => cancel(ids, TRIGGER),
    },
  };

  device.native.provide('NotifeeApiModule', () => ({
    plain: {
      ...(onAndroid && {ANDROID_API_LEVEL}),
      addListener: () => centre.listen(),
      removeListeners() {},
    },
    promises: {
      ...ownMethods[device.system],
      getNotificationSettings: settings,
      requestPermission: () => permission.request(settings),
      createTriggerNotification(notification, trigger) {
        if (onAndroid && !channels.has(notification.android.channelId)) {
          device.faults.push('Android shows no reminder without its channel');
        }
        centre.add(notification, trigger);
      },
      getInitialNotification: () => centre.takePressed(),
      getTriggerNotificationIds: () => [...stored.keys()],
      getTriggerNotifications: () =>
        [...stored.values()].map(({notification, trigger}) => ({
          notification,
          trigger,
        })),
      getDisplayedNotifications: () =>
        [...shown].map(([id, {notification, trigger}]) => ({
          id,
          notification,
          trigger,
        })),
      cancelAllNotificationsWithIds: cancel,
      cancelAllNotifications: () => cancelEvery(ALL),
      cancelDisplayedNotifications: () => cancelEvery(DISPLAYED),
      cancelTriggerNotifications: () => cancelEvery(TRIGGER),
    },
  }));
  return centre;
}
