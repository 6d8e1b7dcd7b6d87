import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import AppText from '../../components/AppText';
import Eyebrow from '../../components/Eyebrow';
import Stack from '../../components/Stack';
import type {DateKey} from '../../model/dates';
import {space} from '../../theme';
import {useNextPrayerWords} from '../../widgets/prayer/useNextPrayerWords';
import Countdown from './Countdown';

export default function NextPrayer({
  date,
}: {
  date: DateKey;
}): ReactElement | null {
  const words = useNextPrayerWords(date, true);
  return (
    words && (
      <Stack row wrap fill testID="next-prayer" style={styles.next}>
        <Stack style={styles.words}>
          <Eyebrow label={words.label} />
          <AppText variant="section" tone="heading">
            {words.headline}
          </AppText>
          {words.then ? (
            <AppText variant="caption">{words.then}</AppText>
          ) : null}
        </Stack>
        {words.until ? (
          <Countdown key={words.until} until={words.until} />
        ) : null}
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  next: {columnGap: space.sm},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 140},
});
