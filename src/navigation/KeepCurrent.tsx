import {useEffect} from 'react';
import {useAppDispatch} from '../hooks/store';
import {keepCurrent} from '../store/actions/lifecycle';

/** Follows the clock, reminders and billing for as long as it is mounted. */
export default function KeepCurrent(): null {
  const dispatch = useAppDispatch();
  useEffect(() => dispatch(keepCurrent()), [dispatch]);
  return null;
}
