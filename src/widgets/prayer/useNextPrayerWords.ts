import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {formatDate, formatList} from '../../i18n/format';
import {daysBetween, type DateKey, type Instant} from '../../model/dates';
import {wallClock} from '../../model/zone';
import {
  selectPrayerNow,
  selectPrayerZone,
  selectTimesOn,
} from '../../store/selectors/prayer';
import {timeName} from './names';

interface NextPrayerWords {
  label: string;
  headline: string;
  /** What follows, where the headline is not the next prayer. */
  then?: string;
  /** What to count down to. */
  until?: Instant;
}

/**
 * What to lead with, worded for a page that is headed by `date`. Where that date's times stand
 * beside it, `bare` leaves out those that would be said twice.
 */
export function useNextPrayerWords(
  date: DateKey,
  bare: boolean = false,
): NextPrayerWords | null {
  const {t} = useTranslation();
  const zone = useAppSelector(selectPrayerZone);
  const timeAt = useClockTime(zone);
  const now = useAppSelector(selectPrayerNow);
  const estimated = useAppSelector(
    state =>
      !!now &&
      !!selectTimesOn(state, now.next.date)?.estimated.includes(
        now.next.prayer,
      ),
  );
  if (!now) {
    return null;
  }
  const {due, next, fajrEnds} = now;
  const shown = bare && next.date === date;
  // An isha after midnight is still tonight's.
  const away =
    next.date === date ? 0 : daysBetween(date, wallClock(next.at, zone).date);
  const words = {
    prayer: timeName(next.prayer, next.date),
    time: estimated
      ? t('prayer.estimatedTime', {time: timeAt(next.at)})
      : timeAt(next.at),
    day: formatDate(next.date, 'weekday'),
  };
  const nextWords = shown
    ? words.prayer
    : t(
        away === 0
          ? 'prayer.at'
          : away === 1
            ? 'prayer.tomorrowAt'
            : 'prayer.onDayAt',
        words,
      );
  const then = t('prayer.then', {next: nextWords});

  if (due.length > 0) {
    const names = formatList(due.map(({prayer}) => t(`prayers.${prayer}`)));
    const byDay = due.every(
      ({prayer}) => prayer === 'asr' || prayer === 'maghrib',
    );
    return {
      label: t('prayer.next'),
      headline: t(byDay ? 'prayer.dueToday' : 'prayer.dueTonight', {
        names,
        count: due.length,
      }),
      then: fajrEnds
        ? t('prayer.fajrEndsAt', {time: timeAt(fajrEnds)})
        : next.prayer === 'dhuhr'
          ? undefined
          : then,
    };
  }
  if (fajrEnds) {
    return {
      label: t('prayer.now'),
      headline: shown
        ? t('prayer.fajrEnds')
        : t('prayer.fajrEndsAt', {time: timeAt(fajrEnds)}),
      then,
      until: fajrEnds,
    };
  }
  return {label: t('prayer.next'), headline: nextWords, until: next.at};
}
