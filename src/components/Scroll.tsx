import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, space} from '../theme';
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
  return (
    <ScrollView
      ref={ref}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets>
      {hero}
      <View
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
