import {
  act,
  cleanup,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import createApp from '../../../App';
import {testServices} from '../../support/harness';
import {returningProfile, stored} from '../../support/records';

// Time passes only when a test says so, and no retry outlives its test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  // On iOS a modal waits for the last to fade, even the last test's.
  cleanup();
  jest.runOnlyPendingTimers();
  jest.clearAllTimers();
});

/** Runs the timers due in this span, and everything that was waiting on a promise. */
export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/**
 * The services of a phone. `profile: null` is a fresh install; otherwise it holds fields for a
 * returning user, and `records` their other stored keys.
 */
export const phoneWith = ({profile = {}, records = {}, ...options} = {}) =>
  testServices({
    ...options,
    rows: stored({
      ...(profile && {profile: returningProfile(profile)}),
      ...records,
    }),
  });

export async function open(services = phoneWith()) {
  const App = createApp(services);
  render(<App />);
  await pass();
  return services;
}

/** Ends the app with no warning, and starts it again on the same phone. */
export async function restart(services) {
  screen.unmount();
  jest.clearAllTimers();
  await open(services);
}

/** Presses each test id or element in turn. */
export async function press(...targets) {
  for (const target of targets) {
    await userEvent.press(
      typeof target === 'string' ? screen.getAllByTestId(target)[0] : target,
    );
    await pass();
  }
}

export const button = name => screen.getByRole('button', {name});

export const skipOnboarding = () =>
  press(...Array(4).fill('onboarding-skip'), 'onboarding-start');

export async function comeBack({clock}) {
  await act(() => clock.foreground());
  await pass();
}

/** A stored record, as the next launch would find it. */
export const saved = ({storage}, key) =>
  JSON.parse(storage.rows.get(key) ?? '{}').data;

/** Makes the next call of a service's method wait until the test answers it. */
export function holdNext(service, method) {
  const real = service[method];
  let answer;
  service[method] = (...given) => {
    service[method] = real;
    return new Promise(resolve => {
      answer = instead => resolve(instead ?? real(...given));
    });
  };
  return async instead => {
    answer(instead);
    await pass();
  };
}

export const failNext = (service, method) =>
  jest.spyOn(service, method).mockRejectedValueOnce(new Error('Unreachable'));
