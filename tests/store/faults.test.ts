import {addDays, datesFrom} from '../../src/model/dates';
import {createAppStore} from '../../src/store';
import {buyPlan} from '../../src/store/actions/billing';
import {loadToday} from '../../src/store/actions/day';
import {chooseDhikr, countDhikr} from '../../src/store/actions/dhikr';
import {markPrayer} from '../../src/store/actions/marks';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {markPathDay, startPath} from '../../src/store/actions/paths';
import {loadLogs} from '../../src/store/actions/history';
import {eraseEverything, setAside} from '../../src/store/actions/records';
import {
  CURRENT_KINDS,
  KEYED_KINDS,
  keysFor,
} from '../../src/store/persistence/keys';
import {
  selectPremium,
  selectStage,
  selectUnreadable,
} from '../../src/store/selectors/records';
import {gratitudeWritten} from '../../src/store/slices/logs';
import {preferencesChanged} from '../../src/store/slices/profile';
import {qadaSet} from '../../src/store/slices/qada';
import {reminderChanged} from '../../src/store/slices/reminders';
import {stored} from '../support/records';
import {SAMPLE, SAMPLE_ROWS, TODAY, samplePhone} from './sample';
import {
  breakCall,
  breakReading,
  disk,
  held,
  holdAnswers,
  intercept,
  launch,
  pass,
  phoneWith,
  saved,
  settle,
  slowDown,
  times,
  withStillTimers,
} from './support';

withStillTimers();

const LOG = `logs/${TODAY}`;
const KEYS = [...CURRENT_KINDS, ...KEYED_KINDS.map(kind => `${kind}/${TODAY}`)];
const thank = text => gratitudeWritten({date: TODAY, text});
const owe = count => qadaSet({prayer: 'fajr', count});
const unreadable = ({state}) => selectUnreadable(state, keysFor(TODAY));
const recordsOf = ({state}) =>
  Object.fromEntries(KEYS.map(key => [key, held(state, key)]));
const savedRecords = phone =>
  Object.fromEntries(KEYS.map(key => [key, saved(phone, key)]));

/** With a new date after them, these change every kind of record. */
const EDITS = [
  preferencesChanged({theme: 'light'}),
  markPathDay('inner-peace', 2, true),
  owe(5),
  countDhikr(),
  chooseDhikr({phrase: 'Yā Rahmān', phraseId: null, target: 2}),
  countDhikr(),
  countDhikr(),
  reminderChanged({id: 'evening', time: '22:15'}),
  buyPlan('6m'),
  thank('Snow'),
  markPrayer(TODAY, 'asr', true),
  startPath('kind-speech'),
];

async function changeEverything(app) {
  for (const edit of EDITS) {
    await app.act(edit);
  }
  await app.moveTo('2027-01-16T08:00+01:00');
}

test('the edits that these tests use reach every kind of record', async () => {
  const app = await launch(samplePhone());
  await changeEverything(app);
  expect(KEYS.filter(key => disk(app.phone)[key] === SAMPLE_ROWS[key])).toEqual(
    [],
  );
});

