import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  Appearance,
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import {shadows, size} from './metrics';
import {dark, light, type Colour, type Palette} from './palettes';
import {
  TEXT_GROWTH,
  typographyFor,
  type TextScale,
  type Typography,
  type Variant,
} from './typography';

export {GUTTER, radius, size, space} from './metrics';
export type {Colour} from './palettes';
export type {Variant} from './typography';

/** The text size and the phone's own font scale multiply, up to this. */
const MOST_GROWTH = 2;

export interface Look {
  isDark: boolean;
  textScale: TextScale;
}

export interface Theme extends Look {
  colors: Palette;
  type: Typography;
  /** Made when first asked for, since a screen uses few of the pairs. */
  text(variant: Variant, tone: Colour): TextStyle;
  ground(fill: Colour): ViewStyle;
  maxFontScale: number;
  /** The page's width as if text were at its smallest. Layouts reflow by it. */
  room: number;
  /** Layers part by shadow in the light, and by a hairline in the dark. */
  lift(level: keyof typeof shadows): ViewStyle;
  /** The same with another palette or text size, and the same text styles made. */
  changed(look: Look): Theme;
}

function makeTheme(
  isDark: boolean,
  textScale: TextScale,
  fontScale: number,
  width: number,
): Theme {
  const growth = TEXT_GROWTH[textScale];
  const colors = isDark ? dark : light;
  const type = typographyFor(textScale);
  const texts: Record<string, TextStyle> = {};
  const grounds: Partial<Record<Colour, ViewStyle>> = {};
  return {
    isDark,
    textScale,
    colors,
    type,
    text: (variant, tone) =>
      (texts[`${variant} ${tone}`] ??= StyleSheet.create({
        text: {...type[variant], color: colors[tone]},
      }).text),
    ground: fill =>
      (grounds[fill] ??= StyleSheet.create({
        ground: {backgroundColor: colors[fill]},
      }).ground),
    maxFontScale: MOST_GROWTH / growth,
    room: width / Math.min(growth * fontScale, MOST_GROWTH),
    lift: level => ({
      boxShadow: isDark ? `0 0 0 1px ${dark.hairline}` : shadows[level],
    }),
    changed(look) {
      const other = themeFor(look.isDark, look.textScale, fontScale, width);
      for (const pair of Object.keys(texts)) {
        other.text(...(pair.split(' ') as [Variant, Colour]));
      }
      return other;
    },
  };
}

// A theme is kept, and its style sheets with it, so that returning to it makes none again.
const themes: Record<string, Theme> = {};

const themeFor = (...look: Parameters<typeof makeTheme>): Theme =>
  (themes[look.join()] ??= makeTheme(...look));

const ThemeContext = createContext(themeFor(false, 1, 1, size.column));
// Pages read this second context, so that React skips hidden ones when the first changes.
const PageTheme = createContext<Theme | null>(null);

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

export const useTheme = (): Theme => use(PageTheme) ?? use(ThemeContext);

/** While out of sight, its children take up a new theme in the background. */
export function UnhurriedTheme({
  shown,
  children,
}: {
  shown: boolean;
  children: ReactNode;
}): ReactElement {
  const theme = use(ThemeContext);
  const deferred = useDeferredValue(theme);
  return <PageTheme value={shown ? theme : deferred}>{children}</PageTheme>;
}

const sheetMakers: ((theme: Theme) => unknown)[] = [];

/** Makes every style sheet now, so that no screen has to as it opens. */
export const prepareStyles = (theme: Theme): void =>
  sheetMakers.forEach(sheetFor => sheetFor(theme));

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
  sheetMakers.push(sheetFor);
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
