// After React Native's ReactInstance.cpp and AppRegistryBinding.cpp.
import {name as APP_NAME} from '../../../app.json';
import {Surface} from '../fabric/Surface';
import {uiManager} from '../fabric/uiManager';
import type {Device} from './Device';
import type {Engine} from './engine';
import {PRIORITY, Scheduler} from './Scheduler';
import {timers, virtualDate} from './time';

const [WARNING, ERROR] = [2, 3];
const MOST_TASKS = 1000;

/** One process of the app: its bundle in an engine, with the globals that React Native expects. */
export class App {
  readonly global: any;
  readonly scheduler: Scheduler;
  readonly surface: Surface;
  /** False while it runs without a screen, as Android starts it for a notification. */
  hasScreen = false;
  private callable = new Map<string, () => any>();

  constructor(
    readonly device: Device,
    private engine: Engine,
  ) {
    this.global = engine.global;
    this.scheduler = new Scheduler(device.clock);
    this.surface = new Surface(this);
    this.global.Math.random = device.random;
    Object.assign(this.global, timers(this), {
      Date: virtualDate(this.global.Date, device.clock),
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, load) => this.callable.set(name, load),
      RN$handleException: (error, _fatal, notYetLogged) => {
        if (notYetLogged) {
          this.uncaught(error);
        }
        return true;
      },
      nativeLoggingHook(message, level) {
        if (level >= ERROR) {
          device.faults.push(`console.error: ${message}`);
        } else if (level === WARNING) {
          device.warnings.push(message);
        }
      },
      nativeRuntimeScheduler: this.scheduler.binding(),
      nativeFabricUIManager: uiManager(this.surface),
      nativeModuleProxy: device.native.modulesFor(this),
    });
    this.post(() => engine.runBundle());
  }

  showScreen(): void {
    this.hasScreen = true;
    const rootTag = this.surface.root.tag;
    const parameters = this.copy({rootTag, initialProps: {}, fabric: true});
    this.post(() =>
      this.global.RN$AppRegistry.runApplication(APP_NAME, parameters),
    );
  }

  /** Gives the JavaScript thread some work, as the native side does. */
  post(work: () => unknown): void {
    this.scheduler.add(PRIORITY.Immediate, () => {
      work();
    });
  }

  /** Sends an event to `DeviceEventEmitter`. */
  emit(name: string, payload?: unknown): void {
    const copy = this.copy(payload);
    this.post(() => this.global.__rctDeviceEventEmitter?.emit(name, copy));
  }

  call(module: string, method: string, ...args: unknown[]): void {
    const copies = this.copy(args);
    this.post(() => this.callable.get(module)!()[method](...copies));
  }

  /** A value as it arrives from the native side: made of the app's own objects. */
  copy<T>(value: T): T {
    return typeof value === 'object'
      ? this.global.JSON.parse(JSON.stringify(value))
      : value;
  }

  /** The event loop: a task, its microtasks, and then whatever it committed is mounted. */
  runUntilIdle(): void {
    const {stopwatch} = this.device;
    for (let tasks = 0; this.scheduler.hasWork(); tasks++) {
      if (tasks > MOST_TASKS) {
        throw new Error('The app never comes to rest');
      }
      stopwatch.run();
      this.guard(() => this.scheduler.runNext());
      this.guard(() => this.engine.runMicrotasks());
      this.surface.mount();
    }
    stopwatch.pause();
  }

  private guard(work: () => void): void {
    try {
      work();
    } catch (error) {
      this.uncaught(error);
    }
  }

  private uncaught(error: any): void {
    this.device.faults.push(`Uncaught ${error?.stack ?? error}`);
  }
}
