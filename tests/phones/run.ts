// Takes one system through some chapters, in a process of its own.
import {setImmediate} from 'node:timers/promises';
import type {Chapter, Step} from './chapter';
import type {System} from './device/Device';
import {nodeEngine} from './device/nodeEngine';
import {describeFailure} from './failure';
import {Phone} from './Phone';

/** Leaves whatever went wrong in the phone's faults. */
async function attempt(step: Step, phone: Phone): Promise<void> {
  const rejected = (reason: any) =>
    phone.faults.push(`Unhandled rejection: ${reason?.stack ?? reason}`);
  process.on('unhandledRejection', rejected);
  phone.native.lacking.clear();
  try {
    await step(phone);
  } catch (error: any) {
    phone.faults.push(error.stack);
  }
  // Node reports a rejection only once its own loop has turned.
  await setImmediate();
  process.off('unhandledRejection', rejected);
  phone.faults.push(
    ...phone.warnings.splice(0).map(line => `console.warn: ${line}`),
  );
}

/** Stops at the first step that fails, since the later ones build on it. They count as failed. */
async function runChapter(name: string, phone: Phone, bundle: string) {
  const chapter: Chapter = require(`./chapters/${name}`).default;
  const steps = Object.entries(chapter).filter(
    ([, {only = phone.system}]) => only === phone.system,
  );
  for (const [passed, [claim, step]] of steps.entries()) {
    await attempt(step, phone);
    if (phone.faults.length > 0) {
      const why = describeFailure(phone, bundle);
      console.log(`FAIL ${phone.system} ${name}: ${claim}\n${why}`);
      return {passed, failed: steps.length - passed};
    }
  }
  console.log(`ok   ${phone.system} ${name}: ${steps.length} steps`);
  return {passed: steps.length, failed: 0};
}

async function run([system, bundle, ...chapters]: string[]): Promise<void> {
  const setup = {system: system as System, startEngine: nodeEngine(bundle)};
  for (const name of chapters) {
    process.send!(await runChapter(name, new Phone(setup), bundle));
  }
}

run(process.argv.slice(2));
