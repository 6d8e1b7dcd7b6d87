import {Platform, type TextStyle} from 'react-native';

// Sora lacks ﷺ and other scripts. A phone falls back by itself; a browser must be told where to.
const face = (name: string): string =>
  Platform.OS === 'web' ? `${name}, Honorific, sans-serif` : name;

const REGULAR = face('Sora-Regular');
const MEDIUM = face('Sora-Medium');
const SEMIBOLD = face('Sora-SemiBold');
const ARABIC = face('AmiriQuran-Regular');

/** How much body text grows at each of the four text sizes. */
export const TEXT_GROWTH = {1: 1, 2: 1.125, 3: 1.25, 4: 1.4} as const;
export type TextScale = keyof typeof TEXT_GROWTH;

/** Face, size, line height as a multiple, and the share of the growth that it takes. */
const PRESETS = {
  figure: [SEMIBOLD, 36, 1.25, 0.4],
  title: [SEMIBOLD, 26, 1.3, 0.4],
  panelTitle: [SEMIBOLD, 21, 1.35, 0.5],
  section: [SEMIBOLD, 18, 1.4, 0.7],
  lead: [MEDIUM, 17, 1.55, 0.9],
  body: [REGULAR, 16, 1.6, 1],
  strong: [SEMIBOLD, 15, 1.45, 0.9],
  label: [MEDIUM, 15, 1.45, 0.9],
  small: [REGULAR, 14, 1.55, 1],
  smallStrong: [SEMIBOLD, 14, 1.45, 0.8],
  caption: [REGULAR, 12.5, 1.5, 1],
  eyebrow: [MEDIUM, 12, 1.5, 0.8],
  tab: [MEDIUM, 11.5, 1.4, 0.2],
  // Amiri Quran's marks reach far above and below its letters.
  arabic: [ARABIC, 26, 2.4, 0.8],
  arabicSmall: [ARABIC, 21, 2.4, 0.8],
} as const;

export type Variant = keyof typeof PRESETS;
export type Typography = Record<
  Variant,
  TextStyle & {fontSize: number; lineHeight: number}
>;

/** A phone clips ink that leaves a text's box, so the box is padded, and the margins take some back. */
const roomForMarks = (em: number): TextStyle => ({
  paddingTop: 0.3 * em,
  paddingBottom: 0.45 * em,
  paddingHorizontal: 0.4 * em,
  marginTop: -0.2 * em,
  marginBottom: -0.2 * em,
  marginHorizontal: -0.2 * em,
});

export function typographyFor(scale: TextScale): Typography {
  const entries = Object.entries(PRESETS).map(
    ([variant, [fontFamily, base, leading, share]]) => {
      const fontSize =
        Math.round(base * (1 + (TEXT_GROWTH[scale] - 1) * share) * 2) / 2;
      const capitals = variant === 'eyebrow' && {
        letterSpacing: 1.2,
        textTransform: 'uppercase',
      };
      return [
        variant,
        {
          fontFamily,
          fontSize,
          lineHeight: Math.round(fontSize * leading),
          ...capitals,
          ...(fontFamily === ARABIC && roomForMarks(fontSize)),
        },
      ];
    },
  );
  return Object.fromEntries(entries);
}
