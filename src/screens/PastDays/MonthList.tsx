import {useMemo, useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Later from '../../components/Later';
import LongList from '../../components/LongList';
import Pill from '../../components/Pill';
import Stack from '../../components/Stack';
import {useAppDispatch} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import {useStrings} from '../../i18n/strings';
import {monthOf, type DateKey, type MonthKey} from '../../model/dates';
import {loadMonth} from '../../store/actions/history';
import {space} from '../../theme';
import PastDayRow from './PastDayRow';
import ReadAhead from './ReadAhead';

/** One month at a time, so that ten years cost no more than one. `dates` has the latest first. */
export default function MonthList({dates}: {dates: DateKey[]}): ReactElement {
  const t = useStrings();
  const dispatch = useAppDispatch();
  const months = useMemo(() => [...new Set(dates.map(monthOf))], [dates]);
  const years = [...new Set(months.map(each => each.slice(0, 4)))];
  const [picked, setPicked] = useState<MonthKey | null>(null);
  const month = picked ?? months[0];
  const shown = useMemo(
    () => dates.filter(date => monthOf(date) === month),
    [dates, month],
  );
  const [later, earlier] = [
    months[months.indexOf(month) - 1],
    months[months.indexOf(month) + 1],
  ];

  // Read first, so that the rows are drawn once, with their notes.
  const turnTo = (next: MonthKey): Promise<void> =>
    dispatch(loadMonth(next)).then(() => setPicked(next));

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        role="radiogroup"
        aria-label={t('past.year')}
        contentContainerStyle={styles.years}>
        {years.map(year => (
          <Pill
            key={year}
            label={year}
            chosen={month.startsWith(year)}
            onPress={() =>
              turnTo(months.find(each => each.startsWith(year)) ?? month)
            }
          />
        ))}
      </ScrollView>
      <Stack row gap="sm">
        <IconButton
          icon="back"
          label={t('past.earlier')}
          disabled={!earlier}
          onPress={() => turnTo(earlier)}
          testID="past-earlier"
        />
        <AppText
          fill
          variant="section"
          tone="brand"
          centred
          heading={2}
          aria-live="polite">
          {formatDate(month, 'month')}
        </AppText>
        <IconButton
          icon="forward"
          label={t('past.later')}
          disabled={!later}
          onPress={() => turnTo(later)}
          testID="past-later"
        />
      </Stack>
      <Stack gap="sm">
        <LongList screenful={9} page={month}>
          {shown.map((date, place) => (
            // Keyed by place, so that another month rewrites rows instead of mounting them.
            <PastDayRow key={place} date={date} />
          ))}
        </LongList>
      </Stack>
      <Later key={month}>
        <ReadAhead month={month} earlier={earlier} />
      </Later>
    </>
  );
}

const styles = StyleSheet.create({years: {gap: space.sm}});
