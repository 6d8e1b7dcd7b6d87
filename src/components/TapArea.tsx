import {useRef, type ReactElement, type ReactNode} from 'react';
import {
  View,
  type GestureResponderEvent,
  type LayoutRectangle,
  type NativeTouchEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {GUTTER} from '../theme';
import {isStrayTap} from './strayTaps';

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

// On Android, a finger that holds the phone by its edge would otherwise take all later ones with it.
const TO_THE_EDGES = {left: GUTTER, right: GUTTER};

/** False for as long as the frame is unknown. */
const isOutside = (
  {x = NaN, y = NaN, width = NaN, height = NaN}: Partial<LayoutRectangle>,
  {pageX, pageY}: NativeTouchEvent,
): boolean => pageX < x || pageX > x + width || pageY < y || pageY > y + height;

/** Raw touches, since a Pressable follows one finger and gives up when it slides. */
export default function TapArea({
  label,
  hint,
  onTap,
  onActivate,
  ...rest
}: TapAreaProps): ReactElement {
  // Its size comes from layout, and its place on the page from a lone finger.
  const frame = useRef<Partial<LayoutRectangle>>({});

  function land(event: GestureResponderEvent): void {
    if (isStrayTap(event, frame)) {
      return;
    }
    const {nativeEvent} = event;
    const {changedTouches, touches, target} = nativeEvent;
    if (touches.length === 1) {
      frame.current = {
        ...frame.current,
        x: nativeEvent.pageX - nativeEvent.locationX,
        y: nativeEvent.pageY - nativeEvent.locationY,
      };
      return isOutside(frame.current, nativeEvent) ? undefined : onTap();
    }
    // iOS lists fingers that landed elsewhere at the same moment. Android gives every later finger
    // the first one's target, so there only its place on the page tells.
    changedTouches
      .filter(
        touch => touch.target === target && !isOutside(frame.current, touch),
      )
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
      hitSlop={TO_THE_EDGES}
      onTouchStart={land}
      onLayout={({nativeEvent: {layout}}) => {
        frame.current = {width: layout.width, height: layout.height};
      }}
      // VoiceOver's double tap arrives by the first, and TalkBack's by the second.
      onAccessibilityTap={onActivate}
      onAccessibilityAction={onActivate}
      accessibilityActions={ACTIONS}
    />
  );
}
