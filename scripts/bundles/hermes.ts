import {execFile} from 'node:child_process';
import {statSync} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import {ROOT} from '../root';

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

// The copy that React Native itself names, so that it matches the phone's Hermes.
const HERMESC = join(
  require.resolve('hermes-compiler/package.json', {
    paths: [join(ROOT, 'node_modules/react-native')],
  }),
  '../hermesc',
  COMPILERS[process.platform] ?? 'linux64-bin/hermesc',
);

/** Compiles a bundle as a release build does, and gives the bytecode's size in bytes. */
export async function compile(file: string): Promise<number> {
  const out = file.replace(/\.js$/, '.hbc');
  const flags = ['-O', '-w', '-output-source-map', '-emit-binary'];
  await promisify(execFile)(HERMESC, [...flags, '-out', out, file]);
  return statSync(out).size;
}
