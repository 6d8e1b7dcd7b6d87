// After RCTViewComponentView.mm's hit test, TouchTargetHelper.kt and TouchEventEmitter.cpp.
import {isDrawn} from './front';
import type {Surface} from './Surface';
import {INPUTS} from './text';
import type {Point, Rect, View} from './View';

/** How long a finger stays down. */
export const TOUCH = 50;

// As shares of a view's sides: its middle, and then near its corners.
const SPOTS = [0.5, 0.1, 0.9];

function holds(rect: Rect, {x, y}: Point, slop?: any): boolean {
  const past = (side: string) =>
    (typeof slop === 'number' ? slop : slop?.[side]) ?? 0;
  return (
    x >= rect.x - past('left') &&
    x < rect.x + rect.width + past('right') &&
    y >= rect.y - past('top') &&
    y < rect.y + rect.height + past('bottom')
  );
}

function viewAt(surface: Surface, point: Point, view: View): View | null {
  const {pointerEvents, overflow, hitSlop} = view.props;
  const inside = holds(view.onScreen, point, hitSlop);
  const clips = overflow === 'hidden' || overflow === 'scroll';
  if (pointerEvents === 'none' || (clips && !inside)) {
    return null;
  }
  const topFirst = (pointerEvents === 'box-only' ? [] : view.children)
    .filter(child => isDrawn(surface, child))
    .sort((a, b) => (a.props.zIndex ?? 0) - (b.props.zIndex ?? 0))
    .reverse();
  for (const child of topFirst) {
    const found = viewAt(surface, point, child);
    if (found) {
      return found;
    }
  }
  return inside && pointerEvents !== 'box-none' ? view : null;
}

/** A point at which a finger lands on a view, and on no other control within it. */
export function spotOn(surface: Surface, view: View): Point | undefined {
  const {x, y, width, height} = view.onScreen;
  return SPOTS.map(share => ({
    x: x + width * share,
    y: y + height * share,
  })).find(point => {
    const path = viewAt(surface, point, surface.front)?.path ?? [];
    const within = path.slice(0, path.indexOf(view));
    return (
      holds(surface.root.frame, point) &&
      path.includes(view) &&
      !within.some(({props}) => props.accessible && props.testID && props.role)
    );
  });
}

/** One finger goes down and comes up. */
export function tap(
  surface: Surface,
  point: Point,
  view = viewAt(surface, point, surface.front) ?? surface.front,
): void {
  const {device} = surface.app;
  const origin = view.onScreen;
  function send(name: string, down: boolean) {
    const touch = {
      identifier: 0,
      target: view.tag,
      timestamp: device.clock.uptime,
      force: 0,
      pageX: point.x,
      pageY: point.y,
      screenX: point.x,
      screenY: point.y,
      locationX: point.x - origin.x,
      locationY: point.y - origin.y,
    };
    const touches = down ? [touch] : [];
    surface.events.send(view, name, {
      ...touch,
      touches,
      targetTouches: touches,
      changedTouches: [touch],
    });
  }
  send('TouchStart', true);
  device.wait(TOUCH);
  send('TouchEnd', false);
  if (INPUTS.includes(view.type)) {
    surface.inputs.focus(view);
  }
}
