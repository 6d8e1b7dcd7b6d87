import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {DAY} from '../device/Clock';
import {begin, openTab} from '../shortcuts';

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
} satisfies Chapter;
