import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {size} from '../theme';
import Icon from './Icon';

export default function LockMark(): ReactElement {
  const {t} = useTranslation();
  return (
    <View role="img" aria-label={t('locked.mark')}>
      <Icon name="lock" size={size.iconSmall} tone="muted" />
    </View>
  );
}
