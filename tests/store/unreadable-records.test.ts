import {loadToday} from '../../src/store/actions/day';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {setAside} from '../../src/store/actions/records';
import {selectStage} from '../../src/store/selectors/records';
import {SAMPLE, SAMPLE_ROWS, samplePhone} from './sample';
import {
  KEYS,
  changeEverything,
  launchAll,
  owe,
  unreadable,
} from './sampleEdits';
import {stallNext} from './stalling';
import {
  breakCall,
  breakReading,
  disk,
  held,
  saved,
  withStillTimers,
} from './support';

withStillTimers();

test('the edits that these tests use reach every kind of record', async () => {
  const app = await launchAll(samplePhone());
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
    ['of the wrong shape', '{"format":2,"data":[{"id":7}]}', 'damaged'],
    ['of the wrong old shape', '{"format":1,"data":[{"id":7}]}', 'damaged'],
    ['null', '{"format":1,"data":null}', 'damaged'],
    [
      'from a newer version',
      JSON.stringify({format: 99, data: SAMPLE[key]}),
      'newer',
    ],
  ])(
    'is reported and never written over when it is %s',
    async (_, row, status) => {
      const app = await launchAll(samplePhone({[key]: row}));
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
    const app = await launchAll(phone);
    expect(unreadable(app)).toEqual([key]);
    expect(app.state.storage.keys[key]).toBe('failed');
    expect(selectStage(app.state)).toBe(stage);
    await changeEverything(app);
    expect(disk(phone)[key]).toBe(SAMPLE_ROWS[key]);

    phone.clock.set('2027-01-15T10:00+01:00');
    const again = await launchAll(phone);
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
    const app = await launchAll(samplePhone({[key]: cutShort}));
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

describe('setting aside', () => {
  it('leaves alone a record that is sound, newer, or only failed to be read', async () => {
    const phone = samplePhone({paths: '{"format":99,"data":{}}'});
    const mend = breakReading(phone, 'dhikr');
    const app = await launchAll(phone);
    mend();
    const before = disk(phone);
    await app.act(setAside(['qada', 'paths', 'dhikr']));
    expect(disk(phone)).toEqual(before);
  });

  it.each(['getMany', 'setMany', 'removeMany'])(
    'reports it and keeps the record where %s fails',
    async call => {
      const app = await launchAll(samplePhone({qada: '{'}));
      breakCall(app.phone.storage, call);
      expect(await app.act(setAside(['qada']))).toBe(false);
      expect(disk(app.phone).qada).toBe('{');
      expect(unreadable(app)).toEqual(['qada']);
    },
  );

  it('does not take the new record when a second press is answered late', async () => {
    const app = await launchAll(samplePhone({qada: '{'}));
    const answer = stallNext(app.phone.storage, 'getMany');
    app.dispatch(setAside(['qada']));
    await app.act(setAside(['qada']), owe(5));
    const before = disk(app.phone);
    await answer();
    expect(disk(app.phone)).toEqual(before);
    expect(saved(app.phone, 'qada').counts[0].count).toBe(5);
  });
});
