import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {MINUTE, type Instant} from '../model/dates';
import {useAppSelector, useAppStore} from './store';

const LONGEST_PAUSE = 10 * MINUTE;

/** State for one sitting: it is forgotten on leaving the screen, and after ten minutes' rest. */
export function useSitting<T>(): [
  T | undefined,
  (value: T | undefined) => void,
] {
  const store = useAppStore();
  const [held, setHeld] = useState<{value: T | undefined; at: Instant}>();
  const fresh = useAppSelector(
    ({clock}) => held && Math.abs(clock.now - held.at) < LONGEST_PAUSE,
  );
  useFocusEffect(useCallback(() => () => setHeld(undefined), []));
  return [
    fresh ? held?.value : undefined,
    value => setHeld({value, at: store.getState().clock.now}),
  ];
}
