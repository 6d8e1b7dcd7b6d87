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

/** Reads a kind of spacing before and after, from the most particular style that is set. */
function spacing(nameFor: (part: string) => string) {
  const names = perAxis(axis =>
    SIDES[axis].map(side =>
      [LEFT_TO_RIGHT[side] ?? side, side, NAMES[axis].both, ''].map(nameFor),
    ),
  );
  const read = (style: Props, name: string[]): number =>
    points(
      style[name[0]] ?? style[name[1]] ?? style[name[2]] ?? style[name[3]],
    ) ?? 0;
  // A view is measured many times, and these look-ups were most of that work.
  const known = new WeakMap<Props, Pair<Pair>>();
  return (style: Props, axis: Axis): Pair => {
    if (!known.has(style)) {
      known.set(
        style,
        perAxis(each => [
          read(style, names[each][0]),
          read(style, names[each][1]),
        ]),
      );
    }
    return known.get(style)![axis];
  };
}

const borders = spacing(part => `border${part}Width`);
const barePaddings = spacing(part => `padding${part}`);

export const margins = spacing(part => `margin${part}`);

/** Padding and border together. */
export function paddings(style: Props, axis: Axis): Pair {
  const padding = barePaddings(style, axis);
  const border = borders(style, axis);
  return [padding[0] + border[0], padding[1] + border[1]];
}

/** How far an absolute view is from its parent's edges. */
export const insets = (style: Props, axis: Axis, whole: number) =>
  SIDES[axis].map(side =>
    points(style[side.toLowerCase()] ?? style.inset, whole),
  );
