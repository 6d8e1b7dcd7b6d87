import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import List from '../../components/List';
import PageBar from '../../components/PageBar';
import Screen from '../../components/Screen';
import {LICENCES} from '../../content/licences';
import type {StackRoutes} from '../../types/routes';

export default function LicenceScreen({
  route,
}: NativeStackScreenProps<StackRoutes, 'Licence'>): ReactElement {
  const {title, paragraphs} = LICENCES[route.params.index];
  return (
    <Screen>
      <PageBar title={title} />
      <List
        data={paragraphs}
        renderItem={({item}) => <AppText variant="small">{item}</AppText>}
      />
    </Screen>
  );
}
