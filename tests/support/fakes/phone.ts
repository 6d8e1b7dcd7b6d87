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
