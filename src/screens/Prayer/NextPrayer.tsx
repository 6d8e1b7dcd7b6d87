import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Eyebrow from '../../components/Eyebrow';
import Stack from '../../components/Stack';
import type {DateKey} from '../../model/dates';
import {space, themedStyles} from '../../theme';
import FastLine from '../../widgets/prayer/FastLine';
import {useFastNow} from '../../widgets/prayer/useFastWords';
import {useNextPrayerWords} from '../../widgets/prayer/useNextPrayerWords';
import Countdown from './Countdown';

const FITS_BESIDE_COUNTDOWN = 20;

export default function NextPrayer({
  date,
}: {
  date: DateKey;
}): ReactElement | null {
  const styles = useStyles();
  const words = useNextPrayerWords(date, true);
  const fast = useFastNow(date, true);
  return (
    words && (
      <>
        <Stack row wrap testID="next-prayer" style={styles.next}>
          <Stack style={styles.words}>
            <Eyebrow label={words.label} />
            <AppText
              variant={
                words.until && words.headline.length > FITS_BESIDE_COUNTDOWN
                  ? 'strong'
                  : 'section'
              }
              tone="heading">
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
        <FastLine words={fast} />
      </>
    )
  );
}

const useStyles = themedStyles(({type}) => ({
  next: {columnGap: space.sm},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 8 * type.section.fontSize},
}));
