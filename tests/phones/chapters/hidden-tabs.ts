// A hidden tab is frozen, and React Compiler keeps what it drew. Neither may leave it out of date.
import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {HOUR, SECOND} from '../device/Clock';
import {viewsIn} from '../fabric/front';
import {begin, chooseCity, openTab, returnAt} from '../shortcuts';

const TABS = ['today', 'paths', 'prayer', 'dhikr', 'library'];

const onEachTab = (phone, look) =>
  TABS.map(tab => {
    openTab(phone, tab);
    return look(phone);
  });

const LOOKS = ['color', 'backgroundColor', 'fill', 'stroke', 'fontSize'];

const looksOf = phone =>
  new Set(
    viewsIn(phone.surface).map(({props}) =>
      JSON.stringify(LOOKS.map(name => props[name])),
    ),
  );

export default {
  'a tab keeps its place while another is in front'(phone) {
    begin(phone);
    phone.press('tab-paths', 'path-inner-peace', 'path-start');
    chooseCity(phone, 'istanbul');
    phone.scroll(300);
    const {y} = phone.page.offset;
    phone.press('tab-today', 'tab-prayer');
    assert.ok(y > 0);
    assert.equal(phone.page.offset.y, y);
  },
  'after an hour away it is at its top, and on today'(phone) {
    const countdown = phone.text('countdown');
    phone.press('marks-day-2027-01-14', 'mark-dhuhr');
    phone.scroll(300);
    phone.press('tab-today');
    phone.leave(HOUR);
    phone.open();
    phone.press('tab-prayer');
    assert.equal(phone.page.offset.y, 0);
    assert.equal(phone.stateOf('marks-day-2027-01-15').checked, true);
    assert.equal(phone.stateOf('mark-dhuhr').checked, false);
    assert.notEqual(phone.text('countdown'), countdown);
  },
  'tabs that were hidden at midnight show the new day, and React comes to rest'(
    phone,
  ) {
    returnAt(phone, '2027-01-15T23:59:40+03:00');
    phone.press('mark-fajr', 'tab-today', 'today-path-done');
    const verse = phone.text('today-verse');
    phone.press('tab-library');
    phone.wait(30 * SECOND);
    phone.press('tab-prayer');
    assert.equal(phone.stateOf('marks-day-2027-01-16').checked, true);
    assert.equal(phone.stateOf('mark-fajr').checked, false);
    phone.press('tab-today');
    phone.shows(/Saturday 16 January/, ['today-path', /Day 2 of/]);
    assert.notEqual(phone.text('today-verse'), verse);
  },
  'after a change of theme and text size, each looks as it does after a restart'(
    phone,
  ) {
    const before = onEachTab(phone, looksOf);
    phone.press('open-settings', 'theme-dark', 'text-size-4');
    const after = onEachTab(phone, looksOf);
    after.forEach((looks, tab) => assert.notDeepEqual(looks, before[tab]));
    phone.restart();
    assert.deepEqual(after, onEachTab(phone, looksOf));
  },
} satisfies Chapter;
