import type {ReactElement, Ref} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, space} from '../theme';

const SCREENFUL = 8;

/** A page's long list, which makes only the rows in and near view. */
export default function List<Item>(
  props: FlatListProps<Item> & {ref?: Ref<FlatList<Item>>},
): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <FlatList
      tabIndex={0}
      initialNumToRender={SCREENFUL}
      maxToRenderPerBatch={SCREENFUL}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={{
        gap: space.sm,
        paddingTop: space.sm,
        paddingBottom: bottom + space.xxl,
        paddingHorizontal: GUTTER,
      }}
      {...props}
    />
  );
}
