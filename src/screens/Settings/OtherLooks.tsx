import {useEffect} from 'react';
import {TEXT_SCALES} from '../../model/records';
import {prepareStyles, useTheme} from '../../theme';

/** Makes the styles of the other palette and text sizes before one is chosen, each in a task of its own. */
export default function OtherLooks(): null {
  const theme = useTheme();
  useEffect(() => {
    const {isDark, textScale} = theme;
    const tasks = [
      {isDark: !isDark, textScale},
      ...TEXT_SCALES.map(each => ({isDark, textScale: each})),
    ].map(look => setTimeout(() => prepareStyles(theme.changed(look)), 0));
    return () => tasks.forEach(task => clearTimeout(task));
  }, [theme]);
  return null;
}
