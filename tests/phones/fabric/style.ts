import type {Pair, Props} from './View';

export type Axis = 0 | 1;
export const [X, Y]: Axis[] = [0, 1];

const NAMES = [
  {size: 'width', min: 'minWidth', max: 'maxWidth', both: 'Horizontal'},
  {size: 'height', min: 'minHeight', max: 'maxHeight', both: 'Vertical'},
];
const SIDES = [
  ['Left', 'Right'],
  ['Top', 'Bottom'],
];
const LEFT_TO_RIGHT = {Left: 'Start', Right: 'End'};

export const perAxis = <T>(of: (axis: Axis) => T): Pair<T> => [of(X), of(Y)];

export const sum = (numbers: number[]): number =>
  numbers.reduce((all, each) => all + each, 0);

/** Points, from points or from a percentage of something known. */
export function points(value: unknown, whole?: number): number | undefined {
  if (typeof value === 'string' && value.endsWith('%')) {
    return Number.isFinite(whole)
      ? (parseFloat(value) * whole!) / 100
      : undefined;
  }
  return typeof value === 'number' ? value : undefined;
}

export const statedSize = (style: Props, axis: Axis, whole?: number) =>
  points(style[NAMES[axis].size], whole);

export const withinLimits = (
  size: number,
  style: Props,
  axis: Axis,
  whole?: number,
): number =>
  Math.max(
    points(style[NAMES[axis].min], whole) ?? 0,
    Math.min(points(style[NAMES[axis].max], whole) ?? Infinity, size),
  );

const spacing = (style: Props, kind: string, axis: Axis) =>
  SIDES[axis].map(
    side =>
      points(
        style[kind + (LEFT_TO_RIGHT[side] ?? side)] ??
          style[kind + side] ??
          style[kind + NAMES[axis].both] ??
          style[kind],
      ) ?? 0,
  );

/** Before and after, as are the next two. */
export const margins = (style: Props, axis: Axis): number[] =>
  spacing(style, 'margin', axis);

/** Padding and border together. */
export const paddings = (style: Props, axis: Axis): number[] =>
  spacing(style, 'padding', axis).map(
    (padding, i) =>
      padding +
      (style[`border${SIDES[axis][i]}Width`] ?? style.borderWidth ?? 0),
  );

/** How far an absolute view is from its parent's edges. */
export const insets = (style: Props, axis: Axis, whole: number) =>
  SIDES[axis].map(side =>
    points(style[side.toLowerCase()] ?? style.inset, whole),
  );
