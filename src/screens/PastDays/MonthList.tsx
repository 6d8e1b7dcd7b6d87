import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Pending from '../../components/Pending';
import {useAppSelector} from '../../hooks/store';
import {useRecords} from '../../hooks/useRecords';
import {monthOf, type MonthKey} from '../../model/dates';
import type {RecordKey} from '../../store/persistence/keys';
import {selectToday} from '../../store/selectors/records';
import MonthPicker from './MonthPicker';
import NothingHere from './NothingHere';
import PastDayRow from './PastDayRow';
import {usePastDates} from './usePastDates';

export default function MonthList(): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectToday);
  const {value: dates, failed, retry} = usePastDates();
  const months = [...new Set(dates?.map(monthOf))];
  const [picked, setPicked] = useState<MonthKey>();
  // Days kept under a wrong clock can be reached, and are never opened on.
  const month =
    picked ?? months.find(each => each <= monthOf(today)) ?? monthOf(today);
  const shown = dates?.filter(date => date.startsWith(month)) ?? [];
  const read = useRecords(shown.map((date): RecordKey => `logs/${date}`));
  return (
    <List
      data={read ? shown : []}
      renderItem={({item}) => <PastDayRow date={item} />}
      ListHeaderComponent={
        months.length > 0 ? (
          <MonthPicker months={months} month={month} onPick={setPicked} />
        ) : undefined
      }
      ListEmptyComponent={
        dates && read ? (
          <NothingHere among="days" />
        ) : (
          <Pending failed={failed} message={t('past.failed')} retry={retry} />
        )
      }
    />
  );
}
