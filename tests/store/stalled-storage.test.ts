import {loadToday} from '../../src/store/actions/day';
import {writeNote} from '../../src/store/actions/notes';
import {eraseEverything} from '../../src/store/actions/records';
import {selectStage} from '../../src/store/selectors/records';
import {SAMPLE_COPY, restore} from './copying';
import {TODAY, samplePhone} from './sample';
import {
  LOG,
  heldOfEachKind,
  launchAll,
  readLogs,
  savedOfEachKind,
  thank,
} from './sampleEdits';
import {ended, stallNext} from './stalling';
import {
  breakCall,
  disk,
  holdAnswers,
  launch,
  pass,
  saved,
  withStillTimers,
} from './support';

withStillTimers();

describe('a stalled read', () => {
  it('at launch gets a message, and the app then tries again by itself', async () => {
    const phone = samplePhone();
    stallNext(phone.storage, 'getMany');
    const app = await ended(launch(phone));
    expect(selectStage(app.state)).toBe('unreadable');
    await pass(5000);
    expect(selectStage(app.state)).toBe('ready');
  });

  it('overwrites nothing when it is answered after a retry', async () => {
    const phone = samplePhone();
    const {getMany} = phone.storage;
    const release = holdAnswers(phone.storage, 'getMany');
    const app = await ended(launch(phone));
    phone.storage.getMany = getMany;
    await app.act(loadToday(), thank('Snow'));
    await release();
    expect(app.state.logs[TODAY].gratitude).toBe('Snow');
    expect(saved(phone, LOG).gratitude).toBe('Snow');
  });

  it('of past days stops neither midnight nor Delete all, and ends with an answer', async () => {
    const app = await launch(samplePhone());
    stallNext(app.phone.storage, 'getMany');
    const reading = app.dispatch(readLogs(['2026-11-02']));
    await app.moveTo('2027-01-16T00:00+01:00');
    expect(app.state.clock.today).toBe('2027-01-16');
    expect(await app.act(eraseEverything())).toBe(true);
    await ended(reading);
    expect(app.state.storage.keys['logs/2026-11-02']).toBe('loaded');
    expect(app.state.logs).toEqual({});
  });
});

describe('a write that lands late', () => {
  async function overtaken() {
    const app = await launch(samplePhone());
    const land = stallNext(app.phone.storage, 'setMany');
    await app.act(thank('Rain'));
    return [app, land];
  }

  it('does not cover a newer one', async () => {
    const [app, land] = await overtaken();
    await app.act(thank('Snow'));
    await pass(13_000);
    await land();
    expect(saved(app.phone, LOG).gratitude).toBe('Snow');
  });

  it('is put right even if the first attempt at that fails', async () => {
    const [app, land] = await overtaken();
    await app.act(thank('Snow'));
    await pass(13_000);
    const mend = breakCall(app.phone.storage, 'setMany');
    await land();
    mend();
    await pass(3000);
    expect(saved(app.phone, LOG).gratitude).toBe('Snow');
  });

  it('brings nothing back after Delete all', async () => {
    const [app, land] = await overtaken();
    expect(await ended(app.dispatch(eraseEverything()))).toBe(true);
    await land();
    expect(disk(app.phone)).toEqual({});
  });

  it('does not cover a past day that a copy has since added to', async () => {
    const app = await launch(samplePhone());
    await app.act(readLogs(['2026-11-02']));
    const land = stallNext(app.phone.storage, 'setMany');
    await app.act(writeNote('2026-11-02', 'Rain'));
    await ended(restore(app, SAMPLE_COPY));
    await land();
    expect(saved(app.phone, 'logs/2026-11-02').gratitude).toBe(
      'Rain\n\nThe first evening.',
    );
  });
});

describe('a stalled Delete all', () => {
  async function stalled() {
    const app = await launchAll(samplePhone());
    const land = stallNext(app.phone.storage, 'clear');
    expect(await ended(app.dispatch(eraseEverything()))).toBe(false);
    return [app, land];
  }

  it('takes nothing that was written after it', async () => {
    const [app, land] = await stalled();
    await app.act(thank('Snow'));
    await land();
    expect(saved(app.phone, LOG).gratitude).toBe('Snow');
    expect(savedOfEachKind(app)).toEqual(heldOfEachKind(app));
  });

  it('can be repeated, and then stores nothing again', async () => {
    const [app, land] = await stalled();
    expect(await app.act(eraseEverything())).toBe(true);
    await land();
    expect(disk(app.phone)).toEqual({});
  });

  it('does not take a copy that was restored after its repeat', async () => {
    const [app, land] = await stalled();
    await app.act(eraseEverything());
    await restore(app, SAMPLE_COPY);
    const restored = disk(app.phone);
    await land();
    expect(disk(app.phone)).toEqual(restored);
  });
});
