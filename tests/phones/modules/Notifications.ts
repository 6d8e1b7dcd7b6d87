// After Notifee's core: NotifeeAlarmManager.java, NotifeeEventSubscriber.java and NotifeeCore*.m.
import {SECOND, type Cancel} from '../device/Clock';
import type {Device} from '../device/Device';
import {Permission} from './Permission';

const EVENT = 'app.notifee.notification-event';
const [PRESS, DELIVERED, CREATED] = [1, 3, 7];
const EXACT_ALARMS = [2, 3, 4];
const MOST_WAITING = {android: 50, ios: 64};

export interface Reminder {
  /** As the app gave them. */
  notification: {id: string; title: string; body: string};
  trigger: {timestamp: number; alarmManager?: {type: number}};
  /** When it will come, in any zone. On iOS that takes our patch to NotifeeCoreUtil.m. */
  at: number;
}

/** The system's side of reminders: what waits, what is shown, and what the app is told of it. */
export class Notifications {
  readonly permission: Permission;
  /** Android's "Alarms & reminders", which is off at first from Android 14. */
  exactAlarms = false;
  channelBlocked = false;
  /** Notifee's own list. On Android a reminder can be in it and have no alarm. */
  readonly stored = new Map<string, Reminder>();
  readonly shown = new Map<string, Reminder>();
  private alarms = new Map<string, Cancel>();
  private pressed: object | null = null;
  private unheard: object[] = [];
  private listener: unknown;
  private headlessTasks = 0;

  constructor(private device: Device) {
    this.permission = new Permission(device, 'notifications');
  }

  /** The reminders that will come, soonest first. */
  get waiting(): Reminder[] {
    return [...this.alarms.keys()]
      .flatMap(id => this.stored.get(id) ?? [])
      .sort((a, b) => a.at - b.at);
  }

  /** The user taps a notification that is shown. */
  press(words: RegExp): void {
    const notification = [...this.shown.values()]
      .map(each => each.notification)
      .find(({title, body}) => words.test(`${title}\n${body}`));
    if (!notification) {
      throw new Error(`No notification says ${words}`);
    }
    this.shown.delete(notification.id);
    this.pressed = {notification, pressAction: {id: 'default'}};
    this.tell({type: PRESS, detail: this.pressed});
    this.device.open();
  }

  add(notification: Reminder['notification'], trigger: Reminder['trigger']) {
    const {system} = this.device;
    const reminder = {notification, trigger, at: trigger.timestamp};
    this.stored.set(notification.id, reminder);
    const exact = EXACT_ALARMS.includes(trigger.alarmManager?.type ?? -1);
    if (system === 'ios' || this.exactAlarms || !exact) {
      this.setAlarm(reminder);
    }
    if (this.alarms.size > MOST_WAITING[system]) {
      this.device.faults.push(`Over ${MOST_WAITING[system]} reminders wait`);
    }
    this.tell({type: CREATED, detail: {notification}});
  }

  cancelAlarm(id: string): void {
    this.alarms.get(id)?.();
    this.alarms.delete(id);
  }

  takePressed(): object | null {
    const {pressed} = this;
    this.pressed = null;
    return pressed;
  }

  /** iOS keeps its events until the app listens. */
  listen(): void {
    this.listener = this.device.app;
    this.unheard.splice(0).forEach(event => this.tell(event));
  }

  private setAlarm(reminder: Reminder): void {
    const {id} = reminder.notification;
    this.cancelAlarm(id);
    this.alarms.set(
      id,
      this.device.clock.at(reminder.at, () => this.deliver(id)),
    );
  }

  private deliver(id: string): void {
    const reminder = this.stored.get(id);
    this.stored.delete(id);
    this.alarms.delete(id);
    if (reminder && this.permission.granted && !this.channelBlocked) {
      this.shown.set(id, reminder);
      if (
        this.device.system === 'android' ||
        this.device.appState === 'active'
      ) {
        this.tell({
          type: DELIVERED,
          detail: {notification: reminder.notification},
        });
      }
    }
  }

  private tell(event: object): void {
    const {device} = this;
    if (device.system === 'android') {
      return device.appState === 'active'
        ? device.app?.emit(EVENT, event)
        : device
            .startProcess()
            .call(
              'AppRegistry',
              'startHeadlessTask',
              ++this.headlessTasks,
              EVENT,
              event,
            );
    }
    if (this.listener === device.app) {
      device.clock.after(SECOND, () =>
        device.app?.emit(
          device.appState === 'background' ? `${EVENT}-background` : EVENT,
          event,
        ),
      );
    } else {
      this.unheard.push(event);
    }
  }
}
