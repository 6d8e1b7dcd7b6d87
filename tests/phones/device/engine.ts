/** A JavaScript engine that one process of the app runs in. */
export interface Engine {
  global: any;
  runBundle(): void;
  runMicrotasks(): void;
}

/** Runs while the app's code does, and is paused for the stand-ins' work. */
export interface Stopwatch {
  run(): void;
  pause(): void;
}
