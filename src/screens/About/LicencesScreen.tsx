import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import List from '../../components/List';
import PageBar from '../../components/PageBar';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import {LICENCES} from '../../content/licences';

export default function LicencesScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <PageBar title={t('about.licences')} />
      <List
        data={LICENCES}
        renderItem={({item, index}) => (
          <Row
            title={item.title}
            onPress={() => navigation.navigate('Licence', {index})}
            testID="licence"
          />
        )}
      />
    </Screen>
  );
}
