import assert from 'node:assert/strict';
import {onlyOn, type Chapter} from '../chapter';
import {HOUR, MINUTE} from '../device/Clock';
import {backToTabs, begin, openSettings, openTab, returnAt} from '../shortcuts';

const NOTE = 'Şükür 🤲🏽';

export default {
  'Today has a verse with its source, a supplication and a story'(phone) {
    begin(phone);
    phone.shows(['today-verse', /\d+:\d+/], 'today-dua', 'today-story');
    assert.match(phone.text('today-verse'), /\p{Script=Arabic}/u);
    phone.showsNo('evening-gratitude');
  },
  'a card opens its page, and the system’s Back leaves it'(phone) {
    phone.press('today-verse');
    phone.shows('back');
    phone.showsNo('tab-today');
    phone.goBack();
    phone.press('today-dua', 'back');
    phone.shows('today-verse');
  },
  'Share hands the system the Arabic, the meaning and the source'(phone) {
    phone.press('item-share');
    assert.deepEqual(phone.prompts, ['share']);
    assert.match(
      phone.shared[0],
      /^\p{Script=Arabic}.*\n\n.*[a-z].*\n\n.*\d+:\d+/su,
    );
    phone.shows([
      'today-verse',
      new RegExp(phone.shared[0].match(/\d+:\d+/)![0]),
    ]);
  },
  'the key to the sounds opens and closes'(phone) {
    phone.press('item-sounds');
    phone.shows(['sound-key', /ā/]);
    phone.press('sheet-close');
    phone.shows('today-verse');
  },
  'a kept verse is in Past days'(phone) {
    const {verseId} = phone.storage.read('logs/2027-01-15');
    phone.press('item-keep');
    assert.deepEqual(phone.storage.read('kept'), [
      {id: verseId, on: '2027-01-15'},
    ]);
    phone.press('open-past-days', 'past-show-kept', 'past-kept');
    assert.equal(phone.stateOf('item-keep').checked, true);
    backToTabs(phone);
  },
  'Back on Today leaves the app': onlyOn('android', phone => {
    phone.goBack();
    assert.equal(phone.appState, 'background');
    phone.open();
  }),
  'on a return in the evening the verse is the same, and a note can be written'(
    phone,
  ) {
    const verse = phone.text('today-verse');
    phone.leave(10 * HOUR);
    phone.open();
    assert.equal(phone.text('today-verse'), verse);
    phone.type('evening-gratitude', NOTE);
    assert.equal(phone.storage.read('logs/2027-01-15').gratitude, NOTE);
  },
  'text past the limit is taken back out of the native field'(phone) {
    phone.fill('evening-gratitude', 'a'.repeat(501));
    assert.equal(phone.text('evening-gratitude').length, 500);
    phone.fill('evening-gratitude', NOTE);
  },
  'the day turns at midnight with the app open'(phone) {
    phone.restart();
    const verse = phone.text('today-verse');
    phone.setTime('2027-01-15T23:59:00+03:00');
    assert.equal(phone.text('today-verse'), verse);
    phone.wait(2 * MINUTE);
    assert.notEqual(phone.text('today-verse'), verse);
  },
  'Past days has yesterday’s note'(phone) {
    phone.press('open-past-days', ['past-day', new RegExp(NOTE)]);
    phone.showsNo('past-day');
    phone.shows(new RegExp(NOTE));
  },
  'a change of zone brings yesterday back, with no restart'(phone) {
    openTab(phone, 'today');
    const verse = phone.text('today-verse');
    phone.setZone('Europe/London');
    assert.notEqual(phone.text('today-verse'), verse);
    assert.equal(phone.text('evening-gratitude'), NOTE);
  },
  'first opened at 00:20, it is still the evening before'(phone) {
    phone.kill();
    returnAt(phone, '2027-01-20T00:20Z');
    phone.shows(['evening-card', /Evening of Tuesday 19 January/]);
    phone.fill('evening-gratitude', 'Soup with my sister');
    assert.match(phone.storage.read('logs/2027-01-19').gratitude, /^Soup/);
    returnAt(phone, '2027-01-20T04:00Z');
    phone.showsNo('evening-card');
  },
  'Past days finds a note without its accents, and it can be corrected'(phone) {
    phone.press('open-past-days');
    phone.type('past-search', 'SUKUR');
    assert.equal(phone.all('past-day').length, 1);
    phone.press(['past-day', /15 January/]);
    phone.type('past-gratitude', ' snow');
    phone.press('back');
    phone.shows(['past-day', /snow/]);
    assert.equal(
      phone.storage.read('logs/2027-01-15').gratitude,
      `${NOTE} snow`,
    );
  },
  'a reminder is offered for the first days, but not for years after a wrong clock'(
    phone,
  ) {
    openSettings(phone);
    phone.press('settings-delete', 'dialog-confirm');
    phone.setTime('2031-01-15T09:00+03:00');
    begin(phone);
    phone.shows(/A morning reminder/);
    phone.setTime('2027-01-20T09:00+03:00');
    phone.wait();
    phone.showsNo(/A morning reminder/);
  },
} satisfies Chapter;
