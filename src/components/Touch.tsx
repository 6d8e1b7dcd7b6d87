import type {ComponentRef, ReactElement, ReactNode, Ref} from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../theme';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<ComponentRef<typeof Pressable>>;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

// A browser redraws a style that depends on the press for hover and focus too, so web/touches.ts does the fading.
const MARK_FOR_CSS = Platform.OS === 'web' && {dataSet: {touch: ''}};

/** Whatever can be pressed: at least a thumb's size, and it fades under the finger. */
export default function Touch({style, ...rest}: TouchProps): ReactElement {
  const look = [styles.target, style];
  return (
    <Pressable
      role="button"
      {...MARK_FOR_CSS}
      {...rest}
      style={
        MARK_FOR_CSS ? look : ({pressed}) => [look, pressed && styles.pressed]
      }
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: size.target, minWidth: size.target},
  pressed: {opacity: 0.72},
});
