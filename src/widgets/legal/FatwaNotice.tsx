import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Eyebrow from '../../components/Eyebrow';

export default function FatwaNotice(): ReactElement {
  const {t} = useTranslation();
  return (
    <Card fill="soft" testID="fatwa-notice">
      <Eyebrow label={t('fatwa.title')} />
      <AppText>{t('fatwa.text')}</AppText>
    </Card>
  );
}
