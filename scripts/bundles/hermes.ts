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

const changedAt = (file: string): number =>
  statSync(file, {throwIfNoEntry: false})?.mtimeMs ?? 0;

/** The path of a bundle's bytecode, compiled as a release build does it. */
export async function bytecodeFile(file: string): Promise<string> {
  const out = file.replace(/\.js$/, '.hbc');
  if (changedAt(out) <= changedAt(file)) {
    const flags = ['-O', '-w', '-output-source-map', '-emit-binary'];
    await promisify(execFile)(HERMESC, [...flags, '-out', out, file]);
  }
  return out;
}

/** Compiles a bundle, and gives the bytecode's size in bytes. */
export const compile = async (file: string): Promise<number> =>
  statSync(await bytecodeFile(file)).size;
