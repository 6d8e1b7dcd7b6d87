import {z} from 'zod';
import {
  ZONE_SPREAD,
  addDays,
  datesFrom,
  type DateKey,
  type Instant,
} from '../../model/dates';
import {EDITABLE_DAYS} from '../../model/marks';
import {
  dailyLogSchema,
  dateSchema,
  dhikrSessionSchema,
  entitlementSchema,
  keptSchema,
  pathProgressSchema,
  pathWordsSchema,
  prayerMarkSchema,
  profileSchema,
  qadaSchema,
  remindersSchema,
} from '../../model/records';

/** Each is stored under its own name, which is also its place in the state. */
const CURRENT = {
  profile: profileSchema,
  paths: z.record(pathProgressSchema),
  rotation: z.array(z.string()),
  kept: z.array(keptSchema),
  qada: qadaSchema,
  dhikr: dhikrSessionSchema,
  paused: z.array(dhikrSessionSchema),
  targets: z.record(dhikrSessionSchema.shape.target),
  phrases: z.array(z.string()),
  reminders: remindersSchema,
  entitlement: entitlementSchema,
};

/** These have a key a date or a path, so that a keystroke's write and a launch's read never grow. */
const KEYED = {
  logs: dailyLogSchema,
  marks: z.array(prayerMarkSchema),
  sessions: z.array(dhikrSessionSchema),
  words: pathWordsSchema,
};

export type CurrentKind = keyof typeof CURRENT;
export type KeyedKind = keyof typeof KEYED;
export type RecordKey = CurrentKind | `${KeyedKind}/${string}`;

export const CURRENT_KINDS = Object.keys(CURRENT) as CurrentKind[];
export const KEYED_KINDS = Object.keys(KEYED) as KeyedKind[];

export const splitKey = (key: RecordKey): [CurrentKind] | [KeyedKind, string] =>
  key.split('/') as [CurrentKind] | [KeyedKind, string];

const SCHEMAS = {...CURRENT, ...KEYED};

export type RecordOf<Kind extends keyof typeof SCHEMAS> = z.infer<
  (typeof SCHEMAS)[Kind]
>;

export const schemaOf = (key: RecordKey): z.ZodTypeAny =>
  SCHEMAS[splitKey(key)[0]];

export function isRecordKey(key: string): key is RecordKey {
  const [kind, part, ...more] = key.split('/');
  if (part === undefined) {
    return CURRENT_KINDS.some(each => each === kind);
  }
  return (
    KEYED_KINDS.some(each => each === kind) &&
    more.length === 0 &&
    (kind === 'words'
      ? /^[a-z-]+$/.test(part)
      : dateSchema.safeParse(part).success)
  );
}

/** All that the app reads in order to open on a date. */
export const keysFor = (today: DateKey): RecordKey[] => [
  ...CURRENT_KINDS,
  `logs/${today}`,
  `logs/${addDays(today, -1)}`,
  `sessions/${today}`,
  `sessions/${addDays(today, -1)}`,
  ...datesFrom(
    addDays(today, 1 - EDITABLE_DAYS - ZONE_SPREAD),
    EDITABLE_DAYS + 2 * ZONE_SPREAD,
  ).map((date): RecordKey => `marks/${date}`),
];

export const isDamagedKey = (key: string): boolean =>
  key.startsWith('damaged/');

export const damagedKey = (key: string, now: Instant): string =>
  `damaged/${now}/${key}`;
