import {readFileSync} from 'node:fs';
import {constants, createContext, Script} from 'node:vm';
import type {Engine} from './engine';

// What a phone's Hermes has of Intl, by its doc/IntlAPIs.md.
const INTL = [
  'Collator',
  'DateTimeFormat',
  'NumberFormat',
  'getCanonicalLocales',
];

// The rest of what Node has and Hermes lacks, found by listing the built-ins of both.
const LACKING = [
  'Atomics',
  'SharedArrayBuffer',
  'WebAssembly',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'ArrayBuffer.prototype.resize',
  'Uint8Array.prototype.__proto__.toReversed',
  'Uint8Array.prototype.__proto__.toSorted',
  'Uint8Array.prototype.__proto__.with',
  'Intl.DateTimeFormat.prototype.formatRange',
  'Intl.DateTimeFormat.prototype.formatRangeToParts',
  'Intl.NumberFormat.prototype.formatRange',
  'Intl.NumberFormat.prototype.formatRangeToParts',
  // iOS has the first wrong and lacks the second.
  'Intl.DateTimeFormat.prototype.formatToParts',
  'Intl.NumberFormat.prototype.formatToParts',
];

// Hermes has these, and a bare context does not.
const ADDED = {TextDecoder, TextEncoder, atob, btoa};

// Without this, React Native would put a polyfill in the place of the engine's promises.
const HERMES_INTERNAL = new Script(`
  globalThis.HermesInternal = {
    hasPromise: () => true,
    enqueueJob: job => void Promise.resolve().then(() => job()),
  };
`);
const NOTHING = new Script('');

function takeAway(global: any, path: string): void {
  const names = path.split('.');
  const last = names.pop()!;
  delete names.reduce((owner, name) => owner?.[name], global)?.[last];
}

/** Gives each launch of a bundle a fresh context, with Hermes's built-ins. */
export function nodeEngine(bundle: string): (zone: string) => Engine {
  const script = new Script(readFileSync(bundle, 'utf8'), {filename: bundle});
  return zone => {
    // Hermes's Date keeps the zone that it started in.
    process.env.TZ = zone;
    // The context has its own queue of microtasks, which runs after any script.
    const global = createContext(constants.DONT_CONTEXTIFY, {
      microtaskMode: 'afterEvaluate',
    });
    Object.getOwnPropertyNames(global.Intl)
      .filter(name => !INTL.includes(name))
      .map(name => `Intl.${name}`)
      .concat(LACKING)
      .forEach(path => takeAway(global, path));
    Object.assign(global, ADDED);
    HERMES_INTERNAL.runInContext(global);
    return {
      global,
      runBundle: () => script.runInContext(global),
      runMicrotasks: () => NOTHING.runInContext(global),
    };
  };
}
