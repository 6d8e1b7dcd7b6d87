import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, TextStyle} from 'react-native';
import AppText from '../../components/AppText';
import {useAppSelector} from '../../hooks/store';
import {useClockTime} from '../../hooks/useClockTime';
import {useIsRamadan} from '../../hooks/useHijri';
import type {DayTimes} from '../../model/prayers';
import {selectPrayerZone} from '../../store/selectors/prayer';

interface Props {
  day: DayTimes;
  /** It is tomorrow's fast, shown on the night before. */
  tomorrow?: boolean;
  style?: StyleProp<TextStyle>;
}

/** In Ramadan, when suhoor ends and when iftar is. */
export default function FastLine({
  day: {date, times, imsak},
  tomorrow,
  style,
}: Props): ReactElement | null {
  const {t} = useTranslation();
  const timeAt = useClockTime(useAppSelector(selectPrayerZone));
  const fast = t(imsak ? 'ramadan.lineWithImsak' : 'ramadan.line', {
    suhoor: timeAt(imsak ?? times.fajr),
    iftar: timeAt(times.maghrib),
  });
  return useIsRamadan(date) ? (
    <AppText variant="caption" tone="heading" style={style} testID="fast-times">
      {tomorrow ? t('ramadan.tomorrow', {fast}) : fast}
    </AppText>
  ) : null;
}
