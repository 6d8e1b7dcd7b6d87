import type {ReactElement, ReactNode} from 'react';
import {radius, size, space, themedStyles} from '../theme';
import AlertText from './AlertText';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Stack from './Stack';

interface Props {
  text: string;
  icon?: IconName;
  /** Spoken as it appears. */
  alert?: boolean;
  testID?: string;
  /** What can be done about it. */
  children?: ReactNode;
}

export default function Notice({
  text,
  icon = 'info',
  alert,
  testID,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const Words = alert ? AlertText : AppText;
  return (
    <Stack gap="md" testID={testID} style={styles.notice}>
      <Stack row gap="md" style={styles.line}>
        <Stack style={styles.icon}>
          <Icon name={icon} size={size.iconSmall} tone="heading" />
        </Stack>
        <Words fill variant="small">
          {text}
        </Words>
      </Stack>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(({colors, type}) => ({
  notice: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tileBlue,
  },
  line: {alignItems: 'flex-start'},
  icon: {height: type.small.lineHeight, justifyContent: 'center'},
}));
