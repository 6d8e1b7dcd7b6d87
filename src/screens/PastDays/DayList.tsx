import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Pending from '../../components/Pending';
import {pastSearch} from '../../content/pastSearch';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded, type Loaded} from '../../hooks/useLoaded';
import type {DailyLog} from '../../model/records';
import {readAllLogs} from '../../store/actions/history';
import MonthList from './MonthList';
import NothingHere from './NothingHere';
import PastDayRow from './PastDayRow';

/** Every log is read at the first search, and kept for the next. */
function useFoundDays(query: string): Loaded<DailyLog[]> | null {
  const dispatch = useAppDispatch();
  const search = pastSearch(query);
  const [wanted, setWanted] = useState(false);
  if (search && !wanted) {
    setWanted(true);
  }
  const stored = useLoaded(
    useCallback(
      async () => (wanted ? dispatch(readAllLogs()) : undefined),
      [dispatch, wanted],
    ),
  );
  const latest = useAppSelector(state => state.logs);
  if (!search) {
    return null;
  }
  // What has been written since that read is in the state.
  const logs = stored.value
    ?.filter(({date}) => !latest[date])
    .concat(Object.values(latest).flatMap(log => log ?? []));
  return {
    ...stored,
    value: logs?.filter(search.day).sort((a, b) => (a.date < b.date ? 1 : -1)),
  };
}

/** A month at a time, so that ten years cost no more than one, or the days that a search finds. */
export default function DayList({query}: {query: string}): ReactElement {
  const {t} = useTranslation();
  const found = useFoundDays(query);
  return found ? (
    <List
      showing={query}
      data={found.value}
      renderItem={({item}) => (
        <PastDayRow date={item.date} found={item} query={query} />
      )}
      ListEmptyComponent={
        found.value ? (
          <NothingHere among="found" />
        ) : (
          <Pending
            failed={found.failed}
            message={t('past.failed')}
            retry={found.retry}
          />
        )
      }
    />
  ) : (
    <MonthList />
  );
}
