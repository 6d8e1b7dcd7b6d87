import {useCallback, useMemo} from 'react';
import {shallowEqual} from 'react-redux';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded, type Loaded} from '../../hooks/useLoaded';
import type {DateKey} from '../../model/dates';
import {listLoggedDates} from '../../store/actions/history';
import {selectReadDates, selectToday} from '../../store/selectors/records';

/** The dates to reread, latest first. Those already read come at once, since listing every key grows with the years. */
export function usePastDates(): Loaded<DateKey[]> {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const all = useLoaded(
    useCallback(() => dispatch(listLoggedDates()), [dispatch]),
  );
  const known = useAppSelector(
    state => all.value ?? selectReadDates(state),
    shallowEqual,
  );
  const dates = useMemo(
    () => known.filter(date => date !== today),
    [known, today],
  );
  return {...all, value: all.value || dates.length > 0 ? dates : undefined};
}
