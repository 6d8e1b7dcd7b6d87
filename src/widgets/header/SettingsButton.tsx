import {useIsFocused, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import IconButton from '../../components/IconButton';
import {useStrings} from '../../i18n/strings';

export default function SettingsButton({
  onDeep,
}: {
  onDeep?: boolean;
}): ReactElement {
  const t = useStrings();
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
