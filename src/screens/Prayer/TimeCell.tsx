import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import {useAppSelector} from '../../hooks/store';
import {usePrayerTime} from '../../hooks/usePrayerTime';
import type {DateKey} from '../../model/dates';
import type {TimeName} from '../../model/prayers';
import {selectNextPrayer} from '../../store/selectors/prayer';
import {radius, size, space, themedStyles} from '../../theme';

interface Props {
  date: DateKey;
  name: TimeName;
}

export default function TimeCell({date, name}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const time = usePrayerTime(date, name);
  // Only a time that the strip shows is outlined. Another day's is named in the card below.
  const isNext = useAppSelector(state => {
    const next = selectNextPrayer(state);
    return next?.date === date && next.prayer === name;
  });
  const prayer = t(`prayers.${name}`);
  return (
    <View
      accessible
      role="group"
      aria-label={t(isNext ? 'prayer.spokenNext' : 'prayer.spoken', {
        prayer,
        time: time?.words,
      })}
      style={[styles.cell, isNext && styles.next]}>
      <AppText variant="caption" tone="heading">
        {prayer}
      </AppText>
      <Icon name={name} size={size.iconLarge} />
      <AppText
        variant="strong"
        tone={isNext ? 'brand' : 'heading'}
        centred
        tabular
        testID={`time-${name}`}>
        {time?.shown}
      </AppText>
      {time?.estimated && (
        <AppText variant="tab" tone="muted">
          {t('prayer.estimate')}
        </AppText>
      )}
    </View>
  );
}

const ROOM_FOR_THREE = 305;

const useStyles = themedStyles(({colors, room}) => ({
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
