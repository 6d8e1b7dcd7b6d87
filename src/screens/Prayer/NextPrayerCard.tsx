import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import {useAppSelector} from '../../hooks/store';
import {selectNextPrayer} from '../../store/selectors/prayer';
import {radius, space} from '../../theme';
import {useNextPrayerWords} from '../../widgets/prayer/useNextPrayerWords';
import Countdown from './Countdown';

export default function NextPrayerCard(): ReactElement | null {
  const {t} = useTranslation();
  const next = useAppSelector(selectNextPrayer, shallowEqual);
  const words = useNextPrayerWords(next);
  return (
    next && (
      <Card fill="soft" testID="next-prayer" style={styles.card}>
        <AppText variant="eyebrow" tone="brand">
          {t('prayer.next')}
        </AppText>
        <AppText variant="label" tone="heading" centred>
          {words}
        </AppText>
        <Countdown key={next.at} until={next.at} />
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.md,
    borderRadius: radius.hero,
  },
});
