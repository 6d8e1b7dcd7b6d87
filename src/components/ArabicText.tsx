import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Colour} from '../theme';
import AppText from './AppText';

interface Props {
  text: string;
  tone: Colour;
  small?: boolean;
}

// A pause mark or verse number follows a space, and must not wrap away from its word.
const SPACE_BEFORE_MARK = / (?=[\u06D6-\u06DD\u06E9])/g;

export default function ArabicText({text, tone, small}: Props): ReactElement {
  return (
    <AppText
      variant={small ? 'arabicSmall' : 'arabic'}
      tone={tone}
      centred
      accessibilityLanguage="ar"
      {...{lang: 'ar'}}
      style={styles.arabic}>
      {text.replace(SPACE_BEFORE_MARK, '\u00A0')}
    </AppText>
  );
}

const styles = StyleSheet.create({arabic: {writingDirection: 'rtl'}});
