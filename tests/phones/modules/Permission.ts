import type {Device} from '../device/Device';

type Answer = 'granted' | 'denied';

/** Something that the system asks the user about. iOS asks once, and Android twice. */
export class Permission {
  /** Setting it is a change in the system's settings. */
  status: Answer | 'unasked' = 'unasked';
  /** What the user says to the prompt. */
  answer: Answer = 'granted';
  promptsLeft: number;

  constructor(
    private device: Device,
    private name: string,
  ) {
    this.promptsLeft = device.system === 'ios' ? 1 : 2;
  }

  get granted(): boolean {
    return this.status === 'granted';
  }

  /** A promise's answer, after the prompt if there is one. */
  request(outcome: () => unknown): unknown {
    const open =
      this.device.system === 'ios' ? this.status === 'unasked' : !this.granted;
    if (!open || this.promptsLeft === 0) {
      return outcome();
    }
    this.promptsLeft--;
    return this.device.ask(this.name, () => {
      this.status = this.answer;
      return outcome();
    });
  }
}
