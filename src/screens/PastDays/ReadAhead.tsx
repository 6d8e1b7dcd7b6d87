import {useEffect} from 'react';
import {useAppDispatch} from '../../hooks/store';
import type {MonthKey} from '../../model/dates';
import {loadMonth} from '../../store/actions/history';

interface Props {
  month: MonthKey;
  earlier: MonthKey | undefined;
}

/** Reads what is missing of a month, and the one before it, which is the likeliest next. */
export default function ReadAhead({month, earlier}: Props): null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    [month, earlier].forEach(each => each && dispatch(loadMonth(each)));
  }, [dispatch, month, earlier]);
  return null;
}
