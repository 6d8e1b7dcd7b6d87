export const FRAME = 16;
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export type Cancel = () => void;

interface Job {
  due: number;
  /** It follows the wall clock, as an alarm does. */
  byWall: boolean;
  work(): void;
}

/** The phone's own time. It stands still while code runs, and moves only when a tour waits. */
export class Clock {
  /** What `performance.now()` and events give. It never goes back. */
  uptime = HOUR;
  private bootedAt: number;
  private jobs = new Set<Job>();

  constructor(now: number) {
    this.bootedAt = now - this.uptime;
  }

  /** What `Date.now()` gives. */
  get now(): number {
    return this.bootedAt + this.uptime;
  }

  /** Changes the date and time, as a user can. No time passes. */
  set(now: number): void {
    const shift = now - this.now;
    this.bootedAt += shift;
    for (const job of this.jobs) {
      job.due -= job.byWall ? shift : 0;
    }
  }

  after(ms: number, work: () => void): Cancel {
    return this.add({due: this.uptime + ms, byWall: false, work});
  }

  at(instant: number, work: () => void): Cancel {
    return this.add({due: instant - this.bootedAt, byWall: true, work});
  }

  /** Moves to the next job and does it. With none due by `limit`, moves there and gives false. */
  step(limit: number): boolean {
    let next: Job | undefined;
    for (const job of this.jobs) {
      if (next ? job.due < next.due : job.due <= limit) {
        next = job;
      }
    }
    this.uptime = Math.max(this.uptime, next?.due ?? limit);
    if (next) {
      this.jobs.delete(next);
      next.work();
    }
    return next !== undefined;
  }

  private add(job: Job): Cancel {
    this.jobs.add(job);
    return () => this.jobs.delete(job);
  }
}
