import {fakeNotifee} from '../../../tests/support/fakes/notifee';
import {SYSTEMS, settle} from '../../../tests/support/fakes/phone';
import {HOUR} from '../../model/dates';

const NOW = Date.parse('2027-01-15T11:00Z');
const MESSAGE = {title: 'Maghrib', body: 'Maghrib is at 16:22', tab: 'Prayer'};
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const [INEXACT_WHILE_IDLE, EXACT_WHILE_IDLE] = [1, 3];

let phone;
let reminders;
const launch = () => require('./device').deviceReminders('Reminders');
const schedule = (hours = 1, message = MESSAGE) =>
  reminders.schedule({id: 'maghrib'}, NOW + hours * HOUR, message);
const waitingIds = () => phone.waiting().map(each => each.notification.id);

function start(system) {
  phone = fakeNotifee(system);
  reminders = launch();
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

describe.each(SYSTEMS)('on %s', system => {
  beforeEach(() => start(system));

  test('making the service does not load Notifee', () => {
    phone.reactNative.NativeModules.NotifeeApiModule = null;
    expect(launch).not.toThrow();
    expect(phone.calls).toEqual([]);
  });

  test('a reminder fires once, at its instant, with its words', async () => {
    const id = await schedule();
    expect(phone.waiting()).toMatchObject([
      {
        notification: {id, title: MESSAGE.title, body: MESSAGE.body},
        trigger: {timestamp: NOW + HOUR, repeatFrequency: -1},
      },
    ]);
  });

  test.each([0, -1])('a time %i hours ahead gives null', async hours => {
    expect(await schedule(hours)).toBeNull();
    expect(phone.waiting()).toEqual([]);
  });

  test('a denial schedules nothing and never prompts', async () => {
    phone.authorization = 0;
    expect(await reminders.access()).toMatchObject({allowed: false});
    expect(await schedule()).toBeNull();
    expect(phone.rows.size).toBe(0);
    expect(phone.calls).not.toContain('requestPermission');
  });

  test('scheduling works as soon as the prompt is accepted', async () => {
    phone.authorization = system === 'ios' ? -1 : 0;
    expect(await schedule()).toBeNull();
    expect(await reminders.requestAccess()).toEqual({
      allowed: true,
      exact: true,
    });
    expect(await schedule()).not.toBeNull();
  });

  test('a rebuild sees a permission that was taken away', async () => {
    await schedule();
    phone.authorization = 0;
    await reminders.cancelAll();
    expect(await schedule()).toBeNull();
  });

  test('fifty reminders cost one native call each', async () => {
    await Promise.all(Array.from({length: 50}, (_, i) => schedule(i + 1)));
    expect(phone.waiting()).toHaveLength(50);
    expect(phone.calls.length).toBeLessThanOrEqual(53);
  });

  test.each(['getNotificationSettings', 'createTriggerNotification'])(
    'a failure of %s rejects, and the next try works',
    async method => {
      phone.failing.add(method);
      await expect(schedule()).rejects.toThrow(method);
      phone.failing.clear();
      expect(await schedule()).not.toBeNull();
    },
  );

  test('cancelling one leaves the others', async () => {
    const [first, second] = [await schedule(1), await schedule(2)];
    await reminders.cancel(first);
    expect(waitingIds()).toEqual([second]);
  });

  test("cancelAll takes an earlier launch's, waiting or shown", async () => {
    phone.deliver(await schedule(1));
    await schedule(2);
    await launch().cancelAll();
    expect([...phone.alarms, ...phone.shown]).toEqual([]);
  });

  describe('a tap', () => {
    let opened;
    let notification;
    const listen = () => reminders.onOpen(tab => opened.push(tab));

    beforeEach(async () => {
      opened = [];
      notification = phone.deliver(await schedule());
    });

    test.each([false, true])(
      'opens its tab (in the background: %s)',
      async background => {
        listen();
        await phone.emit(PRESS, notification, {background});
        expect(opened).toEqual(['Prayer']);
      },
    );

    test('that launched the app opens its tab once', async () => {
      phone.initial = notification;
      const stop = listen();
      await settle();
      expect(opened).toEqual(['Prayer']);
      await phone.emit(PRESS, notification, {background: true});
      stop();
      listen();
      await settle();
      expect(opened).toEqual(['Prayer']);
    });

    test('made while nobody listened reaches the next listener', async () => {
      listen()();
      await phone.emit(PRESS, notification, {background: true});
      expect(opened).toEqual([]);
      phone.initial = notification;
      listen();
      await settle();
      expect(opened).toEqual(['Prayer']);
    });

    test('is not a delivery, a dismissal or an unknown tab', async () => {
      phone.failing.add('getInitialNotification');
      listen();
      await phone.emit(DELIVERED, notification);
      await phone.emit(DISMISSED, notification);
      await phone.emit(PRESS, {id: 'old', data: {tab: 'Feed'}});
      await settle();
      expect(opened).toEqual([]);
    });
  });
});

describe('on Android', () => {
  beforeEach(() => start('android'));

  test('a reminder is an exact alarm that opens the app', async () => {
    await schedule();
    const [{notification, trigger}] = phone.waiting();
    expect(trigger.alarmManager.type).toBe(EXACT_WHILE_IDLE);
    expect(notification.android.pressAction.launchActivity).toBe('default');
    expect(phone.channels.get(notification.android.channelId)).toMatchObject({
      name: 'Reminders',
      sound: 'default',
    });
  });

  test('refused exact alarms still remind', async () => {
    phone.exactAlarms = false;
    expect(await reminders.access()).toEqual({allowed: true, exact: false});
    await schedule();
    expect(phone.waiting()).toMatchObject([
      {trigger: {alarmManager: {type: INEXACT_WHILE_IDLE}}},
    ]);
  });

  test('a blocked channel counts as a denial', async () => {
    await schedule();
    phone.channelBlocked = true;
    expect(await reminders.access()).toMatchObject({allowed: false});
  });

  test("Notifee's late clean-up spares the reminders that follow", async () => {
    await schedule();
    phone.slowTable = true;
    await reminders.cancelAll();
    phone.slowTable = false;
    const id = await schedule();
    phone.finishWrites();
    expect(waitingIds()).toEqual([id]);
  });

  test('cancelAll takes a reminder that is not yet stored', async () => {
    phone.slowTable = true;
    await schedule();
    await reminders.cancelAll();
    phone.finishWrites();
    expect(phone.alarms.size).toBe(0);
  });

  test.each([
    ['allowed', 'openNotificationSettings'],
    ['exact', 'openAlarmPermissionSettings'],
  ])('the "%s" settings are %s', async (page, call) => {
    await reminders.openSettings(page);
    expect(phone.calls).toEqual([call]);
  });
});

test("on iOS the settings are the app's own page", async () => {
  start('ios');
  await reminders.openSettings('allowed');
  expect(phone.reactNative.Linking.openSettings).toHaveBeenCalled();
});
