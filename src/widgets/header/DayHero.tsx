import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Hero, {type Sky} from '../../components/Hero';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import Touch from '../../components/Touch';
import {useAppSelector} from '../../hooks/store';
import {useHijriNow} from '../../hooks/useHijri';
import {formatDate} from '../../i18n/format';
import type {DateKey} from '../../model/dates';
import {isNight} from '../../model/dayParts';
import {radius, size, space, themedStyles} from '../../theme';
import SettingsButton from './SettingsButton';

export const useSky = (): Sky =>
  useAppSelector(state => (isNight(state.clock.minutes) ? 'night' : 'day'));

interface Props {
  title: string;
  date: DateKey;
  cityTestID?: string;
}

/** The header of Today and Prayer: the city, a title and the date in both calendars. */
export default function DayHero({
  title,
  date,
  cityTestID,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const city = useAppSelector(state => state.profile.place?.name);
  const hijri = useHijriNow();
  // Today and Prayer both stay mounted, so only the one in view takes the id.
  const focused = useIsFocused();
  const bar = (
    <>
      <Touch
        aria-label={city ? t('city.change', {city}) : t('city.choose')}
        onPress={() =>
          navigation.navigate('CityPicker', {showTimes: !cityTestID})
        }
        testID={cityTestID}
        style={styles.pill}>
        <Icon name="pin" size={size.iconSmall} tone="onDeep" />
        <AppText variant="smallStrong" tone="onDeep" style={styles.city}>
          {city ?? t('city.choose')}
        </AppText>
        <Icon name="down" size={size.iconSmall} tone="onDeep" />
      </Touch>
      <SettingsButton onDeep />
    </>
  );
  return (
    <Hero sky={useSky()} bar={bar}>
      <AppText variant="panelTitle" tone="onDeep" heading={1}>
        {title}
      </AppText>
      <Stack>
        <AppText variant="small" tone="onDeep">
          {formatDate(date)}
        </AppText>
        {hijri && (
          <AppText
            variant="small"
            tone="onDeepSoft"
            testID={focused ? 'hijri-date' : undefined}>
            {hijri}
          </AppText>
        )}
      </Stack>
    </Hero>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.hero,
    backgroundColor: colors.shadeOnDeep,
  },
  city: {flexShrink: 1},
}));
