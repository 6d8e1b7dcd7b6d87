import {useCallback, useMemo} from 'react';
import {useAppDispatch, useAppSelector} from '../../hooks/store';
import {useLoaded, type Loaded} from '../../hooks/useLoaded';
import {addDays, monthOf, type DateKey} from '../../model/dates';
import {listLoggedDates, loadMonth} from '../../store/actions/records';
import {selectToday} from '../../store/selectors/records';

/** The dates to reread, latest first. The latest month comes at once, since listing every key grows with the years. */
export function usePastDates(): Loaded<DateKey[]> {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);
  const {value: recent} = useLoaded(
    useCallback(
      () => dispatch(loadMonth(monthOf(addDays(today, -1)))),
      [dispatch, today],
    ),
  );
  const all = useLoaded(
    useCallback(
      async () => recent && dispatch(listLoggedDates()),
      [dispatch, recent],
    ),
  );
  const dates = useMemo(
    () => (all.value ?? recent)?.filter(date => date !== today),
    [all.value, recent, today],
  );
  return {...all, value: all.value || dates?.length ? dates : undefined};
}
