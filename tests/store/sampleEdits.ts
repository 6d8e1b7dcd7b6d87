import {buyPlan} from '../../src/store/actions/billing';
import {
  choosePhrase,
  chooseTarget,
  countDhikr,
} from '../../src/store/actions/dhikr';
import {toggleKept} from '../../src/store/actions/items';
import {markPrayer} from '../../src/store/actions/marks';
import {writeNote} from '../../src/store/actions/notes';
import {markPathDay, startPath} from '../../src/store/actions/paths';
import {editQada} from '../../src/store/actions/qada';
import {readMissing} from '../../src/store/actions/records';
import {
  CURRENT_KINDS,
  KEYED_KINDS,
  keysFor,
} from '../../src/store/persistence/keys';
import {selectUnreadable} from '../../src/store/selectors/records';
import {wordsWritten} from '../../src/store/slices/paths';
import {preferencesChanged} from '../../src/store/slices/profile';
import {reminderChanged} from '../../src/store/slices/reminders';
import {TODAY} from './sample';
import {held, launch, saved} from './support';

export const LOG = `logs/${TODAY}`;
export const WORDS = 'words/inner-peace';

/** One key of each kind. */
export const KEYS = [
  ...CURRENT_KINDS,
  ...KEYED_KINDS.map(kind => (kind === 'words' ? WORDS : `${kind}/${TODAY}`)),
];

export const thank = text => writeNote(TODAY, text);
export const owe = typed => editQada({prayers: ['fajr'], typed});
export const readLogs = dates => readMissing(dates.map(date => `logs/${date}`));

export const unreadable = ({state}) =>
  selectUnreadable(state, [...keysFor(TODAY), WORDS]);
export const heldOfEachKind = ({state}) =>
  Object.fromEntries(KEYS.map(key => [key, held(state, key)]));
export const savedOfEachKind = ({phone}) =>
  Object.fromEntries(KEYS.map(key => [key, saved(phone, key)]));

/** Launches, and reads the one kind of record that waits for its page. */
export async function launchAll(phone) {
  const app = await launch(phone);
  await app.act(readMissing([WORDS]));
  return app;
}

/** With a new date after them, these change every kind of record. */
export const EDITS = [
  preferencesChanged({theme: 'light'}),
  markPathDay('inner-peace', 2, true),
  wordsWritten({pathId: 'inner-peace', day: 2, text: 'Rest'}),
  toggleKept({id: 'verse-2-263'}),
  owe(5),
  countDhikr(),
  choosePhrase({phrase: 'Yā Rahmān', phraseId: null}),
  chooseTarget(2),
  countDhikr(),
  countDhikr(),
  reminderChanged({id: 'evening', time: '22:15'}),
  buyPlan('6m'),
  thank('Snow'),
  markPrayer(TODAY, 'asr', true),
  startPath('kind-speech'),
];

export async function changeEverything(app) {
  for (const edit of EDITS) {
    await app.act(edit);
  }
  await app.moveTo('2027-01-16T08:00+01:00');
}
