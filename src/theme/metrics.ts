export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
} as const;

export const radius = {
  row: 12,
  card: 16,
  panel: 20,
  hero: 24,
  round: 999,
} as const;

export const size = {
  /** The least that a thumb needs. */
  target: 44,
  button: 52,
  tick: 26,
  iconSmall: 18,
  icon: 22,
  badge: 48,
  dialog: 340,
  /** The widest that a page is laid out, in a browser or on a tablet. */
  column: 500,
} as const;

export const GUTTER = space.lg;

export const shadows = {
  row: '0 1px 3px #14331614',
  card: '0 3px 12px #14331624',
  bar: '0 -2px 8px #14331612',
};
