import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import AppText from '../../components/AppText';
import ArabicText from '../../components/ArabicText';
import SourceLine from '../../components/SourceLine';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {useMeasured, type Box} from '../../hooks/useMeasured';
import type {ContentItem} from '../../model/content';
import {space, useTheme} from '../../theme';
import CountSurface from './CountSurface';

const LONGEST_TITLE = 40;
const LARGEST_RING = 280;
const SMALLEST_RING_UNDER_WORDS = 170;

/** Measures the tap area. The phrase's words give way where they would crowd out the ring. */
export default function Counter(): ReactElement {
  const {room} = useTheme();
  const item = findItem(useAppSelector(state => state.dhikr.phraseId ?? ''));
  const [area, setArea] = useState({width: 0, height: 0});
  const [words, setWords] = useState({of: '', height: 0});
  const setting = `${item?.id} ${room}`;
  const wordsHeight = item && words.of === setting ? words.height : 0;
  const showWords =
    item &&
    (area.height === 0 ||
      area.height - wordsHeight >= SMALLEST_RING_UNDER_WORDS + 2 * space.lg);
  const side =
    Math.min(area.width, area.height - (showWords ? wordsHeight : 0)) -
    2 * space.lg;

  const keepWords = useCallback(
    ({height}: Box) => setWords({of: setting, height}),
    [setting],
  );

  return (
    <View style={styles.area} {...useMeasured(setArea)}>
      <CountSurface ring={Math.max(0, Math.min(side, LARGEST_RING))}>
        {showWords && (
          <Words key={setting} item={item} onMeasured={keepWords} />
        )}
      </CountSurface>
    </View>
  );
}

function Words({
  item,
  onMeasured,
}: {
  item: ContentItem;
  onMeasured(box: Box): void;
}): ReactElement {
  // The bar above names a long phrase by its first words only, so here it is spelled out.
  const long = (item.transliteration ?? '').length > LONGEST_TITLE;
  return (
    <View style={styles.words} {...useMeasured(onMeasured)}>
      <ArabicText text={item.arabic ?? ''} tone="heading" small={long} />
      <AppText variant="small" centred>
        {long ? item.transliteration : item.meaning}
      </AppText>
      <SourceLine item={item} tone="muted" />
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flex: 1},
  words: {paddingTop: space.md, paddingHorizontal: space.lg},
});