describe.each(KEYS)('the record %s', key => {
  const stage = key === 'profile' ? 'unreadable' : 'ready';
  const cutShort = SAMPLE_ROWS[key].slice(0, -9);

  it.each([
    ['cut short', cutShort, 'damaged'],
    ['of the wrong shape', '{"format":1,"data":[{"id":7}]}', 'damaged'],
    ['null', '{"format":1,"data":null}', 'damaged'],
    [
      'from a newer version',
      JSON.stringify({format: 99, data: SAMPLE[key]}),
      'newer',
    ],
  ])(
    'is reported and never written over when it is %s',
    async (_, row, status) => {
      const app = await launch(samplePhone({[key]: row}));
      expect(unreadable(app)).toEqual([key]);
      expect(app.state.storage.keys[key]).toBe(status);
      expect(selectStage(app.state)).toBe(stage);
      await changeEverything(app);
      expect(disk(app.phone)[key]).toBe(row);
    },
  );

  it('is reported and never written over when its read fails, and a retry opens it', async () => {
    const phone = samplePhone();
    const mend = breakReading(phone, key);
    const app = await launch(phone);
    expect(unreadable(app)).toEqual([key]);
    expect(app.state.storage.keys[key]).toBe('failed');
    expect(selectStage(app.state)).toBe(stage);
    await changeEverything(app);
    expect(disk(phone)[key]).toBe(SAMPLE_ROWS[key]);

    phone.clock.set('2027-01-15T10:00+01:00');
    const again = await launch(phone);
    mend();
    await again.act(loadToday([key]));
    expect(unreadable(again)).toEqual([]);
    // Reminders gain new notification ids, and the log's flags follow the edits.
    const settled = value =>
      JSON.stringify(value, (name, part) =>
        ['osNotificationId', 'pathTaskDone'].includes(name) ? undefined : part,
      );
    expect(settled(held(again.state, key))).toBe(settled(SAMPLE[key]));
  });

  it('can be set aside once damaged, which keeps a copy and lets it be saved again', async () => {
    const app = await launch(samplePhone({[key]: cutShort}));
    await app.act(setAside([key]), loadToday());
    expect(unreadable(app)).toEqual([]);
    await changeEverything(app);
    await app.act(finishOnboarding({}));
    expect(
      disk(app.phone)[`damaged/${Date.parse('2027-01-15T09:30+01:00')}/${key}`],
    ).toBe(cutShort);
    expect(saved(app.phone, key)).toBeDefined();
    expect(saved(app.phone, key)).toEqual(held(app.state, key));
  });
});

