import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import IconButton from '../../components/IconButton';
import Pill from '../../components/Pill';
import Stack from '../../components/Stack';
import {formatDate} from '../../i18n/format';
import type {MonthKey} from '../../model/dates';
import {space} from '../../theme';

interface Props {
  /** Those with a day in them, latest first. */
  months: MonthKey[];
  month: MonthKey;
  onPick(month: MonthKey | undefined): void;
}

export default function MonthPicker({
  months,
  month,
  onPick,
}: Props): ReactElement {
  const {t} = useTranslation();
  const years = [...new Set(months.map(each => each.slice(0, 4)))];
  const earlier = months.find(each => each < month);
  const later = months.filter(each => each > month).at(-1);
  return (
    <Stack gap="md" style={styles.picker}>
      {years.length > 1 && (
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
              onPress={() => onPick(months.find(each => each.startsWith(year)))}
            />
          ))}
        </ScrollView>
      )}
      <Stack row gap="sm">
        <IconButton
          icon="back"
          label={t('past.earlier')}
          disabled={!earlier}
          onPress={() => onPick(earlier)}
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
          onPress={() => onPick(later)}
          testID="past-later"
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picker: {marginBottom: space.xs},
  years: {gap: space.sm},
});
