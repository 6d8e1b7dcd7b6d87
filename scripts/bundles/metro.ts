import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {ROOT} from '../root';
import {fromRoot} from './paths';

export type Platform = 'android' | 'ios';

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

/** Metro's source map has one section a module, each starting on a new line. */
interface Section {
  offset: {line: number};
  map: {sources: string[]};
}

const OUTPUT = join(ROOT, 'dist/bundles');

function modulesOf(file: string): Module[] {
  const lines = readFileSync(file, 'utf8').split('\n');
  const sections: Section[] = JSON.parse(
    readFileSync(`${file}.map`, 'utf8'),
  ).sections;
  return sections.map(({offset, map}, i) => ({
    path: fromRoot(map.sources[0]),
    code: lines.slice(offset.line, sections[i + 1]?.offset.line).join('\n'),
  }));
}

/** Unminified, as Gradle and Xcode make it for Hermes. */
export async function phoneBundle(
  platform: Platform,
  mode: 'release' | 'debug',
): Promise<Bundle> {
  mkdirSync(OUTPUT, {recursive: true});
  const file = join(OUTPUT, `${platform}-${mode}.js`);
  await promisify(execFile)(
    process.execPath,
    [
      join(ROOT, 'node_modules/react-native/cli.js'),
      'bundle',
      '--entry-file=index.js',
      `--platform=${platform}`,
      `--dev=${mode === 'debug'}`,
      '--minify=false',
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
    ],
    {cwd: ROOT},
  );
  return {file, modules: modulesOf(file)};
}
