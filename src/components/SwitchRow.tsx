import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, size, space, themedStyles} from '../theme';
import Row, {type RowProps} from './Row';

interface Props extends RowProps {
  on: boolean;
  onSwitch(on: boolean): void;
}

export default function SwitchRow({
  on,
  onSwitch,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Row
      {...rest}
      role="switch"
      aria-checked={on}
      onPress={() => onSwitch(!on)}
      end={
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={[styles.thumb, on && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  track: {
    width: size.badge,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  trackOn: {
    alignItems: 'flex-end',
    borderColor: colors.brand,
    backgroundColor: colors.brand,
  },
  thumb: {
    width: size.iconSmall,
    height: size.iconSmall,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  thumbOn: {backgroundColor: colors.onBrand},
}));
