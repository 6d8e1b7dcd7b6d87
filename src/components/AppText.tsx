import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {useTheme, type Colour, type Variant} from '../theme';

interface Props extends TextProps {
  variant?: Variant;
  tone?: Colour;
  centred?: boolean;
  /** Takes the room that its row has left. */
  fill?: boolean;
  /** Digits of one width, for numbers that change. */
  tabular?: boolean;
  /** Five or more share a phone's width, which leaves them little room to grow. */
  crowded?: boolean;
  /** Makes it a heading of this level. */
  heading?: 1 | 2 | 3;
}

export default function AppText({
  variant = 'body',
  tone = 'body',
  centred,
  fill,
  tabular,
  crowded,
  heading,
  style,
  ...rest
}: Props): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={crowded ? 1.15 : theme.maxFontScale}
      {...(heading && {role: 'heading', 'aria-level': heading})}
      {...rest}
      style={[
        theme.type[variant],
        {color: theme.colors[tone]},
        centred && styles.centred,
        fill && styles.fill,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centred: {textAlign: 'center'},
  fill: {flex: 1},
  tabular: {fontVariant: ['tabular-nums']},
});
