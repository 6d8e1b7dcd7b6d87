import {useCallback} from 'react';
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
  const past = useCallback(
    (dates: DateKey[]) => dates.filter(date => date !== today),
    [today],
  );
  const all = useLoaded(
    useCallback(() => dispatch(listLoggedDates()).then(past), [dispatch, past]),
  );
  const dates = useAppSelector(
    state => all.value ?? past(selectReadDates(state)),
    shallowEqual,
  );
  return {...all, value: all.value || dates.length > 0 ? dates : undefined};
}
