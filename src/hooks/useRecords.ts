import {useEffect} from 'react';
import {readMissing} from '../store/actions/records';
import type {RecordKey} from '../store/persistence/keys';
import {useAppDispatch, useAppSelector} from './store';

/** Reads those of these records that have not been asked for. False until each has had its answer. */
export function useRecords(keys: RecordKey[]): boolean {
  const dispatch = useAppDispatch();
  const wanted = useAppSelector(state =>
    keys.filter(key => !state.storage.keys[key]).join(),
  );
  useEffect(() => {
    if (wanted) {
      dispatch(readMissing(wanted.split(',') as RecordKey[]));
    }
  }, [dispatch, wanted]);
  return !wanted;
}
