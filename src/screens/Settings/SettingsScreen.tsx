import type {ReactElement} from 'react';
import Later from '../../components/Later';
import SubPage from '../../components/SubPage';
import {useStrings} from '../../i18n/strings';
import {UnhurriedTheme} from '../../theme';
import FatwaNotice from '../../widgets/legal/FatwaNotice';
import Appearance from './Appearance';
import DeleteAll from './DeleteAll';
import OtherLooks from './OtherLooks';
import Privacy from './Privacy';
import Subscription from './Subscription';
import YourDay from './YourDay';

export default function SettingsScreen(): ReactElement {
  const t = useStrings();
  return (
    <SubPage title={t('settings.title')}>
      <Appearance />
      <YourDay />
      <Later>
        <Subscription />
        {/* These are all but off screen while someone changes the theme or text size above. */}
        <UnhurriedTheme shown={false}>
          <Privacy />
          <FatwaNotice />
          <DeleteAll />
          <OtherLooks />
        </UnhurriedTheme>
      </Later>
    </SubPage>
  );
}
