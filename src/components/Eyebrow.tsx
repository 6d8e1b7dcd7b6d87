import type {ReactElement} from 'react';
import {size, type Colour} from '../theme';
import AppText from './AppText';
import Icon, {type IconName} from './Icon';
import Stack from './Stack';

interface Props {
  label: string;
  tone?: Colour;
  /** Stands at the right: a chevron or a lock. */
  icon?: IconName;
}

/** The small capitals that name a card. */
export default function Eyebrow({
  label,
  tone = 'brand',
  icon,
}: Props): ReactElement {
  const words = (
    <AppText fill={!!icon} variant="eyebrow" tone={tone}>
      {label}
    </AppText>
  );
  return icon ? (
    <Stack row gap="sm">
      {words}
      <Icon name={icon} size={size.iconSmall} tone={tone} />
    </Stack>
  ) : (
    words
  );
}
