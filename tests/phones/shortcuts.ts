// Ways through the app that several chapters, and the bench, take.
import type {Phone} from './Phone';

const CLOSERS = ['dialog-cancel', 'sheet-close', 'paywall-close'];
const DEEPEST = 6;

/** Opens the app and skips every question. */
export function begin(phone: Phone): void {
  phone.open();
  phone.press(...Array(4).fill('onboarding-skip'), 'onboarding-start');
}

/** Leaves the app, and returns to it at an ISO 8601 time. */
export function returnAt(phone: Phone, time: string): void {
  phone.leave(Date.parse(time) - phone.clock.now);
  phone.open();
}

/** Closes whatever lies over the tabs. */
export function backToTabs(phone: Phone): void {
  for (let left = DEEPEST; left > 0 && !phone.has('tab-today'); left--) {
    phone.press(CLOSERS.find(id => phone.has(id)) ?? 'back');
  }
  phone.shows('tab-today');
}

export function openTab(phone: Phone, name: string): void {
  backToTabs(phone);
  phone.press(`tab-${name}`);
}

export function openSettings(phone: Phone): void {
  backToTabs(phone);
  phone.press('open-settings');
}

/** It ends on the Prayer tab. */
export function chooseCity(phone: Phone, name: string): void {
  openTab(phone, 'prayer');
  phone.press('prayer-city');
  phone.fill('city-search', name);
  phone.press('city-result');
  backToTabs(phone);
}

/** Goes through the Paywall from a locked path. `phone.store.answer` decides how it ends. */
export function subscribe(phone: Phone, plan: string): void {
  openTab(phone, 'paths');
  phone.press('path-forgiveness', `plan-${plan}`, 'paywall-buy');
}

/** Whether a path that is part of Premium opens. */
export function premiumOpens(phone: Phone): boolean {
  openTab(phone, 'paths');
  phone.press('path-contentment');
  return phone.has('path-start');
}
