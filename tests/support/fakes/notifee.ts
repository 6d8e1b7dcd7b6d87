import {bootPhone, stalls} from './phone';

const EVENT = 'app.notifee.notification-event';
const EXACT_ALARM_TYPES = [2, 3, 4];
const NOT_DETERMINED = -1;
const DELIVERED = 3;
const [ONLY_SHOWN, ONLY_WAITING] = [1, 2];

/**
 * Notifee's native module, after its Java and Objective-C source. The library's own JavaScript,
 * with its validation, runs on top.
 */
export function fakeNotifee(system) {
  const android = system === 'android';
  const headlessTasks = new Map();
  const unfinishedWrites = [];
  const gates = stalls();
  const phone = {
    /** 1 allowed, 0 denied, and on iOS -1 before the question. */
    authorization: 1,
    answersPrompt: 1,
    exactAlarms: true,
    channelBlocked: false,
    channels: new Map(),
    /** Notifee's table of triggers. An alarm without its row shows nothing. */
    rows: new Map(),
    alarms: new Set(),
    shown: new Set(),
    initial: null,
    /** Holds back the writes that Android makes after it has answered. */
    slowTable: false,
    calls: [],
    failing: new Set(),
    stall: gates.hold,
    /** Android drops the alarms. The rows stay. */
    forceStop: () => phone.alarms.clear(),
    /** Notifee sets an alarm for every row, and one in the past goes off at once. */
    async reboot() {
      for (const [id, {trigger}] of phone.rows) {
        phone.alarms.add(id);
        if (trigger.timestamp <= Date.now()) {
          await phone.emit(DELIVERED, phone.deliver(id), {background: true});
        }
      }
    },
    finishWrites: () => unfinishedWrites.splice(0).forEach(write => write()),
    waiting: () => [...phone.alarms].flatMap(id => phone.rows.get(id) ?? []),
    deliver(id) {
      const {notification} = phone.rows.get(id);
      phone.rows.delete(id);
      phone.alarms.delete(id);
      phone.shown.add(id);
      return notification;
    },
    async emit(type, notification, {background = false} = {}) {
      const event = {type, detail: {notification}};
      if (android && background) {
        await headlessTasks.get(EVENT)?.()(event);
      } else {
        const name = background ? `${EVENT}-background` : EVENT;
        phone.reactNative.DeviceEventEmitter.emit(name, event);
      }
    },
  };

  const write = change =>
    android && phone.slowTable ? unfinishedWrites.push(change) : change();
  const settings = () => ({
    authorizationStatus: phone.authorization,
    ...(android ? {android: {alarm: Number(phone.exactAlarms)}} : {ios: {}}),
  });
  function cancel(ids, only) {
    if (only !== ONLY_WAITING) {
      ids.forEach(id => phone.shown.delete(id));
    }
    if (only !== ONLY_SHOWN) {
      ids.forEach(id => phone.alarms.delete(id));
      write(() => ids.forEach(id => phone.rows.delete(id)));
    }
  }

  const methods = {
    getNotificationSettings: settings,
    requestPermission() {
      if (android || phone.authorization === NOT_DETERMINED) {
        phone.authorization = phone.answersPrompt;
      }
      return settings();
    },
    createChannel: channel => phone.channels.set(channel.id, channel),
    isChannelBlocked: id => phone.channels.has(id) && phone.channelBlocked,
    createTriggerNotification(notification, trigger) {
      write(() => phone.rows.set(notification.id, {notification, trigger}));
      const exact = EXACT_ALARM_TYPES.includes(trigger.alarmManager?.type);
      if (!android || phone.exactAlarms || !exact) {
        phone.alarms.add(notification.id);
      }
    },
    getTriggerNotificationIds: () => [...phone.rows.keys()],
    getTriggerNotifications: () => [...phone.rows.values()],
    cancelTriggerNotification: id => cancel([id], ONLY_WAITING),
    cancelDisplayedNotification: id => cancel([id], ONLY_SHOWN),
    cancelAllNotificationsWithIds: cancel,
    cancelAllNotifications() {
      phone.shown.clear();
      phone.rows.forEach((_, id) => phone.alarms.delete(id));
      write(() => phone.rows.clear());
    },
    cancelDisplayedNotifications: () => phone.shown.clear(),
    getInitialNotification: () =>
      phone.initial && {notification: phone.initial},
    openNotificationSettings() {},
    openAlarmPermissionSettings() {},
  };

  const native = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},
  };
  for (const [name, method] of Object.entries(methods)) {
    native[name] = async (...args) => {
      phone.calls.push(name);
      await gates.take(name);
      if (phone.failing.has(name)) {
        throw new Error(`${name} failed`);
      }
      return method(...args);
    };
  }

  /** A new process on the same phone. */
  phone.relaunch = () => {
    headlessTasks.clear();
    phone.reactNative = bootPhone(system, {NotifeeApiModule: native});
    phone.reactNative.AppRegistry.registerHeadlessTask = (name, task) => {
      expect([...headlessTasks.keys()]).not.toContain(name);
      headlessTasks.set(name, task);
    };
  };
  phone.relaunch();
  return phone;
}
