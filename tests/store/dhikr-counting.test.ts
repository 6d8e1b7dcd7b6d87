import {currentPhrase} from '../../src/model/afterPrayer';
import {loadToday} from '../../src/store/actions/day';
import {
  choosePhrase,
  chooseTarget,
  countDhikr,
  resetSession,
  resumeSession,
} from '../../src/store/actions/dhikr';
import {setAside} from '../../src/store/actions/records';
import {
  selectCompletions,
  selectSessionsOn,
} from '../../src/store/selectors/dhikr';
import {tapUndone} from '../../src/store/slices/dhikr';
import format1 from '../fixtures/format-1.json';
import {testServices} from '../support/harness';
import {GLORY, PRAISE, afterPrayer, own} from './phrases';
import {
  launch,
  pass,
  phoneWith,
  saved,
  slowDown,
  times,
  withStillTimers,
} from './support';

withStillTimers();

const [TODAY, TOMORROW] = ['2027-01-15', '2027-01-16'];
const taps = count => times(count, countDhikr());

test('Past the target: 38, back to 32 and on again is one completion and one strong haptic', async () => {
  const app = await launch();
  await app.act(...taps(38), ...times(6, tapUndone()));
  expect(app.state.logs[TODAY].dhikrDone).toBe(true);
  await app.act(countDhikr());
  expect(selectCompletions(app.state)).toMatchObject([
    {...GLORY, count: 33, target: 33},
  ]);
  expect(app.phone.haptics.strong).toHaveBeenCalledTimes(1);
  expect(app.phone.haptics.light).toHaveBeenCalledTimes(38);
  expect(saved(app.phone, `logs/${TODAY}`).dhikrDone).toBe(true);
});

test('a slip to a higher target and back leaves no paused count of a finished round', async () => {
  const app = await launch();
  await app.act(...taps(33), chooseTarget(99), chooseTarget(33));
  expect(selectCompletions(app.state)).toMatchObject([{count: 33, target: 33}]);
  expect(app.state.paused).toEqual([]);
  await app.act(...taps(33), chooseTarget(99), countDhikr(), chooseTarget(33));
  expect(app.state.paused).toMatchObject([{count: 34, target: 99}]);
});

describe('After prayer', () => {
  it('takes 500 taps and nothing else for five rounds, which are five completions', async () => {
    let app = await launch(phoneWith({at: `${TODAY}T06:30+01:00`}));
    await app.act(choosePhrase(afterPrayer()), ...taps(100));
    for (const [time, how] of [
      ['12:30', 'moveTo'],
      ['14:20', 'comeBack'],
      ['16:40', 'moveTo'],
    ]) {
      await app[how](`${TODAY}T${time}+01:00`);
      expect(app.state.dhikr.count).toBe(0);
      await app.act(...taps(100));
    }
    app.phone.clock.set(`${TODAY}T18:30+01:00`);
    app = await launch(app.phone);
    await app.act(...taps(100));
    expect(selectCompletions(app.state)).toMatchObject(times(5, {count: 100}));
    expect(app.phone.haptics.strong).toHaveBeenCalledTimes(5);
  });

  it.each([
    ['after-prayer-closing', [33, 66, 99]],
    ['after-prayer-34', [33, 66]],
  ])('as %s has a haptic of its own at taps %j', async (form, changes) => {
    const app = await launch();
    const felt = [];
    Object.entries(app.phone.haptics).forEach(([name, haptic]) =>
      haptic.mockImplementation(() => felt.push(name)),
    );
    await app.act(choosePhrase(afterPrayer(form)), ...taps(100));
    expect(felt).toEqual([
      ...times(99, 'light').map((light, i) =>
        changes.includes(i + 1) ? 'change' : light,
      ),
      'strong',
    ]);
  });

  it('is undone back over a change, and resumes mid-phrase after a restart', async () => {
    const app = await launch();
    await app.act(choosePhrase(afterPrayer()), ...taps(66), tapUndone());
    app.phone.clock.set(`${TODAY}T11:00+01:00`);
    expect(currentPhrase((await launch(app.phone)).state.dhikr)).toMatchObject({
      phraseId: PRAISE.phraseId,
      count: 32,
    });
  });

  it('keeps the count when the form is changed, and remembers the form', async () => {
    const app = await launch();
    await app.act(
      choosePhrase(afterPrayer()),
      ...taps(5),
      choosePhrase(afterPrayer('after-prayer-34')),
      choosePhrase(GLORY),
    );
    expect((await launch(app.phone)).state).toMatchObject({
      profile: {afterPrayer: 'after-prayer-34'},
      paused: [{phraseId: 'after-prayer-34', count: 5}],
    });
  });
});

