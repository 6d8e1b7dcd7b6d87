import {AppState} from 'react-native';
import {systemClock} from './clock';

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
