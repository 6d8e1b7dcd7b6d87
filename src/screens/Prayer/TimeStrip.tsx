import type {ReactElement} from 'react';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import {useAppSelector} from '../../hooks/store';
import {usePrayerTime} from '../../hooks/usePrayerTime';
import {useStrings} from '../../i18n/strings';
import {TIME_NAMES, type DayTimes} from '../../model/prayers';
import {selectNextPrayer} from '../../store/selectors/prayer';
import {radius, size, space, themedStyles} from '../../theme';
import {useTimeWords} from './useTimeWords';

export default function TimeStrip({day}: {day: DayTimes}): ReactElement {
  const t = useStrings();
  const styles = useStyles();
  const writeTime = usePrayerTime();
  const describe = useTimeWords();
  // Only a time that the strip shows is outlined. Another day's is named in the card below.
  const next = useAppSelector(state => {
    const upcoming = selectNextPrayer(state);
    return upcoming?.date === day.date ? upcoming.prayer : null;
  });
  return (
    <Card fill="panel" snug lifted style={styles.strip}>
      {TIME_NAMES.map(name => {
        const instant = day.times[name];
        const words = {prayer: t(`prayers.${name}`), time: describe(day, name)};
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t(
              name === next ? 'prayer.spokenNext' : 'prayer.spoken',
              words,
            )}
            style={[styles.cell, name === next && styles.next]}>
            <AppText variant="caption" tone="heading">
              {words.prayer}
            </AppText>
            <Icon name={name} size={size.iconLarge} />
            <AppText
              variant="strong"
              tone={name === next ? 'brand' : 'heading'}
              centred
              tabular
              testID={`time-${name}`}>
              {instant === null ? t('prayer.dash') : writeTime(instant)}
            </AppText>
            {day.estimated.includes(name) && (
              <AppText variant="tab" tone="muted">
                {t('prayer.estimate')}
              </AppText>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const ROOM_FOR_THREE = 305;

const useStyles = themedStyles(({colors, room}) => ({
  strip: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.sm},
  cell: {
    width: room < ROOM_FOR_THREE ? '50%' : '33.33%',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.row + 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  next: {borderColor: colors.accent, backgroundColor: colors.card},
}));
