import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, size, space, themedStyles} from '../theme';
import Icon from './Icon';

/** The drawn circle of a checkbox or a choice. Its row carries the role. */
export default function Tick({checked}: {checked: boolean}): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Icon name="check" size={space.lg} tone="onBrand" />}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  circle: {
    width: size.tick,
    height: size.tick,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  checked: {backgroundColor: colors.accent},
}));
