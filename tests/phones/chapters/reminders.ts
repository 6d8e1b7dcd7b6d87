import assert from 'node:assert/strict';
import {onlyOn, type Chapter} from '../chapter';
import {HOUR, MINUTE} from '../device/Clock';
import {begin, chooseCity, openSettings, openTab, returnAt} from '../shortcuts';

const EXACT_WHILE_IDLE = 3;

const timesOf = (phone, words: RegExp): number[] =>
  phone.notifications.waiting
    .filter(({notification}) => words.test(notification.body))
    .map(({at}) => at);

export default {
  'refused, a reminder shows the hint and nothing is set'(phone) {
    begin(phone);
    chooseCity(phone, 'istanbul');
    openSettings(phone);
    phone.press('settings-reminders');
    assert.deepEqual(phone.prompts, []);
    phone.notifications.permission.answer = 'denied';
    phone.press('reminder-morning');
    assert.deepEqual(phone.prompts, ['notifications']);
    phone.shows(/Allow notifications in system settings/);
    assert.deepEqual(phone.notifications.waiting, []);
  },
  'the hint leads to the system’s settings, and goes once they allow it'(
    phone,
  ) {
    phone.press(/Open system settings/);
    assert.equal(phone.appState, 'background');
    phone.notifications.permission.status = 'granted';
    phone.open();
    phone.showsNo(/Allow notifications in system settings/);
  },
  'the morning’s time is set in the system’s picker'(phone) {
    phone.press('reminder-morning', 'reminder-morning-time');
    phone.timePicker.choose('06:45');
    if (phone.system === 'ios') {
      phone.press('dialog-confirm');
    }
    assert.equal(
      timesOf(phone, /verse/)[0],
      Date.parse('2027-01-16T06:45+03:00'),
    );
  },
  'maghrib’s comes ten minutes early, for seven days'(phone) {
    phone.press('reminder-maghrib');
    phone.press(...Array(10).fill('reminder-maghrib-offset-plus'));
    assert.equal(
      timesOf(phone, /Maghrib.*18:06/)[0],
      Date.parse('2027-01-15T17:56+03:00'),
    );
    assert.equal(timesOf(phone, /Maghrib/).length, 7);
  },
  'exact alarms are offered, and used once they are allowed': onlyOn(
    'android',
    phone => {
      phone.shows(/up to an hour late/);
      phone.press('reminders-exact');
      assert.equal(
        phone.native.callsTo('NotifeeApiModule.openAlarmPermissionSettings')
          .length,
        1,
      );
      phone.notifications.exactAlarms = true;
      phone.open();
      phone.showsNo('reminders-exact');
      const kinds = phone.notifications.waiting.map(
        ({trigger}) => trigger.alarmManager?.type,
      );
      assert.deepEqual([...new Set(kinds)], [EXACT_WHILE_IDLE]);
    },
  ),
  'opening the app again leaves the same reminders'(phone) {
    const before = timesOf(phone, /./);
    phone.leave(MINUTE);
    phone.open();
    phone.restart();
    assert.deepEqual(timesOf(phone, /./), before);
  },
  'a tap on one opens Prayer, with the app closed'(phone) {
    phone.kill();
    phone.wait(9 * HOUR);
    phone.notifications.press(/Maghrib/);
    phone.wait();
    phone.shows('next-prayer');
  },
  'a tap on the morning’s opens Today, from the background'(phone) {
    phone.leave(13 * HOUR);
    phone.notifications.press(/verse/);
    phone.wait();
    phone.shows('today-verse');
  },
  'abroad, the morning’s follows the phone and maghrib’s the city'(phone) {
    const [maghrib] = timesOf(phone, /Maghrib/);
    phone.leave();
    phone.setZone('Asia/Jakarta');
    phone.open();
    assert.equal(
      timesOf(phone, /verse/)[0],
      Date.parse('2027-01-17T06:45+07:00'),
    );
    assert.equal(timesOf(phone, /Maghrib/)[0], maghrib);
  },
  'after a day switched off, only one that is still of use stays on show':
    onlyOn('android', phone => {
      const [morning] = timesOf(phone, /verse/);
      phone.reboot(morning + 10 * MINUTE - phone.clock.now);
      const [shown, ...others] = phone.notifications.shown.values();
      assert.deepEqual([shown.at, others], [morning, []]);
      assert.equal(phone.app!.hasScreen, false);
    }),
  'a pause holds back the prayers’ alone, and they return by themselves'(
    phone,
  ) {
    returnAt(phone, '2027-01-18T09:00+03:00');
    openSettings(phone);
    phone.press('settings-reminders', 'reminders-pause', 'pause-3');
    phone.shows(['reminders-paused', /21 January/]);
    assert.equal(new Date(timesOf(phone, /Maghrib/)[0]).getUTCDate(), 21);
    assert.equal(
      timesOf(phone, /verse/)[0],
      Date.parse('2027-01-19T06:45+07:00'),
    );
  },
  'Prayer says so, and ends the pause'(phone) {
    openTab(phone, 'prayer');
    phone.press('reminders-resume');
    phone.showsNo('reminders-paused');
    assert.equal(timesOf(phone, /Maghrib/).length, 7);
  },
  'a tap on one closes the sheet of the tab that it leaves'(phone) {
    const [maghrib] = timesOf(phone, /Maghrib/);
    returnAt(phone, new Date(maghrib - MINUTE).toISOString());
    openTab(phone, 'prayer');
    phone.scroll(600);
    phone.press('tab-dhikr', 'dhikr-phrase');
    phone.wait(MINUTE);
    phone.notifications.press(/Maghrib/);
    phone.wait();
    phone.showsNo('sheet-close');
    phone.shows('next-prayer');
  },
  'Prayer is then at its times, however far it had been scrolled'(phone) {
    assert.equal(phone.page.offset.y, 0);
    phone.press('qada-fajr-count', 'dialog-cancel', 'tab-dhikr');
    phone.showsNo('sheet-close');
  },
} satisfies Chapter;
