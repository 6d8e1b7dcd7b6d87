import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';

export default function NoCity(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Card fill="panel" lifted>
      <EmptyState
        icon="pin"
        title={t('prayer.noCity')}
        text={t('prayer.noCityText')}>
        <Button
          label={t('city.find')}
          onPress={() => navigation.navigate('CityPicker')}
          testID="prayer-city"
        />
      </EmptyState>
    </Card>
  );
}
