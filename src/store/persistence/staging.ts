import type {Services} from '../../services/types';
import {createQueue} from '../queue';
import {inBatches, type Progress} from './batches';

const STAGED = 'staged/';
/** Stored only during a restore. It tells the next launch whether the staged rows are all there. */
const MARK = 'staged';
const [BEGUN, WHOLE] = ['begun', 'whole'];

/**
 * A restored copy is too many rows for one transaction. They are first written beside the
 * records, and moved over them only once all are there.
 */
export class Staging {
  /** All were staged in this run, whether or not the mark says so yet. */
  private whole = false;
  private settling: Promise<boolean> | null = null;
  private readonly inTurn = createQueue();

  constructor(private readonly services: Pick<Services, 'storage' | 'log'>) {}

  /** Never gives half of a restore: it finishes one first, and gives null where it cannot. */
  async read(keys: string[]): Promise<Record<string, string | null> | null> {
    const {storage} = this.services;
    const stored = await storage.getMany([...keys, MARK]);
    if (this.whole || stored[MARK] === WHOLE) {
      return (await this.settle()) ? storage.getMany([...keys, MARK]) : null;
    }
    if (stored[MARK]) {
      this.settle();
    }
    return stored;
  }

  /** Where this rejects, no record has changed or will. */
  async stage(
    rows: [key: string, text: string][],
    onProgress: Progress,
  ): Promise<void> {
    const {storage} = this.services;
    try {
      await this.inTurn(async () => {
        await inBatches(await this.keys(), keys => storage.removeMany(keys));
        await inBatches(
          [[MARK, BEGUN], ...rows.map(([key, text]) => [STAGED + key, text])],
          batch =>
            storage.setMany(Object.fromEntries(batch)).catch(async error => {
              // It may yet land, and no listing would find it until then.
              await storage.removeMany(
                batch.map(([key]) => key).filter(key => key !== MARK),
              );
              throw error;
            }),
          onProgress,
        );
        this.whole = true;
      });
    } catch (error) {
      await this.settle();
      throw error;
    }
  }

  /** Moves the staged rows if they are whole, and drops them if not. False where that failed. */
  settle(onProgress?: Progress): Promise<boolean> {
    this.settling ??= this.inTurn(async () => {
      try {
        await this.moveOrDrop(onProgress);
        return true;
      } catch (error) {
        this.services.log.error('copy.settle', error);
        return false;
      } finally {
        this.settling = null;
      }
    });
    return this.settling;
  }

  private async moveOrDrop(onProgress?: Progress): Promise<void> {
    const {storage} = this.services;
    if (this.whole) {
      await storage.setMany({[MARK]: WHOLE});
    }
    const whole = this.whole || (await storage.getMany([MARK]))[MARK] === WHOLE;
    await inBatches(
      await this.keys(),
      async keys => {
        if (whole) {
          const rows = Object.entries(await storage.getMany(keys));
          await storage.setMany(
            Object.fromEntries(
              rows.flatMap(([key, text]) =>
                text === null ? [] : [[key.slice(STAGED.length), text]],
              ),
            ),
          );
        }
        await storage.removeMany(keys);
      },
      onProgress,
    );
    await storage.removeMany([MARK]);
    this.whole = false;
  }

  private async keys(): Promise<string[]> {
    const all = await this.services.storage.getAllKeys();
    return all.filter(key => key.startsWith(STAGED));
  }
}
