import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {radius, size, space, themedStyles} from '../theme';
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
    <Stack row wrap gap="sm" style={styles.stepper}>
      <Stack style={styles.label}>
        <AppText variant="label" tone="heading">
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" tone="muted" tabular>
            {detail}
          </AppText>
        ) : null}
      </Stack>
      <Stack row gap="xs" style={styles.controls}>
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
            style={[styles.value, styles.wide]}>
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

const ROOM_FOR_FIVE_DIGITS = 275;

const useStyles = themedStyles(({colors, room, type}) => ({
  stepper: {
    paddingVertical: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  label: {flexGrow: 1, flexShrink: 1},
  controls: {marginLeft: 'auto'},
  value: {
    minWidth: size.button + space.sm,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Room for five digits, where there is some, keeps a column of steppers in line.
  wide:
    room < ROOM_FOR_FIVE_DIGITS ? {} : {minWidth: 4.3 * type.section.fontSize},
  typeable: {
    minWidth: size.tick,
    borderBottomWidth: 2,
    borderColor: colors.softEdge,
  },
}));
