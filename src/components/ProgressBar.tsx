import type {ReactElement} from 'react';
import {View} from 'react-native';
import Bar from 'react-native-progress/Bar';
import {themedStyles, useTheme} from '../theme';

const HEIGHT = 6;

/** Only a picture: the text beside it gives the numbers. */
export default function ProgressBar({share}: {share: number}): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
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

const useStyles = themedStyles(({colors}) => ({
  track: {height: HEIGHT, borderRadius: HEIGHT, backgroundColor: colors.track},
}));
