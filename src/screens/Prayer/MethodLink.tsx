import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import Row from '../../components/Row';
import {useStrings} from '../../i18n/strings';
import {useMethodSummary} from '../../widgets/prayer/useMethodSummary';

export default function MethodLink(): ReactElement {
  const t = useStrings();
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
