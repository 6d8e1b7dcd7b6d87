import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {size, themedStyles} from '../theme';

/** Keeps the app to a readable width on a tablet. */
export default function Column({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  ground: {flex: 1, alignItems: 'center', backgroundColor: colors.soft},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
