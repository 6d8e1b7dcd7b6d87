import {useScrollToTop} from '@react-navigation/native';
import {
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, space} from '../theme';
import {OVERLAP} from './Hero';

export type Scroller = ComponentRef<typeof ScrollView>;

interface Props {
  /** An illustrated header. The first child then hangs over its lower edge. */
  hero?: ReactNode;
  ref?: RefObject<Scroller | null>;
  /** What is in view stays put when something above it grows or shrinks. */
  steady?: boolean;
  children: ReactNode;
}

const STEADY = {minIndexForVisible: 0};

export default function Scroll({
  hero,
  ref,
  steady,
  children,
}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const own = useRef<Scroller>(null);
  const scroller = ref ?? own;
  useScrollToTop(scroller);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      maintainVisibleContentPosition={steady ? STEADY : undefined}
      contentContainerStyle={[
        styles.body,
        {paddingBottom: bottom + space.xxl},
      ]}>
      {hero ? <View style={styles.hero}>{hero}</View> : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: {gap: space.lg, paddingTop: space.sm, paddingHorizontal: GUTTER},
  hero: {
    marginTop: -space.sm,
    marginBottom: -OVERLAP - space.lg,
    marginHorizontal: -GUTTER,
  },
});
