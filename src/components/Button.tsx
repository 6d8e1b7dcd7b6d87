import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {
  radius,
  size,
  space,
  themedStyles,
  useTheme,
  type Colour,
} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Touch, {type TouchProps} from './Touch';

const INKS = {
  main: 'onBrand',
  danger: 'onDanger',
  quiet: 'brand',
  link: 'brand',
  onDeep: 'onDeepSoft',
} satisfies Record<string, Colour>;

interface Props extends Omit<TouchProps, 'children'> {
  label: string;
  kind?: keyof typeof INKS;
  icon?: IconName;
  busy?: boolean;
  /** Shares its row with others. */
  stretch?: boolean;
}

export default function Button({
  label,
  kind = 'main',
  icon,
  busy,
  stretch,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const ink = disabled ? 'muted' : INKS[kind];
  return (
    <Touch
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== 'link' && styles.disabled,
        stretch && styles.stretch,
        style,
      ]}>
      {busy ? (
        <ActivityIndicator aria-label={label} color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={size.iconSmall} tone={ink} />
      )}
      <AppText
        variant={
          kind === 'main' || kind === 'danger' ? 'strong' : 'smallStrong'
        }
        tone={ink}
        centred
        style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

const useStyles = themedStyles(({colors}) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
  stretch: {flexGrow: 1, flexShrink: 1},
  label: {flexShrink: 1},
  main: {minHeight: size.button, backgroundColor: colors.brand},
  danger: {minHeight: size.button, backgroundColor: colors.danger},
  quiet: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.softEdge,
  },
  link: {},
  onDeep: {},
  disabled: {backgroundColor: colors.chip, borderColor: colors.chip},
}));
