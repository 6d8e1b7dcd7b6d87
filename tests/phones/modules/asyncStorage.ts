// After async-storage's NativeAsyncStorage.ts and RNStorage.kt.
import type {Device} from '../device/Device';
import {Refusal} from '../device/Native';

/** Each key is a variable of one query, and before Android 12 SQLite takes no more. */
const MOST_KEYS = 999;

export function asyncStorage({native, system}: Device) {
  const databases: Record<string, Map<string, string>> = {};
  const database = (name: string) => (databases[name] ??= new Map());

  function bound(keys: string[]): string[] {
    if (system === 'android' && keys.length > MOST_KEYS) {
      throw new Refusal('too many SQL variables', 'AsyncStorageError');
    }
    return keys;
  }

  native.provide('RNAsyncStorage', () => ({
    promises: {
      getValues: (name, keys) =>
        bound(keys).map(key => ({key, value: database(name).get(key) ?? null})),
      setValues(name, entries) {
        entries.forEach(({key, value}) => database(name).set(key, value));
        return entries;
      },
      removeValues: (name, keys) =>
        bound(keys).forEach(key => database(name).delete(key)),
      getKeys: name => [...database(name).keys()],
      clearStorage: name => database(name).clear(),
    },
  }));

  const rows = database('records');
  return {
    /** The app's own database. */
    rows,
    /** A record, out of its envelope. */
    read: (key: string) => JSON.parse(rows.get(key) ?? '{}').data,
  };
}
