import {hijriOf} from '../content/hijri';
import {formatHijri} from '../i18n/format';
import {addDays, type DateKey} from '../model/dates';
import {useAppSelector} from './store';

/** The Hijri date with the user's shift, or null beyond the calendar's table. */
export function useHijri(date: DateKey): string | null {
  const shift = useAppSelector(state => state.profile.hijriShift);
  const hijri = hijriOf(addDays(date, shift));
  return hijri && formatHijri(hijri);
}
