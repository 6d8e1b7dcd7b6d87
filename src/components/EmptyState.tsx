import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import AppText from './AppText';
import Badge from './Badge';
import type {IconName} from './Icon';
import Stack from './Stack';

interface Props {
  icon: IconName;
  title: string;
  text: string;
  /** 1 where it is all that the screen holds. */
  heading?: 1 | 2;
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  text,
  heading = 2,
  children,
}: Props): ReactElement {
  return (
    <Stack gap="lg" style={styles.state}>
      <Stack gap="sm" style={styles.words}>
        <Badge icon={icon} fill="soft" />
        <AppText variant="section" tone="heading" centred heading={heading}>
          {title}
        </AppText>
        <AppText variant="small" tone="muted" centred>
          {text}
        </AppText>
      </Stack>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {paddingVertical: space.sm},
  words: {alignItems: 'center'},
});
