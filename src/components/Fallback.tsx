import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StatusBar} from 'react-native';
import {space, themedStyles, useTheme} from '../theme';
import EmptyState from './EmptyState';

interface Props {
  title: string;
  text: string;
  /** The way on. */
  children: ReactNode;
}

/** A whole screen for when the navigator cannot be shown. */
export default function Fallback({title, text, children}: Props): ReactElement {
  const styles = useStyles();
  const {isDark} = useTheme();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <EmptyState heading={1} icon="leaf" title={title} text={text}>
        {children}
      </EmptyState>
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
