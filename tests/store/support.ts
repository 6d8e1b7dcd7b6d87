/* eslint-env jest */
import {createAppStore} from '../../src/store';
import {loadToday} from '../../src/store/actions/day';
import {keepCurrent} from '../../src/store/actions/lifecycle';
import {testServices} from '../support/harness';
import {returningProfile, stored} from '../support/records';

/** Call it at the top of a file. Timers then move only when told to, and none outlives its test. */
export function withStillTimers() {
  beforeEach(() =>
    jest.useFakeTimers({doNotFake: ['setImmediate', 'performance']}),
  );
  afterEach(() => jest.clearAllTimers());
}

const {setImmediate: afterPromises} = jest.requireActual('node:timers');

/** Lets everything end that waits for no timer. */
export const settle = () => new Promise(resolve => afterPromises(resolve));

export async function pass(milliseconds) {
  await jest.advanceTimersByTimeAsync(milliseconds);
  await settle();
}

/** The phone of someone who has finished onboarding. */
export const phoneWith = ({profile = {}, records = {}, ...options} = {}) =>
  testServices({
    rows: stored({profile: returningProfile(profile), ...records}),
    ...options,
  });

const running = new WeakMap();

/** Starts the app as its entry does. An earlier run on that phone is killed, with no warning. */
export async function launch(phone = phoneWith()) {
  running.get(phone)?.();
  let alive = true;
  const storage = Object.fromEntries(
    ['getMany', 'setMany', 'removeMany', 'getAllKeys', 'clear'].map(call => [
      call,
      argument =>
        alive ? phone.storage[call](argument) : new Promise(() => {}),
    ]),
  );
  const store = createAppStore({...phone, storage});
  await store.dispatch(loadToday());
  const stop = store.dispatch(keepCurrent());
  running.set(phone, () => {
    alive = false;
    stop();
  });
  await pass(0);
  return {
    phone,
    dispatch: store.dispatch,
    get state() {
      return store.getState();
    },
    async act(...actions) {
      let result;
      for (const action of actions) {
        result = await store.dispatch(action);
      }
      await settle();
      return result;
    },
    /** The clock moves while the app is open, and the next second's check notices. */
    async moveTo(moment, zone) {
      phone.clock.set(moment, zone);
      jest.advanceTimersByTime(1000);
      await settle();
    },
    async comeBack(moment = phone.clock.now(), zone = undefined) {
      phone.clock.set(moment, zone);
      await phone.clock.foreground();
      await settle();
    },
  };
}

export const disk = ({storage}) => Object.fromEntries(storage.rows);

export const saved = ({storage}, key) =>
  storage.rows.has(key) ? JSON.parse(storage.rows.get(key)).data : undefined;

/** A record's place in the state. */
export const held = (state, key) =>
  key.split('/').reduce((part, name) => part[name], state);

export const times = (count, action) => Array(count).fill(action);

/** Puts `replacement` in place of a service's call, and gives the function that puts it back. */
export function intercept(service, call, replacement) {
  const real = service[call];
  service[call] = (...given) => replacement(() => real(...given), ...given);
  return () => (service[call] = real);
}

export const breakCall = (service, call, when = () => true) =>
  intercept(service, call, (real, argument) =>
    when(argument) ? Promise.reject(new Error('Broken')) : real(),
  );

export const breakReading = (phone, key) =>
  breakCall(phone.storage, 'getMany', keys => keys.includes(key));

export const slowDown = (service, call, delay) =>
  intercept(service, call, async real => {
    await new Promise(resolve => setTimeout(resolve, delay));
    return real();
  });

/** Calls take effect at once, and their answers arrive when the returned function is called. */
export function holdAnswers(service, call) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  const mend = intercept(service, call, async real => {
    const answer = await real();
    await released;
    return answer;
  });
  return () => {
    mend();
    release();
    return settle();
  };
}
