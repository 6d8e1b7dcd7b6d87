import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {promisify} from 'node:util';
import {ROOT} from '../root';
import {digest, settingsOf, unlessFresh} from './fresh';
import {fromRoot} from './paths';
import {sectionsOf} from './sourceMap';

export type Platform = 'android' | 'ios';
type Mode = 'release' | 'debug';

export interface Module {
  /** From the project's root, with forward slashes. */
  path: string;
  /** As it stands in the bundle. */
  code: string;
}

export interface Bundle {
  file: string;
  modules: Module[];
}

const OUTPUT = join(ROOT, 'dist/bundles');

function modulesOf(file: string): Module[] {
  // Metro counts these two as line ends, and the packed city list holds them.
  const lines = readFileSync(file, 'utf8').split(/(?<=[\n\u2028\u2029])/);
  const sections = sectionsOf(file);
  return sections.map(({offset, map}, i) => ({
    path: fromRoot(map.sources[0]),
    code: lines.slice(offset.line, sections[i + 1]?.offset.line).join(''),
  }));
}

async function runMetro(checkout: string, options: string[]): Promise<void> {
  // Metro's cache, in the temporary folder, overlooks a change to babel.config.js.
  const cache = join(tmpdir(), `metro-${settingsOf(checkout)}`);
  mkdirSync(cache, {recursive: true});
  await promisify(execFile)(
    process.execPath,
    [join(checkout, 'node_modules/react-native/cli.js'), 'bundle', ...options],
    {cwd: checkout, env: {...process.env, TMPDIR: cache, TEMP: cache}},
  );
}

/**
 * The path of a bundle of the source as it is now: unminified, as Gradle and Xcode make it for
 * Hermes. Another checkout's bundle is kept in this one.
 */
export async function bundleFile(
  platform: Platform,
  mode: Mode,
  checkout = ROOT,
): Promise<string> {
  const folder = checkout === ROOT ? '' : `other-${digest([checkout])}`;
  const file = join(OUTPUT, folder, `${platform}-${mode}.js`);
  mkdirSync(dirname(file), {recursive: true});
  await unlessFresh(file, checkout, () =>
    runMetro(checkout, [
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--dev=${mode === 'debug'}`,
      '--minify=false',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ]),
  );
  return file;
}

export async function phoneBundle(
  platform: Platform,
  mode: Mode,
): Promise<Bundle> {
  const file = await bundleFile(platform, mode);
  return {file, modules: modulesOf(file)};
}
