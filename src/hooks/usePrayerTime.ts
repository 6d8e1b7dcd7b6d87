import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import {formatTime} from '../i18n/format';
import type {DateKey} from '../model/dates';
import type {TimeName} from '../model/prayers';
import {wallClock} from '../model/zone';
import {selectPrayerZone, selectTimesOn} from '../store/selectors/prayer';
import {useAppSelector} from './store';

interface PrayerTime {
  /** As the city's clock shows it, or a dash. */
  shown: string;
  estimated: boolean;
  /** With what must be known about it: that it is an estimate, or why there is none. */
  words: string;
}

/** One time of one date, or null with no city. Its caller redraws only when that time changes. */
export function usePrayerTime(
  date: DateKey,
  name: TimeName,
): PrayerTime | null {
  const {t} = useTranslation();
  const zone = useAppSelector(selectPrayerZone);
  const uses24Hours = useAppSelector(state => state.clock.uses24Hours);
  const [at, estimated] = useAppSelector(state => {
    const day = selectTimesOn(state, date);
    return [day?.times[name], !!day?.estimated.includes(name)] as const;
  }, shallowEqual);
  if (at === undefined) {
    return null;
  }
  if (at === null) {
    return {shown: t('prayer.dash'), estimated, words: t('prayer.absent')};
  }
  const time = formatTime(wallClock(at, zone).minutes, uses24Hours);
  return {
    shown: time,
    estimated,
    words: estimated ? t('prayer.estimatedTime', {time}) : time,
  };
}
