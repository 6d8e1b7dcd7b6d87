import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {radius, space, themedStyles, useTheme, type Colour} from '../theme';
import Touch from './Touch';

interface Props {
  fill: Colour;
  /** Holds rows, so it needs less padding of its own. */
  snug?: boolean;
  lifted?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export default function Card({
  fill,
  snug,
  lifted,
  onPress,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const look = [
    styles.card,
    {backgroundColor: colors[fill]},
    fill === 'soft' && styles.edged,
    snug && styles.snug,
    lifted && styles.lifted,
    style,
  ];
  return onPress ? (
    <Touch {...rest} onPress={onPress} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const ROOM_FOR_WIDE_PADDING = 300;

const useStyles = themedStyles(({colors, lift, room}) => ({
  card: {
    gap: space.md,
    padding: room < ROOM_FOR_WIDE_PADDING ? space.lg : space.xl,
    borderRadius: radius.panel,
  },
  edged: {borderWidth: 1, borderColor: colors.softEdge},
  snug: {gap: space.sm, padding: space.md},
  lifted: lift('card'),
}));
