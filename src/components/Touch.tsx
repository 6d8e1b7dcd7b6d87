import {useId, type ReactElement, type ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {size} from '../theme';
import {isStrayTap} from './strayTaps';

export interface TouchProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Whatever can be pressed: at least a thumb's size, and it fades under the finger. */
export default function Touch({
  style,
  onPress,
  ...rest
}: TouchProps): ReactElement {
  // React reuses a control for the next in its place, as it does Skip for Start.
  const id = `${useId()} ${rest.testID}`;
  return (
    <Pressable
      role="button"
      {...rest}
      // To the user, two pages' Back buttons are one control.
      onPress={event =>
        isStrayTap(event, id, rest['aria-label']) || onPress?.(event)
      }
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: size.target, minWidth: size.target},
  pressed: {opacity: 0.72},
});
