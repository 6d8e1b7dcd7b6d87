import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import DayStrip, {type StripDay} from '../../components/DayStrip';
import {useAppSelector} from '../../hooks/store';
import {formatDate, formatWeekday} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {editableDates, isMarked} from '../../model/marks';
import {PRAYERS} from '../../model/prayers';
import {selectPrayerDate} from '../../store/selectors/prayer';

interface Props {
  shown: DateKey;
  onPick(date: DateKey): void;
}

export default function WeekStrip({shown, onPick}: Props): ReactElement {
  const {t} = useTranslation();
  const dates = editableDates(useAppSelector(selectPrayerDate));
  const all = useAppSelector(state => state.marks);
  const days = dates.map((date): StripDay => {
    const marked = PRAYERS.filter(prayer => isMarked(all[date], prayer)).length;
    const state =
      marked === 0 ? 'todo' : marked < PRAYERS.length ? 'partly' : 'done';
    return {
      id: date,
      caption: formatWeekday(date),
      number: Number(date.slice(-2)),
      label: t(`marks.day.${state}`, {date: formatDate(date)}),
      state,
      chosen: date === shown,
      testID: `marks-day-${date}`,
    };
  });
  return (
    <DayStrip inPanel label={t('marks.days')} days={days} onChoose={onPick} />
  );
}
