import type {ReactElement, ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../theme';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Whatever can be pressed: at least a thumb's size, and it fades under the finger. */
export default function Touch({style, ...rest}: TouchProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...rest}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: size.target, minWidth: size.target},
  pressed: {opacity: 0.72},
});
