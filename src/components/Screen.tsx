import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  View,
  type KeyboardAvoidingViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {themedStyles, useTheme} from '../theme';
import type {Sky} from './Hero';

interface Props {
  /** The sky of its illustrated header, which then runs on under the status bar. */
  sky?: Sky;
  children: ReactNode;
}

// Edge to edge, Android no longer shrinks the window. On iOS the scroll view makes the room.
const Frame: ComponentType<KeyboardAvoidingViewProps> =
  Platform.OS === 'android' ? KeyboardAvoidingView : View;

/** A screen's frame: clear of the status bar and the keyboard. */
export default function Screen({sky, children}: Props): ReactElement {
  const styles = useStyles();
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
    <Frame behavior="padding" style={styles.screen}>
      {top > 0 && (
        <View
          style={{
            height: top,
            backgroundColor: colors[sky ? (`${sky}Top` as const) : 'page'],
          }}
        />
      )}
      {children}
    </Frame>
  );
}

const useStyles = themedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.page},
}));
