import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {withLastNumber} from '../model/arabicLines';
import type {ContentItem} from '../model/content';
import {space} from '../theme';
import AppText from './AppText';
import ArabicText from './ArabicText';
import SourceLine from './SourceLine';
import Stack from './Stack';

interface Props {
  item: ContentItem;
  /** Says who prayed it and when. */
  withNote?: boolean;
}

export default function SupplicationText({
  item,
  withNote,
}: Props): ReactElement {
  return (
    <>
      <Stack gap="xs" style={styles.tucked}>
        <AppText variant="section" tone="heading">
          {item.title}
        </AppText>
        {withNote && (
          <AppText variant="caption" tone="muted">
            {item.body}
          </AppText>
        )}
      </Stack>
      <ArabicText text={withLastNumber(item)} tone="heading" />
      <AppText variant="label" tone="brand" centred>
        {item.transliteration}
      </AppText>
      <AppText centred>{item.meaning}</AppText>
      <SourceLine item={item} tone="muted" />
    </>
  );
}

const styles = StyleSheet.create({tucked: {marginTop: -space.sm}});
