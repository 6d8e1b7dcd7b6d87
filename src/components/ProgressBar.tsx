import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Bar from 'react-native-progress/Bar';
import {useTheme, type Colour} from '../theme';

interface Props {
  share: number;
  track?: Colour;
}

const HEIGHT = 6;

/** Only a picture: the text beside it gives the numbers. */
export default function ProgressBar({
  share,
  track = 'track',
}: Props): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={[styles.track, {backgroundColor: colors[track]}]}>
      {/* The bar measures itself and draws again, which an empty one can do without. */}
      {share > 0 && (
        <Bar
          progress={share}
          width={null}
          height={HEIGHT}
          borderRadius={HEIGHT}
          borderWidth={0}
          color={colors.accent}
          animated={false}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: HEIGHT, borderRadius: HEIGHT},
});
