import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import SubPage from '../../components/SubPage';
import FatwaNotice from '../../widgets/legal/FatwaNotice';
import Appearance from './Appearance';
import Copies from './Copies';
import DeleteAll from './DeleteAll';
import Privacy from './Privacy';
import Subscription from './Subscription';
import YourDay from './YourDay';

export default function SettingsScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <SubPage title={t('settings.title')}>
      <Appearance />
      <YourDay />
      <Copies />
      <Subscription />
      <Privacy />
      <FatwaNotice />
      <DeleteAll />
    </SubPage>
  );
}
