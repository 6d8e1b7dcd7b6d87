import {datesFrom} from '../../src/model/dates';
import {choosePhrase, countDhikr} from '../../src/store/actions/dhikr';
import {writeNote} from '../../src/store/actions/notes';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {editQada} from '../../src/store/actions/qada';
import {setAside} from '../../src/store/actions/records';
import {bothLogs, bothTexts} from '../../src/store/copy/mergeNotes';
import {
  estimateSwitched,
  preferencesChanged,
} from '../../src/store/slices/profile';
import {reminderChanged} from '../../src/store/slices/reminders';
import format1 from '../fixtures/format-1.json';
import {CITIES} from '../support/records';
import {SAMPLE_COPY, copyOf, newPhone, restore} from './copying';
import {SAMPLE, samplePhone} from './sample';
import {LOG, owe, thank} from './sampleEdits';
import {launch, phoneWith, saved, times, withStillTimers} from './support';

withStillTimers();

const makeUp = editQada({prayers: ['fajr'], step: -1});
const fajrOwed = ({state}) => state.qada.counts[0].count;

/** The sample's phone, and a second that was restored from it. */
async function twoPhones() {
  const [old, next] = [await launch(samplePhone()), await newPhone()];
  await restore(next, await copyOf(old));
  return [old, next];
}

test('A used phone: its three days of notes and the copy’s days are all there', async () => {
  const app = await launch(phoneWith({at: '2027-01-16T09:00+01:00'}));
  const dates = datesFrom('2027-01-16', 3);
  for (const date of dates) {
    await app.moveTo(`${date}T20:00+01:00`);
    await app.act(writeNote(date, `Written on ${date}`));
  }
  await restore(app, SAMPLE_COPY);
  for (const date of dates) {
    expect(saved(app.phone, `logs/${date}`).gratitude).toBe(
      `Written on ${date}`,
    );
  }
  for (const key of ['logs/2026-11-02', LOG, 'marks/2027-01-09']) {
    expect(saved(app.phone, key)).toEqual(SAMPLE[key]);
  }
});

describe('notes', () => {
  it.each([
    [null, 'Snow', 'Snow'],
    ['Snow', ' ', 'Snow'],
    ['Snow, and tea', 'Snow', 'Snow, and tea'],
    ['Snow', 'Snow, and tea', 'Snow, and tea'],
    ['Snow', 'Tea', 'Snow\n\nTea'],
    ['impatient', 'patient', 'impatient\n\npatient'],
    ['No', 'Not yet', 'No\n\nNot yet'],
    ['Snow\n\nTea', 'Tea\n\nSnow', 'Snow\n\nTea'],
  ])('%j and the copy’s %j give %j', (mine, theirs, both) => {
    expect(bothTexts(mine, theirs)).toBe(both);
  });

  it('keep each answer with its question, and stop growing as copies go to and fro', () => {
    let a = {...SAMPLE[LOG], eveningQuestion: 'Who?', eveningAnswer: 'Ali'};
    let b = {...a, eveningQuestion: 'Where?', eveningAnswer: 'Home'};
    a = bothLogs(a, b);
    expect(a).toMatchObject({
      eveningQuestion: 'Who?',
      eveningAnswer: 'Ali\n\nWhere?\nHome',
    });
    b = bothLogs(b, a);
    a = bothLogs(a, b);
    expect([bothLogs(a, b), bothLogs(b, a)]).toEqual([a, b]);
  });

  it('that are over their limit together are not cut by the next keystroke', async () => {
    const [old, next] = await twoPhones();
    await old.act(thank('a'.repeat(500)));
    await next.act(thank('b'.repeat(500)));
    await restore(next, await copyOf(old));
    const both = `${'b'.repeat(500)}\n\n${'a'.repeat(500)}`;
    const app = await launch(next.phone);
    await app.act(thank(`${both}c`));
    expect(saved(app.phone, LOG).gratitude).toBe(both);
    await app.act(thank(both.slice(1)));
    expect(saved(app.phone, LOG).gratitude).toBe(both.slice(1));
  });
});

