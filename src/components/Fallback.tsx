import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StatusBar} from 'react-native';
import {space, themedStyles, useTheme} from '../theme';

/** A whole screen for when the navigator cannot be shown. */
export default function Fallback({
  children,
}: {
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles(({colors}) => ({
  page: {backgroundColor: colors.page},
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.xxl,
    paddingVertical: 2 * space.section,
  },
}));
