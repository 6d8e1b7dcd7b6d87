import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DayStrip, {type StripDay} from '../../components/DayStrip';
import Section from '../../components/Section';
import {useAppSelector} from '../../hooks/store';
import {formatDate, formatWeekday} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {editableDates, isMarked} from '../../model/marks';
import {PRAYERS} from '../../model/prayers';
import {selectPrayerDate} from '../../store/selectors/prayer';
import {space} from '../../theme';
import StorageGate from '../../widgets/storage/StorageGate';
import MarkRow from './MarkRow';

export default function Marks(): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectPrayerDate);
  const dates = editableDates(today);
  const whole = useAppSelector(
    state =>
      dates.map(date =>
        PRAYERS.every(prayer => isMarked(state.marks[date], prayer)),
      ),
    shallowEqual,
  );
  // An earlier day is let go on leaving and at midnight, so that a later tick cannot land on it by mistake.
  const [picked, setPicked] = useState<{date: DateKey; on: DateKey} | null>(
    null,
  );
  useFocusEffect(useCallback(() => () => setPicked(null), []));
  const pick = useCallback(
    (date: DateKey): void => setPicked({date, on: today}),
    [today],
  );
  const shown = picked?.on === today ? picked.date : today;

  const days = dates.map((date, i): StripDay => ({
    id: date,
    caption: formatWeekday(date),
    number: Number(date.slice(-2)),
    label: whole[i]
      ? t('marks.allMarked', {date: formatDate(date)})
      : formatDate(date),
    state: whole[i] ? 'done' : 'open',
    chosen: date === shown,
    testID: `marks-day-${date}`,
  }));

  return (
    <Section title={t('marks.title')}>
      <DayStrip label={t('marks.days')} days={days} onChoose={pick} />
      <Card fill="panel" snug style={styles.panel}>
        <AppText
          variant="section"
          tone="heading"
          heading={3}
          style={styles.heading}>
          {shown === today ? t('tabs.Today') : formatDate(shown)}
        </AppText>
        <StorageGate keys={[`marks/${shown}`]}>
          {PRAYERS.map(prayer => (
            <MarkRow
              key={prayer}
              date={shown}
              prayer={prayer}
              testID={`mark-${prayer}`}
            />
          ))}
        </StorageGate>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  panel: {marginTop: space.xs},
  heading: {paddingHorizontal: space.sm, paddingVertical: space.xs},
});
