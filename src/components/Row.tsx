import type {ReactElement, ReactNode} from 'react';
import {radius, size, space, themedStyles, useTheme} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Stack from './Stack';
import Touch, {type TouchProps} from './Touch';

export interface RowProps extends Omit<TouchProps, 'children'> {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** Mint, as a finished task or a made choice is. */
  done?: boolean;
  /** Stands at the right. A chevron unless given. */
  end?: ReactNode;
  children?: ReactNode;
}

const LEAST_ROOM_FOR_ICON = 260;

/** The white row that tasks, choices and settings share. The whole of it is the target. */
export default function Row({
  title,
  detail,
  icon,
  done,
  end,
  children,
  style,
  ...rest
}: RowProps): ReactElement {
  const styles = useStyles();
  const {room} = useTheme();
  const alone = !detail && !children;
  const heading = (
    <AppText fill={alone} variant="label" tone={done ? 'doneText' : 'heading'}>
      {title}
    </AppText>
  );
  return (
    <Touch {...rest} style={[styles.row, done && styles.done, style]}>
      {icon && room >= LEAST_ROOM_FOR_ICON && <Icon name={icon} />}
      {alone ? (
        heading
      ) : (
        <Stack fill>
          {heading}
          {detail ? (
            <AppText variant="caption" tone={done ? 'doneText' : 'muted'}>
              {detail}
            </AppText>
          ) : null}
          {children}
        </Stack>
      )}
      {end ?? <Icon name="forward" size={size.iconSmall} tone="muted" />}
    </Touch>
  );
}

const useStyles = themedStyles(({colors, lift, isDark}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button + space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    ...(!isDark && lift('row')),
  },
  done: {backgroundColor: colors.done, borderColor: colors.doneEdge},
}));
