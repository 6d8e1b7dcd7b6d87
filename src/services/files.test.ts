import {fakeFiles} from '../../tests/support/fakes/files';
import {SYSTEMS, withBrokenLibrary} from '../../tests/support/fakes/phone';

const [NAME, TEXT] = ['My copy.json', '{"note":"الحمد لله 🌙"}'];

let phone;
let files;

function start(system) {
  phone = fakeFiles(system);
  files = require('./files').deviceFiles;
}

describe.each(SYSTEMS)('on %s', system => {
  beforeEach(() => start(system));

  test('a file is saved under its name, and no copy stays behind', async () => {
    expect(await files.save(NAME, TEXT)).toBe('saved');
    expect([...phone.documents]).toEqual([[NAME, TEXT]]);
    expect(phone.cache.size).toBe(0);
  });

  test('a cancel saves and picks nothing', async () => {
    phone.choice = null;
    expect(await files.save(NAME, TEXT)).toBe('cancelled');
    expect(await files.pick()).toBeNull();
    expect([...phone.documents, ...phone.cache]).toEqual([]);
  });

  test('a full disk rejects, and leaves no part of the copy', async () => {
    phone.diskFull = true;
    await expect(files.save(NAME, TEXT)).rejects.toThrow();
    expect([...phone.documents, ...phone.cache]).toEqual([]);
  });

  test('a double tap saves once, whole', async () => {
    expect(
      await Promise.all([files.save(NAME, TEXT), files.save(NAME, TEXT)]),
    ).toEqual(['saved', 'cancelled']);
    expect([...phone.documents, ...phone.cache]).toEqual([[NAME, TEXT]]);
  });

  test('any file can be picked, and is neither copied nor read first', async () => {
    phone.documents.set((phone.choice = 'renamed.jpg'), TEXT);
    const file = await files.pick();
    expect(phone.filters).toEqual([
      expect.stringMatching(/^(\*\/\*|public\.item)$/),
    ]);
    expect(file.size).toBe(Buffer.byteLength(TEXT));
    expect(phone.reads + phone.cache.size).toBe(0);
    expect(await file.read()).toBe(TEXT);
  });
});

test('a write that Android reports as failed is not called saved', async () => {
  start('android');
  phone.unwritable = true;
  await expect(files.save(NAME, TEXT)).rejects.toThrow('No output stream');
  expect(phone.cache.size).toBe(0);
});

test('iOS holds access to the latest picked file only', async () => {
  start('ios');
  for (const name of ['first', 'second', 'second']) {
    phone.documents.set((phone.choice = name), name);
    expect(await (await files.pick()).read()).toBe(name);
  }
  expect(phone.granted.size).toBe(1);
});

test.each(['@react-native-documents/picker', 'react-native-file-access'])(
  '%s loads only on use, and its failure is not fatal',
  async library => {
    const fatal = await withBrokenLibrary(library, async () => {
      start('android');
      await expect(files.save(NAME, TEXT)).rejects.toThrow('No module');
    });
    expect([...fatal, ...phone.cache]).toEqual([]);
  },
);
