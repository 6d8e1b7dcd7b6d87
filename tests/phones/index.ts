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

// Each launch is new code to V8, so optimising it does not pay. Most of its objects die young.
const V8_FLAGS = ['--no-opt', '--min-semi-space-size=64'];

const total = {passed: 0, failed: 0};

async function inProcess(args: string[]): Promise<void> {
  const run = fork(join(__dirname, 'run.ts'), args, {
    execArgv: [...process.execArgv, ...V8_FLAGS],
  });
  run.on('message', ({passed, failed}: typeof total) => {
    total.passed += passed;
    total.failed += failed;
  });
  const [status] = await once(run, 'close');
  total.failed += status === 0 ? 0 : 1;
}

/** Two processes share a system's chapters. */
async function runOn(system: System, chapters: string[]): Promise<void> {
  const bundle = await bundleFile(system, 'release');
  const halves = [0, 1].map(half => chapters.filter((_, i) => i % 2 === half));
  await Promise.all(
    halves
      .filter(half => half.length > 0)
      .map(half => inProcess([system, bundle, ...half])),
  );
}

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

  await Promise.all(
    chosen(SYSTEMS).map(system => runOn(system, chosen(CHAPTERS))),
  );
  console.log(`${total.passed} passed, ${total.failed} failed`);
  process.exitCode = total.failed > 0 ? 1 : 0;
}

tour(process.argv.slice(2));
