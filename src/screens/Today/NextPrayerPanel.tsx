import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import Touch from '../../components/Touch';
import {useAppSelector} from '../../hooks/store';
import {useShowTab} from '../../hooks/useShowTab';
import {
  selectClocksDiffer,
  selectPrayerDate,
  selectPrayerNow,
} from '../../store/selectors/prayer';
import {selectToday} from '../../store/selectors/records';
import {size, space} from '../../theme';
import FastLine from '../../widgets/prayer/FastLine';
import {useFastNow} from '../../widgets/prayer/useFastWords';
import {useNextPrayerWords} from '../../widgets/prayer/useNextPrayerWords';
import MarkChip from './MarkChip';

export default function NextPrayerPanel(): ReactElement {
  const {t} = useTranslation();
  const showTab = useShowTab();
  const today = useAppSelector(selectToday);
  const now = useAppSelector(selectPrayerNow);
  const fast = useFastNow(today);
  const farCity = useAppSelector(
    state => selectClocksDiffer(state) && state.profile.place?.name,
  );
  const words = useNextPrayerWords(today);
  const prayerDate = useAppSelector(selectPrayerDate);
  // Tonight's fajr can be due before its date has come, and cannot be marked until then.
  const atHand = (now?.begun ? [now.begun, ...now.due] : []).filter(
    ({date}) => date <= prayerDate,
  );
  return (
    <Card fill="panel" snug lifted>
      <Stack row wrap gap="sm">
        <Touch
          onPress={() => showTab('Prayer')}
          testID="today-prayer"
          style={[styles.next, atHand.length > 1 && styles.above]}>
          <Stack fill>
            <AppText variant="eyebrow" tone="brand">
              {words && farCity
                ? t('prayer.inCity', {label: words.label, city: farCity})
                : (words?.label ?? t('today.prayerTimes'))}
            </AppText>
            <AppText variant={words ? 'section' : 'label'} tone="heading">
              {words?.headline ?? t('today.noCity')}
            </AppText>
            {words?.then ? (
              <AppText variant="caption">{words.then}</AppText>
            ) : null}
          </Stack>
          {!words && <Icon name="forward" size={size.iconSmall} tone="brand" />}
        </Touch>
        {atHand.map((each, i) => (
          <MarkChip
            key={`${each.date} ${each.prayer}`}
            {...each}
            testID={i === 0 ? 'today-mark' : `today-mark-${each.prayer}`}
          />
        ))}
      </Stack>
      <FastLine words={fast} style={styles.fast} />
    </Card>
  );
}

const styles = StyleSheet.create({
  next: {
    flexGrow: 99,
    flexShrink: 1,
    flexBasis: 190,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
  },
  above: {flexBasis: '100%'},
  fast: {paddingHorizontal: space.sm},
});
