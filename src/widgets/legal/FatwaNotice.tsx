import type {ReactElement} from 'react';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';
import {useStrings} from '../../i18n/strings';

export default function FatwaNotice(): ReactElement {
  const t = useStrings();
  return (
    <Card fill="soft" testID="fatwa-notice">
      <Eyebrow label={t('fatwa.title')} />
      <AppText>{t('fatwa.text')}</AppText>
    </Card>
  );
}
