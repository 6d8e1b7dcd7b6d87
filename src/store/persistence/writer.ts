import type {Services} from '../../services/types';
import {createQueue} from '../queue';
import {BATCH} from './batches';
import {encode} from './format';
import type {RecordKey} from './keys';
import {RETRY_DELAY} from './timely';

/**
 * Writes one batch at a time. What changes meanwhile waits as its latest value, and whatever
 * changed together is written together.
 */
export class Writer {
  private readonly waiting = new Set<RecordKey>();
  private running: Promise<void> | null = null;
  private holds = 0;
  private readonly inTurn = createQueue();
  private retry: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly services: Pick<Services, 'storage' | 'log'>,
    private readonly latest: (key: RecordKey) => unknown,
    private readonly report: (saved: boolean) => void,
  ) {}

  save(keys: RecordKey[]): void {
    keys.forEach(key => this.waiting.add(key));
    this.flush();
  }

  /** For when the records have been replaced. */
  forget(): void {
    this.waiting.clear();
  }

  flush(): void {
    if (!this.running && this.holds === 0 && this.waiting.size > 0) {
      clearTimeout(this.retry);
      this.running = this.drain();
    }
  }

  /** Runs a job on all of the records, with no write and no other such job beside it. */
  async alone<T>(job: () => Promise<T>): Promise<T> {
    this.holds++;
    try {
      await this.running;
      return await this.inTurn(job);
    } finally {
      this.holds--;
      this.flush();
    }
  }

  private async drain(): Promise<void> {
    let saved = true;
    do {
      const batch = [...this.waiting].slice(0, BATCH);
      batch.forEach(key => this.waiting.delete(key));
      try {
        await this.write(batch);
      } catch (error) {
        this.services.log.error('storage.write', error);
        saved = false;
        batch.forEach(key => this.waiting.add(key));
        this.retry = setTimeout(() => this.flush(), RETRY_DELAY);
      }
    } while (saved && this.holds === 0 && this.waiting.size > 0);
    this.running = null;
    this.report(saved);
  }

  private write(keys: RecordKey[]): Promise<void> {
    return this.services.storage.setMany(
      Object.fromEntries(keys.map(key => [key, encode(this.latest(key))])),
    );
  }
}
