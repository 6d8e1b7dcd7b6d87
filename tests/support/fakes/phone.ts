export const SYSTEMS = ['android', 'ios'];

/**
 * Starts a fresh module registry on the given system, since libraries read the platform and
 * their native modules at import. Require what is under test afterwards.
 */
export function bootPhone(system, nativeModules = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  reactNative.Platform.OS = system;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** Lets every promise that is already under way settle. */
export const settle = () => new Promise(resolve => setImmediate(resolve));

/** Fake timers that leave `settle` working. */
export const freezeTime = now =>
  jest.useFakeTimers({now, doNotFake: ['setImmediate', 'nextTick']});

/** Lets a test hold back the next call of a native method: `hold` gives the way to release it. */
export function stalls() {
  const gates = new Map();
  return {
    hold(name) {
      let release;
      gates.set(name, new Promise(resolve => (release = resolve)));
      return release;
    },
    take(name) {
      const gate = gates.get(name);
      gates.delete(name);
      return gate;
    },
  };
}

/** Runs `work` with a library that fails as it does under Metro, and gives the fatal errors. */
export async function withBrokenLibrary(name, work) {
  const {ErrorUtils} = global;
  const [handler, fatal] = [ErrorUtils.getGlobalHandler(), []];
  ErrorUtils.setGlobalHandler(error => fatal.push(error));
  jest.doMock(name, () => ErrorUtils.reportFatalError(new Error('No module')));
  try {
    await work();
    return fatal;
  } finally {
    jest.dontMock(name);
    ErrorUtils.setGlobalHandler(handler);
  }
}

/** What the device's log has printed, to a `console.warn` that the test has mocked. */
export const loggedPlaces = () =>
  console.warn.mock.calls.map(([line]) => line.split(':')[0]);
