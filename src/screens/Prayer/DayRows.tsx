import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import {addDays, type DateKey} from '../../model/dates';
import {leadingPrayers} from '../../model/prayerNow';
import {PRAYERS, TIME_NAMES, type TimeName} from '../../model/prayers';
import {
  selectIsLateNight,
  selectPrayerNow,
  selectTimesOn,
} from '../../store/selectors/prayer';
import {areLoaded} from '../../store/selectors/records';
import StorageGate from '../../widgets/storage/StorageGate';
import PrayerRow from './PrayerRow';

interface Props {
  date: DateKey;
  isToday: boolean;
}

export default function DayRows({date, isToday}: Props): ReactElement {
  const {t} = useTranslation();
  const yesterday = addDays(date, -1);
  const day = useAppSelector(state => selectTimesOn(state, date));
  const now = useAppSelector(state =>
    isToday ? selectPrayerNow(state) : null,
  );
  const lateNight = useAppSelector(
    state =>
      isToday &&
      selectIsLateNight(state) &&
      areLoaded(state, `marks/${yesterday}`),
  );

  // Today's fajr stands for tomorrow's too.
  function highlight(
    name: TimeName,
    lastNight: boolean,
  ): 'now' | 'next' | undefined {
    const lead =
      now &&
      leadingPrayers(now).find(
        each => each.prayer === name && (each.date === yesterday) === lastNight,
      );
    return lead ? (lead === now.begun ? 'now' : 'next') : undefined;
  }

  return (
    <>
      {lateNight && (
        <PrayerRow
          date={yesterday}
          name="isha"
          title={t('marks.lastNight')}
          highlight={highlight('isha', true)}
          id="last-isha"
        />
      )}
      {(day ? TIME_NAMES : PRAYERS).map(name => (
        <PrayerRow
          key={name}
          date={date}
          name={name}
          day={day}
          highlight={highlight(name, false)}
        />
      ))}
      <StorageGate keys={[`marks/${date}`]} />
    </>
  );
}
