import {z} from 'zod';
import {toIso, type Instant} from '../../model/dates';
import {NO_QADA, qadaTotal} from '../../model/qada';
import type {DailyLog, DhikrSession, PrayerMark} from '../../model/records';
import {hasWords} from '../../model/text';
import {inTurns, type Progress} from '../persistence/batches';
import {unwrap} from '../persistence/format';
import {
  isDamagedKey,
  isRecordKey,
  splitKey,
  type CurrentKind,
  type RecordKey,
  type RecordOf,
} from '../persistence/keys';

const APP = 'daily-islamic-devotion';
const VERSION = 1;

/** Thirty years of full-length notes in Arabic come to under half of this. */
export const LARGEST_COPY_MB = 128;

export type Records = Map<RecordKey, unknown>;

export interface Copy {
  savedAt: string;
  records: Records;
  /** The text of damaged records, which is carried along untouched. */
  damaged: [key: string, text: string][];
}

export type CopyFault =
  'empty' | 'tooLarge' | 'notACopy' | 'cutShort' | 'damaged' | 'newer';

/** A purchase belongs to the app store. */
export const isCopied = (key: string): key is RecordKey =>
  isRecordKey(key) && key !== 'entitlement';

/** `rows` have their stored text, which is JSON already. The file has one a line. */
export const writeCopy = (
  rows: [key: string, json: string][],
  now: Instant,
): string =>
  `{"app":"${APP}","version":${VERSION},"savedAt":"${toIso(now)}","records":{\n` +
  rows.map(([key, json]) => `${JSON.stringify(key)}:${json}`).join(',\n') +
  '\n}}\n';

const heading = z.object({
  app: z.literal(APP),
  version: z.number().int().min(1),
});
const contents = z.object({
  savedAt: z.string().datetime(),
  records: z.record(z.unknown()),
});

/** The whole file, each record brought to today's format, or the first thing wrong with it. */
export async function readCopy(
  saved: string,
  onProgress: Progress,
): Promise<Copy | CopyFault> {
  // This takes off a byte-order mark too.
  const text = saved.trim();
  if (text === '') {
    return 'empty';
  }
  let file: unknown;
  try {
    file = JSON.parse(text);
  } catch {
    return text.slice(0, 100).includes(APP) ? 'cutShort' : 'notACopy';
  }
  const version = heading.safeParse(file).data?.version;
  if (version !== VERSION) {
    return version ? 'newer' : 'notACopy';
  }
  const {data} = contents.safeParse(file);
  if (!data) {
    return 'damaged';
  }
  const copy: Copy = {
    savedAt: data.savedAt,
    records: new Map(),
    damaged: [],
  };
  const faults = new Set<string>();
  await inTurns(
    Object.entries(data.records),
    ([key, row]) => {
      if (isDamagedKey(key) && typeof row === 'string') {
        copy.damaged.push([key, row]);
      } else if (key !== 'entitlement') {
        const result = unwrap(key as RecordKey, row);
        if (result.status === 'loaded' && isCopied(key)) {
          copy.records.set(key, result.value);
        } else {
          faults.add(result.status);
        }
      }
    },
    onProgress,
  );
  if (faults.has('newer')) {
    return 'newer';
  }
  const profile = recordIn(copy.records, 'profile');
  if (faults.size > 0 || !profile?.onboardedAt) {
    return 'damaged';
  }
  // The profile was gathered before this copy could count as saved.
  copy.records.set('profile', {...profile, copySavedAt: copy.savedAt});
  return copy;
}

export const recordIn = <Kind extends CurrentKind>(
  records: Records,
  kind: Kind,
): RecordOf<Kind> | undefined =>
  records.get(kind) as RecordOf<Kind> | undefined;

/** What a copy holds, for the user to recognise it by. */
export function summarise({
  records,
}: Copy): Record<'notes' | 'marks' | 'rounds' | 'qada', number> {
  const summary = {
    notes: 0,
    marks: 0,
    rounds: 0,
    qada: qadaTotal(recordIn(records, 'qada') ?? NO_QADA),
  };
  for (const [key, record] of records) {
    const [kind] = splitKey(key);
    if (kind === 'logs') {
      const {eveningAnswer, gratitude} = record as DailyLog;
      summary.notes += [eveningAnswer, gratitude].filter(hasWords).length;
    } else if (kind === 'words') {
      summary.notes += (record as string[]).filter(hasWords).length;
    } else if (kind === 'marks') {
      summary.marks += (record as PrayerMark[]).filter(({done}) => done).length;
    } else if (kind === 'sessions' || kind === 'dhikr') {
      summary.rounds += ([record].flat() as DhikrSession[]).filter(
        ({completedAt}) => completedAt,
      ).length;
    }
  }
  return summary;
}
