import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../hooks/store';
import {addDays} from '../../model/dates';
import {
  selectIsLateNight,
  selectPrayerDate,
} from '../../store/selectors/prayer';
import {areLoaded} from '../../store/selectors/records';
import MarkRow from './MarkRow';

export default function LastNightsIsha(): ReactElement | null {
  const {t} = useTranslation();
  const yesterday = addDays(useAppSelector(selectPrayerDate), -1);
  const offered = useAppSelector(
    state => selectIsLateNight(state) && areLoaded(state, `marks/${yesterday}`),
  );
  return offered ? (
    <MarkRow
      date={yesterday}
      prayer="isha"
      title={t('marks.lastNight')}
      testID="mark-last-isha"
    />
  ) : null;
}
