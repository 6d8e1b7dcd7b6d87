import {useCallback, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {findItem} from '../../content';
import {useAppSelector} from '../../hooks/store';
import {space, useTheme} from '../../theme';
import CountSurface from './CountSurface';
import Words from './Words';

const LARGEST_RING = 280;
const ROOM_FOR_SMALLEST_RING = 170 + 2 * space.lg;

/** Measures the tap area. Where the phrase's words would crowd out the ring, its Arabic gives way, and then the rest. */
export default function Counter(): ReactElement {
  const {room} = useTheme();
  const item = findItem(useAppSelector(state => state.dhikr.phraseId ?? ''));
  const [area, setArea] = useState({width: 0, height: 0});
  const [heights, setHeights] = useState<Partial<Record<string, number>>>({});

  // A form of the words counts as fitting until it has been measured.
  const forms = item
    ? ['whole', 'brief'].map(form => `${form} ${item.id} ${room}`)
    : [];
  const leftBy = (words: string): number => area.height - (heights[words] ?? 0);
  const form =
    forms.find(
      each => area.height === 0 || leftBy(each) >= ROOM_FOR_SMALLEST_RING,
    ) ?? 'none';
  const side = Math.min(area.width, leftBy(form)) - 2 * space.lg;

  const keepHeight = useCallback(
    (height: number) => setHeights(known => ({...known, [form]: height})),
    [form],
  );

  return (
    <View
      style={styles.area}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setArea(layout)
      }>
      <CountSurface ring={Math.max(0, Math.min(side, LARGEST_RING))}>
        {item && form !== 'none' && (
          <Words
            key={form}
            item={item}
            withArabic={form === forms[0]}
            onMeasured={keepHeight}
          />
        )}
      </CountSurface>
    </View>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
