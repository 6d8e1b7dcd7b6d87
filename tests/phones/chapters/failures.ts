import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {MINUTE, SECOND} from '../device/Clock';
import {
  backToTabs,
  begin,
  chooseCity,
  openSettings,
  openTab,
  premiumOpens,
  subscribe,
} from '../shortcuts';

const SET_REMINDER = 'NotifeeApiModule.createTriggerNotification';

const waiting = (phone, words: RegExp): number =>
  phone.notifications.waiting.filter(({notification}) =>
    words.test(notification.body),
  ).length;

export default {
  'one rejected reminder costs no other, and Prayer offers to try again'(
    phone,
  ) {
    begin(phone);
    chooseCity(phone, 'istanbul');
    phone.notifications.permission.status = 'granted';
    phone.native.fail(SET_REMINDER, {times: 1});
    phone.press('open-settings', 'settings-reminders', 'reminder-asr');
    assert.equal(waiting(phone, /Asr/), 6);
    backToTabs(phone);
    phone.shows('reminders-failed');
    phone.press(/^Try again$/);
    phone.showsNo('reminders-failed');
    assert.equal(waiting(phone, /Asr/), 7);
    phone.expectWarning(/reminders.rebuild/);
  },
  'a stalled one holds up no other, and its late answer makes no double'(
    phone,
  ) {
    const silence = phone.native.stall(SET_REMINDER);
    phone.press('open-settings', 'settings-reminders', 'reminder-isha');
    silence.end();
    phone.wait(5 * SECOND);
    phone.shows('reminders-failed');
    assert.deepEqual([waiting(phone, /Asr/), waiting(phone, /Isha/)], [7, 6]);
    phone.press(/^Try again$/);
    silence.answerLate();
    phone.wait();
    assert.equal(waiting(phone, /Isha/), 7);
    phone.expectWarning(/reminders.rebuild: TimeoutError/);
  },
  'after a checkout that never answers, Subscribe works again'(phone) {
    phone.store.answer = 'silence';
    subscribe(phone, '1m');
    phone.wait(MINUTE);
    phone.shows(/could not be reached/);
    phone.expectWarning(/billing.purchase: TimeoutError/);
    phone.store.answer = 'pay';
    phone.press('paywall-buy');
    assert.equal(phone.store.purchases.length, 1);
    assert.equal(premiumOpens(phone), true);
  },
  'a launch whose read stalls says so, and trying again opens the app'(phone) {
    const silence = phone.native.stall('RNAsyncStorage.getValues');
    phone.restart();
    phone.wait(10 * SECOND);
    phone.shows(/One moment/);
    silence.end();
    phone.press(/^Try again$/, 'tab-prayer', 'qada-asr-plus');
    silence.answerLate();
    phone.wait(15 * SECOND);
    phone.shows(/[Iİ]stanbul/, ['qada-asr-count', /^1$/]);
    phone.expectWarning(/storage.read: TimeoutError/);
  },
  'a link that nothing opens gives its address'(phone) {
    const module =
      phone.system === 'android' ? 'IntentAndroid' : 'LinkingManager';
    phone.native.fail(`${module}.openURL`, {times: 1});
    openSettings(phone);
    phone.press('settings-about', /^tanzil.net$/);
    phone.shows(['toast', /tanzil.net/]);
    phone.expectWarning(/sharing.link/);
  },
  'past days that cannot be listed say so, and the log has the cause'(phone) {
    openTab(phone, 'today');
    phone.native.fail('RNAsyncStorage.getKeys', {times: 1});
    phone.press('open-past-days');
    phone.shows(/^Try again$/);
    phone.expectWarning(/screen.load/);
  },
  'a copy whose file is slow to write goes on looking busy'(phone) {
    const silence = phone.native.stall('FileAccess.writeFile');
    openSettings(phone);
    phone.press('settings-save-copy');
    phone.shows('working');
    silence.end();
    silence.answerLate();
    phone.wait();
    phone.showsNo('working');
  },
  'with no billing module the app opens, and Premium holds'(phone) {
    [
      'NitroModules',
      'RNFusedLocation',
      'RNHapticFeedback',
      'RNDocumentPicker',
      'FileAccess',
    ].forEach(name => phone.native.remove(name));
    phone.restart();
    assert.equal(premiumOpens(phone), true);
    openSettings(phone);
    phone.press('settings-restore');
    phone.shows(/could not be reached/);
    phone.expectWarning(/billing/);
  },
  'with no location module the search remains, however often it is tried'(
    phone,
  ) {
    phone.location.permission.status = 'granted';
    phone.press('settings-city', 'city-locate', 'city-locate');
    phone.shows(/switched off or not available/, 'city-search');
    phone.expectWarning(/location/);
  },
  'with no file modules, saving and restoring say that they failed'(phone) {
    phone.press('back', 'settings-save-copy', 'settings-restore-copy');
    phone.shows(/could not be saved/, 'copy-fault');
    phone.expectWarning(/copy/);
  },
  'with no haptics module the counter counts'(phone) {
    openTab(phone, 'dhikr');
    phone.press('dhikr-tap', 'dhikr-tap');
    assert.equal(phone.text('dhikr-count'), '2');
    phone.expectWarning(/haptic/i);
  },
  'with no reminders module, Prayer says that they may not come'(phone) {
    phone.native.remove('NotifeeApiModule');
    phone.restart();
    phone.press('tab-prayer');
    phone.shows('reminders-failed');
    phone.expectWarning(/reminders|billing/);
  },
} satisfies Chapter;
