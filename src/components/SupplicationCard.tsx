import type {ReactElement} from 'react';
import type {ContentItem} from '../model/content';
import AppText from './AppText';
import ArabicText from './ArabicText';
import Card from './Card';
import Eyebrow from './Eyebrow';
import SourceLine from './SourceLine';
import Stack from './Stack';

interface Props {
  item: ContentItem;
  label: string;
  /** Says who prayed it and when, so that words for an occasion do not come as a shock. */
  withNote?: boolean;
  onPress?: () => void;
  testID?: string;
}

export default function SupplicationCard({
  item,
  label,
  withNote,
  onPress,
  testID,
}: Props): ReactElement {
  return (
    <Card fill="soft" onPress={onPress} testID={testID}>
      <Stack gap="xs">
        <Eyebrow label={label} icon={onPress && 'forward'} />
        <AppText variant="section" tone="heading">
          {item.title}
        </AppText>
        {withNote && (
          <AppText variant="caption" tone="muted">
            {item.body}
          </AppText>
        )}
      </Stack>
      <ArabicText text={item.arabic ?? ''} tone="heading" />
      <AppText variant="label" tone="brand" centred>
        {item.transliteration}
      </AppText>
      <AppText centred>{item.meaning}</AppText>
      <SourceLine item={item} tone="muted" />
    </Card>
  );
}
