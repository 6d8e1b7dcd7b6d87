import {chooseTarget, countDhikr} from '../../src/store/actions/dhikr';
import {markPathDay} from '../../src/store/actions/paths';
import {adjustPrayer} from '../../src/store/actions/times';
import {selectStage} from '../../src/store/selectors/records';
import {preferencesChanged} from '../../src/store/slices/profile';
import {reminderChanged} from '../../src/store/slices/reminders';
import {SAMPLE, TODAY, samplePhone} from './sample';
import {
  EDITS,
  LOG,
  changeEverything,
  heldOfEachKind,
  launchAll,
  owe,
  savedOfEachKind,
  thank,
  unreadable,
} from './sampleEdits';
import {stallNext} from './stalling';
import {
  breakCall,
  disk,
  intercept,
  pass,
  saved,
  settle,
  times,
  withStillTimers,
} from './support';

withStillTimers();

describe('writing', () => {
  it('says that changes are unsaved while writes fail, and saves every one once they work', async () => {
    const app = await launchAll(samplePhone());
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
    expect(savedOfEachKind(app)).toEqual(heldOfEachKind(app));
  });

  it('keeps what was saved when storage fills up, and the rest once there is room', async () => {
    const app = await launchAll(samplePhone());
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
    const app = await launchAll(samplePhone());
    let delay = 900;
    intercept(app.phone.storage, 'setMany', async real => {
      await new Promise(resolve => setTimeout(resolve, (delay /= 2)));
      return real();
    });
    await changeEverything(app);
    await pass(5000);
    expect(savedOfEachKind(app)).toEqual(heldOfEachKind(app));
  });

  it('says that changes are unsaved while a write hangs, but not while it is merely slow', async () => {
    const app = await launchAll(samplePhone());
    stallNext(app.phone.storage, 'setMany');
    await app.act(thank('Snow'));
    await pass(5000);
    expect(app.state.storage.unsaved).toBe(false);
    await pass(5000);
    expect(app.state.storage.unsaved).toBe(true);
    await pass(3000);
    expect(app.state.storage.unsaved).toBe(false);
    expect(saved(app.phone, LOG).gratitude).toBe('Snow');
  });

  it('collapses a burst to its first and its latest value', async () => {
    const app = await launchAll(samplePhone());
    const write = jest.spyOn(app.phone.storage, 'setMany');
    times(20, countDhikr()).forEach(app.dispatch);
    await settle();
    expect(
      write.mock.calls.map(([{dhikr}]) => JSON.parse(dhikr).data.count),
    ).toEqual([58, 77]);
  });

  it('leaves records that agree, and loses none, when cut off after any write', async () => {
    const app = await launchAll(samplePhone());
    const cuts = [];
    intercept(app.phone.storage, 'setMany', async real => {
      await real();
      cuts.push(disk(app.phone));
    });
    await changeEverything(app);
    expect(cuts.length).toBeGreaterThan(EDITS.length);

    let counted = 0;
    for (const rows of cuts) {
      const next = await launchAll(samplePhone(rows));
      const {profile, paths, dhikr, paused, sessions, logs, rotation} =
        next.state;
      const all = [...sessions[TODAY], ...paused, dhikr];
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
    ['a prayer moved by 31 minutes', adjustPrayer('asr', 31)],
    ['a Hijri shift of 3', preferencesChanged({hijriShift: 3})],
    ['a preference left undefined', preferencesChanged({theme: undefined})],
    ['a blank reminder time', reminderChanged({id: 'morning', time: ''})],
    ['an offset of 31', reminderChanged({id: 'fajr', offsetMin: 31})],
    ['a target of 0', chooseTarget(0)],
    ['a target of 10,000', chooseTarget(10_000)],
    ['day 0 of a path', markPathDay('inner-peace', 0, true)],
    ['a qada count that is no number', owe(NaN)],
  ])(
    'never saves %s, which the next launch could not read',
    async (_, action) => {
      const app = await launchAll(samplePhone());
      await app.act(action);
      expect(unreadable(await launchAll(app.phone))).toEqual([]);
    },
  );
});
