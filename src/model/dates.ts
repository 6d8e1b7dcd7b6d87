/** A calendar date, `2027-01-06`. Dates compare and sort as text. */
export type DateKey = string;
/** A calendar month, `2027-01`. */
export type MonthKey = string;
/** Milliseconds since 1970, UTC. */
export type Instant = number;

/** An instant and the phone's date at it, from one look at the clock. */
export interface Moment {
  now: Instant;
  today: DateKey;
}

/** Zones span 26 hours, so two clocks can be this many dates apart. */
export const ZONE_SPREAD = 2;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Days since 1970-01-01. */
export const dayNumber = (date: DateKey): number => Date.parse(date) / DAY;

export const fromDayNumber = (day: number): DateKey =>
  new Date(day * DAY).toISOString().slice(0, 10);

export const addDays = (date: DateKey, days: number): DateKey =>
  fromDayNumber(dayNumber(date) + days);

export const daysBetween = (from: DateKey, to: DateKey): number =>
  dayNumber(to) - dayNumber(from);

/** 1 on the first of January. */
export const dayOfYear = (date: DateKey): number =>
  daysBetween(`${date.slice(0, 4)}-01-01`, date) + 1;

export const monthOf = (date: DateKey): MonthKey => date.slice(0, 7);

export const datesFrom = (first: DateKey, count: number): DateKey[] =>
  Array.from({length: count}, (_, i) => addDays(first, i));

/** `07:30` as minutes after midnight. */
export const minutesOf = (time: string): number =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const twoDigits = (value: number): string =>
  String(value).padStart(2, '0');

/** Minutes after midnight as `07:30`. */
export const timeOf = (minutes: number): string =>
  `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;

export const toIso = (instant: Instant): string =>
  new Date(instant).toISOString();
