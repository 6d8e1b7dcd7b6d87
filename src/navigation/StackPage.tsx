import {useIsFocused} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {UnhurriedTheme} from '../theme';

/** A change of theme or text size redraws the page in front first, and those behind it in the background. */
export default function StackPage({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return <UnhurriedTheme shown={useIsFocused()}>{children}</UnhurriedTheme>;
}
