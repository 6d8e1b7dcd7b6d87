import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '../../components/IconButton';

export default function SettingsButton({
  onDeep,
}: {
  onDeep?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Every tab has one and stays mounted, so only the one in view takes the id.
  const focused = useIsFocused();
  return (
    <IconButton
      icon="settings"
      kind={onDeep ? 'onDeep' : 'plain'}
      label={t('settings.title')}
      onPress={() => navigation.navigate('Settings')}
      testID={focused ? 'open-settings' : undefined}
    />
  );
}
