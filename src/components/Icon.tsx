import type {ReactElement} from 'react';
import * as drawings from '../assets/icons';
import {size as sizes, useTheme, type Colour} from '../theme';

export type IconName = keyof typeof drawings;

interface Props {
  name: IconName;
  size?: number;
  tone?: Colour;
}

const FIRM = {flexShrink: 0};

export default function Icon({
  name,
  size = sizes.icon,
  tone = 'accent',
}: Props): ReactElement {
  const Drawing = drawings[name];
  const {colors} = useTheme();
  return (
    <Drawing
      aria-hidden
      width={size}
      height={size}
      color={colors[tone]}
      style={FIRM}
    />
  );
}
