import {dayNumber, type DateKey} from '../model/dates';
import table from './generated/hijri.json';

export interface HijriDate {
  year: number;
  /** 1 is Muharram. */
  month: number;
  day: number;
}

export const RAMADAN = 9;

/** The Umm al-Qura date, or null outside the table's years. */
export function hijriOf(date: DateKey): HijriDate | null {
  const {firstYear, firstDay, longMonths} = table;
  let days = dayNumber(date) - firstDay;
  for (let month = 0; days >= 0 && month < longMonths.length; month++) {
    const length = longMonths[month] === '1' ? 30 : 29;
    if (days < length) {
      return {
        year: firstYear + Math.floor(month / 12),
        month: (month % 12) + 1,
        day: days + 1,
      };
    }
    days -= length;
  }
  return null;
}
