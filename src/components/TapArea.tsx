import type {ReactElement, ReactNode} from 'react';
import {
  View,
  type GestureResponderEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TapAreaProps {
  label: string;
  hint: string;
  /** Once for each finger, as it lands. */
  onTap(): void;
  /** In place of a tap, from a screen reader or a keyboard. */
  onActivate(): void;
  style: StyleProp<ViewStyle>;
  testID: string;
  children: ReactNode;
}

const ACTIONS = [{name: 'activate'}];

/** Raw touches, since a Pressable follows one finger and gives up when it slides. */
export default function TapArea({
  label,
  hint,
  onTap,
  onActivate,
  ...rest
}: TapAreaProps): ReactElement {
  function land({
    nativeEvent: {changedTouches, target},
  }: GestureResponderEvent): void {
    // Fingers that land together arrive as one event, with any that landed elsewhere.
    changedTouches
      .filter(touch => touch.target === target)
      .forEach(() => onTap());
  }
  return (
    <View
      {...rest}
      accessible
      role="button"
      aria-label={label}
      accessibilityHint={hint}
      pointerEvents="box-only"
      onTouchStart={land}
      // VoiceOver's double tap arrives by the first, and TalkBack's by the second.
      onAccessibilityTap={onActivate}
      onAccessibilityAction={onActivate}
      accessibilityActions={ACTIONS}
    />
  );
}
