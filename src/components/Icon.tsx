import type {ReactElement} from 'react';
import {View} from 'react-native';
import * as drawings from '../assets/icons';
import {size as sizes, useTheme, type Colour} from '../theme';

export type IconName = keyof typeof drawings;

interface Props {
  name: IconName;
  size?: number;
  tone?: Colour;
}

export default function Icon({
  name,
  size = sizes.icon,
  tone = 'accent',
}: Props): ReactElement {
  const Drawing = drawings[name];
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Drawing width={size} height={size} color={colors[tone]} />
    </View>
  );
}
