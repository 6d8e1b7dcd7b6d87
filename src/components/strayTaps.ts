const DOUBLE_TAP_MS = 350;
/** How far a finger wanders between the halves of a double tap. */
const SAME_PLACE = 24;

export interface Tap {
  timeStamp: number;
  nativeEvent: {pageX?: number; pageY?: number};
}

let last: {names: unknown[]; at: number; x: number; y: number} | undefined;

/**
 * True for the second half of a double tap that lands on another control than the first did.
 * A control is the same where any of its `names` is. Every control asks before it acts.
 */
export function isStrayTap(
  {timeStamp: at, nativeEvent: {pageX: x, pageY: y}}: Tap,
  ...names: unknown[]
): boolean {
  // A keyboard or a screen reader presses at no place.
  if (!x || !y) {
    return false;
  }
  const stray =
    last !== undefined &&
    Math.abs(at - last.at) < DOUBLE_TAP_MS &&
    Math.hypot(x - last.x, y - last.y) < SAME_PLACE &&
    !last.names.some(name => name && names.includes(name));
  if (!stray) {
    last = {names, at, x, y};
  }
  return stray;
}
