import type {Module} from './metro';
import {packageOf} from './paths';

const STORE_BILLING = 'src/services/billing/device.ts';
const READS_PURCHASES = 'src/services/billing/entitlement.ts';
const SAMPLE_STORE = /^src\/services\/billing\/(sample|local)\./;
const NOT_FOR_USERS = /^(bench|e2e|scripts|tests|web)\/|\.test\.\w+$/;
// In the content, `premium: true` marks what is locked.
const CONTENT = 'src/content/generated/';

/** All that could give premium without a purchase in the phone's store. */
export function waysToPremium(modules: Module[]): string[] {
  const own = modules.filter(({path}) => !packageOf(path));
  const faults = own.flatMap(({path, code}) => {
    if (SAMPLE_STORE.test(path) || /\bisSample: true/.test(code)) {
      return `${path} is the sample store`;
    }
    if (NOT_FOR_USERS.test(path)) {
      return `${path} is development code`;
    }
    return /\bpremium"?(:| =) ?true/.test(code) &&
      path !== READS_PURCHASES &&
      !path.startsWith(CONTENT)
      ? `${path} grants premium`
      : [];
  });
  return own.some(({path}) => path === STORE_BILLING)
    ? faults
    : [...faults, `${STORE_BILLING} is missing`];
}

export const webTwins = (modules: Module[]): string[] =>
  modules
    .map(({path}) => path)
    .filter(
      path =>
        /\.web\.\w+$/.test(path) ||
        ['react-native-web', 'react-dom'].includes(packageOf(path) ?? ''),
    );
