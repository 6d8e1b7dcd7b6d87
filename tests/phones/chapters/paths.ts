import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {DAY, MINUTE, SECOND} from '../device/Clock';
import {begin, openTab, returnAt, subscribe} from '../shortcuts';

const openDays = phone =>
  [1, 2, 3, 4, 5, 6, 7].filter(
    day => !phone.stateOf(`path-day-${day}`).disabled,
  );

export default {
  'a path started today has its first day open'(phone) {
    begin(phone);
    phone.press('tab-paths', 'path-inner-peace', 'path-start');
    assert.deepEqual(openDays(phone), [1]);
  },
  'its tick shows in the list and on Today'(phone) {
    phone.press('path-task-done', 'back');
    phone.shows(['path-inner-peace', /1\/7/]);
    phone.press('tab-today');
    assert.equal(phone.stateOf('today-path-done').checked, true);
  },
  'two days later the third is open'(phone) {
    phone.leave(2 * DAY);
    phone.open();
    openTab(phone, 'paths');
    phone.press('path-inner-peace');
    assert.deepEqual(openDays(phone), [1, 2, 3]);
  },
  'words written on Today are on the path’s page'(phone) {
    openTab(phone, 'today');
    phone.press('today-write');
    assert.ok(phone.surface.inputs.focused === phone.find('today-words'));
    phone.type('today-words', 'The rent');
    phone.press('today-path');
    assert.equal(phone.text('path-words'), 'The rent');
    assert.equal(phone.storage.read('words/inner-peace')[2], 'The rent');
  },
  'forty days later it is picked up where it stopped'(phone) {
    openTab(phone, 'today');
    phone.leave(40 * DAY);
    phone.open();
    phone.press(['path-resume', /day 2/], ['today-path', /Day 2 of/]);
    phone.shows(/1\/7/);
    assert.deepEqual(openDays(phone), [1, 2]);
  },
  'a day opened before midnight is the one ticked after it'(phone) {
    phone.press('back');
    returnAt(phone, '2027-02-26T23:59:50+03:00');
    phone.press('today-path');
    phone.wait(20 * SECOND);
    assert.deepEqual(openDays(phone), [1, 2, 3]);
    phone.press('path-task-done');
    assert.deepEqual(
      phone.storage.read('paths')['inner-peace'].completedDays,
      [1, 2],
    );
  },
  'Today’s box stays through midnight, and turns to the new day after a rest'(
    phone,
  ) {
    phone.press('back');
    returnAt(phone, '2027-02-27T23:59:40+03:00');
    phone.type('today-words', ' is paid');
    phone.wait(30 * SECOND);
    phone.type('today-words', '.');
    assert.equal(phone.text('today-words'), 'The rent is paid.');
    phone.leave(20 * MINUTE);
    phone.open();
    phone.press('today-write');
    phone.shows(/For day 4/);
  },
  'started again from an old note, it shows its first day'(phone) {
    phone.press('open-past-days', 'past-show-paths', [
      'past-words',
      /The rent is paid/,
    ]);
    assert.equal(phone.stateOf('path-day-3').checked, true);
    phone.press('path-start', 'dialog-confirm');
    assert.equal(phone.stateOf('path-day-1').checked, true);
  },
  'left for another path, it opens on a day that can be read'(phone) {
    phone.press('path-task-done');
    subscribe(phone, '1m');
    phone.press('path-forgiveness', 'path-start', 'back', 'path-inner-peace');
    assert.equal(phone.stateOf('path-task-done').checked, true);
  },
  'started again on the day that it was picked up, it leaves a day that is now locked'(
    phone,
  ) {
    phone.press('path-task-done', 'back', 'path-inner-peace', 'path-resume');
    phone.leave(2 * DAY);
    phone.open();
    phone.press('path-day-3', 'path-task-done', 'path-resume', 'path-day-3');
    phone.press('path-start', 'dialog-confirm');
    assert.equal(phone.stateOf('path-day-1').checked, true);
    phone.shows('path-task-done');
  },
} satisfies Chapter;
