import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import LongList from '../../components/LongList';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';
import Stack from '../../components/Stack';
import SubPage from '../../components/SubPage';
import {LICENCES} from '../../content/licences';
import {useStrings} from '../../i18n/strings';

type Licence = (typeof LICENCES)[number];

/** A package's name may wrap after its slash. */
const titleOf = ({name}: Licence): string => name.replace('/', '/\u200B');

export default function LicencesScreen(): ReactElement {
  const t = useStrings();
  const [open, setOpen] = useState<Licence | null>(null);
  return (
    <SubPage title={t('about.licences')}>
      <Stack gap="sm">
        <LongList screenful={12}>
          {LICENCES.map(licence => (
            <Row
              key={licence.name}
              title={titleOf(licence)}
              onPress={() => setOpen(licence)}
              testID="licence"
            />
          ))}
        </LongList>
      </Stack>
      {open && (
        <Sheet title={titleOf(open)} onClose={() => setOpen(null)}>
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