describe('reading', () => {
  it('shows neither onboarding nor Today while storage is slow, and writes nothing', async () => {
    const phone = samplePhone();
    const release = holdAnswers(phone.storage, 'getMany');
    const store = createAppStore(phone);
    store.dispatch(loadToday());
    await pass(60_000);
    expect(selectStage(store.getState())).toBe('loading');
    expect(disk(phone)).toEqual(SAMPLE_ROWS);
    await release();
    expect(selectStage(store.getState())).toBe('ready');
  });

  it('writes nothing when nothing can be read, and opens on the next return to the app', async () => {
    const phone = samplePhone();
    const mend = breakCall(phone.storage, 'getMany');
    const app = await launch(phone);
    await app.act(...EDITS, finishOnboarding({}));
    expect(selectStage(app.state)).toBe('unreadable');
    expect(disk(phone)).toEqual(SAMPLE_ROWS);
    mend();
    await app.comeBack();
    expect(selectStage(app.state)).toBe('ready');
    expect(app.state.qada).toEqual(SAMPLE.qada);
  });

  it('never lets a slow read of past days undo what is typed meanwhile', async () => {
    const app = await launch(samplePhone());
    const release = holdAnswers(app.phone.storage, 'getMany');
    app.dispatch(loadLogs([TODAY, '2027-01-14']));
    await settle();
    await app.act(thank('Snow'));
    await release();
    expect(app.state.logs[TODAY].gratitude).toBe('Snow');
    expect(app.state.logs['2027-01-14']).toEqual(SAMPLE['logs/2027-01-14']);
  });

  it('opens the other past days when one is damaged', async () => {
    const app = await launch(samplePhone({'logs/2027-01-14': '{'}));
    await app.act(loadLogs(['2027-01-14', '2026-11-02']));
    expect(app.state.storage.keys['logs/2027-01-14']).toBe('damaged');
    expect(app.state.logs['2026-11-02'].gratitude).toBe('The first evening.');
  });

  it('never copies a log that names the wrong date over that date', async () => {
    const stray = {...SAMPLE['logs/2027-01-14'], date: TODAY};
    const app = await launch(samplePhone(stored({'logs/2027-01-16': stray})));
    await app.moveTo('2027-01-16T08:00+01:00');
    expect(saved(app.phone, LOG)).toEqual(SAMPLE[LOG]);
  });

  it.each(['reminders', 'qada'])(
    'calls a list of %s with entries missing damaged',
    async key => {
      const app = await launch(
        samplePhone(stored({[key]: SAMPLE[key].slice(1)})),
      );
      expect(unreadable(app)).toEqual([key]);
    },
  );

  it('keeps a purchase made while the stored entitlement could not be read', async () => {
    const phone = phoneWith({
      records: {entitlement: {...SAMPLE.entitlement, premium: false}},
    });
    const mend = breakReading(phone, 'entitlement');
    const app = await launch(phone);
    await app.act(buyPlan('6m'));
    mend();
    await app.act(loadToday());
    expect(selectPremium(app.state)).toBe(true);
    expect(saved(phone, 'entitlement').plan).toBe('6m');
  });

  it('does not use up a supplication on a day whose log cannot be saved', async () => {
    const app = await launch(samplePhone({[LOG]: '{'}));
    expect(app.state.logs[TODAY].verseId).toBeTruthy();
    expect(saved(app.phone, 'rotation')).toEqual(SAMPLE.rotation);
  });

  it('opens on a phone whose zone the engine does not know', async () => {
    const app = await launch(
      phoneWith({at: '2027-01-15T11:00Z', zone: 'Etc/Unknown'}),
    );
    expect(selectStage(app.state)).toBe('ready');
    await app.moveTo('2027-01-15T11:01Z', 'Asia/Tokyo');
    expect(app.state.clock).toMatchObject({today: TODAY, minutes: 20 * 60 + 1});
  });

  test('Grown data: one failed read among five years of notes loses nothing', async () => {
    const dates = datesFrom(addDays(TODAY, -1826), 1826);
    const full = date => ({
      ...SAMPLE[LOG],
      date,
      eveningAnswer: 'ش'.repeat(1000),
      gratitude: 'ğ'.repeat(500),
    });
    const history = stored(
      Object.fromEntries(dates.map(date => [`logs/${date}`, full(date)])),
    );
    const phone = samplePhone(history);
    const before = disk(phone);
    const mend = breakReading(phone, 'profile');
    expect(selectStage((await launch(phone)).state)).toBe('unreadable');
    expect(disk(phone)).toEqual(before);

    mend();
    const app = await launch(phone);
    await app.act(loadLogs(dates));
    expect(selectStage(app.state)).toBe('ready');
    expect(dates.map(date => app.state.logs[date])).toEqual(dates.map(full));
  });
});

describe('setting aside', () => {
  it('leaves alone a record that is sound, newer, or only failed to be read', async () => {
    const phone = samplePhone({paths: '{"format":99,"data":{}}'});
    const mend = breakReading(phone, 'dhikr');
    const app = await launch(phone);
    mend();
    const before = disk(phone);
    await app.act(setAside(['qada', 'paths', 'dhikr']));
    expect(disk(phone)).toEqual(before);
  });

  it.each(['getMany', 'setMany', 'removeMany'])(
    'rejects and keeps the record where %s fails',
    async call => {
      const app = await launch(samplePhone({qada: '{'}));
      breakCall(app.phone.storage, call);
      await expect(app.act(setAside(['qada']))).rejects.toThrow('Broken');
      expect(disk(app.phone).qada).toBe('{');
      expect(unreadable(app)).toEqual(['qada']);
    },
  );
});

