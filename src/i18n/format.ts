import i18next from 'i18next';
import {t} from '.';

type Names = 'months' | 'weekdays' | 'weekdaysShort' | 'hijriMonths';

// A name needs no interpolation, and on Hermes `t` takes twenty times as long as a look-up.
const nameIn = (list: Names, index: number): string =>
  i18next.getResource(
    i18next.resolvedLanguage ?? 'en',
    'translation',
    `calendar.${list}`,
  )[index];

/** Minutes after midnight as the figures alone, for a table whose columns tell the part of the day. */
export function formatClock(minutes: number, uses24Hours: boolean): string {
  const hour = Math.floor(minutes / 60);
  const minute = String(minutes % 60).padStart(2, '0');
  return `${uses24Hours ? String(hour).padStart(2, '0') : hour % 12 || 12}:${minute}`;
}

/** Minutes after midnight, in the phone's 12- or 24-hour style. */
export function formatTime(minutes: number, uses24Hours: boolean): string {
  const time = formatClock(minutes, uses24Hours);
  return uses24Hours
    ? time
    : t(minutes < 720 ? 'calendar.am' : 'calendar.pm', {time});
}

/** `date` is a calendar date, such as 2027-01-06, or a month, 2027-01. */
export function formatDate(
  date: string,
  style:
    'day' | 'short' | 'weekday' | 'full' | 'dayMonthYear' | 'month' = 'day',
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

export const formatHijri = (
  {day, month, year}: {day: number; month: number; year: number},
  style: 'dayMonthYear' | 'dayMonth' = 'dayMonthYear',
): string =>
  t(`calendar.${style}`, {
    day,
    month: nameIn('hijriMonths', month - 1),
    year,
  });

export const formatNumber = (value: number): string =>
  String(value).replace(/\B(?=(\d{3})+$)/g, ',');

export const formatSigned = (value: number): string =>
  value > 0 ? `+${value}` : String(value).replace('-', '−');

export const formatSource = ({
  source,
  quran,
}: {
  source: string;
  quran?: {surah: string; excerpt: boolean};
}): string =>
  quran
    ? t(quran.excerpt ? 'item.excerpt' : 'item.passage', {
        source,
        surah: quran.surah,
      })
    : source;

/** "Fajr", "Isha and Fajr", or "Maghrib, Isha and Fajr". */
export const formatList = (names: string[]): string =>
  names.length < 2
    ? names.join('')
    : t('common.and', {
        first: names.slice(0, -1).join(', '),
        last: names.at(-1),
      });

/** A user's words inside ours, isolated so that their direction does not turn the line round. */
export const quote = (words: string): string => `\u200E“\u2068${words}\u2069”`;
