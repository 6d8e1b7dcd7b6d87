import {useState, type ReactElement} from 'react';
import AppText from '../../components/AppText';
import LongList from '../../components/LongList';
import Row from '../../components/Row';
import Sheet from '../../components/Sheet';

interface Props {
  name: string;
  paragraphs: string[];
}

export default function LicenceRow({name, paragraphs}: Props): ReactElement {
  const [open, setOpen] = useState(false);
  // A package's name may wrap after its slash.
  const title = name.replace('/', '/\u200B');
  return (
    <>
      <Row title={title} onPress={() => setOpen(true)} testID="licence" />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <LongList screenful={12}>
            {paragraphs.map((paragraph, place) => (
              <AppText key={place} variant="small">
                {paragraph}
              </AppText>
            ))}
          </LongList>
        </Sheet>
      )}
    </>
  );
}
