import {fakeNotifee} from '../../../tests/support/fakes/notifee';
import {
  SYSTEMS,
  freezeTime,
  loggedPlaces,
  settle,
  withBrokenLibrary,
} from '../../../tests/support/fakes/phone';
import {HOUR} from '../../model/dates';

jest.mock('../../../App', () => jest.fn());
jest.mock('../phone', () => ({}));

const NOW = Date.parse('2027-01-15T11:00Z');
const MESSAGE = {title: 'Maghrib', body: 'Maghrib is at 16:22', tab: 'Prayer'};
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const [INEXACT_WHILE_IDLE, EXACT_WHILE_IDLE] = [1, 3];

let phone;
let reminders;
const schedule = (hours = 1, message = MESSAGE) =>
  reminders.schedule({id: 'maghrib'}, NOW + hours * HOUR, message);
const waitingIds = () => phone.waiting().map(each => each.notification.id);

const bodies = async () => (await reminders.waiting()).map(({body}) => body);

function launch() {
  phone.relaunch();
  require('../../../index');
  reminders = require('./device').deviceReminders('Reminders');
}

function start(system) {
  phone = fakeNotifee(system);
  launch();
}

beforeEach(() => {
  freezeTime(NOW);
  jest.spyOn(console, 'warn').mockReset();
});
afterEach(() => jest.restoreAllMocks());

describe.each(SYSTEMS)('on %s', system => {
  beforeEach(() => start(system));

  test('Notifee loads after the launch, and its failure is not fatal', async () => {
    const fatal = await withBrokenLibrary('@notifee/react-native', async () => {
      launch();
      reminders.onOpen(() => {});
      await settle();
      expect(loggedPlaces()).toEqual([]);
      await jest.runAllTimersAsync();
      expect(loggedPlaces()).toEqual(['reminders.listen']);
      await expect(reminders.waiting()).rejects.toThrow('No module');
    });
    expect(fatal).toEqual([]);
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
    expect(await bodies()).toEqual(['']);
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
    launch();
    await reminders.cancelAll();
    expect([...phone.alarms, ...phone.shown]).toEqual([]);
  });

  test('those waiting are listed, and those shown or cancelled are not', async () => {
    const [shown, cancelled, id] = [
      await schedule(1),
      await schedule(2),
      await schedule(3),
    ];
    jest.setSystemTime(NOW + HOUR);
    phone.deliver(shown);
    await reminders.cancel(cancelled);
    expect(await reminders.waiting()).toEqual([
      {id, fireAt: NOW + 3 * HOUR, body: MESSAGE.body},
    ]);
    await reminders.cancel(shown);
    expect([...phone.shown]).toEqual([shown]);
  });

  test("an earlier launch's are listed, but not trusted", async () => {
    const id = await schedule();
    phone.forceStop();
    launch();
    expect(await reminders.waiting()).toEqual([
      {id, fireAt: NOW + HOUR, body: ''},
    ]);
  });

  test('one that went off under a wrong clock is not trusted', async () => {
    phone.deliver(await schedule());
    expect(await bodies()).toEqual(['']);
  });

  test.each(['getNotificationSettings', 'createTriggerNotification'])(
    'a stalled %s holds up no rebuild and does not outlive cancelAll',
    async method => {
      const release = phone.stall(method);
      const stalled = schedule();
      await settle();
      await reminders.waiting();
      expect(await schedule(2)).not.toBeNull();
      await reminders.cancelAll();
      release();
      expect(await stalled).toBeNull();
      expect(phone.waiting()).toEqual([]);
    },
  );

  test('a late cancelAll spares the reminders set since', async () => {
    await schedule();
    const release = phone.stall('getTriggerNotificationIds');
    const stalled = reminders.cancelAll();
    const id = await schedule(2);
    release();
    await stalled;
    expect(waitingIds()).toEqual([id]);
  });

  describe('a tap', () => {
    let opened;
    let notification;
    function listen() {
      const stop = reminders.onOpen(tab => opened.push(tab));
      jest.runAllTimers();
      return stop;
    }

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

  test.each([true, false])(
    'one is not trusted once exact alarms have become %s',
    async allowed => {
      phone.exactAlarms = !allowed;
      await schedule();
      phone.exactAlarms = allowed;
      expect(await bodies()).toEqual(['']);
      await schedule();
      expect(await bodies()).toEqual(['', MESSAGE.body]);
    },
  );

  test("Notifee's table is not believed while it lags", async () => {
    const cancelled = await schedule(1);
    phone.slowTable = true;
    await reminders.cancel(cancelled);
    const unstored = await schedule(2);
    expect(await reminders.waiting()).toMatchObject([
      {id: cancelled, body: ''},
      {id: unstored, body: ''},
    ]);
    phone.finishWrites();
    expect(await bodies()).toEqual([MESSAGE.body]);
  });

  test('after a reboot, stale reminders go with no screen opened', async () => {
    await schedule(1);
    const lasting = await schedule(2, {...MESSAGE, lasting: true});
    await schedule(8);
    const [anHourLate, ahead] = [await schedule(9), await schedule(11)];
    jest.setSystemTime(NOW + 10 * HOUR);
    phone.relaunch();
    require('../../../index');
    await phone.reboot();
    expect([...phone.shown]).toEqual([lasting, anHourLate]);
    expect(waitingIds()).toEqual([ahead]);
    expect(require('../../../App')).not.toHaveBeenCalled();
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
