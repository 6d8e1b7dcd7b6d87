import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../hooks/store';
import {currentPhrase} from '../../model/afterPrayer';
import {phraseKey} from '../../model/dhikr';
import {space, useTheme} from '../../theme';
import CountSurface from './CountSurface';
import Words, {type WordsForm} from './Words';

const LARGEST_RING = 280;
const ROOM_FOR_SMALLEST_RING = 170 + 2 * space.lg;

/** Measures the tap area. Where the phrase's words would crowd out the ring, they give way by steps. */
export default function Counter(): ReactElement {
  const {room} = useTheme();
  const subject = useAppSelector(
    ({dhikr}) => `${phraseKey(dhikr)} ${currentPhrase(dhikr).step} ${room}`,
  );
  const [area, setArea] = useState({width: 0, height: 0});
  const [heights, setHeights] = useState<Partial<Record<string, number>>>({});

  // A form of the words counts as fitting until it has been measured.
  const leftBy = (each: WordsForm): number =>
    area.height - (heights[`${each} ${subject}`] ?? 0);
  const form =
    (['whole', 'brief'] as const).find(
      each => area.height === 0 || leftBy(each) >= ROOM_FOR_SMALLEST_RING,
    ) ?? 'least';
  const shown = `${form} ${subject}`;
  const height = leftBy(form);
  const side = Math.min(area.width, height) - 2 * space.lg;
  const ring = Math.min(side, LARGEST_RING);

  return (
    <View
      style={styles.area}
      onLayout={({nativeEvent: {layout}}) =>
        layout.height > 0 && setArea(layout)
      }>
      <CountSurface ring={Math.max(0, ring)}>
        <View
          key={shown}
          onLayout={({nativeEvent: {layout}}) =>
            layout.height > 0 &&
            setHeights(known => ({...known, [shown]: layout.height}))
          }>
          <Words form={form} />
        </View>
      </CountSurface>
    </View>
  );
}

const styles = StyleSheet.create({area: {flex: 1}});
