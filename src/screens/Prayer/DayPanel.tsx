import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import {STRIP_WIDTH} from '../../components/DayStrip';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {useSitting} from '../../hooks/useSitting';
import {formatDate} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {editableDates} from '../../model/marks';
import {selectPlace, selectPrayerDate} from '../../store/selectors/prayer';
import {GUTTER, space} from '../../theme';
import DayRows from './DayRows';
import NextPrayer from './NextPrayer';
import WeekStrip from './WeekStrip';

/** What comes next, and a day's times and marks. Nothing above the strip depends on the day picked, so it stays put. */
export default function DayPanel(): ReactElement {
  const {t} = useTranslation();
  const today = useAppSelector(selectPrayerDate);
  const hasTimes = useAppSelector(state => selectPlace(state) !== null);
  // An earlier day is soon let go, so that a later tick cannot land on it by mistake.
  const [picked, pick] = useSitting<DateKey>();
  const shown =
    picked && editableDates(today).includes(picked) ? picked : today;
  // On the narrowest phones the panel borrows from the gutters, to hold seven full targets.
  const spare = (useWindowDimensions().width - STRIP_WIDTH) / 2 - GUTTER;
  return (
    <Card
      fill="panel"
      snug
      lifted={hasTimes}
      style={[styles.panel, spare < 0 && {marginHorizontal: spare}]}>
      <Stack style={styles.inset}>
        {hasTimes ? (
          <NextPrayer date={today} />
        ) : (
          <AppText variant="section" tone="heading" heading={2}>
            {t('marks.title')}
          </AppText>
        )}
      </Stack>
      <WeekStrip
        shown={shown}
        onPick={date => pick(date === today ? undefined : date)}
      />
      {shown !== today && (
        <Stack row gap="sm" style={styles.earlier}>
          <AppText fill variant="strong" tone="heading" heading={2}>
            {formatDate(shown)}
          </AppText>
          <Button
            kind="quiet"
            label={t('tabs.Today')}
            onPress={() => pick(undefined)}
            testID="marks-today"
          />
        </Stack>
      )}
      <DayRows date={shown} isToday={shown === today} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {gap: space.xs},
  inset: {paddingVertical: space.xs, paddingHorizontal: space.sm},
  earlier: {paddingLeft: space.sm},
});
