import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import LongList from '../../components/LongList';
import Pending from '../../components/Pending';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import SubPage from '../../components/SubPage';
import {useLoaded} from '../../hooks/useLoaded';
import {useStrings} from '../../i18n/strings';

interface Licence {
  name: string;
  paragraphs: string[];
}

const loadLicences = async (): Promise<Licence[]> =>
  (await import('../../content/licences')).LICENCES;

export default function LicencesScreen(): ReactElement {
  const t = useStrings();
  const {value: licences, failed, retry} = useLoaded(loadLicences);
  const [open, setOpen] = useState<Licence | null>(null);
  return (
    <SubPage title={t('about.licences')}>
      {!licences && (
        <Pending
          failed={failed}
          message={t('about.licencesFailed')}
          retry={retry}
        />
      )}
      <Stack gap="sm">
        {licences && (
          <LongList screenful={12}>
            {licences.map(licence => (
              <Row
                key={licence.name}
                title={licence.name}
                onPress={() => setOpen(licence)}
                testID="licence"
              />
            ))}
          </LongList>
        )}
      </Stack>
      {open && (
        <Sheet title={open.name} onClose={() => setOpen(null)}>
          {open.paragraphs.map((paragraph, place) => (
            <AppText key={place} variant="small">
              {paragraph}
            </AppText>
          ))}
        </Sheet>
      )}
    </SubPage>
  );
}
