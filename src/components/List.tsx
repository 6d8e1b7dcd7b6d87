import {useScrollToTop} from '@react-navigation/native';
import {useEffect, useRef, type ReactElement} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, space} from '../theme';

type Props<Item> = FlatListProps<Item> & {
  /** When it changes, the list goes back to its top. */
  showing?: string;
};

const SCREENFUL = 8;

/** A page's long list, which makes only the rows in and near view. */
export default function List<Item>({
  showing,
  ...props
}: Props<Item>): ReactElement {
  const list = useRef<FlatList<Item>>(null);
  useScrollToTop(list);
  useEffect(() => {
    list.current?.scrollToOffset({offset: 0, animated: false});
  }, [showing]);
  const {bottom} = useSafeAreaInsets();
  return (
    <FlatList
      ref={list}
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
