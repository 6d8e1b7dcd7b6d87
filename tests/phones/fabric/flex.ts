import type {Space} from './layout';
import {X, Y, margins, points, statedSize, sum} from './style';
import type {Box, Pair, Placed, Props, ShadowNode} from './View';

interface Container {
  /** Inside its padding. */
  inner: Space;
  mostWidth: number;
  layOut(node: ShadowNode, given: Space, room: Space): Box;
}

/** The share of the spare space that goes before. */
const LEAD = {center: 0.5, 'flex-end': 1};

/** The space before the first of some items, and that added between them. */
function justify(how: string, spare: number, items: number): Pair {
  switch (spare > 0 && how) {
    case 'space-between':
      return [0, spare / Math.max(1, items - 1)];
    case 'space-around':
      return [spare / items / 2, spare / items];
    case 'space-evenly':
      return [spare / (items + 1), spare / (items + 1)];
    default:
      return [spare * (LEAD[how] ?? 0), 0];
  }
}

function wrap<T>(items: T[], fits: (line: T[]) => boolean): T[][] {
  const lines: T[][] = [];
  for (const item of items) {
    const line = lines.at(-1);
    if (line && fits([...line, item])) {
      line.push(item);
    } else {
      lines.push([item]);
    }
  }
  return lines;
}

/** Flexbox in one pass: what an item cannot take or give up is not shared out again. */
export function flow(
  style: Props,
  children: ShadowNode[],
  {inner, mostWidth, layOut}: Container,
): {size: Pair; placed: Placed[]} {
  const isRow = style.flexDirection?.startsWith('row');
  const wraps = isRow && style.flexWrap === 'wrap';
  const [main, cross] = isRow ? [X, Y] : [Y, X];
  const pair = <T>(along: T, across: T): Pair<T> =>
    isRow ? [along, across] : [across, along];
  const gaps = [style.columnGap, style.rowGap].map(
    gap => gap ?? style.gap ?? 0,
  );
  const scrollsSideways = isRow && style.overflow === 'scroll';
  const room: Space = [scrollsSideways ? undefined : mostWidth, inner[Y]];

  const items = children.map(node => {
    const {props} = node;
    const [along, across] = [margins(props, main), margins(props, cross)];
    const align = props.alignSelf ?? style.alignItems ?? 'stretch';
    const stretches =
      align === 'stretch' &&
      statedSize(props, cross, room[cross]) === undefined;
    const within = (length?: number, line = wraps ? undefined : inner[cross]) =>
      layOut(
        node,
        pair(length, stretches && line ? line - sum(across) : undefined),
        room,
      );
    const stated =
      points(props.flexBasis, inner[main]) ??
      (props.flex > 0 && inner[main] !== undefined ? 0 : undefined);
    const basis = stated ?? within().size[main];
    const grow = props.flexGrow ?? Math.max(0, props.flex ?? 0);
    const shrink = (props.flexShrink ?? 0) * basis;
    return {along, across, align, within, stated, basis, grow, shrink};
  });

  const lengthOf = (line: typeof items, sizes = line.map(({basis}) => basis)) =>
    sum(sizes) +
    sum(line.flatMap(({along}) => along)) +
    gaps[main] * Math.max(0, line.length - 1);
  const lines = wraps
    ? wrap(items, line => lengthOf(line) <= mostWidth)
    : [items];

  const placed: Placed[] = [];
  let [longest, lineStart] = [0, 0];
  for (const line of lines) {
    const wanted = lengthOf(line);
    const length = inner[main] ?? Math.min(wanted, isRow ? mostWidth : wanted);
    const weights = line.map(item =>
      length > wanted ? item.grow : item.shrink,
    );
    const share = (length - wanted) / (sum(weights) || 1);
    const lengths = line.map(({basis, stated}, i) =>
      share * weights[i] ? Math.max(0, basis + share * weights[i]) : stated,
    );
    const boxes = line.map(({within}, i) => within(lengths[i]));
    const breadth =
      (wraps ? undefined : inner[cross]) ??
      Math.max(
        0,
        ...boxes.map(({size}, i) => size[cross] + sum(line[i].across)),
      );

    const taken = lengthOf(
      line,
      boxes.map(({size}) => size[main]),
    );
    const [lead, between] = justify(
      style.justifyContent,
      length - taken,
      line.length,
    );
    let next = lead;
    line.forEach(({along, across, align, within}, i) => {
      const box = within(lengths[i], breadth);
      const spare = breadth - box.size[cross] - sum(across);
      const side = lineStart + across[0] + spare * (LEAD[align] ?? 0);
      placed.push({at: pair(next + along[0], side), box});
      next += box.size[main] + sum(along) + gaps[main] + between;
    });
    longest = Math.max(longest, length);
    lineStart += breadth + gaps[cross];
  }
  return {size: pair(longest, Math.max(0, lineStart - gaps[cross])), placed};
}