describe('writing', () => {
  it('says that changes are unsaved while writes fail, and saves every one once they work', async () => {
    const app = await launch(samplePhone());
    const before = disk(app.phone);
    const mend = breakCall(app.phone.storage, 'setMany');
    await changeEverything(app);
    await pass(10_000);
    expect(app.state.storage.unsaved).toBe(true);
    expect(app.state.logs[TODAY].gratitude).toBe('Snow');
    expect(disk(app.phone)).toEqual(before);

    mend();
    await pass(3000);
    expect(app.state.storage.unsaved).toBe(false);
    expect(savedRecords(app.phone)).toEqual(recordsOf(app));
  });

  it('keeps what was saved when storage fills up, and the rest once there is room', async () => {
    const app = await launch(samplePhone());
    const sizeOf = rows => JSON.stringify(rows).length;
    let room = sizeOf(disk(app.phone)) + 20;
    breakCall(
      app.phone.storage,
      'setMany',
      entries => sizeOf({...disk(app.phone), ...entries}) > room,
    );
    await app.act(thank('Snow'));
    await app.act(thank('Snow'.repeat(100)));
    expect(app.state.storage.unsaved).toBe(true);
    expect(saved(app.phone, LOG).gratitude).toBe('Snow');

    room = Infinity;
    await app.comeBack();
    expect(app.state.storage.unsaved).toBe(false);
    expect(saved(app.phone, LOG).gratitude).toHaveLength(400);
  });

  it('ends with the latest value of every record when each write is quicker than the last', async () => {
    const app = await launch(samplePhone());
    let delay = 900;
    intercept(app.phone.storage, 'setMany', async real => {
      await new Promise(resolve => setTimeout(resolve, (delay /= 2)));
      return real();
    });
    await changeEverything(app);
    await pass(5000);
    expect(savedRecords(app.phone)).toEqual(recordsOf(app));
  });

  it('says that changes are unsaved while a write hangs, but not while it is merely slow', async () => {
    const app = await launch(samplePhone());
    slowDown(app.phone.storage, 'setMany', 60_000);
    await app.act(thank('Snow'));
    await pass(5000);
    expect(app.state.storage.unsaved).toBe(false);
    await pass(5000);
    expect(app.state.storage.unsaved).toBe(true);
    await pass(60_000);
    expect(app.state.storage.unsaved).toBe(false);
    expect(saved(app.phone, LOG).gratitude).toBe('Snow');
  });

  it('collapses a burst to its first and its latest value', async () => {
    const app = await launch(samplePhone());
    const write = jest.spyOn(app.phone.storage, 'setMany');
    times(20, countDhikr()).forEach(app.dispatch);
    await settle();
    expect(
      write.mock.calls.map(([{dhikr}]) => JSON.parse(dhikr).data.count),
    ).toEqual([58, 77]);
  });

  it('leaves records that agree, and loses none, when cut off after any write', async () => {
    const app = await launch(samplePhone());
    const cuts = [];
    intercept(app.phone.storage, 'setMany', async real => {
      await real();
      cuts.push(disk(app.phone));
    });
    await changeEverything(app);
    expect(cuts.length).toBeGreaterThan(EDITS.length);

    let counted = 0;
    for (const rows of cuts) {
      const next = await launch(samplePhone(rows));
      const {profile, paths, dhikr, sessions, logs, rotation} = next.state;
      const all = [...sessions[TODAY], dhikr];
      const total = all.reduce((sum, {count}) => sum + count, 0);
      expect(selectStage(next.state)).toBe('ready');
      expect(unreadable(next)).toEqual([]);
      expect(Object.keys(rows)).toEqual(
        expect.arrayContaining(Object.keys(SAMPLE)),
      );
      expect(paths[profile.activePathId].startDate).toBe(profile.pathStartDate);
      expect(logs[TODAY].eveningAnswer).toBe(SAMPLE[LOG].eveningAnswer);
      expect(rotation.at(-1)).toBe(
        (saved(next.phone, 'logs/2027-01-16') ?? logs[TODAY]).duaId,
      );
      expect(new Set(all.map(({id}) => id)).size).toBe(all.length);
      expect(total).toBeGreaterThanOrEqual(counted);
      counted = total;
    }
    expect(counted).toBe(12 + 33 + 58 + 2);
  });

  it.each([
    [
      'a prayer moved by 31 minutes',
      preferencesChanged({
        adjustments: {...SAMPLE.profile.adjustments, asr: 31},
      }),
    ],
    ['a Hijri shift of 3', preferencesChanged({hijriShift: 3})],
    ['a preference left undefined', preferencesChanged({theme: undefined})],
    ['a blank reminder time', reminderChanged({id: 'morning', time: ''})],
    ['an offset of 31', reminderChanged({id: 'fajr', offsetMin: 31})],
    ['a target of 0', chooseDhikr({target: 0})],
    ['a target of 10,000', chooseDhikr({target: 10_000})],
    ['day 0 of a path', markPathDay('inner-peace', 0, true)],
    ['a qada count that is no number', owe(NaN)],
  ])(
    'never saves %s, which the next launch could not read',
    async (_, action) => {
      const app = await launch(samplePhone());
      await app.act(action);
      expect(unreadable(await launch(app.phone))).toEqual([]);
    },
  );
});

