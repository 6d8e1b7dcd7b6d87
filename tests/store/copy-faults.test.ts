import {datesFrom} from '../../src/model/dates';
import {restoreCopy, saveCopy} from '../../src/store/actions/copies';
import {eraseEverything} from '../../src/store/actions/records';
import {BATCH} from '../../src/store/persistence/batches';
import {selectStage} from '../../src/store/selectors/records';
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
import {LOG, thank, unreadable} from './sampleEdits';
import {ended, interceptAll, never, stallNext} from './stalling';
import {
  breakCall,
  breakReading,
  disk,
  intercept,
  launch,
  pass,
  phoneWith,
  saved,
  slowDown,
  withStillTimers,
} from './support';

withStillTimers();

const OWN_DAY = {...SAMPLE['logs/2026-11-02'], gratitude: 'Mine'};
const usedPhone = () =>
  launch(phoneWith({records: {'logs/2026-11-02': OWN_DAY}}));
const refuse = () => Promise.reject(new Error('Broken'));

/**
 * Restores once for each storage call that a restore makes. `attempt` does so with a fault at
 * that call, and gives what the user was told, if anything.
 */
async function atEachCall(attempt, text = SAMPLE_COPY) {
  const sound = await usedPhone();
  const before = recordsOn(sound.phone);
  const restoring = restoreCopy(await ended(pick(sound, text)), unwatched);
  let calls = 0;
  interceptAll(sound.phone, real => {
    calls++;
    return real();
  });
  await ended(sound.act(restoring));
  const after = recordsOn(sound.phone);
  const outcomes = new Set();
  for (let call = 0; call < calls; call++) {
    const app = await usedPhone();
    const told = await attempt(app, call, () => app.dispatch(restoring));
    expect(selectStage((await launch(app.phone)).state)).toBe('ready');
    const records = recordsOn(app.phone);
    const landed = told ?? records.profile.seed === after.profile.seed;
    expect({call, records}).toEqual({call, records: landed ? after : before});
    outcomes.add(landed);
  }
  expect(outcomes).toEqual(new Set([true, false]));
}

async function killed(app, call, begin) {
  const mend = interceptAll(app.phone, (real, made) =>
    made < call ? real() : never(),
  );
  begin();
  await pass(100);
  jest.clearAllTimers();
  mend();
}

describe('a restore lands whole or not at all, and leaves no stray row', () => {
  test('when the app is killed at any call', () => atEachCall(killed));

  test('when it is killed between batches', () => {
    const file = JSON.parse(SAMPLE_COPY);
    for (const date of datesFrom('2020-01-01', BATCH)) {
      file.records[`marks/${date}`] = {format: 2, data: []};
    }
    return atEachCall(killed, JSON.stringify(file));
  });

  test.each([
    ['fails', refuse],
    ['stalls', never],
    ['takes effect and never answers', real => real().then(never)],
    [
      'lands after half a minute',
      real => new Promise(resolve => setTimeout(resolve, 30_000)).then(real),
    ],
  ])('when any one call %s', (_, fault) =>
    atEachCall(async (app, call, begin) => {
      interceptAll(app.phone, (real, made) =>
        made === call ? fault(real) : real(),
      );
      const told = await ended(begin());
      await pass(30_000);
      expect(selectStage(app.state)).toBe('ready');
      expect(app.state.profile).toEqual(saved(app.phone, 'profile'));
      return told;
    }),
  );

  test('when any call takes effect unanswered, and storage then fails for a while', () =>
    atEachCall(async (app, call, begin) => {
      const mend = interceptAll(app.phone, (real, made) =>
        made > call ? refuse() : real().then(made === call ? never : null),
      );
      const told = await ended(begin());
      expect(app.state.ui.toast !== null).toBe(
        told && selectStage(app.state) === 'ready',
      );
      mend();
      await pass(5000);
      expect(selectStage(app.state)).toBe('ready');
      return told;
    }));
});

test('a copy that does not fit on the disk changes nothing, and can be restored once it does', async () => {
  const app = await usedPhone();
  const before = disk(app.phone);
  const mend = breakCall(app.phone.storage, 'setMany');
  await app.act(thank('Snow'));
  expect(await restore(app, SAMPLE_COPY)).toBe(false);
  expect(disk(app.phone)).toEqual(before);
  mend();
  expect(await restore(app, SAMPLE_COPY)).toBe(true);
  expect(saved(app.phone, LOG).gratitude).toBe(
    `Snow\n\n${SAMPLE[LOG].gratitude}`,
  );
  expect(app.state.storage.unsaved).toBe(false);
});

