import type {ReactElement} from 'react';
import {radius, themedStyles, type Colour} from '../theme';
import Icon, {type IconName} from './Icon';
import Touch, {type TouchProps} from './Touch';

const INKS = {
  plain: 'heading',
  soft: 'brand',
  onDeep: 'onDeep',
} satisfies Record<string, Colour>;

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  icon: IconName;
  label: string;
  kind?: keyof typeof INKS;
}

export default function IconButton({
  icon,
  label,
  kind = 'plain',
  disabled,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      {...rest}
      aria-label={label}
      disabled={disabled}
      style={[
        styles.button,
        styles[disabled ? 'plain' : kind],
        disabled && styles.disabled,
      ]}>
      <Icon name={icon} tone={disabled ? 'muted' : INKS[kind]} />
    </Touch>
  );
}

const useStyles = themedStyles(({colors}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  plain: {backgroundColor: colors.chip},
  soft: {
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.softEdge,
  },
  onDeep: {backgroundColor: colors.shadeOnDeep},
  disabled: {opacity: 0.55},
}));
