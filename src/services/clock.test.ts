import {AppState} from 'react-native';
import {HOUR, MINUTE} from '../model/dates';
import {systemClock} from './clock';
import {asPrompt} from './prompts';

jest.mock('./locale', () => ({zone: () => 'UTC', uses24Hours: () => true}));

function listenFrom(state) {
  const [listener, remove] = [jest.fn(), jest.fn()];
  AppState.currentState = state;
  AppState.addEventListener.mockReturnValueOnce({remove});
  const stop = systemClock.onForeground(listener);
  return {
    listener,
    remove,
    stop,
    change: AppState.addEventListener.mock.lastCall[1],
  };
}

test.each([
  ['a return from the background is one return', 'active background active', 1],
  [
    'so is one through iOS’s inactive state',
    'active inactive background inactive active',
    1,
  ],
  ['a system prompt is no return', 'active inactive active', 0],
  [
    'nor is a prompt that follows a return',
    'active background active inactive active',
    1,
  ],
  [
    'a repeated report is no second return',
    'active background active active',
    1,
  ],
  [
    'an app started in the background returns when first shown',
    'background active',
    1,
  ],
  ['the end of a launch is no return', 'inactive active', 0],
  ['each return counts', 'active background active background active', 2],
])('%s', (_, states, returns) => {
  const [first, ...later] = states.split(' ');
  const {listener, change} = listenFrom(first);
  later.forEach(state => change(state));
  expect(listener).toHaveBeenCalledTimes(returns);
});

test('unsubscribing removes the listener', () => {
  const {stop, remove} = listenFrom('active');
  stop();
  expect(remove).toHaveBeenCalled();
});

describe('a return', () => {
  let leaveFor;
  const unanswered = () => new Promise(() => {});

  beforeEach(() => {
    jest.useFakeTimers();
    const {listener, change} = listenFrom('active');
    leaveFor = ms => {
      change('background');
      jest.setSystemTime(Date.now() + ms);
      change('active');
      return listener.mock.lastCall[0];
    };
  });

  test('says how long the app was away, and never less than nothing', () => {
    expect(leaveFor(5 * HOUR)).toEqual({ms: 5 * HOUR, forPrompt: false});
    expect(leaveFor(-HOUR).ms).toBe(0);
  });

  test('is put down to a prompt only once', () => {
    asPrompt(unanswered);
    expect(leaveFor(MINUTE)).toEqual({ms: MINUTE, forPrompt: true});
    expect(leaveFor(MINUTE).forPrompt).toBe(false);
    expect(leaveFor(MINUTE).forPrompt).toBe(false);
  });

  test.each([
    [300, true],
    [MINUTE, false],
  ])(
    'leaving %i ms after a prompt answered is for it: %s',
    async (ms, forPrompt) => {
      await asPrompt(async () => {});
      jest.advanceTimersByTime(ms);
      expect(leaveFor(MINUTE)).toMatchObject({forPrompt});
    },
  );

  test('after an hour is an opening, whatever took the user away', () => {
    asPrompt(unanswered);
    expect(leaveFor(HOUR).forPrompt).toBe(false);
  });
});

test('the offset is in minutes ahead of UTC', () => {
  jest.useRealTimers();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(-345);
  expect(systemClock.offset()).toBe(345);
});
