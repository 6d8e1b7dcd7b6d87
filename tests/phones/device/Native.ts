import type {App} from './App';
import type {Clock} from './Clock';

type Methods = Record<string, (...args: any[]) => unknown>;

/** A stand-in for one native module. */
export interface Module {
  /** Handed over as they are: constants, and calls that no tour looks at. */
  plain?: object;
  /** Calls that answer at once, by a callback or not at all. */
  calls?: Methods;
  /** Calls that give a promise. They are carried out once the app has nothing else to do. */
  promises?: Methods;
}

/** Thrown by a stand-in, it reaches the app as an `Error` with these fields. */
export class Refusal {
  constructor(
    readonly message: string,
    readonly code?: string,
  ) {}
}

/** Returned by a stand-in whose promise has to wait, as for the user's answer. */
export class Later {
  constructor(
    readonly start: (settle: (outcome: () => unknown) => void) => void,
  ) {}
}

/** What `NativeEventEmitter` asks of a module. */
export const EMITTER = {addListener() {}, removeListeners() {}};

/** The way from the app to its native modules. A method is named as `Module.method`. */
export class Native {
  /** What the app has asked for and no stand-in has. Some of it is optional. */
  readonly lacking = new Set<string>();
  private modules = new Map<string, (app: App) => Module>();
  private log: {method: string; args: any[]}[] = [];
  private failing = new Map<string, {refusal: Refusal; times: number}>();
  private stalled = new Map<string, (() => void)[]>();

  constructor(private clock: Clock) {}

  provide(name: string, make: (app: App) => Module): void {
    this.modules.set(name, make);
  }

  /** Leaves a module out of later launches, as if it had not been linked. */
  remove(name: string): void {
    this.modules.delete(name);
  }

  /** The arguments of each call so far. */
  callsTo(method: string): any[][] {
    return this.log
      .filter(call => call.method === method)
      .map(({args}) => args);
  }

  /** Makes calls fail: so many times, or else until `end`. */
  fail(
    method: string,
    {
      message = `${method} failed`,
      code = 'EUNSPECIFIED',
      times = Infinity,
    } = {},
  ) {
    this.failing.set(method, {refusal: new Refusal(message, code), times});
    return {end: () => this.failing.delete(method)};
  }

  /** Leaves calls unanswered until `end`. Those made by then stay so until `answerLate`. */
  stall(method: string) {
    const held: (() => void)[] = [];
    this.stalled.set(method, held);
    return {
      end: () => this.stalled.delete(method),
      answerLate: () => held.splice(0).forEach(answer => answer()),
    };
  }

  /** The global `nativeModuleProxy`. */
  modulesFor(app: App): object {
    return new Proxy({} as Record<string, object>, {
      get: (made, name: string) => {
        const make = this.modules.get(name);
        if (!make) {
          this.lacking.add(name);
        }
        return make && (made[name] ??= this.connect(app, name, make(app)));
      },
    });
  }

  /** The object through which the app calls a module. */
  connect(app: App, name: string, module: Module): object {
    const noteLack = (_: object, key: string | symbol) => {
      this.lacking.add(`${name}.${String(key)}`);
    };
    const face = {...module.plain};
    for (const [key, work] of Object.entries(module.calls ?? {})) {
      face[key] = (...args) => this.call(app, `${name}.${key}`, work, args);
    }
    for (const [key, work] of Object.entries(module.promises ?? {})) {
      face[key] = (...args) => this.promise(app, `${name}.${key}`, work, args);
    }
    return Object.setPrototypeOf(face, new Proxy({}, {get: noteLack}));
  }

  private call(app: App, method: string, work: Methods[string], args: any[]) {
    return this.receive(app, method, args, received => {
      try {
        this.failIfScripted(method);
        return app.copy(work(...received));
      } catch (thrown) {
        throw errorFor(app, thrown);
      }
    });
  }

  private promise(
    app: App,
    method: string,
    work: Methods[string],
    args: any[],
  ) {
    return new app.global.Promise((resolve, reject) => {
      function settle(outcome: () => unknown) {
        try {
          const result = outcome();
          if (result instanceof Later) {
            return result.start(settle);
          }
          const copy = app.copy(result ?? null);
          app.post(() => resolve(copy));
        } catch (thrown) {
          const error = errorFor(app, thrown);
          app.post(() => reject(error));
        }
      }
      const answer = (received: any[]) =>
        settle(() => {
          this.failIfScripted(method);
          return work(...received);
        });
      this.clock.after(0, () => this.receive(app, method, args, answer));
    });
  }

  /** Copies a call's arguments and notes it. A callback will run as a task of its own. */
  private receive(
    app: App,
    method: string,
    given: any[],
    answer: (args: any[]) => unknown,
  ): unknown {
    const args = given.map(arg => {
      if (typeof arg === 'function') {
        return (...results) => {
          const copies = app.copy(results);
          app.post(() => arg(...copies));
        };
      }
      return typeof arg === 'object' ? JSON.parse(JSON.stringify(arg)) : arg;
    });
    this.log.push({method, args});
    const held = this.stalled.get(method);
    held?.push(() => answer(args));
    return held ? undefined : answer(args);
  }

  private failIfScripted(method: string): void {
    const failure = this.failing.get(method);
    if (failure && failure.times-- > 0) {
      throw failure.refusal;
    }
  }
}

function errorFor(app: App, thrown: any): Error {
  if (!(thrown instanceof Refusal)) {
    // The app might catch it, and so hide a stand-in's own mistake.
    app.device.faults.push(`A stand-in threw ${thrown.stack}`);
  }
  return Object.assign(new app.global.Error(thrown.message), {
    code: thrown.code,
  });
}
