import {t} from '../i18n';
import {formatTime} from '../i18n/format';
import type {Instant} from '../model/dates';
import {wallClock} from '../model/zone';
import {useAppSelector} from './store';

/** Writes an instant as a zone's clock shows it, in the phone's style. No instant is a dash. */
export function useClockTime(zone: string): (at: Instant | null) => string {
  const uses24Hours = useAppSelector(state => state.clock.uses24Hours);
  return at =>
    at === null
      ? t('prayer.dash')
      : formatTime(wallClock(at, zone).minutes, uses24Hours);
}
