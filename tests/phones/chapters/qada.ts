import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {begin} from '../shortcuts';

export default {
  'a count stops at nothing'(phone) {
    begin(phone);
    phone.press('tab-prayer', 'qada-fajr-minus');
    assert.equal(phone.text('qada-fajr-count'), '0');
    assert.equal(phone.stateOf('qada-fajr-minus').disabled, true);
  },
  'the number dialog raises the keyboard by itself'(phone) {
    phone.press('qada-witr-count');
    assert.ok(phone.surface.inputs.focused === phone.find('number-input'));
    assert.equal(phone.surface.inputs.keyboardIsUp, true);
  },
  'a count can be typed for all six, in Arabic digits too'(phone) {
    phone.fill('number-input', '٢١٩١');
    phone.press('qada-for-all', 'dialog-confirm');
    assert.equal(phone.text('qada-witr-count'), '2,191');
    assert.equal(phone.text('qada-total'), '13,146');
  },
  'a full day is made up in one tap, and can be undone'(phone) {
    phone.press('qada-day-done');
    phone.shows(['qada-history', /6 today, 6 in all/]);
    assert.deepEqual(
      phone.storage.read('qada').counts.map(({count}) => count),
      Array(6).fill(2190),
    );
    phone.press('qada-undo');
    assert.equal(phone.text('qada-total'), '13,146');
  },
  'a double tap on Save changes no other count'(phone) {
    phone.press('qada-witr-count');
    phone.fill('number-input', '40');
    phone.doubleTap('dialog-confirm', {onto: 'qada-asr-plus'});
    phone.shows(['qada-witr-count', /^40$/], ['qada-asr-count', /^2,191$/]);
  },
  'a dialog asked for while another is closing still opens'(phone) {
    const isha = phone.reach('qada-isha-count');
    phone.press('qada-isha-count');
    phone.tapAt(phone.reach('dialog-cancel'), 100);
    phone.tapAt(isha);
    assert.equal(phone.text('number-input'), '2191');
    assert.equal(phone.surface.inputs.keyboardIsUp, true);
  },
} satisfies Chapter;
