import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useTheme} from '../theme';

const HEIGHT = 6;

/** Only a picture: the text beside it gives the numbers. */
export default function ProgressBar({share}: {share: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <View aria-hidden>
      <Bar
        progress={share}
        width={null}
        height={HEIGHT}
        borderRadius={HEIGHT}
        borderWidth={0}
        color={colors.accent}
        unfilledColor={colors.track}
        animated={false}
      />
    </View>
  );
}
