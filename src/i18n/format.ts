import {t} from '.';

type Names = 'months' | 'weekdays' | 'weekdaysShort' | 'hijriMonths';

const lists: Partial<Record<Names, string[]>> = {};

const nameIn = (list: Names, index: number): string =>
  (lists[list] ??= t(`calendar.${list}`).split(','))[index];

/** Minutes after midnight, in the phone's 12- or 24-hour style. */
export function formatTime(minutes: number, uses24Hours: boolean): string {
  const hour = Math.floor(minutes / 60);
  const minute = String(minutes % 60).padStart(2, '0');
  return uses24Hours
    ? `${String(hour).padStart(2, '0')}:${minute}`
    : t(hour < 12 ? 'calendar.am' : 'calendar.pm', {
        time: `${hour % 12 || 12}:${minute}`,
      });
}

/** `date` is a calendar date, such as 2027-01-06, or a month, 2027-01. */
export function formatDate(
  date: string,
  style: 'day' | 'full' | 'dayMonthYear' | 'month' = 'day',
): string {
  const utc = new Date(date);
  return t(`calendar.${style}`, {
    weekday: nameIn('weekdays', utc.getUTCDay()),
    short: formatWeekday(date),
    day: utc.getUTCDate(),
    month: nameIn('months', utc.getUTCMonth()),
    year: utc.getUTCFullYear(),
  });
}

export const formatWeekday = (date: string): string =>
  nameIn('weekdaysShort', new Date(date).getUTCDay());

export const formatHijri = ({
  day,
  month,
  year,
}: {
  day: number;
  month: number;
  year: number;
}): string =>
  t('calendar.dayMonthYear', {
    day,
    month: nameIn('hijriMonths', month - 1),
    year,
  });

export const formatNumber = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatSigned = (value: number): string =>
  value > 0 ? `+${value}` : String(value).replace('-', '−');
