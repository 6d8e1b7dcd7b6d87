import assert from 'node:assert/strict';
import type {Chapter} from '../chapter';
import {MINUTE} from '../device/Clock';
import {begin, openSettings, subscribe} from '../shortcuts';

/** A build with no address keeps its events in a service, which the store has at the top of React's tree. */
function takeEvents(phone): string[] {
  let fiber = phone.find(/./).handle;
  while (!fiber.memoizedProps?.store) {
    fiber = fiber.return;
  }
  const {analytics} = fiber.memoizedProps.store.dispatch(
    (_, __, services) => services,
  );
  return [...analytics.events.splice(0)];
}

export default {
  'nothing is counted before Start'(phone) {
    phone.open();
    phone.leave(MINUTE);
    phone.open();
    assert.deepEqual(takeEvents(phone), []);
  },
  'a return to the app is an opening'(phone) {
    begin(phone);
    takeEvents(phone);
    phone.leave(MINUTE);
    phone.open();
    assert.deepEqual(takeEvents(phone), ['app_opened']);
  },
  'a return from one of its own prompts is none'(phone) {
    phone.press('item-share', 'tab-prayer', 'prayer-city', 'city-locate');
    subscribe(phone, '1m');
    openSettings(phone);
    phone.press('settings-save-copy', 'settings-subscription');
    phone.wait(MINUTE);
    phone.open();
    phone.press('settings-reminders', 'reminder-morning');
    assert.deepEqual(phone.prompts, [
      'share',
      'location',
      'payment',
      'documents',
      'notifications',
    ]);
    assert.deepEqual(takeEvents(phone), [
      'paywall_shown',
      'purchase_completed',
    ]);
  },
  'nor is a return from a link that it opened'(phone) {
    phone.press('back', 'settings-about', /^tanzil.net$/);
    assert.equal(phone.links.at(-1), 'https://tanzil.net');
    phone.wait(MINUTE);
    phone.open();
    assert.deepEqual(takeEvents(phone), []);
  },
  'switched off, they stay off after Delete all, and nothing was ever sent'(
    phone,
  ) {
    phone.press('back', 'settings-usage', 'settings-delete', 'dialog-confirm');
    phone.kill();
    begin(phone);
    phone.leave(MINUTE);
    phone.open();
    assert.deepEqual(takeEvents(phone), []);
    assert.deepEqual(phone.requests, []);
  },
} satisfies Chapter;