describe('another date', () => {
  const lateAtNight = () => launch(phoneWith({at: `${TODAY}T23:59:58+01:00`}));

  it('gets the completion of a target reached at 00:00:00.2, and the count stays', async () => {
    const app = await lateAtNight();
    await app.act(...taps(32));
    app.phone.clock.set(`${TOMORROW}T00:00:00.200+01:00`);
    await app.act(countDhikr());
    await app.moveTo(`${TOMORROW}T00:00:01+01:00`);
    expect(app.state).toMatchObject({
      dhikr: {count: 33},
      logs: {[TODAY]: {dhikrDone: false}, [TOMORROW]: {dhikrDone: true}},
    });
  });

  it('lets a count past its target go on under the finger, and begins anew after a rest', async () => {
    const app = await lateAtNight();
    await app.act(...taps(80));
    await app.moveTo(`${TOMORROW}T00:00:01+01:00`);
    await app.act(...taps(2));
    expect(app.state.dhikr.count).toBe(82);
    await app.moveTo(`${TOMORROW}T00:03+01:00`);
    expect(app.state.dhikr.count).toBe(0);
    expect(saved(app.phone, `sessions/${TODAY}`)).toMatchObject([{count: 82}]);
  });

  it('finds a finished session filed beside its date’s others, though the app was shut for a month', async () => {
    const app = await launch();
    await app.act(...taps(35), resetSession(), ...taps(33));
    app.phone.clock.set('2027-02-15T09:00+01:00');
    expect((await launch(app.phone)).state.dhikr.count).toBe(0);
    expect(saved(app.phone, `sessions/${TODAY}`)).toMatchObject([
      {count: 35},
      {count: 33},
    ]);
  });

  it.each([
    ['a flight from Auckland to Honolulu', '2027-01-15T20:00Z', TOMORROW],
    ['a clock that was years ahead', '2031-03-01T20:00Z', '2031-03-02'],
  ])('can be ticked with no Reset after %s', async (_, at, laterDate) => {
    const app = await launch(phoneWith({at, zone: 'Pacific/Auckland'}));
    await app.act(...taps(33));
    await app.comeBack('2027-01-15T20:01Z', 'Pacific/Honolulu');
    await app.act(...taps(33));
    expect(selectCompletions(app.state)).toMatchObject([
      {count: 33, completedOn: TODAY},
    ]);
    expect(saved(app.phone, `sessions/${laterDate}`)).toHaveLength(1);
  });
});

describe('storage', () => {
  test('Lost count: 57 quick taps on slow storage survive a restart with no warning', async () => {
    const app = await launch();
    await app.act(choosePhrase(own('Yā Latīf')), chooseTarget(99));
    slowDown(app.phone.storage, 'setMany', 250);
    for (const tap of taps(57)) {
      app.dispatch(tap);
      await pass(60);
    }
    await pass(2 * 250);
    expect((await launch(app.phone)).state.dhikr).toMatchObject({
      count: 57,
      phrase: 'Yā Latīf',
      target: 99,
    });
  });

  it.each([
    ['a bundled phrase', PRAISE],
    ['a change of phrase after prayer', afterPrayer()],
    ['a phrase of 60 vowelled Arabic letters', own('بَّ'.repeat(60))],
  ])(
    'takes under 1 KB for a tap on %s, however many counts are paused',
    async (_, phrase) => {
      const app = await launch();
      for (const letter of 'abcdefgh') {
        await app.act(choosePhrase(own(letter)), countDhikr());
      }
      await app.act(choosePhrase(phrase), chooseTarget(9999), ...taps(32));
      const write = jest.spyOn(app.phone.storage, 'setMany');
      await app.act(countDhikr());
      expect(write.mock.calls).toEqual([[{dhikr: expect.any(String)}]]);
      expect(Buffer.byteLength(write.mock.calls[0][0].dhikr)).toBeLessThan(
        1000,
      );
    },
  );

  it('gives back the right count after “Begin afresh”', async () => {
    let app = await launch();
    await app.act(...taps(5), choosePhrase(PRAISE));
    app.phone.storage.rows.set('dhikr', '{');
    app = await launch(app.phone);
    await app.act(
      setAside(['dhikr']),
      loadToday(),
      ...taps(9),
      choosePhrase(PRAISE),
    );
    await app.act(resumeSession(app.state.paused[1].id));
    expect(app.state).toMatchObject({dhikr: {count: 5}, paused: [{count: 9}]});
  });

  it('opens the sessions of format 1 whole, and pauses the unfinished one once', async () => {
    const rows = Object.fromEntries(
      Object.entries(format1).map(([key, row]) => [key, JSON.stringify(row)]),
    );
    const {phone} = await launch(testServices({rows}));
    const app = await launch(phone);
    const [left, finished] = format1[`sessions/${TODAY}`].data;
    expect(app.state).toMatchObject({
      dhikr: format1.dhikr.data,
      phrases: format1.phrases.data,
      paused: [left],
    });
    expect(selectSessionsOn(app.state, TODAY)).toMatchObject([finished]);
    expect(selectSessionsOn(app.state, '2027-01-14')).toMatchObject(
      format1['sessions/2027-01-14'].data,
    );
    await app.act(choosePhrase(own(left.phrase)));
    expect(app.state).toMatchObject({
      dhikr: left,
      paused: [format1.dhikr.data],
    });
  });
});
