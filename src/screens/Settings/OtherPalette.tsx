import {useEffect} from 'react';
import {prepareStyles, useTheme} from '../../theme';

/** Makes the other palette's styles before it is chosen. */
export default function OtherPalette(): null {
  const theme = useTheme();
  useEffect(() => prepareStyles(theme.opposite()), [theme]);
  return null;
}
