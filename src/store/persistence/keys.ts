import {z} from 'zod';
import {addDays, datesFrom, type DateKey} from '../../model/dates';
import {EDITABLE_DAYS} from '../../model/marks';
import {
  dailyLogSchema,
  dhikrSessionSchema,
  entitlementSchema,
  pathProgressSchema,
  prayerMarkSchema,
  profileSchema,
  qadaCountsSchema,
  remindersSchema,
} from '../../model/records';

/** Each is stored under its own name, which is also its place in the state. */
const CURRENT = {
  profile: profileSchema,
  paths: z.record(pathProgressSchema),
  rotation: z.array(z.string()),
  qada: qadaCountsSchema,
  dhikr: dhikrSessionSchema,
  phrases: z.array(z.string()),
  reminders: remindersSchema,
  entitlement: entitlementSchema,
};

/** History has a key a date, so that a keystroke's write and a launch's read never grow. */
const DATED = {
  logs: dailyLogSchema,
  marks: z.array(prayerMarkSchema),
  sessions: z.array(dhikrSessionSchema),
};

export type CurrentKind = keyof typeof CURRENT;
export type DatedKind = keyof typeof DATED;
export type RecordKey = CurrentKind | `${DatedKind}/${DateKey}`;

export const CURRENT_KINDS = Object.keys(CURRENT) as CurrentKind[];
export const DATED_KINDS = Object.keys(DATED) as DatedKind[];

export const splitKey = (
  key: RecordKey,
): [CurrentKind] | [DatedKind, DateKey] =>
  key.split('/') as [CurrentKind] | [DatedKind, DateKey];

const SCHEMAS = {...CURRENT, ...DATED};

export const schemaOf = (key: RecordKey): z.ZodTypeAny =>
  SCHEMAS[splitKey(key)[0]];

// Zones span 26 hours, so the city's date can be two from the phone's.
const FURTHEST_CITY = 2;

/** All that the app reads in order to open on a date. */
export const keysFor = (today: DateKey): RecordKey[] => [
  ...CURRENT_KINDS,
  `logs/${today}`,
  `sessions/${today}`,
  `sessions/${addDays(today, -1)}`,
  ...datesFrom(
    addDays(today, 1 - EDITABLE_DAYS - FURTHEST_CITY),
    EDITABLE_DAYS + 2 * FURTHEST_CITY,
  ).map((date): RecordKey => `marks/${date}`),
];
