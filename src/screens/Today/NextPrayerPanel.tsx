import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import {useAppSelector} from '../../hooks/store';
import {
  selectClocksDiffer,
  selectNextPrayer,
} from '../../store/selectors/prayer';
import {size} from '../../theme';
import {useNextPrayerWords} from '../../widgets/prayer/useNextPrayerWords';

export default function NextPrayerPanel(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const next = useAppSelector(selectNextPrayer, shallowEqual);
  const farCity = useAppSelector(
    state => selectClocksDiffer(state) && state.profile.place?.name,
  );
  const words = useNextPrayerWords(next);
  return (
    <Card
      fill="panel"
      snug
      lifted
      onPress={() =>
        navigation.navigate('Tabs', {screen: 'Prayer', params: {show: 'times'}})
      }
      testID="today-prayer">
      <Stack row gap="md">
        <Badge icon={next?.prayer ?? 'prayer'} />
        <Stack fill>
          <AppText variant="eyebrow" tone="brand">
            {next
              ? t(farCity ? 'prayer.nextIn' : 'prayer.next', {city: farCity})
              : t('today.prayerTimes')}
          </AppText>
          <AppText variant={next ? 'section' : 'label'} tone="heading">
            {words ?? t('today.noCity')}
          </AppText>
        </Stack>
        <Icon name="forward" size={size.iconSmall} tone="brand" />
      </Stack>
    </Card>
  );
}
