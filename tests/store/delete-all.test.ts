import {countDhikr} from '../../src/store/actions/dhikr';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {eraseEverything} from '../../src/store/actions/records';
import {selectStage} from '../../src/store/selectors/records';
import {TODAY, samplePhone} from './sample';
import {
  heldOfEachKind,
  launchAll,
  owe,
  readLogs,
  savedOfEachKind,
  thank,
} from './sampleEdits';
import {
  breakCall,
  disk,
  holdAnswers,
  pass,
  saved,
  settle,
  slowDown,
  withStillTimers,
} from './support';

withStillTimers();

describe('Delete all', () => {
  it('empties storage, damaged copies included, cancels every reminder and returns to onboarding', async () => {
    const app = await launchAll(
      samplePhone({qada: '{', 'damaged/1/paths': '{'}),
    );
    expect(app.phone.reminders.scheduled.size).toBeGreaterThan(0);
    await app.act(eraseEverything());
    expect(disk(app.phone)).toEqual({});
    expect(app.phone.reminders.scheduled.size).toBe(0);
    expect(selectStage(app.state)).toBe('onboarding');

    await app.act(finishOnboarding({}), owe(1));
    const {state} = await launchAll(app.phone);
    expect(state.qada.counts.map(({count}) => count)).toEqual([
      1, 0, 0, 0, 0, 0,
    ]);
    expect(state.dhikr.count).toBe(0);
    expect(state.logs[TODAY].gratitude).toBeNull();
  });

  it('lets no write land afterwards, whether in flight, waiting or made meanwhile', async () => {
    const app = await launchAll(samplePhone());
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
    const app = await launchAll(samplePhone());
    const mend = breakCall(app.phone.storage, 'setMany');
    await app.act(thank('Snow'));
    mend();
    await app.act(eraseEverything());
    await pass(10_000);
    expect(disk(app.phone)).toEqual({});
    expect(app.state.storage.unsaved).toBe(false);
  });

  it('lets no slow read bring a note back', async () => {
    const app = await launchAll(samplePhone());
    const release = holdAnswers(app.phone.storage, 'getMany');
    app.dispatch(readLogs(['2026-11-02']));
    app.dispatch(eraseEverything());
    await settle();
    await release();
    expect(app.state.logs).toEqual({});
  });

  it('changes nothing when storage cannot be emptied, and saves what was waiting', async () => {
    const app = await launchAll(samplePhone());
    breakCall(app.phone.storage, 'clear');
    slowDown(app.phone.storage, 'setMany', 500);
    await app.act(thank('Snow'), owe(5));
    const erasing = app.dispatch(eraseEverything());
    await pass(2000);
    expect(await erasing).toBe(false);
    expect(selectStage(app.state)).toBe('ready');
    expect(saved(app.phone, 'qada').counts[0].count).toBe(5);
    expect(savedOfEachKind(app)).toEqual(heldOfEachKind(app));
    expect(app.phone.reminders.scheduled.size).toBeGreaterThan(0);
  });
});
