import {z} from 'zod';
import {INTENTIONS, PATH_LENGTH} from './content';
import {
  ASR_SCHOOLS,
  MAX_ADJUSTMENT,
  METHODS,
  PRAYERS,
  QADA_PRAYERS,
  byPrayer,
} from './prayers';

export const LIMITS = {
  answer: 1000,
  gratitude: 500,
  pathWords: 1000,
  phrase: 60,
  ownPhrases: 100,
  target: 9999,
  qada: 99_999,
  reminderOffset: 30,
  hijriShift: 2,
} as const;

export const TEXT_SCALES = [1, 2, 3, 4] as const;
export const THEME_CHOICES = ['light', 'dark', 'system'] as const;
export const DAY_PARTS = ['morning', 'evening'] as const;
export const PLAN_IDS = ['1m', '3m', '6m'] as const;
export const AFTER_PRAYER_FORMS = [
  'after-prayer-closing',
  'after-prayer-34',
] as const;
export type AfterPrayerForm = (typeof AFTER_PRAYER_FORMS)[number];
export type DayPart = (typeof DAY_PARTS)[number];
export type PlanId = (typeof PLAN_IDS)[number];

export const dateSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/);
const date = dateSchema;
const datetime = z.string().refine(text => !Number.isNaN(Date.parse(text)));
const whole = (least: number, most: number): z.ZodNumber =>
  z.number().int().min(least).max(most);
const prayer = z.enum(PRAYERS);

export const profileSchema = z.object({
  intentions: z.array(z.enum(INTENTIONS)),
  preferredTime: z.enum(DAY_PARTS),
  cityId: z.string().nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  // Copied from the city list, so that launch never has to open the list.
  place: z
    .object({name: z.string(), country: z.string(), tz: z.string()})
    .nullable(),
  /** The method chosen in each country. With none, the city's own applies. */
  methods: z.record(z.enum(METHODS)),
  /** A mosque's minutes, by city. */
  minutes: z.record(
    z.object(byPrayer(() => whole(-MAX_ADJUSTMENT, MAX_ADJUSTMENT))),
  ),
  /** The cities whose missing times are estimated. */
  estimatedIn: z.array(z.string()),
  /** Null is whichever the timetable prints. */
  asr: z.enum(ASR_SCHOOLS).nullable(),
  /** The default that an update replaced, until the user has been told. */
  formerMethod: z.enum(METHODS).nullable(),
  hijriShift: whole(-LIMITS.hijriShift, LIMITS.hijriShift),
  /** Null where prayer reminders are not paused. With no date, they wait to be resumed. */
  prayerPause: z.object({resumesOn: date.nullable()}).nullable(),
  afterPrayer: z.enum(AFTER_PRAYER_FORMS),
  activePathId: z.string().nullable(),
  pathStartDate: date.nullable(),
  textScale: z.union([z.literal(1), z.literal(2), z.literal(3), z.literal(4)]),
  theme: z.enum(THEME_CHOICES),
  shareUsage: z.boolean(),
  copySavedAt: datetime.nullable(),
  seed: z.number().int().min(0),
  onboardedAt: datetime.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const pathProgressSchema = z.object({
  pathId: z.string(),
  startDate: date,
  completedDays: z.array(whole(1, PATH_LENGTH)),
  lastActiveDate: date,
  /** The most days that have been open, so that a date moving back locks none. */
  openDays: whole(1, PATH_LENGTH),
  /** They lead to the evenings on which its questions were answered. */
  earlierStarts: z.array(date),
  /** A start that the phone's date has fallen behind, in case that date is the wrong one. */
  futureStart: z.object({startDate: date, seenOn: date}).nullable(),
});
export type PathProgress = z.infer<typeof pathProgressSchema>;

/** What the user wrote for each of a path's days. */
export const pathWordsSchema = z.array(z.string()).length(PATH_LENGTH);

export const dailyLogSchema = z.object({
  date,
  verseId: z.string(),
  duaId: z.string(),
  storyId: z.string(),
  pathTaskDone: z.boolean(),
  dhikrDone: z.boolean(),
  /** Today was opened before this date's evening. */
  openedEarly: z.boolean(),
  eveningQuestion: z.string().nullable(),
  eveningAnswer: z.string().nullable(),
  gratitude: z.string().nullable(),
});
export type DailyLog = z.infer<typeof dailyLogSchema>;

export const keptSchema = z.object({id: z.string(), on: date});
export type Kept = z.infer<typeof keptSchema>;

export const prayerMarkSchema = z.object({
  date,
  prayer,
  done: z.boolean(),
  markedAt: datetime,
});
export type PrayerMark = z.infer<typeof prayerMarkSchema>;

export const qadaSchema = z.object({
  counts: z
    .array(
      z.object({prayer: z.enum(QADA_PRAYERS), count: whole(0, LIMITS.qada)}),
    )
    .refine(
      counts => counts.map(each => each.prayer).join() === QADA_PRAYERS.join(),
    ),
  madeUp: z.number().int().min(0),
  /** The latest change, with how many had been made up on its date. */
  changed: z
    .object({at: datetime, on: date, madeUp: z.number().int().min(0)})
    .nullable(),
});
export type Qada = z.infer<typeof qadaSchema>;

export const dhikrSessionSchema = z.object({
  id: z.string(),
  phrase: z.string(),
  /** The bundled phrase or sequence, or null for one that the user typed. */
  phraseId: z.string().nullable(),
  target: whole(1, LIMITS.target),
  count: z.number().int().min(0),
  startedAt: datetime,
  tappedAt: datetime,
  completedAt: datetime.nullable(),
  /** The phone's date at that moment, which a later zone could not tell. */
  completedOn: date.nullable(),
});
export type DhikrSession = z.infer<typeof dhikrSessionSchema>;

const REMINDER_IDS = [...DAY_PARTS, ...PRAYERS] as const;

export const reminderSchema = z.object({
  id: z.enum(REMINDER_IDS),
  kind: z.enum([...DAY_PARTS, 'prayer']),
  prayer: prayer.nullable(),
  time: z
    .string()
    .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
    .nullable(),
  offsetMin: whole(0, LIMITS.reminderOffset),
  enabled: z.boolean(),
  /** The next notification that is waiting for it. */
  osNotificationId: z.string().nullable(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const remindersSchema = z
  .array(reminderSchema)
  .refine(all => all.map(({id}) => id).join() === REMINDER_IDS.join());

export const entitlementSchema = z.object({
  premium: z.boolean(),
  plan: z.enum(PLAN_IDS).nullable(),
  expiresAt: datetime.nullable(),
  checkedAt: datetime,
  /** When it renews or ends, where the store says. */
  term: z.object({renews: z.boolean(), on: datetime}).optional(),
  /** The account has a subscription that grants nothing for now, and must not be sold another. */
  held: z.enum(['pending', 'suspended']).optional(),
  /** Premium has ended, and the user is still to be told. */
  ended: z.boolean().optional(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
