// After async-storage's NativeAsyncStorage.ts and RNStorage.kt.
import type {Device} from '../device/Device';

export function asyncStorage({native}: Device) {
  const databases: Record<string, Map<string, string>> = {};
  const database = (name: string) => (databases[name] ??= new Map());

  native.provide('RNAsyncStorage', () => ({
    promises: {
      getValues: (name, keys) =>
        keys.map(key => ({key, value: database(name).get(key) ?? null})),
      setValues(name, entries) {
        entries.forEach(({key, value}) => database(name).set(key, value));
        return entries;
      },
      removeValues: (name, keys) =>
        keys.forEach(key => database(name).delete(key)),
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
