import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ArabicText from '../../components/ArabicText';
import SourceLine from '../../components/SourceLine';
import type {ContentItem} from '../../model/content';
import {space} from '../../theme';

interface Props {
  item: ContentItem;
  withArabic: boolean;
  onMeasured(height: number): void;
}

const LONGEST_TITLE = 40;

export default function Words({
  item,
  withArabic,
  onMeasured,
}: Props): ReactElement {
  // The bar above names a long phrase by its first words only, so here it is spelled out.
  const long = (item.transliteration ?? '').length > LONGEST_TITLE;
  return (
    <View
      style={styles.words}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && onMeasured(layout.height)
      }>
      {withArabic && (
        <ArabicText text={item.arabic ?? ''} tone="heading" small={long} />
      )}
      <AppText variant="small" centred>
        {long ? item.transliteration : item.meaning}
      </AppText>
      <SourceLine item={item} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  words: {paddingTop: space.md, paddingHorizontal: space.lg},
});
