import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Row from '../../components/Row';
import {useMethodSummary} from '../../widgets/prayer/useMethodSummary';

export default function MethodLink(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Row
      title={useMethodSummary()}
      detail={t('prayer.mosqueMayDiffer')}
      onPress={() => navigation.navigate('PrayerOptions')}
      testID="prayer-method"
    />
  );
}
