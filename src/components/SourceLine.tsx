import type {ReactElement} from 'react';
import {useStrings} from '../i18n/strings';
import type {ContentItem} from '../model/content';
import type {Colour} from '../theme';
import AppText from './AppText';

interface Props {
  item: ContentItem;
  tone: Colour;
}

export default function SourceLine({
  item: {source, quran},
  tone,
}: Props): ReactElement {
  const t = useStrings();
  return (
    <AppText variant="caption" tone={tone} centred>
      {quran
        ? t(quran.excerpt ? 'reading.excerpt' : 'reading.passage', {
            source,
            surah: quran.surah,
          })
        : source}
    </AppText>
  );
}
