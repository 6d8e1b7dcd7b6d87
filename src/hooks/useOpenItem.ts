import {useNavigation} from '@react-navigation/native';
import type {ContentItem} from '../model/content';
import {noteUsage} from '../store/actions/usage';
import {useAppDispatch} from './store';
import {useAccess} from './useAccess';

/** Opens an item's page, or the Paywall where it is locked. */
export function useOpenItem(): (item: ContentItem) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {enter} = useAccess();
  return item =>
    enter(item, () => {
      navigation.navigate('Item', {id: item.id});
      if (item.kind === 'story' || item.kind === 'concept') {
        dispatch(noteUsage('library_item_opened'));
      }
    });
}
