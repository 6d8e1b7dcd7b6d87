import {usePrayerTime} from '../../hooks/usePrayerTime';
import {useStrings} from '../../i18n/strings';
import type {DayTimes, TimeName} from '../../model/prayers';

/** A time with what must be known about it: that it is an estimate, or why there is none. */
export function useTimeWords(): (day: DayTimes, name: TimeName) => string {
  const t = useStrings();
  const writeTime = usePrayerTime();
  return ({times, estimated}, name) => {
    const instant = times[name];
    if (instant === null) {
      return t('prayer.absent');
    }
    const time = writeTime(instant);
    return estimated.includes(name) ? t('prayer.estimatedTime', {time}) : time;
  };
}
