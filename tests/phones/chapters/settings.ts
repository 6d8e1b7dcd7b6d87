import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {begin, openSettings} from '../shortcuts';

const statusBar = phone =>
  phone.native.callsTo('StatusBarManager.setStyle').at(-1)[0];
const arabicSize = phone => phone.find(/\p{Script=Arabic}/u).props.fontSize;

export default {
  'a larger text size reaches Today'(phone) {
    begin(phone);
    phone.press('open-settings', 'text-size-1', 'back');
    const small = arabicSize(phone);
    phone.press('open-settings', 'text-size-4', 'back');
    assert.ok(arabicSize(phone) > small);
  },
  'the status bar follows the theme, and the theme the system'(phone) {
    phone.press('open-settings', 'theme-dark');
    assert.equal(statusBar(phone), 'light-content');
    phone.press('theme-system');
    assert.equal(statusBar(phone), 'dark-content');
    phone.appearance.set('dark');
    assert.equal(statusBar(phone), 'light-content');
  },
  'a licence can be read'(phone) {
    phone.press('settings-about', 'about-licences');
    phone.scrollUntil(['licence', /^zod$/m]);
    phone.press(['licence', /^zod$/m]);
    phone.shows(/Permission is hereby granted/);
  },
  'the questions can be answered again'(phone) {
    openSettings(phone);
    phone.press('settings-redo', 'intention-health', 'onboarding-continue');
    phone.press(...Array(3).fill('onboarding-skip'), 'onboarding-start');
    phone.shows('today-verse');
    assert.deepEqual(phone.storage.read('profile').intentions, [
      'peace',
      'health',
    ]);
  },
  'on a tablet the app keeps to a column, whose tab bar has an edge'(phone) {
    phone.size = {...phone.size, width: 1024};
    phone.restart();
    const bar = phone.find('tab-today').parent;
    assert.equal(bar.box.size[0], 500);
    assert.ok(bar.props.borderTopWidth > 0);
  },
} satisfies Chapter;
