import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Stack from '../../components/Stack';
import {radius, size, space, themedStyles} from '../../theme';

interface Props {
  /** From 0. It equals `steps` once they are all behind. */
  step: number;
  steps: number;
}

export default function StepDots({step, steps}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Stack
      row
      gap="xs"
      accessible
      role="img"
      aria-label={
        step < steps
          ? t('onboarding.step', {step: step + 1, steps})
          : t('common.done')
      }
      style={styles.dots}>
      {Array.from({length: steps}, (_, i) => (
        <View
          key={i}
          style={[
            styles.dot,
            i <= step && styles.reached,
            i === step && styles.current,
          ]}
        />
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(({colors}) => ({
  dots: {minHeight: size.target},
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.ruleOnDeep,
  },
  reached: {backgroundColor: colors.onDeepSoft},
  current: {width: space.xxl},
}));
