// Runs both release bundles through every chapter: npm run test:phones [-- ios premium]
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {bundleFile} from '../../scripts/bundles/metro';
import type {System} from './device/Device';

const SYSTEMS: System[] = ['android', 'ios'];
const CHAPTERS = readdirSync(join(__dirname, 'chapters')).map(file =>
  basename(file, '.ts'),
);

async function tour(words: string[]): Promise<void> {
  const known = [...SYSTEMS, ...CHAPTERS];
  const unknown = words.find(word => !known.includes(word));
  if (unknown) {
    console.error(`Nothing is called ${unknown}. Try ${known.join(', ')}.`);
    process.exit(2);
  }
  function chosen<T extends string>(all: T[]): T[] {
    const named = all.filter(each => words.includes(each));
    return named.length > 0 ? named : all;
  }

  let [passed, failed] = [0, 0];
  async function runOn(system: System): Promise<void> {
    const bundle = await bundleFile(system, 'release');
    // Each launch is new code to V8, and optimising it costs more than it saves.
    const run = fork(
      join(__dirname, 'run.ts'),
      [system, bundle, ...chosen(CHAPTERS)],
      {
        execArgv: [...process.execArgv, '--no-opt'],
      },
    );
    run.on('message', (steps: {passed: number; failed: number}) => {
      passed += steps.passed;
      failed += steps.failed;
    });
    const [status] = await once(run, 'close');
    failed += status === 0 ? 0 : 1;
  }
  await Promise.all(chosen(SYSTEMS).map(runOn));
  console.log(`${passed} passed, ${failed} failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

tour(process.argv.slice(2));
