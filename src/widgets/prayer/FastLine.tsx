import type {ReactElement} from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import AppText from '../../components/AppText';

interface Props {
  words: string | null;
  style?: StyleProp<TextStyle>;
}

export default function FastLine({words, style}: Props): ReactElement | null {
  return words ? (
    <AppText variant="caption" tone="heading" style={style} testID="fast-times">
      {words}
    </AppText>
  ) : null;
}
