import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {formatDate, formatNumber} from '../../i18n/format';
import {daysBetween} from '../../model/dates';
import {selectToday} from '../../store/selectors/records';
import {space, themedStyles} from '../../theme';

/** Answers "did I log today?". Its lines never wrap differently, so the steppers below stay put. */
export default function QadaHistory(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const timeAt = useClockTime(useAppSelector(state => state.clock.zone));
  const {changed, madeUp} = useAppSelector(state => state.qada);

  function when(): string {
    if (!changed) {
      return t('qada.never');
    }
    if (changed.on === today) {
      return t('qada.today', {time: timeAt(Date.parse(changed.at))});
    }
    return daysBetween(changed.on, today) === 1
      ? t('qada.yesterday')
      : formatDate(changed.on, 'dayMonthYear');
  }

  const lines = [
    [t('qada.changed'), when()],
    [
      t('qada.madeUp'),
      t('qada.madeUpCounts', {
        today: formatNumber(changed?.on === today ? changed.madeUp : 0),
        all: formatNumber(madeUp),
      }),
    ],
  ];
  return (
    <Stack
      accessible
      aria-live="polite"
      testID="qada-history"
      style={styles.history}>
      {lines.map(([label, value]) => (
        <Stack key={label} style={styles.line}>
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
          <AppText variant="caption" tone="heading">
            {value}
          </AppText>
        </Stack>
      ))}
    </Stack>
  );
}

const ROOM_FOR_ONE_LINE = 290;

const useStyles = themedStyles(({room}) => ({
  history: {gap: space.xs, padding: space.xs},
  line:
    room < ROOM_FOR_ONE_LINE
      ? {}
      : {flexDirection: 'row', justifyContent: 'space-between'},
}));
