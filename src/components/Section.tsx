import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import AppText from './AppText';
import Stack from './Stack';

interface Props {
  title: string;
  note?: string;
  children?: ReactNode;
}

export default function Section({title, note, children}: Props): ReactElement {
  return (
    <Stack gap="sm" style={styles.section}>
      <AppText variant="section" tone="brand" heading={2}>
        {title}
      </AppText>
      {note ? (
        <AppText variant="small" tone="muted">
          {note}
        </AppText>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({section: {marginTop: space.sm}});
