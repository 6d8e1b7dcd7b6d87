import type {ReactElement} from 'react';
import LongList from '../../components/LongList';
import Stack from '../../components/Stack';
import SubPage from '../../components/SubPage';
import {LICENCES} from '../../content/licences';
import {useStrings} from '../../i18n/strings';
import LicenceRow from './LicenceRow';

export default function LicencesScreen(): ReactElement {
  const t = useStrings();
  return (
    <SubPage title={t('about.licences')}>
      <Stack gap="sm">
        <LongList screenful={12}>
          {LICENCES.map(licence => (
            <LicenceRow key={licence.name} {...licence} />
          ))}
        </LongList>
      </Stack>
    </SubPage>
  );
}
