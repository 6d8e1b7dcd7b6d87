import {localAnalytics} from '../../src/services/analytics';
import {localBilling} from '../../src/services/billing/local';
import {localLog} from '../../src/services/log';
import {localReminders} from '../../src/services/reminders/local';

/** Storage in memory. `rows` outlives a store, as a disk outlives a process. */
function memoryStorage(initial = {}) {
  const rows = new Map(Object.entries(initial));
  return {
    rows,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    setMany: async entries =>
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value)),
    removeMany: async keys => keys.forEach(key => rows.delete(key)),
    getAllKeys: async () => [...rows.keys()],
    clear: async () => rows.clear(),
  };
}

/** A clock that stands still until it is set. */
function manualClock(at, startZone) {
  let [now, zone] = [new Date(at).getTime(), startZone];
  const listeners = new Set();
  return {
    now: () => now,
    zone: () => zone,
    uses24Hours: () => true,
    onForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(moment, newZone = zone) {
      [now, zone] = [new Date(moment).getTime(), newZone];
    },
    foreground: () => Promise.all([...listeners].map(listener => listener())),
  };
}

export function testServices({
  at = '2027-01-15T09:30+01:00',
  zone = 'Europe/Berlin',
  rows = {},
  ...overrides
} = {}) {
  const clock = manualClock(at, zone);
  return {
    log: localLog(() => {}),
    clock,
    storage: memoryStorage(rows),
    refusals: memoryStorage(),
    haptics: {light: jest.fn(), strong: jest.fn()},
    locator: {locate: jest.fn(async () => ({status: 'denied'}))},
    billing: localBilling(clock, memoryStorage()),
    reminders: localReminders(),
    analytics: localAnalytics(),
    ...overrides,
  };
}
