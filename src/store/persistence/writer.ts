import type {KeyValueStore} from '../../services/types';
import {encode} from './format';
import type {RecordKey} from './keys';

const RETRY_DELAY = 3000;
const LONGEST_WAIT = 10_000;

/**
 * Writes one batch at a time. What changes meanwhile waits as its latest value, and whatever
 * changed together is written together.
 */
export class Writer {
  private readonly waiting = new Map<RecordKey, unknown>();
  private running: Promise<void> | null = null;
  private held = false;
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly storage: KeyValueStore,
    private readonly report: (saved: boolean) => void,
  ) {}

  save(changes: [RecordKey, unknown][]): void {
    changes.forEach(([key, value]) => this.waiting.set(key, value));
    this.flush();
  }

  /** Resolves once nothing is waiting, or a write has failed. */
  flush(): Promise<void> {
    if (!this.running && !this.held && this.waiting.size > 0) {
      clearTimeout(this.retry);
      this.running = this.drain();
    }
    return this.running ?? Promise.resolve();
  }

  /** Empties the storage with no write able to land afterwards. On failure, saving carries on. */
  async erase(onErased: () => void): Promise<void> {
    this.held = true;
    try {
      await this.running;
      await this.storage.clear();
      this.waiting.clear();
      onErased();
    } finally {
      this.held = false;
      this.flush();
    }
  }

  private async drain(): Promise<void> {
    let saved = true;
    do {
      const batch = [...this.waiting];
      saved = await this.write(batch);
      if (saved) {
        batch
          .filter(([key, value]) => this.waiting.get(key) === value)
          .forEach(([key]) => this.waiting.delete(key));
      } else {
        this.retry = setTimeout(() => this.flush(), RETRY_DELAY);
      }
    } while (saved && !this.held && this.waiting.size > 0);
    this.running = null;
    this.report(saved);
  }

  private async write(batch: [RecordKey, unknown][]): Promise<boolean> {
    // A write that hangs is told like one that fails, but not repeated: it could still land.
    const stalled = setTimeout(() => this.report(false), LONGEST_WAIT);
    try {
      await this.storage.setMany(
        Object.fromEntries(batch.map(([key, value]) => [key, encode(value)])),
      );
      return true;
    } catch {
      return false;
    } finally {
      clearTimeout(stalled);
    }
  }
}
