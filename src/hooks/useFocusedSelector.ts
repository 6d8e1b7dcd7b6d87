import {useIsFocused} from '@react-navigation/native';
import type {RootState} from '../store/types';
import {useAppSelector} from './store';

/** Holds its last value while another screen is in front, so hidden screens cost a tap nothing. */
export function useFocusedSelector<T>(selector: (state: RootState) => T): T {
  const focused = useIsFocused();
  return useAppSelector(selector, (last, next) => !focused || last === next);
}
