import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radius, size, space, themedStyles, useTheme} from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';
import Stack from './Stack';
import Touch from './Touch';

interface Props {
  label: string;
  detail?: string;
  /** For a screen reader, where the label leans on the row above. */
  spoken?: string;
  value: number;
  /** The value as it is written. */
  shown: string;
  least: number;
  most: number;
  onChange(value: number): void;
  /** Makes the number itself a button, for typing it. */
  onType?: () => void;
  testID: string;
}

const ROOM_FOR_ONE_LINE = 275;

/** Its buttons keep their places whatever the number. */
export default function Stepper({
  label,
  detail,
  spoken: given,
  value,
  shown,
  least,
  most,
  onChange,
  onType,
  testID,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const stacked = useTheme().room < ROOM_FOR_ONE_LINE;
  const spoken = given ?? label;
  const number = (
    <AppText
      variant="section"
      tone="heading"
      centred
      tabular
      aria-live="polite"
      testID={`${testID}-count`}
      style={!onType && styles.value}>
      {shown}
    </AppText>
  );
  return (
    <Stack
      row={!stacked}
      gap="xs"
      style={[styles.stepper, stacked && styles.stacked]}>
      <Stack row={stacked} wrap={stacked} fill={!stacked} style={styles.apart}>
        <AppText variant="label" tone="heading">
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted" tabular>
            {detail}
          </AppText>
        ) : null}
      </Stack>
      <Stack row gap="xs" style={styles.apart}>
        <IconButton
          kind="soft"
          icon="minus"
          label={t('common.less', {label: spoken})}
          disabled={value <= least}
          onPress={() => onChange(value - 1)}
          testID={`${testID}-minus`}
        />
        {onType ? (
          <Touch
            aria-label={t('common.typeNumber', {label: spoken, shown})}
            onPress={onType}
            style={styles.value}>
            <View style={styles.typeable}>{number}</View>
          </Touch>
        ) : (
          number
        )}
        <IconButton
          kind="soft"
          icon="plus"
          label={t('common.more', {label: spoken})}
          disabled={value >= most}
          onPress={() => onChange(value + 1)}
          testID={`${testID}-plus`}
        />
      </Stack>
    </Stack>
  );
}

const useStyles = themedStyles(({colors, type}) => ({
  stepper: {
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  stacked: {paddingRight: space.lg},
  apart: {justifyContent: 'space-between'},
  value: {
    // Room for five digits keeps a column of steppers in line.
    minWidth: 4.3 * type.section.fontSize,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  typeable: {
    minWidth: size.tick,
    borderBottomWidth: 2,
    borderColor: colors.softEdge,
  },
}));
