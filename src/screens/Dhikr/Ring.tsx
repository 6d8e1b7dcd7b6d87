import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle} from 'react-native-progress';
import {useTheme} from '../../theme';

interface Props {
  size: number;
  share: number;
}

/** Lies behind the count, centred in its parent. */
export default function Ring({size, share}: Props): ReactElement {
  const {colors, isDark} = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.centred]}>
      <Circle
        size={size}
        progress={share}
        thickness={Math.max(8, size / 20)}
        strokeCap="round"
        borderWidth={0}
        color={colors.accent}
        unfilledColor={isDark ? colors.track : colors.card}
        animated={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: {alignItems: 'center', justifyContent: 'center'},
});
