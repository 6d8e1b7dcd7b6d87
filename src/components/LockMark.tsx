import type {ReactElement} from 'react';
import {View} from 'react-native';
import Icon from './Icon';
import {useStrings} from '../i18n/strings';
import {size} from '../../theme';

export default function LockMark(): ReactElement {
  const t = useStrings();
  return (
    <View role="img" aria-label={t('locked.mark')}>
      <Icon name="lock" size={size.iconSmall} tone="muted" />
    </View>
  );
}
