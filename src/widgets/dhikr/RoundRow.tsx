import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import Tick from '../../components/Tick';
import {useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {formatNumber} from '../../i18n/format';
import type {DhikrSession} from '../../model/records';
import {radius, space, themedStyles} from '../../theme';

/** A session in a day's list, with its real count. Format 1 also kept unfinished ones there. */
export default function RoundRow({
  round: {phrase, count, target, completedAt},
}: {
  round: DhikrSession;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const timeAt = useClockTime(useAppSelector(state => state.clock.zone));
  const tone = completedAt ? 'doneText' : 'body';
  const counts = t('dhikr.counts', {
    counted: formatNumber(count),
    target: formatNumber(target),
  });
  return (
    <Stack
      row
      gap="md"
      testID="dhikr-completion"
      style={[styles.round, completedAt !== null && styles.done]}>
      <Stack fill>
        <AppText variant="label" tone={tone}>
          {phrase}
        </AppText>
        <AppText variant="caption" tone={tone}>
          {completedAt
            ? `${counts} · ${timeAt(Date.parse(completedAt))}`
            : counts}
        </AppText>
      </Stack>
      {completedAt ? <Tick checked /> : null}
    </Stack>
  );
}

const useStyles = themedStyles(({colors}) => ({
  round: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.row,
    backgroundColor: colors.chip,
  },
  done: {backgroundColor: colors.done},
}));
