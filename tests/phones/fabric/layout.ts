// Enough of Yoga for lists to fill a screen, and for a finger to land on something.
import {flow} from './flex';
import {
  X,
  Y,
  insets,
  margins,
  paddings,
  perAxis,
  statedSize,
  sum,
  withinLimits,
  type Axis,
} from './style';
import {INPUTS, TEXTS, textSize} from './text';
import type {Box, Pair, Placed, ShadowNode} from './View';

/** A size of which either side may be left to the content. */
export type Space = Pair<number | undefined>;

/** `given` is the size that the parent has settled, and `room` the space inside the parent. */
export function layOut(node: ShadowNode, given: Space, room: Space): Box {
  const key = `${given} ${room}`;
  node.boxes ??= new Map();
  if (!node.boxes.has(key)) {
    node.boxes.set(key, measure(node, given, room));
  }
  return node.boxes.get(key)!;
}

function measure(node: ShadowNode, given: Space, room: Space): Box {
  const style = node.props;
  const padding = perAxis(axis => paddings(style, axis));
  const limited = (size: number, axis: Axis) =>
    withinLimits(size, style, axis, room[axis]);
  const known = perAxis(axis => {
    const size = given[axis] ?? statedSize(style, axis, room[axis]);
    return size === undefined ? size : limited(size, axis);
  });
  if (style.aspectRatio && known[X] !== undefined) {
    known[Y] ??= known[X]! / style.aspectRatio;
  }
  const inner = perAxis(
    axis => known[axis] && Math.max(0, known[axis]! - sum(padding[axis])),
  );
  const mostWidth =
    inner[X] ??
    limited((room[X] ?? Infinity) - sum(margins(style, X)), X) -
      sum(padding[X]);

  const isText = [...TEXTS, ...INPUTS].includes(node.view.type);
  const children =
    isText || node.view.type.startsWith('RNSVG') ? [] : node.children;
  const content = isText
    ? {size: textSize(node, mostWidth), placed: []}
    : flow(style, children.filter(isInFlow), {inner, mostWidth, layOut});
  const natural = perAxis(
    axis => known[axis] ?? content.size[axis] + sum(padding[axis]),
  );
  const size = perAxis(axis => limited(natural[axis], axis));
  if (size[X] !== natural[X] || size[Y] !== natural[Y]) {
    return measure(node, size, room);
  }

  function place(child: ShadowNode): Placed {
    if (!isInFlow(child)) {
      return placeAbsolute(child, size);
    }
    const {at, box} = content.placed.shift()!;
    return {at: perAxis(axis => at[axis] + padding[axis][0]), box};
  }
  return {node, size, children: children.map(place)};
}

const isInFlow = ({props}: ShadowNode): boolean =>
  props.position !== 'absolute' && props.display !== 'none';

function placeAbsolute(node: ShadowNode, parent: Pair): Placed {
  const edges = perAxis(axis => insets(node.props, axis, parent[axis]));
  const given = perAxis(axis => {
    const [start, end] = edges[axis];
    return start === undefined || end === undefined
      ? undefined
      : (statedSize(node.props, axis, parent[axis]) ??
          parent[axis] - start - end);
  });
  const box = layOut(node, given, parent);
  const at = perAxis(axis => {
    const [start, end] = edges[axis];
    return (
      start ?? (end === undefined ? 0 : parent[axis] - end - box.size[axis])
    );
  });
  return {at, box};
}
