import {useTranslation} from 'react-i18next';
import {RAMADAN, hijriOf, type HijriDate} from '../content/hijri';
import {formatHijri} from '../i18n/format';
import {addDays, type DateKey} from '../model/dates';
import {selectHijriDay, selectPrayerDate} from '../store/selectors/prayer';
import {useAppSelector} from './store';

/** A date in the Hijri calendar, with the user's shift. It gives null beyond the calendar's table. */
export function useHijri(): (date: DateKey) => HijriDate | null {
  const shift = useAppSelector(state => state.profile.hijriShift);
  return date => hijriOf(addDays(date, shift));
}

/** The present Hijri date in words. From maghrib it is the night of the next. */
export function useHijriNow(): string | null {
  const {t} = useTranslation();
  const day = useAppSelector(selectHijriDay);
  const isNight = useAppSelector(selectPrayerDate) < day;
  const hijri = useHijri()(day);
  return (
    hijri &&
    (isNight
      ? t('calendar.nightOf', {date: formatHijri(hijri)})
      : formatHijri(hijri))
  );
}

export function useIsRamadan(date: DateKey | undefined): boolean {
  const hijriOn = useHijri();
  return !!date && hijriOn(date)?.month === RAMADAN;
}
