import {addDays, datesFrom, toIso, type DateKey, type Instant} from './dates';
import type {Prayer} from './prayers';
import type {PrayerMark} from './records';

export const EDITABLE_DAYS = 7;

/** Today and the six days before, oldest first. */
export const editableDates = (today: DateKey): DateKey[] =>
  datesFrom(addDays(today, 1 - EDITABLE_DAYS), EDITABLE_DAYS);

export const isMarked = (
  marks: PrayerMark[] | undefined,
  prayer: Prayer,
): boolean => marks?.some(mark => mark.prayer === prayer && mark.done) ?? false;

export interface MarkChange {
  date: DateKey;
  prayer: Prayer;
  done: boolean;
  today: DateKey;
  now: Instant;
}

/** A date's marks after the change, or null where that date cannot be edited. */
export function applyMark(
  marks: PrayerMark[],
  {date, prayer, done, today, now}: MarkChange,
): PrayerMark[] | null {
  return editableDates(today).includes(date)
    ? [
        ...marks.filter(mark => mark.prayer !== prayer),
        {date, prayer, done, markedAt: toIso(now)},
      ]
    : null;
}
