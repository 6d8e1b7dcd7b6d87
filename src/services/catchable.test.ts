import {readFileSync} from 'node:fs';
import {runInNewContext} from 'node:vm';
import {catchable} from './catchable';

const RUNTIME = require.resolve('metro-runtime/src/polyfills/require.js');
const [WORKING, BROKEN] = [0, 1];

let fatal;
let load;

beforeEach(() => {
  const metro = {ErrorUtils};
  runInNewContext(readFileSync(RUNTIME, 'utf8'), {
    global: metro,
    __DEV__: false,
    __METRO_GLOBAL_PREFIX__: '',
  });
  metro.__d((...args) => (args[4].exports = 'library'), WORKING);
  metro.__d(() => {
    throw new Error('No module');
  }, BROKEN);
  load = metro.__r;
  ErrorUtils.setGlobalHandler((fatal = jest.fn()));
});

test("Metro's own runtime reports a failed load as fatal", () => {
  expect(load(BROKEN)).toBeUndefined();
  expect(fatal).toHaveBeenCalledWith(new Error('No module'), true);
});

test('within catchable it throws each time, and other modules still load', () => {
  expect(() => catchable(() => load(BROKEN))).toThrow('No module');
  expect(() => catchable(() => load(BROKEN))).toThrow('No module');
  expect(catchable(() => load(WORKING))).toBe('library');
  expect(fatal).not.toHaveBeenCalled();
  expect(ErrorUtils.getGlobalHandler()).toBe(fatal);
});
