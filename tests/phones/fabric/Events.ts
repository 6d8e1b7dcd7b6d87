// After React Native's EventQueueProcessor.cpp, with its default feature flags.
import type {App} from '../device/App';
import type {View} from './View';

export const EVENT_PRIORITY = {default: 0, discrete: 1, continuous: 2, idle: 3};

const CONTINUOUS = ['Scroll', 'TouchMove'];

interface Waiting {
  view: View;
  name: string;
  payload: object;
}

/** Carries views' events to React. Those sent together arrive in one task. */
export class Events {
  handler?: (handle: unknown, type: string, payload: object) => void;
  priority = EVENT_PRIORITY.default;
  private waiting: Waiting[] = [];
  private fingerDown = false;

  constructor(private app: App) {}

  /** `name` is the handler's, without its "on". */
  send(view: View, name: string, fields: object = {}): void {
    const timeStamp = this.app.device.clock.uptime;
    const payload = this.app.copy({...fields, target: view.tag, timeStamp});
    if (this.waiting.push({view, name, payload}) === 1) {
      this.app.post(() =>
        this.waiting.splice(0).forEach(event => this.deliver(event)),
      );
    }
  }

  private deliver({view, name, payload}: Waiting): void {
    this.fingerDown &&= name !== 'TouchEnd';
    this.priority =
      this.fingerDown || CONTINUOUS.includes(name)
        ? EVENT_PRIORITY.default
        : EVENT_PRIORITY.discrete;
    try {
      this.handler?.(view.box ? view.handle : null, `top${name}`, payload);
    } finally {
      this.priority = EVENT_PRIORITY.default;
      this.fingerDown ||= name === 'TouchStart';
    }
  }
}
