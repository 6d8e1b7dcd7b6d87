import {useCallback, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import Pending from '../../components/Pending';
import {pastSearch, type SearchedDay} from '../../content/pastSearch';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded, type Loaded} from '../../hooks/useLoaded';
import {readAllLogs} from '../../store/actions/history';
import MonthList from './MonthList';
import NothingHere from './NothingHere';
import PastDayRow from './PastDayRow';

/** Of two for one date, the second stands. */
function latestFirst(days: (SearchedDay | undefined)[]): SearchedDay[] {
  const byDate = new Map(days.flatMap(day => (day ? [[day.date, day]] : [])));
  return [...byDate.keys()]
    .sort()
    .reverse()
    .map(date => byDate.get(date) as SearchedDay);
}

/** Every log is read at the first search, and kept for the next. */
function useFoundDays(query: string): Loaded<SearchedDay[]> | null {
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
  // What has been written since that read is in the state.
  const all = useMemo(
    () =>
      stored.value && latestFirst([...stored.value, ...Object.values(latest)]),
    [stored.value, latest],
  );
  return search && {...stored, value: all && search.days(all)};
}

/** A month at a time, so that ten years cost no more than one, or the days that a search finds. */
export default function DayList({query}: {query: string}): ReactElement {
  const {t} = useTranslation();
  const found = useFoundDays(query);
  return found ? (
    <List
      showing={query}
      data={found.value}
      // Each keystroke redraws the rows that are mounted.
      initialNumToRender={5}
      windowSize={2}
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
