import {App} from './App';
import {Clock, SECOND} from './Clock';
import type {Engine, Stopwatch} from './engine';
import {Later, Native} from './Native';

export type System = 'android' | 'ios';
type AppState = 'active' | 'inactive' | 'background';

export interface Setup {
  system: System;
  startEngine(zone: string): Engine;
  stopwatch?: Stopwatch;
}

/** The time that passes after each thing that a user does. */
export const PAUSE = SECOND;
/** A Friday morning in Istanbul. */
const FIRST_MOMENT = '2027-01-15T09:00:00+03:00';
const TIME_TO_ANSWER = 500;
const MOST_JOBS_AT_ONCE = 100_000;
const PRIME = 2 ** 31 - 1;

function without(pattern: RegExp, lines: string[]): string[] {
  const others = lines.filter(line => !pattern.test(line));
  if (others.length === lines.length) {
    throw new Error(`Nothing that was reported matches ${pattern}`);
  }
  return others;
}

/** What outlives the app: the clock, the settings and the native side. It starts and ends the app. */
export class Device {
  readonly system: System;
  readonly stopwatch: Stopwatch;
  readonly clock = new Clock(Date.parse(FIRST_MOMENT));
  readonly native = new Native(this.clock);
  /** Uncaught errors, `console.error`s and whatever a phone would not put up with. */
  faults: string[] = [];
  /** `console.warn`s, which is how the app logs an error that it has caught. */
  warnings: string[] = [];
  /** The system's prompts and sheets that the app has brought up. */
  readonly prompts: string[] = [];
  readonly onMount = new Set<() => void>();
  /** In points. The app reads it at launch. */
  size = {width: 390, height: 844};
  zone = 'Europe/Istanbul';
  appState: AppState = 'background';
  app: App | null = null;
  private asleep: (() => void)[] = [];
  private seed = 20_270_115;

  constructor(private setup: Setup) {
    this.system = setup.system;
    this.stopwatch = setup.stopwatch ?? {run() {}, pause() {}};
  }

  /** The app's `Math.random`, so that each tour is the same. */
  random = (): number => (this.seed = (this.seed * 48_271) % PRIME) / PRIME;

  wait(ms = PAUSE): void {
    const end = this.clock.uptime + ms;
    let [moment, jobs] = [this.clock.uptime, 0];
    do {
      this.app?.runUntilIdle();
      jobs = moment === this.clock.uptime ? jobs + 1 : 0;
      moment = this.clock.uptime;
      if (jobs > MOST_JOBS_AT_ONCE) {
        throw new Error('The app never stops calling its native modules');
      }
    } while (this.clock.step(end));
  }

  /** Starts the app, or brings it back to the front. */
  open(): void {
    this.setAppState('active');
    const app = this.startProcess();
    if (!app.hasScreen) {
      app.showScreen();
    }
    this.wait();
  }

  /** Goes to the home screen, and stays away so long. */
  leave(ms = PAUSE): void {
    if (this.system === 'ios' && this.appState === 'active') {
      this.setAppState('inactive');
    }
    this.setAppState('background');
    this.wait(ms);
  }

  /** Ends the process with no warning. */
  kill(): void {
    this.app = null;
    this.appState = 'background';
  }

  restart(): void {
    this.kill();
    this.open();
  }

  /** Is switched off for so long. What fell due meanwhile happens at once. */
  reboot(ms: number): void {
    this.kill();
    this.clock.uptime += ms;
    this.wait();
  }

  /** Takes an ISO 8601 time with its offset. */
  setTime(time: string): void {
    this.clock.set(Date.parse(time));
    this.wait();
  }

  setZone(zone: string): void {
    this.zone = zone;
    this.wait();
  }

  /** Forgives the faults that a step has provoked on purpose. There must be one. */
  expectFault(pattern: RegExp): void {
    this.faults = without(pattern, this.faults);
  }

  expectWarning(pattern: RegExp): void {
    this.warnings = without(pattern, this.warnings);
  }

  startProcess(): App {
    return (this.app ??= new App(this, this.setup.startEngine(this.zone)));
  }

  /** Something of the system's covers the app until the user answers. To Android that is leaving it. */
  prompt(name: string, answered: () => void): void {
    this.prompts.push(name);
    this.setAppState(this.system === 'ios' ? 'inactive' : 'background');
    this.clock.after(TIME_TO_ANSWER, () => {
      this.setAppState('active');
      answered();
    });
  }

  /** The same for a sheet, which iOS presents inside the app as it does a modal. */
  sheet(name: string, answered: () => void): void {
    if (this.system === 'android') {
      return this.prompt(name, answered);
    }
    if (this.app!.surface.modals.canPresent(`the ${name} sheet`)) {
      this.prompts.push(name);
      this.clock.after(TIME_TO_ANSWER, answered);
    }
  }

  /** A promise's answer that waits for a prompt. */
  ask(name: string, outcome: () => unknown): Later {
    return new Later(settle => this.prompt(name, () => settle(outcome)));
  }

  whenAwake(work: () => void): void {
    if (this.appState === 'background') {
      this.asleep.push(work);
    } else {
      work();
    }
  }

  setAppState(state: AppState): void {
    if (state !== this.appState) {
      this.appState = state;
      this.app?.emit('appStateDidChange', {app_state: state});
      this.asleep.splice(0).forEach(work => this.whenAwake(work));
    }
  }
}
