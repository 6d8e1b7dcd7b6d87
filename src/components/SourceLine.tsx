import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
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
  const {t} = useTranslation();
  return (
    <AppText variant="caption" tone={tone} centred>
      {quran
        ? t(quran.excerpt ? 'item.excerpt' : 'item.passage', {
            source,
            surah: quran.surah,
          })
        : source}
    </AppText>
  );
}
