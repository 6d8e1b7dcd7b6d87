import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ThemeContext, useTheme} from '../theme';

/** React carries no change of context into a frozen screen, so each gives itself the theme again as it comes to the front. */
export default function Thawing({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  useIsFocused();
  return <ThemeContext value={useTheme()}>{children}</ThemeContext>;
}
