import {formatTime} from '../i18n/format';
import type {Instant} from '../model/dates';
import {wallClock} from '../model/zone';
import {selectPrayerZone} from '../store/selectors/prayer';
import {useAppSelector} from './store';

/** Writes an instant as the city's clock shows it. */
export function usePrayerTime(): (instant: Instant) => string {
  const zone = useAppSelector(selectPrayerZone);
  const uses24Hours = useAppSelector(state => state.clock.uses24Hours);
  return instant => formatTime(wallClock(instant, zone).minutes, uses24Hours);
}
