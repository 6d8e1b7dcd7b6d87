import {useEffect, useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Stack from '../../components/Stack';
import {useAppDispatch} from '../../hooks/store';
import {formatDate} from '../../i18n/format';
import {monthOf, type DateKey, type MonthKey} from '../../model/dates';
import {loadMonth} from '../../store/actions/history';
import {space} from '../../theme';
import PastDayRow from './PastDayRow';

/** One month at a time, so that ten years cost no more than one. `dates` has the latest first. */
export default function MonthList({dates}: {dates: DateKey[]}): ReactElement {
  const {t} = useTranslation();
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

  useEffect(() => {
    dispatch(loadMonth(month));
  }, [dispatch, month]);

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
              setPicked(months.find(each => each.startsWith(year)) ?? month)
            }
          />
        ))}
      </ScrollView>
      <Stack row gap="sm">
        <IconButton
          icon="back"
          label={t('past.earlier')}
          disabled={!earlier}
          onPress={() => setPicked(earlier)}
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
          onPress={() => setPicked(later)}
          testID="past-later"
        />
      </Stack>
      <Stack gap="sm">
        {shown.map((date, place) => (
          // Keyed by place, so that another month rewrites rows instead of mounting them.
          <PastDayRow key={place} date={date} />
        ))}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({years: {gap: space.sm}});
