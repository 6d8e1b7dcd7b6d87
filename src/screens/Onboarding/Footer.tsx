import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, space, themedStyles} from '../../theme';

export default function Footer({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View style={[styles.footer, {paddingBottom: bottom + space.md}]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({colors, lift}) => ({
  footer: {
    flexDirection: 'row',
    gap: space.md,
    paddingTop: space.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
    ...lift('bar'),
  },
}));
