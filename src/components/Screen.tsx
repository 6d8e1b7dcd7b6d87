import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../theme';
import type {Sky} from './Hero';

interface Props {
  /** The sky of its illustrated header, which then runs on under the status bar. */
  sky?: Sky;
  children: ReactNode;
}

/** A screen's frame: clear of the status bar and the keyboard. */
export default function Screen({sky, children}: Props): ReactElement {
  const {colors, isDark} = useTheme();
  const {top} = useSafeAreaInsets();
  const deep = isDark || sky !== undefined;
  useFocusEffect(
    useCallback(
      () => StatusBar.setBarStyle(deep ? 'light-content' : 'dark-content'),
      [deep],
    ),
  );
  return (
    // Edge to edge, Android no longer shrinks the window. On iOS the scroll view makes the room.
    <KeyboardAvoidingView
      behavior={Platform.OS === 'android' ? 'padding' : undefined}
      style={[styles.screen, {backgroundColor: colors.page}]}>
      <View
        style={{
          height: top,
          backgroundColor: colors[sky ? (`${sky}Top` as const) : 'page'],
        }}
      />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({screen: {flex: 1}});
