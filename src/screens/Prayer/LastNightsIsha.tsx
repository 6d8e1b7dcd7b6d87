import type {ReactElement} from 'react';
import {useAppSelector} from '../../hooks/store';
import {useStrings} from '../../i18n/strings';
import {addDays} from '../../model/dates';
import {
  selectIsLateNight,
  selectPrayerDate,
} from '../../store/selectors/prayer';
import {areOpen} from '../../store/selectors/records';
import MarkRow from './MarkRow';

export default function LastNightsIsha(): ReactElement | null {
  const t = useStrings();
  const yesterday = addDays(useAppSelector(selectPrayerDate), -1);
  const offered = useAppSelector(
    state => selectIsLateNight(state) && areOpen(state, `marks/${yesterday}`),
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
