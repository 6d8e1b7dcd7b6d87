import assert from 'node:assert/strict';
import FORMAT_1 from '../../fixtures/format-1.json';
import type {Chapter} from '../chapter';
import {SECOND} from '../device/Clock';
import {
  begin,
  chooseCity,
  openSettings,
  openTab,
  premiumOpens,
  subscribe,
} from '../shortcuts';

export default {
  'a user keeps something on every tab, buys, and sets a reminder'(phone) {
    begin(phone);
    phone.press(
      'tab-paths',
      'path-inner-peace',
      'path-start',
      'path-task-done',
    );
    chooseCity(phone, 'istanbul');
    phone.press('mark-fajr', 'qada-asr-plus', 'tab-dhikr', 'dhikr-tap');
    subscribe(phone, '3m');
    openSettings(phone);
    phone.press('settings-reminders', 'reminder-evening');
    assert.ok(phone.notifications.waiting.length >= 7);
  },
  'a write that fails is said, and tried again'(phone) {
    openTab(phone, 'prayer');
    const full = phone.native.fail('RNAsyncStorage.setValues');
    phone.press('qada-asr-plus');
    phone.shows('storage-unsaved');
    full.end();
    phone.wait(5 * SECOND);
    phone.showsNo('storage-unsaved');
    phone.expectWarning(/storage.write/);
  },
  'a launch that cannot read writes nothing, and shows no onboarding'(phone) {
    const before = new Map(phone.storage.rows);
    const broken = phone.native.fail('RNAsyncStorage.getValues');
    phone.restart();
    phone.shows('storage-unreadable');
    phone.showsNo('onboarding-skip');
    assert.deepEqual(phone.storage.rows, before);
    broken.end();
    phone.expectWarning(/storage.read/);
  },
  'a restart has it all'(phone) {
    phone.restart();
    assert.equal(phone.stateOf('today-path-done').checked, true);
    phone.press('tab-prayer');
    assert.equal(phone.stateOf('mark-fajr').checked, true);
    assert.equal(phone.text('qada-asr-count'), '2');
    phone.press('tab-dhikr');
    assert.equal(phone.text('dhikr-count'), '1');
    assert.equal(premiumOpens(phone), true);
  },
  'Delete all leaves no record and no reminder'(phone) {
    openSettings(phone);
    phone.press('settings-delete', 'dialog-confirm');
    phone.shows('onboarding-skip');
    assert.deepEqual([...phone.storage.rows.keys()], []);
    assert.deepEqual(phone.notifications.waiting, []);
  },
  'the app begins empty, and the store still has the purchase'(phone) {
    phone.kill();
    begin(phone);
    phone.press('tab-prayer');
    assert.equal(phone.text('qada-asr-count'), '0');
    phone.press('tab-dhikr');
    assert.equal(phone.text('dhikr-count'), '0');
    phone.press('open-settings', 'settings-restore');
    assert.equal(premiumOpens(phone), true);
  },
  'records of format 1 open'(phone) {
    phone.kill();
    phone.storage.rows.clear();
    for (const [key, row] of Object.entries(FORMAT_1)) {
      phone.storage.rows.set(key, JSON.stringify(row));
    }
    phone.open();
    phone.shows(['today-verse', /2:263/], ['today-path', /Day 3 of/]);
    assert.equal(phone.stateOf('today-path-done').checked, true);
    phone.showsNo('times-moved');
    phone.press('open-past-days');
    phone.fill('past-search', 'first evening');
    phone.shows(['past-day', /2 November 2026/]);
    openTab(phone, 'prayer');
    phone.shows(
      /Berlin/,
      ['time-maghrib', /16:31/],
      ['qada-fajr-count', /^2,191$/],
    );
    assert.equal(phone.stateOf('mark-fajr').checked, true);
    phone.press('tab-dhikr');
    assert.equal(phone.text('dhikr-count'), '57');
  },
  'their reminders are set, and their count goes on in the new format'(phone) {
    assert.match(
      phone.notifications.waiting[0].notification.body,
      /Maghrib is at 16:31 in Berlin/,
    );
    phone.press('dhikr-tap');
    assert.match(phone.storage.rows.get('dhikr')!, /"format":2.*"count":58/);
  },
} satisfies Chapter;
