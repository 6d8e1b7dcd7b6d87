import {useNavigation} from '@react-navigation/native';
import type {Path} from '../model/content';
import {showPaywall} from '../store/actions/billing';
import {useAppDispatch} from './store';
import {useAccess} from './useAccess';

/** Opens a path's page, or the Paywall where it is locked. */
export function useOpenPath(): (path: Path) => void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const {locked} = useAccess();
  return path =>
    locked(path)
      ? dispatch(showPaywall(path.title))
      : navigation.navigate('PathDetail', {id: path.id});
}
