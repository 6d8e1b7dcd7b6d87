import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radius, size, themedStyles, useTheme, type Colour} from '../theme';
import Icon, {type IconName} from './Icon';

interface Props {
  icon: IconName;
  fill?: Colour;
}

/** An icon on a disc. */
export default function Badge({icon, fill = 'card'}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  return (
    <View style={[styles.disc, {backgroundColor: colors[fill]}]}>
      <Icon name={icon} size={size.tick} />
    </View>
  );
}

const useStyles = themedStyles(() => ({
  disc: {
    width: size.badge,
    height: size.badge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
}));
