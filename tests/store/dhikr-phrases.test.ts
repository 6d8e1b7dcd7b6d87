import {
  choosePhrase,
  chooseTarget,
  countDhikr,
  removePhrase,
  resetSession,
} from '../../src/store/actions/dhikr';
import {phraseChanged} from '../../src/store/events';
import {selectCompletions} from '../../src/store/selectors/dhikr';
import {pausedDiscarded} from '../../src/store/slices/dhikr';
import {GLORY, PRAISE, own} from './phrases';
import {launch, saved, times, withStillTimers} from './support';

withStillTimers();

const taps = count => times(count, countDhikr());
let app;

beforeEach(async () => {
  app = await launch();
});

test('A long count: 400 of 1,000 goes on from 400, three days and another phrase later', async () => {
  await app.act(chooseTarget(1000), ...taps(400), choosePhrase(PRAISE));
  expect(app.state.dhikr).toMatchObject({count: 0, target: 33});
  app.phone.clock.set('2027-01-18T09:00+01:00');
  app = await launch(app.phone);
  await app.act(choosePhrase(GLORY), countDhikr());
  expect(app.state).toMatchObject({
    dhikr: {count: 401, target: 1000},
    paused: [],
  });
});

test('each phrase remembers its target', async () => {
  await app.act(chooseTarget(7), choosePhrase(PRAISE), chooseTarget(99));
  app = await launch(app.phone);
  await app.act(choosePhrase(GLORY));
  expect(app.state.dhikr.target).toBe(7);
  await app.act(choosePhrase(PRAISE));
  expect(app.state.dhikr.target).toBe(99);
});

test('picking a finished phrase starts a new round, with its own strong haptic', async () => {
  await app.act(...taps(33), choosePhrase(GLORY), ...taps(33));
  expect(selectCompletions(app.state)).toMatchObject(times(2, {count: 33}));
  expect(app.phone.haptics.strong).toHaveBeenCalledTimes(2);
});

test('a round that is carried on to a higher target stays done, and is listed once', async () => {
  await app.act(...taps(33), chooseTarget(40));
  expect(selectCompletions(app.state)).toMatchObject([{count: 33}]);
  await app.act(...taps(7));
  expect(selectCompletions(app.state)).toMatchObject([{count: 40}]);
  expect(app.state.paused).toEqual([]);
});

test('a target at or below the count pauses it, and it can be discarded', async () => {
  await app.act(...taps(7), chooseTarget(7));
  expect(app.state).toMatchObject({dhikr: {count: 0}, paused: [{count: 7}]});
  await app.act(pausedDiscarded(app.state.paused[0].id));
  expect(saved(app.phone, 'paused')).toEqual([]);
});

test('what Reset drops is kept nowhere', async () => {
  await app.act(
    ...taps(7),
    resetSession(),
    choosePhrase(PRAISE),
    choosePhrase(GLORY),
  );
  expect(app.state).toMatchObject({dhikr: {count: 0}, paused: []});
  expect(saved(app.phone, 'sessions/2027-01-15')).toBeUndefined();
});

describe('an own phrase', () => {
  it('never pushes out an older one', async () => {
    await app.act(...[...'abcdefgh'].map(letter => choosePhrase(own(letter))));
    expect(saved(app.phone, 'phrases')).toEqual([...'hgfedcba']);
  });

  it('keeps its count and its target when it is corrected', async () => {
    await app.act(
      choosePhrase(own('Ya Latfi')),
      chooseTarget(129),
      ...taps(4),
      choosePhrase(GLORY),
      phraseChanged({from: 'Ya Latfi', to: 'Yā Latīf'}),
      choosePhrase(own('Yā Latīf')),
    );
    expect(app.state).toMatchObject({phrases: ['Yā Latīf'], dhikr: {count: 4}});
    await app.act(
      resetSession(),
      choosePhrase(GLORY),
      choosePhrase(own('Yā Latīf')),
    );
    expect(app.state.dhikr.target).toBe(129);
  });

  it('takes its unfinished count with it when removed, and leaves what was finished', async () => {
    await app.act(
      choosePhrase(own('Yā Latīf')),
      chooseTarget(3),
      ...taps(3),
      resetSession(),
      countDhikr(),
      removePhrase('Yā Latīf'),
    );
    const {state} = await launch(app.phone);
    expect(state).toMatchObject({phrases: [], paused: [], dhikr: GLORY});
    expect(selectCompletions(state)).toMatchObject([{phrase: 'Yā Latīf'}]);
  });
});
