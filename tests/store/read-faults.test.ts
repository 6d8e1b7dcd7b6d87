import {addDays, datesFrom} from '../../src/model/dates';
import {createAppStore} from '../../src/store';
import {buyPlan} from '../../src/store/actions/billing';
import {loadToday} from '../../src/store/actions/day';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {selectPremium, selectStage} from '../../src/store/selectors/records';
import {stored} from '../support/records';
import {SAMPLE, SAMPLE_ROWS, TODAY, samplePhone} from './sample';
import {
  EDITS,
  LOG,
  WORDS,
  launchAll,
  readLogs,
  thank,
  unreadable,
} from './sampleEdits';
import {
  breakCall,
  breakReading,
  disk,
  holdAnswers,
  pass,
  phoneWith,
  saved,
  settle,
  withStillTimers,
} from './support';

withStillTimers();

describe('reading', () => {
  it('says so when storage is slow, writes nothing, and opens when the answer comes', async () => {
    const phone = samplePhone();
    const release = holdAnswers(phone.storage, 'getMany');
    const store = createAppStore(phone);
    store.dispatch(loadToday());
    await pass(3000);
    expect(selectStage(store.getState())).toBe('loading');
    await pass(2000);
    expect(selectStage(store.getState())).toBe('unreadable');
    expect(disk(phone)).toEqual(SAMPLE_ROWS);
    await release();
    expect(selectStage(store.getState())).toBe('ready');
  });

  it('writes nothing when nothing can be read, and opens on the next return to the app', async () => {
    const phone = samplePhone();
    const mend = breakCall(phone.storage, 'getMany');
    const app = await launchAll(phone);
    await app.act(...EDITS, finishOnboarding({}));
    expect(selectStage(app.state)).toBe('unreadable');
    expect(disk(phone)).toEqual(SAMPLE_ROWS);
    mend();
    await app.comeBack();
    expect(selectStage(app.state)).toBe('ready');
    expect(app.state.qada).toEqual(SAMPLE.qada);
  });

  it('never lets a slow read of past days undo what is typed meanwhile', async () => {
    const app = await launchAll(samplePhone());
    const release = holdAnswers(app.phone.storage, 'getMany');
    app.dispatch(readLogs([TODAY, '2027-01-14']));
    await settle();
    await app.act(thank('Snow'));
    await release();
    expect(app.state.logs[TODAY].gratitude).toBe('Snow');
    expect(app.state.logs['2027-01-14']).toEqual(SAMPLE['logs/2027-01-14']);
  });

  it('opens the other past days when one is damaged', async () => {
    const app = await launchAll(samplePhone({'logs/2027-01-14': '{'}));
    await app.act(readLogs(['2027-01-14', '2026-11-02']));
    expect(app.state.storage.keys['logs/2027-01-14']).toBe('damaged');
    expect(app.state.logs['2026-11-02'].gratitude).toBe('The first evening.');
  });

  it('never copies a log that names the wrong date over that date', async () => {
    const stray = {...SAMPLE['logs/2027-01-14'], date: TODAY};
    const app = await launchAll(
      samplePhone(stored({'logs/2027-01-16': stray})),
    );
    await app.moveTo('2027-01-16T08:00+01:00');
    expect(saved(app.phone, LOG)).toEqual(SAMPLE[LOG]);
  });

  it.each([
    ['reminders', SAMPLE.reminders.slice(1)],
    ['qada', {...SAMPLE.qada, counts: SAMPLE.qada.counts.slice(1)}],
    [WORDS, SAMPLE[WORDS].slice(1)],
  ])('calls a list of %s with entries missing damaged', async (key, record) => {
    const app = await launchAll(samplePhone(stored({[key]: record})));
    expect(unreadable(app)).toEqual([key]);
  });

  it('keeps a purchase made while the stored entitlement could not be read', async () => {
    const phone = phoneWith({
      records: {entitlement: {...SAMPLE.entitlement, premium: false}},
    });
    const mend = breakReading(phone, 'entitlement');
    const app = await launchAll(phone);
    await app.act(buyPlan('6m'));
    mend();
    await app.act(loadToday());
    expect(selectPremium(app.state)).toBe(true);
    expect(saved(phone, 'entitlement').plan).toBe('6m');
  });

  it('does not use up a supplication on a day whose log cannot be saved', async () => {
    const app = await launchAll(samplePhone({[LOG]: '{'}));
    expect(app.state.logs[TODAY].verseId).toBeTruthy();
    expect(saved(app.phone, 'rotation')).toEqual(SAMPLE.rotation);
  });

  it('opens on a phone whose zone the engine does not know', async () => {
    const app = await launchAll(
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
    expect(selectStage((await launchAll(phone)).state)).toBe('unreadable');
    expect(disk(phone)).toEqual(before);

    mend();
    const app = await launchAll(phone);
    await app.act(readLogs(dates));
    expect(selectStage(app.state)).toBe('ready');
    expect(dates.map(date => app.state.logs[date])).toEqual(dates.map(full));
  });
});
