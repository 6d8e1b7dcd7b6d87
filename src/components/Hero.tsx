import type {ReactElement, ReactNode} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import Hills from '../assets/art/hills.svg';
import Mosque from '../assets/art/mosque.svg';
import Stars from '../assets/art/stars.svg';
import {GUTTER, space, useTheme} from '../theme';
import Stack from './Stack';

export type Sky = 'day' | 'night';

/** How far the panel below hangs over the picture. */
export const OVERLAP = 40;

interface Props {
  sky: Sky;
  /** The row of controls along its top. */
  bar: ReactNode;
  children: ReactNode;
}

const ROOM_FOR_LARGE_MOSQUE = 340;
const STARS = {width: 150, height: 100};

/** The illustrated header. Words keep to the left of the mosque. */
export default function Hero({sky, bar, children}: Props): ReactElement {
  const {colors, room} = useTheme();
  const mosque = room < ROOM_FOR_LARGE_MOSQUE ? 88 : 124;
  const [top, bottom] = [colors[`${sky}Top`], colors[`${sky}Bottom`]];
  return (
    <View
      style={[
        styles.hero,
        {
          backgroundColor: top,
          backgroundImage: `linear-gradient(${top}, ${bottom})`,
        },
      ]}>
      {Platform.OS === 'ios' && (
        <View style={[styles.above, {backgroundColor: top}]} />
      )}
      <View aria-hidden style={styles.hills}>
        <Hills width="100%" height="100%" color={colors.hills} />
      </View>
      <Stack row gap="sm" style={styles.bar}>
        {bar}
      </Stack>
      <Stack row gap="sm" style={styles.scene}>
        <Stack fill gap="xs" style={styles.words}>
          {children}
        </Stack>
        <View aria-hidden>
          {sky === 'night' && (
            <View style={styles.stars}>
              <Stars
                width={mosque}
                height={(mosque * STARS.height) / STARS.width}
                color={colors.windowByNight}
              />
            </View>
          )}
          <Mosque
            width={mosque}
            height={mosque}
            color={sky === 'night' ? colors.windowByNight : colors.windowByDay}
          />
        </View>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    paddingTop: space.md,
    paddingBottom: OVERLAP,
    paddingHorizontal: GUTTER,
  },
  // iOS lets a page be pulled down past its top.
  above: {position: 'absolute', left: 0, right: 0, top: -1000, height: 1000},
  hills: {position: 'absolute', left: 0, right: 0, bottom: 0, height: 130},
  bar: {justifyContent: 'space-between'},
  scene: {alignItems: 'flex-end', paddingRight: space.md},
  words: {paddingTop: space.md, paddingBottom: space.lg, paddingLeft: space.xs},
  stars: {position: 'absolute', top: -space.md, right: -space.sm},
});
