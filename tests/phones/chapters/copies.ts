import assert from 'node:assert/strict';
import COPY_1 from '../../fixtures/copy-1.json';
import type {Chapter} from '../chapter';
import {SECOND} from '../device/Clock';
import {begin, openSettings, openTab} from '../shortcuts';

const NAME = 'daily-devotion-2027-01-15.json';
const ANY_FILE = {android: '*/*', ios: 'public.item'};
/** More than an old Android reads in one call. */
const DAYS = 1100;

function storeOldNotes({storage}) {
  const log = storage.read('logs/2027-01-15');
  for (let day = 1; day <= DAYS; day++) {
    const date = new Date(Date.UTC(2023, 0, day)).toISOString().slice(0, 10);
    const data = {...log, date, gratitude: `Old note ${day}`};
    storage.rows.set(`logs/${date}`, JSON.stringify({format: 2, data}));
  }
}

const oldNotes = ({storage}) =>
  [...storage.rows.values()].filter(row => row.includes('Old note')).length;

const leftInCache = ({files}) =>
  [...files.all.keys(), ...files.folders].filter(path =>
    path.startsWith('/app/cache'),
  );

/** The store is asked again at each return from the picker, so its answer is left out. */
const recordsOf = ({storage}) =>
  [...storage.rows].filter(([key]) => key !== 'entitlement');

function confirm(phone) {
  phone.press('dialog-confirm');
  phone.shows(['toast', /Your copy is restored/]);
}

function expectRefusal(phone, text: string, reason: RegExp) {
  const before = recordsOf(phone);
  phone.documents.files.set('other.json', text);
  phone.documents.choice = 'other.json';
  phone.press('settings-restore-copy');
  phone.shows(['copy-fault', reason]);
  assert.deepEqual(recordsOf(phone), before);
}

export default {
  'a cancelled save says nothing, and leaves no file behind'(phone) {
    begin(phone);
    storeOldNotes(phone);
    phone.press('tab-prayer', 'qada-asr-plus', 'open-settings');
    phone.documents.cancels = true;
    phone.press('settings-save-copy');
    assert.deepEqual(phone.prompts, ['documents']);
    phone.shows(['copy-last', /No copy saved yet/]);
    phone.showsNo(/could not be saved/);
    assert.deepEqual(leftInCache(phone), []);
  },
  'the picker has no filter, and can be cancelled too'(phone) {
    phone.press('settings-restore-copy');
    const [[{type, mode}]] = phone.native.callsTo('RNDocumentPicker.pick');
    assert.deepEqual([type, mode], [[ANY_FILE[phone.system]], 'open']);
    phone.showsNo('copy-fault');
    phone.documents.cancels = false;
  },
  'a save that fails is said, and leaves no file behind'(phone) {
    phone.native.fail('RNDocumentPicker.writeDocuments', {times: 1});
    phone.press('settings-save-copy');
    phone.shows(/could not be saved/);
    phone.expectWarning(/copy.save/);
    assert.deepEqual(leftInCache(phone), []);
  },
  'a saved copy has every day and no entitlement'(phone) {
    phone.press('settings-save-copy');
    phone.shows(['copy-last', /15 January 2027/]);
    const copy = phone.documents.files.get(NAME)!;
    assert.equal(copy.match(/Old note/g)!.length, DAYS);
    assert.equal(JSON.parse(copy).records.entitlement, undefined);
    assert.deepEqual(leftInCache(phone), []);
  },
  'a bad file is refused with its reason, and changes nothing'(phone) {
    expectRefusal(phone, '', /is empty/);
    expectRefusal(phone, '{"shopping": ["dates"]}', /not a copy/);
    expectRefusal(
      phone,
      phone.documents.files.get(NAME)!.slice(0, 5000),
      /cut short/,
    );
  },
  'a huge one is refused unread'(phone) {
    const reads = phone.native.callsTo('FileAccess.readFile');
    phone.documents.size = 2 ** 32;
    expectRefusal(phone, 'A film', /over 128 MB/);
    assert.deepEqual(phone.native.callsTo('FileAccess.readFile'), reads);
    phone.documents.size = undefined;
  },
  'a renamed copy restores in place of onboarding'(phone) {
    phone.press('settings-delete', 'dialog-confirm');
    assert.equal(oldNotes(phone), 0);
    phone.documents.choice = 'Yedeğim (1).bin';
    phone.documents.files.set(
      phone.documents.choice,
      phone.documents.files.get(NAME)!,
    );
    phone.press('onboarding-restore-copy');
    phone.shows(['copy-holds', /Notes\n1,100/]);
    confirm(phone);
    assert.equal(oldNotes(phone), DAYS);
    phone.press('tab-prayer');
    assert.equal(phone.text('qada-asr-count'), '1');
  },
  'the first release’s copy joins it, and its reminders ask for permission'(
    phone,
  ) {
    phone.documents.choice = 'first.json';
    phone.documents.files.set('first.json', JSON.stringify(COPY_1));
    phone.wait(10 * SECOND);
    openSettings(phone);
    phone.press('settings-restore-copy');
    confirm(phone);
    assert.equal(phone.prompts.at(-1), 'notifications');
    assert.match(phone.notifications.waiting[0].notification.body, /verse/);
    assert.equal(oldNotes(phone), DAYS);
    openTab(phone, 'prayer');
    phone.shows(
      /Berlin/,
      ['qada-fajr-count', /^2,191$/],
      ['qada-asr-count', /^1$/],
    );
  },
} satisfies Chapter;
