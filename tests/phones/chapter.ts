import type {System} from './device/Device';
import type {Phone} from './Phone';

export type Step = ((phone: Phone) => void) & {only?: System};

/** Steps by what they show. They run in order, on one new phone. */
export type Chapter = Record<string, Step>;

export const onlyOn = (only: System, step: Step): Step =>
  Object.assign(step, {only});
