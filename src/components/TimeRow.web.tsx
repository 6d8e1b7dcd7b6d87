import type {ReactElement} from 'react';
import {radius, size, space, useTheme} from '../theme';
import AppText from './AppText';
import Stack from './Stack';
import type {TimeRowProps} from './TimeRow';

export default function TimeRow({
  label,
  time,
  onChange,
  testID,
}: TimeRowProps): ReactElement {
  const {colors, type, isDark} = useTheme();
  const style = {
    minHeight: size.target,
    padding: `0 ${space.md}px`,
    border: `1px solid ${colors.border}`,
    borderRadius: radius.row,
    background: colors.card,
    color: colors.heading,
    colorScheme: isDark ? 'dark' : 'light',
    fontFamily: type.label.fontFamily,
    fontSize: type.label.fontSize,
  };
  return (
    <Stack row wrap gap="sm" style={ROW}>
      <AppText variant="label" tone="heading">
        {label}
      </AppText>
      <input
        type="time"
        aria-label={label}
        data-testid={testID}
        defaultValue={time}
        onChange={({target}) => target.value && onChange(target.value)}
        onBlur={({target}) => (target.value = time)}
        style={style}
      />
    </Stack>
  );
}

const ROW = {justifyContent: 'space-between', paddingLeft: space.lg} as const;
