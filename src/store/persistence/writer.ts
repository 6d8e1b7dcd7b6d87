import type {Services} from '../../services/types';
import {createQueue} from '../queue';
import {BATCH} from './batches';
import {encode} from './format';
import type {RecordKey} from './keys';

const RETRY_DELAY = 3000;

/**
 * Writes one batch at a time. What changes meanwhile waits as its latest value, and whatever
 * changed together is written together.
 */
export class Writer {
  private readonly waiting = new Set<RecordKey>();
  private running: Promise<boolean> | null = null;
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

  unsaved(): RecordKey[] {
    return [...this.waiting].filter(key => this.latest(key) !== undefined);
  }

  /** Resolves once nothing is waiting, or to false once a write has failed. */
  flush(): Promise<boolean> {
    if (!this.running && this.holds === 0 && this.waiting.size > 0) {
      clearTimeout(this.retry);
      this.running = this.drain();
    }
    return this.running ?? Promise.resolve(true);
  }

  /** Runs a job that replaces the records, with no write beside it. If it fails, saving carries on. */
  async replace(job: () => Promise<void>): Promise<void> {
    this.holds++;
    try {
      await this.running;
      await this.inTurn(job);
      this.waiting.clear();
    } finally {
      this.holds--;
      this.flush();
    }
  }

  private async drain(): Promise<boolean> {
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
    return saved;
  }

  private async write(keys: RecordKey[]): Promise<void> {
    const {storage} = this.services;
    const gone = keys.filter(key => this.latest(key) === undefined);
    await storage.setMany(
      Object.fromEntries(
        keys
          .filter(key => !gone.includes(key))
          .map(key => [key, encode(this.latest(key))]),
      ),
    );
    if (gone.length > 0) {
      await storage.removeMany(gone);
    }
  }
}
