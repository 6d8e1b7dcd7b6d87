import type {MouseEvent, PointerEvent, ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import {isStrayTap} from './strayTaps';
import type {TapAreaProps} from './TapArea';

export default function TapArea({
  label,
  hint,
  onTap,
  onActivate,
  style,
  ...rest
}: TapAreaProps): ReactElement {
  const browser = {
    onPointerDown: (event: PointerEvent) =>
      event.button === 0 && !isStrayTap(event, hint) && onTap(),
    // A click that no pointer made comes from the keyboard or a screen reader.
    onClick: ({detail}: MouseEvent) => detail === 0 && onActivate(),
  } as object;
  return (
    <View
      {...rest}
      {...browser}
      role="button"
      aria-label={`${label}. ${hint}`}
      aria-live="polite"
      aria-atomic
      style={[style, styles.area]}
    />
  );
}

const styles = StyleSheet.create({
  area: {
    touchAction: 'none',
    userSelect: 'none',
    cursor: 'pointer',
  } as ViewStyle,
});
