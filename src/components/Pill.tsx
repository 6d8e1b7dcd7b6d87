import type {ReactElement} from 'react';
import {radius, space, themedStyles} from '../theme';
import AppText from './AppText';
import Touch, {type TouchProps} from './Touch';

interface Props extends Omit<TouchProps, 'children' | 'style'> {
  label: string;
  chosen: boolean;
  /** Shares its row evenly with the others. */
  stretch?: boolean;
}

export default function Pill({
  label,
  chosen,
  stretch,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touch
      role="radio"
      aria-checked={chosen}
      {...rest}
      style={[styles.pill, stretch && styles.stretch, chosen && styles.chosen]}>
      <AppText variant="smallStrong" tone={chosen ? 'onBrand' : 'body'} centred>
        {label}
      </AppText>
    </Touch>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pill: {
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.chip,
  },
  stretch: {flexGrow: 1, paddingHorizontal: space.md},
  chosen: {backgroundColor: colors.brand},
}));