describe('qada', () => {
  it('that was made up does not come back with an older copy, though its clock was years ahead', async () => {
    const app = await launch(samplePhone());
    await app.moveTo('2031-01-15T09:00Z');
    await app.act(makeUp);
    const copy = await copyOf(app);
    await app.moveTo('2027-01-15T10:00Z');
    await app.act(makeUp);
    await restore(app, copy);
    expect(fajrOwed(app)).toBe(2189);
  });

  it('follows a later copy of the old phone', async () => {
    const [old, next] = await twoPhones();
    await old.moveTo('2027-01-15T10:00Z');
    await old.act(owe(100));
    await restore(next, await copyOf(old));
    expect(fajrOwed(next)).toBe(100);
  });

  it.each([
    ['a new phone', () => phoneWith()],
    ['a record that was begun afresh', () => samplePhone({qada: '{'})],
  ])('is not lost to a stray tap on %s', async (_, phone) => {
    const app = await launch(phone());
    await app.moveTo('2027-01-15T10:00Z');
    await app.act(setAside(['qada']), owe(1));
    await restore(app, SAMPLE_COPY);
    expect(app.state.qada.counts).toEqual(SAMPLE.qada.counts);
  });

  it('made up is not counted again as two phones’ copies take turns', async () => {
    const app = await launch();
    await app.act(owe(9), makeUp, makeUp);
    const own = await copyOf(app);
    for (const copy of [SAMPLE_COPY, own, SAMPLE_COPY]) {
      await restore(app, copy);
    }
    expect(app.state.qada.madeUp).toBe(2);
  });
});

describe('a long count', () => {
  const another = choosePhrase({phrase: 'Yā Rahmān', phraseId: null});
  const open = ({state}) =>
    [state.dhikr, ...state.paused]
      .filter(({id}) => id === 'running')
      .map(({count}) => count);

  it.each([
    ['carried on', times(3, countDhikr()), 60],
    ['carried on and paused', [...times(3, countDhikr()), another], 60],
    ['finished', [...times(43, countDhikr()), another], 100],
  ])(
    'that the copy has %s is at its furthest, once',
    async (_, actions, count) => {
      const [old, next] = await twoPhones();
      await old.act(...actions);
      await restore(next, await copyOf(old));
      expect(open(next)).toEqual([count]);
    },
  );

  it('that the phone has finished does not come back unfinished', async () => {
    const app = await launch(samplePhone());
    await app.act(...times(43, countDhikr()), another);
    await restore(app, SAMPLE_COPY);
    expect(open(app)).toEqual([]);
  });

  it('waits as paused where the phone is counting something else', async () => {
    const app = await launch();
    await app.act(countDhikr());
    await restore(app, SAMPLE_COPY);
    expect([app.state.dhikr.count, ...open(app)]).toEqual([1, 57]);
  });

  it('that format 1 filed unfinished is paused once, however often it is restored', async () => {
    const app = await newPhone();
    const copy = JSON.stringify({...JSON.parse(SAMPLE_COPY), records: format1});
    await restore(app, copy);
    await restore(app, copy);
    expect(app.state.paused.map(({id}) => id)).toEqual(['left']);
  });
});

describe('settings', () => {
  it('come to a new phone, which keeps its city and takes up the path where the copy left it', async () => {
    const app = await newPhone();
    await app.act(
      finishOnboarding({
        city: CITIES.manchester,
        method: 'mwl',
        pathId: 'inner-peace',
      }),
      estimateSwitched(true),
    );
    await restore(app, SAMPLE_COPY);
    expect(app.state.profile).toMatchObject({
      textScale: 3,
      asr: 'hanafi',
      cityId: CITIES.manchester.id,
      methods: {DE: 'diyanetEurope', GB: 'mwl'},
      estimatedIn: [CITIES.berlin.id, CITIES.manchester.id],
      pathStartDate: '2027-01-13',
    });
    expect(app.state.paths['inner-peace']).toMatchObject({
      startDate: '2027-01-13',
      completedDays: [1, 3],
    });
  });

  it('stay as they are when a phone restores its own older copy', async () => {
    const app = await launch(samplePhone());
    await app.act(
      preferencesChanged({textScale: 1}),
      reminderChanged({id: 'morning', enabled: false}),
    );
    await restore(app, SAMPLE_COPY);
    expect(app.state.profile.textScale).toBe(1);
    expect(app.state.reminders[0].enabled).toBe(false);
  });
});
