import {useCallback} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded, type Loaded} from '../../hooks/useLoaded';
import {addDays, datesFrom, type DateKey} from '../../model/dates';
import {listLoggedDates} from '../../store/actions/history';
import {selectToday} from '../../store/selectors/records';

const LAST_WEEK = 7;

/** The dates to reread, latest first. Those of the last week can be written in even if the app was not opened on them. */
export function usePastDates(): Loaded<DateKey[]> {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const load = useCallback(async () => {
    const logged = await dispatch(listLoggedDates());
    const recent = datesFrom(addDays(today, -LAST_WEEK), LAST_WEEK).filter(
      date => date > (logged.at(-1) ?? today),
    );
    return [...new Set([...logged, ...recent])]
      .filter(date => date !== today)
      .sort()
      .reverse();
  }, [dispatch, today]);
  return useLoaded(load);
}
