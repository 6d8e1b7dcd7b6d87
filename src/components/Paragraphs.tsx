import type {ReactElement} from 'react';
import AppText from './AppText';
import Stack from './Stack';

export default function Paragraphs({text}: {text: string}): ReactElement {
  return (
    <Stack gap="lg">
      {text.split('\n\n').map(paragraph => (
        <AppText key={paragraph}>{paragraph.replace(/ ﷺ/g, '\u00A0ﷺ')}</AppText>
      ))}
    </Stack>
  );
}
