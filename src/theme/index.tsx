import {
  createContext,
  use,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Appearance,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import {shadows, size} from './metrics';
import {dark, light, type Palette} from './palettes';
import {
  TEXT_GROWTH,
  typographyFor,
  type TextScale,
  type Typography,
} from './typography';

export {GUTTER, radius, size, space} from './metrics';
export type {Colour} from './palettes';
export type {Variant} from './typography';

/** The text size and the phone's own font scale multiply, up to this. */
const MOST_GROWTH = 2;

export interface Theme {
  isDark: boolean;
  colors: Palette;
  type: Typography;
  maxFontScale: number;
  /** The page's width as if text were at its smallest. Layouts reflow by it. */
  room: number;
  /** Layers part by shadow in the light, and by a hairline in the dark. */
  lift(level: keyof typeof shadows): ViewStyle;
}

function makeTheme(
  isDark: boolean,
  textScale: TextScale,
  fontScale: number,
  width: number,
): Theme {
  const growth = TEXT_GROWTH[textScale];
  return {
    isDark,
    colors: isDark ? dark : light,
    type: typographyFor(textScale),
    maxFontScale: MOST_GROWTH / growth,
    room: width / Math.min(growth * fontScale, MOST_GROWTH),
    lift: level => ({
      boxShadow: isDark ? `0 0 0 1px ${dark.hairline}` : shadows[level],
    }),
  };
}

// A theme is kept, and its style sheets with it, so that returning to it makes none again.
const themes: Record<string, Theme> = {};

const themeFor = (...look: Parameters<typeof makeTheme>): Theme =>
  (themes[look.join()] ??= makeTheme(...look));

export const ThemeContext = createContext(themeFor(false, 1, 1, size.column));

interface Props {
  choice: 'light' | 'dark' | 'system';
  textScale: TextScale;
  children: ReactNode;
}

export function ThemeProvider({
  choice,
  textScale,
  children,
}: Props): ReactElement {
  const system = useColorScheme();
  const {width, fontScale} = useWindowDimensions();
  const isDark = (choice === 'system' ? system : choice) === 'dark';
  // The phone's own pickers follow this. A browser has no such call.
  useEffect(
    () => Appearance.setColorScheme?.(choice === 'system' ? 'auto' : choice),
    [choice],
  );
  const column = Math.min(width, size.column);
  const theme = themeFor(isDark, textScale, fontScale, column);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export const useTheme = (): Theme => use(ThemeContext);

/** A hook for a style sheet that is made once for each theme. */
export function themedStyles<T extends Parameters<typeof StyleSheet.create>[0]>(
  make: (theme: Theme) => T,
): () => T {
  const sheets = new WeakMap<Theme, T>();
  function sheetFor(theme: Theme): T {
    const sheet = sheets.get(theme) ?? (StyleSheet.create(make(theme)) as T);
    sheets.set(theme, sheet);
    return sheet;
  }
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
