import type {App} from './App';
import {FRAME, type Cancel, type Clock} from './Clock';

/** After TimerManager.cpp. In the background both systems hold timers back until the return. */
export function timers(app: App): object {
  const {clock} = app.device;
  const running = new Map<number, Cancel>();
  let made = 0;

  function start(id: number, ms: number, work: () => void, repeat = false) {
    const fire = () => {
      if (running.delete(id)) {
        if (repeat) {
          start(id, ms, work, repeat);
        }
        work();
      }
    };
    const ring = () => app.device.whenAwake(() => app.post(fire));
    running.set(id, clock.after(Math.max(1, Math.ceil(ms) || 0), ring));
    return id;
  }

  function stop(id: number) {
    running.get(id)?.();
    running.delete(id);
  }

  return {
    setTimeout: (work, ms, ...args) => start(++made, ms, () => work(...args)),
    setInterval: (work, ms, ...args) =>
      start(++made, ms, () => work(...args), true),
    requestAnimationFrame: work =>
      start(++made, FRAME - (clock.uptime % FRAME), () => work(clock.uptime)),
    clearTimeout: stop,
    clearInterval: stop,
    cancelAnimationFrame: stop,
  };
}

/** The engine's own `Date`, but for what it takes to be now. */
export function virtualDate(Real: DateConstructor, clock: Clock): unknown {
  function Virtual(...parts: [number] | []) {
    return parts.length === 0 ? new Real(clock.now) : new Real(...parts);
  }
  return Object.assign(Virtual, {
    prototype: Real.prototype,
    parse: Real.parse,
    UTC: Real.UTC,
    now: () => clock.now,
  });
}
