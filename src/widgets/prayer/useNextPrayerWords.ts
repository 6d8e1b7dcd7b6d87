import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import {usePrayerTime} from '../../hooks/usePrayerTime';
import type {NextPrayer} from '../../model/times';
import {wallClock} from '../../model/zone';
import {selectPrayerDate, selectPrayerZone} from '../../store/selectors/prayer';

/** "Asr at 15:39", or "Fajr tomorrow at 06:08". */
export function useNextPrayerWords(next: NextPrayer | null): string | null {
  const {t} = useTranslation();
  const zone = useAppSelector(selectPrayerZone);
  const today = useAppSelector(selectPrayerDate);
  const time = usePrayerTime(next?.date ?? today, next?.prayer ?? 'fajr');
  if (!next) {
    return null;
  }
  // An isha after midnight is still tonight's.
  const tomorrow = next.date > today && wallClock(next.at, zone).date > today;
  return t(tomorrow ? 'prayer.tomorrowAt' : 'prayer.at', {
    prayer: t(`prayers.${next.prayer}`),
    time: time?.words,
  });
}
