import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import {addDays, type DateKey} from '../../model/dates';
import {PRAYERS, TIME_NAMES} from '../../model/prayers';
import {
  selectHijriDay,
  selectIsLateNight,
  selectPrayerNow,
  selectTimesOn,
} from '../../store/selectors/prayer';
import {areLoaded} from '../../store/selectors/records';
import {size, space, themedStyles} from '../../theme';
import FastLine from '../../widgets/prayer/FastLine';
import StorageGate from '../../widgets/storage/StorageGate';
import NextPrayer from './NextPrayer';
import PrayerRow from './PrayerRow';

interface Props {
  date: DateKey;
  today: DateKey;
  onToday(): void;
}

/** A day's times and marks in one list, under what comes next. */
export default function DayPanel({date, today, onToday}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const yesterday = addDays(today, -1);
  const day = useAppSelector(state => selectTimesOn(state, date));
  const lateNight = useAppSelector(
    state => selectIsLateNight(state) && areLoaded(state, `marks/${yesterday}`),
  );
  const nextFast = useAppSelector(state =>
    selectTimesOn(state, selectHijriDay(state)),
  );
  const highlighted = useAppSelector(state => {
    const now = date === today ? selectPrayerNow(state) : null;
    return now && (now.due[0] ?? (now.fajrEnds ? now.begun : now.next));
  }, shallowEqual);
  const lastNight = highlighted?.date === yesterday;
  return (
    <Card fill="panel" snug lifted={!!day} style={styles.panel}>
      <Stack row wrap gap="xs" style={[styles.head, day && styles.tall]}>
        {day && date === today ? (
          <NextPrayer date={today} />
        ) : (
          <AppText
            variant="section"
            tone="heading"
            heading={2}
            style={styles.date}>
            {date === today ? t('marks.title') : formatDate(date)}
          </AppText>
        )}
        {date !== today && (
          <Button
            kind="quiet"
            label={t('tabs.Today')}
            onPress={onToday}
            testID="marks-today"
          />
        )}
      </Stack>
      {lateNight && date === today && (
        <PrayerRow
          date={yesterday}
          name="isha"
          title={t('marks.lastNight')}
          highlighted={lastNight}
          id="last-isha"
        />
      )}
      {(day ? TIME_NAMES : PRAYERS).map(name => (
        <PrayerRow
          key={name}
          date={date}
          name={name}
          day={day}
          highlighted={!lastNight && highlighted?.prayer === name}
        />
      ))}
      <StorageGate keys={[`marks/${date}`]} />
      {nextFast && nextFast.date > today && (
        <FastLine day={nextFast} tomorrow centred />
      )}
    </Card>
  );
}

const useStyles = themedStyles(({type}) => ({
  panel: {gap: space.xs + 2},
  head: {
    justifyContent: 'space-between',
    minHeight: size.target,
    paddingHorizontal: space.sm,
    marginBottom: space.xs,
  },
  // As tall for any day as for today, so that the week's strip stays under the finger.
  tall: {
    minHeight: type.eyebrow.lineHeight + type.section.lineHeight + space.md,
  },
  date: {flexShrink: 1},
}));
