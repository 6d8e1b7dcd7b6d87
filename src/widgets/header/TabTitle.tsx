import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import {GUTTER, space} from '../../theme';
import SettingsButton from './SettingsButton';

interface Props {
  title: string;
  /** Stands beside the settings button. */
  children?: ReactNode;
}

export default function TabTitle({title, children}: Props): ReactElement {
  return (
    <Stack row gap="sm" style={styles.bar}>
      <AppText fill variant="title" tone="brand" heading={1}>
        {title}
      </AppText>
      {children}
      <SettingsButton />
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: GUTTER,
  },
});