describe('Delete all', () => {
  it('empties storage, damaged copies included, cancels every reminder and returns to onboarding', async () => {
    const app = await launch(samplePhone({qada: '{', 'damaged/1/paths': '{'}));
    expect(app.phone.reminders.scheduled.size).toBeGreaterThan(0);
    await app.act(eraseEverything());
    expect(disk(app.phone)).toEqual({});
    expect(app.phone.reminders.scheduled.size).toBe(0);
    expect(selectStage(app.state)).toBe('onboarding');

    await app.act(finishOnboarding({}), owe(1));
    const {state} = await launch(app.phone);
    expect(state.qada.map(({count}) => count)).toEqual([1, 0, 0, 0, 0, 0]);
    expect(state.dhikr.count).toBe(0);
    expect(state.logs[TODAY].gratitude).toBeNull();
  });

  it('lets no write land afterwards, whether in flight, waiting or made meanwhile', async () => {
    const app = await launch(samplePhone());
    slowDown(app.phone.storage, 'setMany', 500);
    slowDown(app.phone.storage, 'clear', 100);
    await app.act(thank('In flight'), owe(5));
    app.dispatch(eraseEverything());
    await pass(550);
    await app.act(countDhikr());
    await pass(10_000);
    expect(disk(app.phone)).toEqual({});
  });

  it('drops the retry of a write that had failed', async () => {
    const app = await launch(samplePhone());
    const mend = breakCall(app.phone.storage, 'setMany');
    await app.act(thank('Snow'));
    mend();
    await app.act(eraseEverything());
    await pass(10_000);
    expect(disk(app.phone)).toEqual({});
    expect(app.state.storage.unsaved).toBe(false);
  });

  it('lets no slow read bring a note back', async () => {
    const app = await launch(samplePhone());
    const release = holdAnswers(app.phone.storage, 'getMany');
    app.dispatch(loadLogs(['2026-11-02']));
    app.dispatch(eraseEverything());
    await settle();
    await release();
    expect(app.state.logs).toEqual({});
  });

  it('changes nothing when storage cannot be emptied, and saves what was waiting', async () => {
    const app = await launch(samplePhone());
    breakCall(app.phone.storage, 'clear');
    slowDown(app.phone.storage, 'setMany', 500);
    await app.act(thank('Snow'), owe(5));
    const erasing = app
      .dispatch(eraseEverything())
      .catch(({message}) => message);
    await pass(2000);
    expect(await erasing).toBe('Broken');
    expect(selectStage(app.state)).toBe('ready');
    expect(saved(app.phone, 'qada')[0].count).toBe(5);
    expect(savedRecords(app.phone)).toEqual(recordsOf(app));
    expect(app.phone.reminders.scheduled.size).toBeGreaterThan(0);
  });
});
