import {
  useEffect,
  useRef,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, space, useTheme} from '../theme';
import {OVERLAP} from './Hero';

export type Scroller = ComponentRef<typeof ScrollView>;

interface Props {
  /** An illustrated header. The first child then hangs over its lower edge. */
  hero?: ReactNode;
  ref?: Ref<Scroller>;
  children: ReactNode;
}

export default function Scroll({hero, ref, children}: Props): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const body = useRef<ComponentRef<typeof View>>(null);
  const theme = useTheme();
  // Measuring makes a browser lay out a hidden page ahead of its opening.
  useEffect(() => body.current?.measure(() => {}), [theme]);
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets>
      {hero}
      <View
        ref={body}
        style={[
          styles.body,
          hero ? styles.overlapping : null,
          {paddingBottom: bottom + space.xxl},
        ]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: {gap: space.lg, paddingTop: space.sm, paddingHorizontal: GUTTER},
  overlapping: {marginTop: -OVERLAP, paddingTop: 0},
});
