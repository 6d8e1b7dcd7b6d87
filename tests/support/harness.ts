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
function manualClock(at, startZone, startOffset) {
  let [now, zone, offset] = [new Date(at).getTime(), startZone, startOffset];
  const listeners = new Set();
  return {
    now: () => now,
    zone: () => zone,
    offset: () => offset,
    uses24Hours: () => true,
    onForeground(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(moment, newZone = zone, newOffset = offset) {
      [now, zone, offset] = [new Date(moment).getTime(), newZone, newOffset];
    },
    foreground: ({ms = 0, forPrompt = false} = {}) =>
      Promise.all([...listeners].map(listener => listener({ms, forPrompt}))),
  };
}

/** `picked` is the text of the file that the user will choose, or null for a cancel. */
function memoryFiles() {
  const files = {
    saved: [],
    picked: null,
    async save(name, text) {
      files.saved.push({name, text});
      return 'saved';
    },
    async pick() {
      const text = files.picked;
      return text === null
        ? null
        : {size: Buffer.byteLength(text), read: async () => text};
    },
  };
  return files;
}

function memorySharing() {
  const shared = [];
  return {
    shared,
    async share(text) {
      shared.push(text);
      return 'shared';
    },
  };
}

export function testServices({
  at = '2027-01-15T09:30+01:00',
  zone = 'Europe/Berlin',
  offset = 60,
  rows = {},
  ...overrides
} = {}) {
  const clock = manualClock(at, zone, offset);
  return {
    log: localLog(() => {}),
    clock,
    storage: memoryStorage(rows),
    refusals: memoryStorage(),
    haptics: {light: jest.fn(), strong: jest.fn(), change: jest.fn()},
    sharing: memorySharing(),
    browse: jest.fn(async () => {}),
    files: memoryFiles(),
    locator: {locate: jest.fn(async () => ({status: 'denied'}))},
    billing: localBilling(clock, memoryStorage()),
    reminders: localReminders(),
    analytics: localAnalytics(),
    ...overrides,
  };
}
