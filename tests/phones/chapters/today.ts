import assert from 'node:assert/strict';
import {onlyOn, type Chapter} from '../chapter';
import {HOUR, MINUTE} from '../device/Clock';
import {begin, openTab} from '../shortcuts';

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
} satisfies Chapter;
