import {formatDate} from '../i18n/format';
import {wallClock} from '../model/zone';
import {useAppSelector} from './store';

/** Writes a stored instant as its date on the phone's clock. */
export function useDateOf(): (iso: string) => string {
  const zone = useAppSelector(state => state.clock.zone);
  return iso =>
    formatDate(wallClock(Date.parse(iso), zone).date, 'dayMonthYear');
}
