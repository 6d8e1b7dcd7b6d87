export type Props = Record<string, any>;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** Along x and along y, so that rows and columns can share their code. */
export type Pair<T = number> = [T, T];

/** One version of a view, as React made or cloned it. Its props hold its style, flattened. */
export interface ShadowNode {
  view: View;
  props: Props;
  children: ShadowNode[];
  /** Its layout in each space that it has been offered. */
  boxes: Map<string, Box> | null;
}

/** A shadow node, laid out. */
export interface Box {
  node: ShadowNode;
  size: Pair;
  children: Placed[];
}

export interface Placed {
  at: Pair;
  box: Box;
}

const NOWHERE: Rect = {x: 0, y: 0, width: 0, height: 0};
const NONE: View[] = [];

/** A host view, from its making to its removal. */
export class View {
  /** Null unless it is mounted. */
  box: Box | null = null;
  parent: View | null = null;
  children = NONE;
  /** Within its parent. */
  frame = NOWHERE;
  /** How far its content is scrolled. */
  offset: Point = NOWHERE;

  constructor(
    readonly tag: number,
    readonly type: string,
    /** What React knows it by. */
    public handle: unknown,
  ) {}

  get props(): Props {
    return this.box?.node.props ?? {};
  }

  get isModal(): boolean {
    return this.type.endsWith('ModalHostView');
  }

  /** Itself and all that it lies in, innermost first. */
  get path(): View[] {
    return [this, ...(this.parent?.path ?? [])];
  }

  /** Its frame on the screen. A modal has a window of its own. */
  get onScreen(): Rect {
    if (!this.parent || this.isModal) {
      return {...this.frame, x: 0, y: 0};
    }
    const {onScreen, offset} = this.parent;
    return {
      ...this.frame,
      x: onScreen.x - offset.x + this.frame.x,
      y: onScreen.y - offset.y + this.frame.y,
    };
  }
}
