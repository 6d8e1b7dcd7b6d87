import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {arabicLines, lettersThatFit} from '../model/arabicLines';
import {useTheme, type Colour} from '../theme';
import AppText from './AppText';

interface Props {
  text: string;
  tone: Colour;
  small?: boolean;
}

export default function ArabicText({text, tone, small}: Props): ReactElement {
  const {room} = useTheme();
  return (
    <AppText
      variant={small ? 'arabicSmall' : 'arabic'}
      tone={tone}
      centred
      accessibilityLanguage="ar"
      {...{lang: 'ar'}}
      style={styles.arabic}>
      {arabicLines(text, lettersThatFit(room))}
    </AppText>
  );
}

const styles = StyleSheet.create({arabic: {writingDirection: 'rtl'}});
