import {datesFrom} from '../../src/model/dates';
import {pickCopy, restoreCopy} from '../../src/store/actions/copies';
import {LARGEST_COPY_MB, summarise} from '../../src/store/copy/file';
import {CURRENT_KINDS, KEYED_KINDS} from '../../src/store/persistence/keys';
import {selectStage} from '../../src/store/selectors/records';
import {stored} from '../support/records';
import {
  SAMPLE_COPY,
  copyOf,
  newPhone,
  pick,
  recordsOn,
  restore,
  unwatched,
} from './copying';
import {SAMPLE, samplePhone} from './sample';
import {LOG} from './sampleEdits';
import {ended, interceptAll, never} from './stalling';
import {disk, launch, pass, withStillTimers} from './support';

withStillTimers();

const FILE = JSON.parse(SAMPLE_COPY);
const withRecords = records =>
  JSON.stringify({...FILE, records: {...FILE.records, ...records}});

async function restored(text) {
  const app = await newPhone();
  expect(await restore(app, text)).toBe(true);
  return app;
}

describe('the saved sample of a copy', () => {
  it('holds every kind of record but the entitlement, and a damaged one', () => {
    const kinds = Object.keys(FILE.records).map(key => key.split('/')[0]);
    expect(new Set([...kinds, 'entitlement'])).toEqual(
      new Set([...CURRENT_KINDS, ...KEYED_KINDS, 'damaged']),
    );
  });

  it('says what it holds, and changes nothing until it is confirmed', async () => {
    const app = await newPhone();
    expect(summarise(await pick(app, SAMPLE_COPY))).toEqual({
      notes: 4,
      marks: 2,
      rounds: 3,
      qada: 104_396,
    });
    expect(recordsOn(app.phone)).toEqual({});
  });

  it('restores whole in place of onboarding', async () => {
    const app = await restored(SAMPLE_COPY);
    expect(selectStage(app.state)).toBe('ready');
    expect(recordsOn(app.phone)).toEqual({
      ...recordsOn(samplePhone()),
      profile: {...SAMPLE.profile, copySavedAt: FILE.savedAt},
      'sessions/2026-11-02': [expect.objectContaining({count: 38})],
      'damaged/1795000000000/logs/2026-11-18':
        '{"format":1,"data":{"date":"2026-11-18","ver',
    });
  });

  it('asks a new phone to allow its reminders, and sets them', async () => {
    const app = await newPhone();
    const {reminders} = app.phone;
    reminders.permission = {allowed: false, exact: true};
    reminders.requestAccess = async () =>
      (reminders.permission = {allowed: true, exact: true});
    await restore(app, SAMPLE_COPY);
    expect(reminders.scheduled.size).toBeGreaterThan(0);
  });
});

test('a copy is named by its date, and neither holds nor grants an entitlement', async () => {
  const app = await launch(samplePhone());
  expect(await copyOf(app)).not.toMatch(/entitlement|premium/);
  expect(app.phone.files.saved[0].name).toBe('daily-devotion-2027-01-15.json');
  const {state} = await restored(
    withRecords({entitlement: {format: 2, data: SAMPLE.entitlement}}),
  );
  expect(state.entitlement).toEqual((await newPhone()).state.entitlement);
});

test.each([
  ['a byte-order mark', `\uFEFF${SAMPLE_COPY}`],
  ['Windows line ends', SAMPLE_COPY.replaceAll('\n', '\r\n')],
  ['an editor’s indents', JSON.stringify(FILE, null, '\t')],
  [
    'its records in another order',
    JSON.stringify({
      ...FILE,
      records: Object.fromEntries(Object.entries(FILE.records).reverse()),
    }),
  ],
])('A travelled file: a copy with %s restores whole', async (_, text) => {
  expect(recordsOn((await restored(text)).phone)).toEqual(
    recordsOn((await restored(SAMPLE_COPY)).phone),
  );
});

test.each([
  ['an empty file', '', 'empty'],
  ['a blank file', '\uFEFF\r\n', 'empty'],
  ['a photo', '\uFFFD\uFFFD\0\x10JFIF\0', 'notACopy'],
  ['another app’s file', '{"app":"other","version":1}', 'notACopy'],
  ['bare JSON', 'null', 'notACopy'],
  ['a copy cut short', SAMPLE_COPY.slice(0, -3), 'cutShort'],
  ['a copy cut in its first line', SAMPLE_COPY.slice(0, 40), 'cutShort'],
  [
    'a newer kind of copy',
    JSON.stringify({app: FILE.app, version: 2}),
    'newer',
  ],
  ['a newer record', withRecords({qada: {format: 99, data: 1}}), 'newer'],
  [
    'a newer kind of record',
    withRecords({fasts: {format: 99, data: []}}),
    'newer',
  ],
  ['a damaged record', withRecords({qada: {format: 2, data: 1}}), 'damaged'],
  ['a stray key', withRecords({'staged/qada': FILE.records.qada}), 'damaged'],
  [
    'a key with no date',
    withRecords({'marks/x': {format: 2, data: []}}),
    'damaged',
  ],
  ['a copy with no settings', withRecords({profile: undefined}), 'damaged'],
])('A bad file: %s is refused by its cause', async (_, text, cause) => {
  const app = await launch(samplePhone());
  const before = disk(app.phone);
  expect(await pick(app, text)).toBe(cause);
  expect(disk(app.phone)).toEqual(before);
});

test('a file past the limit is refused unread, and one that never arrives is given up on', async () => {
  const app = await newPhone();
  const file = {size: LARGEST_COPY_MB * 2 ** 20 + 1, read: jest.fn(never)};
  app.phone.files.pick = async () => file;
  expect(await app.act(pickCopy(unwatched))).toBe('tooLarge');
  expect(file.read).not.toHaveBeenCalled();
  file.size--;
  const picking = app.act(pickCopy(unwatched));
  await pass(60_000);
  expect(await picking).toBe('unreadable');
});

test('a year of records goes in calls that an old Android allows, with progress that only rises', async () => {
  const year = datesFrom('2025-01-01', 365).flatMap(date => [
    [`logs/${date}`, {...SAMPLE[LOG], date}],
    [`marks/${date}`, []],
    [`sessions/${date}`, []],
  ]);
  const from = await launch(samplePhone(stored(Object.fromEntries(year))));
  const to = await newPhone();
  for (const {phone} of [from, to]) {
    interceptAll(phone, (real, _, given = []) =>
      Object.keys(given).length > 999
        ? Promise.reject(new Error('Too many'))
        : real(),
    );
  }
  const copy = await ended(pick(to, await ended(copyOf(from))));
  const shares = [];
  await ended(to.act(restoreCopy(copy, share => shares.push(share))));
  expect(recordsOn(to.phone)).toEqual(recordsOn(from.phone));
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBe(1);
});
