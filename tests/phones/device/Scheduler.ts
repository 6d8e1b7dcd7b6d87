// After React Native's RuntimeScheduler_Modern.cpp and RuntimeSchedulerBinding.cpp.
import {MINUTE, SECOND, type Clock} from './Clock';

export const PRIORITY = {
  Immediate: 1,
  UserBlocking: 2,
  Normal: 3,
  Low: 4,
  Idle: 5,
};

const TIMEOUTS = {
  [PRIORITY.Immediate]: 0,
  [PRIORITY.UserBlocking]: 250,
  [PRIORITY.Normal]: 5 * SECOND,
  [PRIORITY.Low]: 10 * SECOND,
  [PRIORITY.Idle]: 5 * MINUTE,
};

type Work = (late: boolean) => unknown;

export interface Task {
  priority: number;
  expires: number;
  work: Work | null;
}

/** The one queue in which React's work, events, timers and native answers wait for the thread. */
export class Scheduler {
  private queue: Task[] = [];
  private current?: Task;

  constructor(private clock: Clock) {}

  add(priority: number, work: Work): Task {
    const expires = this.clock.uptime + TIMEOUTS[priority];
    const task = {priority, expires, work};
    const later = this.queue.findIndex(each => each.expires > expires);
    this.queue.splice(later < 0 ? this.queue.length : later, 0, task);
    return task;
  }

  cancel = (task: Task): void => {
    task.work = null;
  };

  /** There are no time slices: a task gives way only to a more urgent one. */
  shouldYield = (): boolean =>
    this.queue.length > 0 && this.queue[0] !== this.current;

  hasWork(): boolean {
    while (this.queue.length > 0 && !this.queue[0].work) {
      this.queue.shift();
    }
    return this.queue.length > 0;
  }

  runNext(): void {
    const task = (this.current = this.queue[0]);
    const work = task.work!;
    task.work = null;
    const rest = work(task.expires <= this.clock.uptime);
    if (typeof rest === 'function') {
      task.work = rest as Work;
    }
  }

  /** The global `nativeRuntimeScheduler`. */
  binding(): object {
    return {
      unstable_scheduleCallback: this.add.bind(this),
      unstable_cancelCallback: this.cancel,
      unstable_shouldYield: this.shouldYield,
      unstable_requestPaint() {},
      unstable_now: () => this.clock.uptime,
      unstable_getCurrentPriorityLevel: () =>
        this.current?.priority ?? PRIORITY.Normal,
      ...Object.fromEntries(
        Object.entries(PRIORITY).map(([name, level]) => [
          `unstable_${name}Priority`,
          level,
        ]),
      ),
    };
  }
}
