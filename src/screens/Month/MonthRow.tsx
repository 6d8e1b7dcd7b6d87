import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {useHijri} from '../../hooks/useHijri';
import {
  formatClock,
  formatDate,
  formatHijri,
  formatTime,
} from '../../i18n/format';
import {TIME_NAMES, type DayTimes} from '../../model/prayers';
import {wallClock} from '../../model/zone';
import {selectPrayerZone} from '../../store/selectors/prayer';
import {radius, space, themedStyles} from '../../theme';
import FastLine from '../../widgets/prayer/FastLine';
import {useFastTimes} from '../../widgets/prayer/useFastWords';

interface Props {
  day: DayTimes;
  isToday: boolean;
  /** The six times' names, in order. */
  names: string[];
  /** The six times fit on a line, under the table's own names. Otherwise each carries its name. */
  wide: boolean;
}

export default function MonthRow({
  day,
  isToday,
  names,
  wide,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const zone = useAppSelector(selectPrayerZone);
  const uses24Hours = useAppSelector(state => state.clock.uses24Hours);
  const hijri = useHijri()(day.date);
  const fast = useFastTimes(day);
  return (
    <View
      accessible
      testID={`month-${day.date}`}
      style={[styles.row, isToday && styles.today]}>
      <Stack row wrap style={[styles.inset, styles.dates]}>
        <AppText variant="smallStrong" tone="brand">
          {formatDate(day.date, 'short')}
        </AppText>
        {hijri && (
          <AppText variant="caption" tone="muted">
            {formatHijri(hijri, 'dayMonth')}
          </AppText>
        )}
      </Stack>
      <Stack row wrap style={!wide && styles.inset}>
        {TIME_NAMES.map((name, i) => {
          const at = day.times[name];
          const minutes = at === null ? null : wallClock(at, zone).minutes;
          const [figures, time] = [formatClock, formatTime].map(format =>
            minutes === null ? t('prayer.dash') : format(minutes, uses24Hours),
          );
          const estimated = day.estimated.includes(name);
          const shown = estimated ? `${figures}*` : figures;
          const spoken = estimated ? t('prayer.estimatedTime', {time}) : time;
          return wide ? (
            <AppText
              key={name}
              variant="small"
              tone="heading"
              centred
              tabular
              accessibilityLabel={`${names[i]} ${spoken}`}
              role="img"
              style={styles.sixth}>
              {shown}
            </AppText>
          ) : (
            <Stack key={name} style={styles.third}>
              <AppText variant="tab" tone="muted">
                {names[i]}
              </AppText>
              <AppText variant="small" tone="heading" tabular>
                {shown}
              </AppText>
            </Stack>
          );
        })}
      </Stack>
      <FastLine words={fast} style={styles.inset} />
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    gap: 2,
    paddingTop: space.sm,
    paddingBottom: space.xs + 2,
    borderRadius: radius.row,
    backgroundColor: colors.chip,
  },
  today: {
    backgroundColor: colors.panel,
    boxShadow: `inset 0 0 0 1.5px ${colors.accent}`,
  },
  inset: {paddingHorizontal: space.sm + 2},
  dates: {justifyContent: 'space-between', columnGap: space.sm},
  sixth: {width: '16.66%'},
  third: {width: '33.33%', paddingTop: space.xs},
}));