test('midnight during a restore leaves the new day ready and the copy whole', async () => {
  const app = await usedPhone();
  slowDown(app.phone.storage, 'setMany', 2000);
  const restoring = restore(app, SAMPLE_COPY);
  await pass(500);
  await app.moveTo('2027-01-16T00:00+01:00');
  expect(await ended(restoring)).toBe(true);
  await pass(6000);
  expect(saved(app.phone, 'logs/2027-01-16').duaId).toBe(
    saved(app.phone, 'rotation').at(-1),
  );
  expect(saved(app.phone, LOG).gratitude).toBe(SAMPLE[LOG].gratitude);
});

test('a double tap on Restore is the same as one tap', async () => {
  const [once, twice] = [await usedPhone(), await usedPhone()];
  await restore(once, SAMPLE_COPY);
  const restoring = restoreCopy(await pick(twice, SAMPLE_COPY), unwatched);
  await Promise.all([twice.act(restoring), twice.act(restoring)]);
  expect(recordsOn(twice.phone)).toEqual(recordsOn(once.phone));
});

describe('a record on the phone', () => {
  const NEWER = {'logs/2026-11-02': '{"format":99,"data":"Later"}'};

  it('that is damaged is set aside for the copy’s', async () => {
    const app = await launch(samplePhone({qada: '{"form'}));
    await restore(app, SAMPLE_COPY);
    expect(app.state.qada).toEqual(SAMPLE.qada);
    expect(Object.values(disk(app.phone))).toContain('{"form');
  });

  it('that is damaged travels as text, and does not spoil the copy', async () => {
    const app = await newPhone();
    await restore(
      app,
      await copyOf(await launch(samplePhone({[LOG]: '{"form'}))),
    );
    expect(app.state.qada).toEqual(SAMPLE.qada);
    expect(unreadable(app)).toEqual([]);
    expect(Object.values(disk(app.phone))).toContain('{"form');
  });

  it('that is newer is never restored over', async () => {
    const app = await launch(samplePhone(NEWER));
    const before = disk(app.phone);
    expect(await restore(app, SAMPLE_COPY)).toBe(false);
    expect(disk(app.phone)).toEqual(before);
  });

  it('that is newer is copied as a record, for the version that can read it', async () => {
    const text = await copyOf(await launch(samplePhone(NEWER)));
    expect(JSON.parse(text).records['logs/2026-11-02']).toEqual({
      format: 99,
      data: 'Later',
    });
  });
});

describe('saving a copy', () => {
  it('takes in a note that a full disk has refused', async () => {
    const app = await launch(samplePhone());
    breakCall(app.phone.storage, 'setMany');
    await app.act(thank('Snow'));
    expect(JSON.parse(await copyOf(app)).records[LOG].data.gratitude).toBe(
      'Snow',
    );
  });

  it('is whole when Delete all follows at once, and stores nothing afterwards', async () => {
    const app = await launch(samplePhone());
    slowDown(app.phone.storage, 'getMany', 500);
    slowDown(app.phone.files, 'save', 500);
    const saving = copyOf(app);
    app.dispatch(eraseEverything());
    expect(await ended(saving)).toContain('The first evening.');
    expect(disk(app.phone)).toEqual({});
  });

  it.each([
    [
      'a day cannot be read',
      phone => breakReading(phone, 'logs/2026-11-02'),
      'failed',
    ],
    [
      'the listing stalls',
      phone => stallNext(phone.storage, 'getAllKeys'),
      'failed',
    ],
    [
      'the file cannot be written',
      phone => breakCall(phone.files, 'save'),
      'failed',
    ],
    [
      'the user cancels',
      phone => intercept(phone.files, 'save', async () => 'cancelled'),
      'cancelled',
    ],
  ])('does not count as saved when %s', async (_, fault, outcome) => {
    const app = await launch(samplePhone());
    fault(app.phone);
    expect(await ended(app.act(saveCopy(unwatched)))).toBe(outcome);
    expect(app.phone.files.saved).toEqual([]);
    expect(app.state.profile.copySavedAt).toBe(SAMPLE.profile.copySavedAt);
    await app.act(thank('Snow'));
    expect(saved(app.phone, LOG).gratitude).toBe('Snow');
  });
});
