import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import {useAppSelector} from '../../hooks/store';
import {selectClocksDiffer} from '../../store/selectors/prayer';

export default function OtherClock({
  testID,
}: {
  testID: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const city = useAppSelector(state => state.profile.place?.name);
  return useAppSelector(selectClocksDiffer) ? (
    <Notice icon="clock" text={t('prayer.otherClock', {city})} testID={testID}>
      <Button
        kind="quiet"
        label={t('prayer.changeCity')}
        onPress={() => navigation.navigate('CityPicker')}
      />
    </Notice>
  ) : null;
}
