import type {ReactElement} from 'react';
import {formatSource} from '../i18n/format';
import type {ContentItem} from '../model/content';
import type {Colour} from '../theme';
import AppText from './AppText';

interface Props {
  item: Pick<ContentItem, 'source' | 'quran'>;
  tone: Colour;
}

export default function SourceLine({item, tone}: Props): ReactElement {
  return (
    <AppText variant="caption" tone={tone} centred>
      {formatSource(item)}
    </AppText>
  );
}
