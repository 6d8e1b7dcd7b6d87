import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {useIsRamadan} from '../../hooks/useHijri';
import {HOUR, addDays, type DateKey, type Instant} from '../../model/dates';
import type {DayTimes} from '../../model/prayers';
import {
  selectClocksDiffer,
  selectHijriDay,
  selectPrayerZone,
  selectTimesOn,
} from '../../store/selectors/prayer';

/** Someone who looks just after maghrib would take tomorrow's iftar for today's. */
const IFTAR_SHOWN_FOR = HOUR;

export const isSuhoorOver = ({imsak, times}: DayTimes, now: Instant): boolean =>
  now >= (imsak ?? times.fajr ?? Infinity);

/** For a day of Ramadan, the end of suhoor and iftar. */
export function useFastTimes(
  day: DayTimes | undefined,
  begun: boolean = false,
): string | null {
  const {t} = useTranslation();
  const timeAt = useClockTime(useAppSelector(selectPrayerZone));
  const ahead = day?.imsak ? 'ramadan.lineWithImsak' : 'ramadan.line';
  return useIsRamadan(day?.date) && day
    ? t(begun ? 'ramadan.lineBegun' : ahead, {
        suhoor: timeAt(day.imsak ?? day.times.fajr),
        iftar: timeAt(day.times.maghrib),
      })
    : null;
}

/**
 * The fast at hand, worded for a page that is headed by `date`. Where that date's times stand
 * beside it, `bare` leaves out what would be said twice.
 */
export function useFastNow(
  date: DateKey,
  bare: boolean = false,
): string | null {
  const {t} = useTranslation();
  const timeAt = useClockTime(useAppSelector(selectPrayerZone));
  const now = useAppSelector(state => state.clock.now);
  const city = useAppSelector(
    state => !bare && selectClocksDiffer(state) && state.profile.place?.name,
  );
  const hijriDay = useAppSelector(selectHijriDay);
  const day = useAppSelector(state => selectTimesOn(state, hijriDay));
  const last = useAppSelector(state =>
    selectTimesOn(state, addDays(hijriDay, -1)),
  );
  const lastIftar = useIsRamadan(last?.date) && last?.times.maghrib;
  const begun = !!day && isSuhoorOver(day, now);
  const times = useFastTimes(day, begun);
  const placed = (fast: string): string =>
    city ? t('ramadan.inCity', {city, fast}) : fast;

  if (lastIftar && now < lastIftar + IFTAR_SHOWN_FOR) {
    return placed(t('ramadan.broken', {time: timeAt(lastIftar)}));
  }
  if (!day || !times) {
    return null;
  }
  if (day.date > date) {
    return t(city ? 'ramadan.tomorrowInCity' : 'ramadan.tomorrow', {
      city,
      fast: times,
    });
  }
  if (!bare) {
    return placed(times);
  }
  // The countdown to fajr runs past imsak.
  return day.imsak && day.times.fajr && now < day.times.fajr
    ? t(begun ? 'ramadan.afterImsak' : 'ramadan.beforeImsak', {
        time: timeAt(day.imsak),
      })
    : null;
}
