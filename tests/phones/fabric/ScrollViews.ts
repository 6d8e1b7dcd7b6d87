// After RCTScrollViewComponentView.mm and ScrollEvent.cpp.
import type {Surface} from './Surface';
import type {Point, View} from './View';

export const SCROLLERS = ['RCTScrollView', 'AndroidHorizontalScrollView'];

const SIDES = [
  ['x', 'width'],
  ['y', 'height'],
] as const;

/** A scroll is one jump with one event, and stops at the content's ends. */
export class ScrollViews {
  readonly commands = {
    scrollTo: (view: View, x: number, y: number) => this.moveTo(view, {x, y}),
    scrollToEnd: (view: View) => this.moveTo(view, {x: Infinity, y: Infinity}),
    flashScrollIndicators() {},
  };

  constructor(private surface: Surface) {}

  /** Content that has shrunk takes the offset with it. */
  update(): void {
    this.surface
      .mounted(...SCROLLERS)
      .forEach(view => this.moveTo(view, view.offset));
  }

  /** Gives whether it moved. */
  moveTo(view: View, wanted: Point): boolean {
    const content = view.children.at(-1)!.frame;
    const [x, y] = SIDES.map(([axis, side]) =>
      Math.max(0, Math.min(wanted[axis], content[side] - view.frame[side])),
    );
    const moves = x !== view.offset.x || y !== view.offset.y;
    if (moves) {
      view.offset = {x, y};
      this.surface.events.send(view, 'Scroll', {
        contentOffset: view.offset,
        contentInset: {top: 0, left: 0, bottom: 0, right: 0},
        contentSize: {width: content.width, height: content.height},
        layoutMeasurement: {width: view.frame.width, height: view.frame.height},
        zoomScale: 1,
      });
    }
    return moves;
  }

  /** Scrolls until a view's middle is in sight, and gives whether anything had to move. */
  reveal(view: View): boolean {
    const {path} = view;
    const around = path.slice(1, path.indexOf(this.surface.front));
    let moved = false;
    for (const scroller of around.filter(({type}) =>
      SCROLLERS.includes(type),
    )) {
      const [inner, outer] = [view.onScreen, scroller.onScreen];
      const [x, y] = SIDES.map(([axis, side]) => {
        const middle = inner[axis] + inner[side] / 2 - outer[axis];
        const inSight = middle > 0 && middle < outer[side];
        return scroller.offset[axis] + (inSight ? 0 : middle - outer[side] / 2);
      });
      moved = this.moveTo(scroller, {x, y}) || moved;
    }
    return moved;
  }
}
