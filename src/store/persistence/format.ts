import {z} from 'zod';
import {schemaOf, type RecordKey} from './keys';
import {toFormat2} from './toFormat2';

/** Takes one record from a format to the next. */
export type Migration = (key: RecordKey, data: unknown) => unknown;

/** The first turns format 1 into 2, and so on. docs/storage.md has the steps for adding one. */
const MIGRATIONS: Migration[] = [toFormat2];

/** `restoring` is for a restore that has begun to land and could not be finished yet. */
export type ReadFault = 'failed' | 'restoring' | 'damaged' | 'newer';

/** `value` is undefined where nothing has been stored. */
export type ReadResult =
  {status: 'loaded'; value: unknown} | {status: ReadFault};

const envelope = z.object({format: z.number().int().min(1), data: z.unknown()});

export const encode = (data: unknown): string =>
  JSON.stringify({format: MIGRATIONS.length + 1, data});

export const migrate = (
  key: RecordKey,
  format: number,
  data: unknown,
  migrations: Migration[] = MIGRATIONS,
): unknown =>
  migrations.slice(format - 1).reduce((older, step) => step(key, older), data);

/** Takes a parsed envelope of any format to today's record. */
export function unwrap(
  key: RecordKey,
  row: unknown,
  migrations: Migration[] = MIGRATIONS,
): ReadResult {
  try {
    const {format, data} = envelope.parse(row);
    if (format > migrations.length + 1) {
      return {status: 'newer'};
    }
    return {
      status: 'loaded',
      value: schemaOf(key).parse(migrate(key, format, data, migrations)),
    };
  } catch {
    return {status: 'damaged'};
  }
}

export function decode(
  key: RecordKey,
  stored: string | null,
  migrations?: Migration[],
): ReadResult {
  try {
    return stored === null
      ? {status: 'loaded', value: undefined}
      : unwrap(key, JSON.parse(stored), migrations);
  } catch {
    return {status: 'damaged'};
  }
}
