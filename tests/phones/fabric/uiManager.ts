// After React Native's UIManagerBinding.cpp and NativeDOM.cpp.
import {EVENT_PRIORITY} from './Events';
import type {Surface} from './Surface';
import {View, type Props, type ShadowNode} from './View';

const [DISCONNECTED, PRECEDING, FOLLOWING, CONTAINS, CONTAINED] = [
  1, 2, 4, 8, 16,
];

const clone = (
  {view, props}: ShadowNode,
  children: ShadowNode[],
  changes?: Props,
): ShadowNode => ({
  view,
  props: changes ? {...props, ...changes} : props,
  children,
  boxes: null,
});

/** Where `other` lies from `view`, in the DOM's bit flags. */
function position(view: View, other: View): number {
  const [own, others] = [view.path.reverse(), other.path.reverse()];
  const fork = own.findIndex((each, depth) => each !== others[depth]);
  if (fork < 0) {
    return view === other ? 0 : CONTAINED + FOLLOWING;
  }
  if (fork === 0 || !others[fork]) {
    return fork === 0 ? DISCONNECTED : CONTAINS + PRECEDING;
  }
  const {children} = own[fork - 1];
  return children.indexOf(others[fork]) < children.indexOf(own[fork])
    ? PRECEDING
    : FOLLOWING;
}

/** What both the UI manager and the DOM module can do with a mounted view. */
function viewMethods(surface: Surface) {
  function rectOf({view}: ShadowNode): number[] {
    surface.layOutNow();
    const {x, y, width, height} = view.onScreen;
    return view.box ? [x, y, width, height] : [0, 0, 0, 0];
  }
  return {
    getBoundingClientRect: rectOf,
    measureInWindow: (node, tell) => tell(...rectOf(node)),
    measure(node, tell) {
      const [pageX, pageY, width, height] = rectOf(node);
      tell(node.view.frame.x, node.view.frame.y, width, height, pageX, pageY);
    },
    measureLayout({view}: ShadowNode, outer: ShadowNode, fail, tell) {
      surface.layOutNow();
      const depth = view.path.indexOf(outer.view);
      const sum = (axis: 'x' | 'y') =>
        view.path
          .slice(0, depth)
          .reduce((all, {frame}) => all + frame[axis], 0);
      return depth < 0
        ? fail()
        : tell(sum('x'), sum('y'), view.frame.width, view.frame.height);
    },
    // Nothing is laid out again for these: they are the frames of an animation.
    setNativeProps(node: ShadowNode, changes: Props) {
      node.props = {...node.props, ...changes};
    },
  };
}

/** The global `nativeFabricUIManager`, through which React builds its trees. */
export const uiManager = (surface: Surface): object => ({
  ...viewMethods(surface),
  createNode(tag, type, _rootTag, props, handle): ShadowNode {
    // The strings within a text are nodes, but not views.
    surface.viewsMade += type === 'RCTRawText' ? 0 : 1;
    const view = new View(tag, type, handle);
    return {view, props: props ?? {}, children: [], boxes: null};
  },
  cloneNodeWithNewProps: (node, changes) =>
    clone(node, node.children.slice(), changes),
  cloneNodeWithNewChildren: (node, children = []) => clone(node, children),
  cloneNodeWithNewChildrenAndProps: (node, second, third) =>
    third ? clone(node, second, third) : clone(node, [], second),
  appendChild: (parent, child) => parent.children.push(child),
  createChildSet: () => [],
  appendChildToSet: (set, child) => set.push(child),
  completeRoot: (_rootTag, children) => surface.commit(children),
  dispatchCommand: ({view}, name, args) => surface.command(view, name, args),
  registerEventHandler: handler => (surface.events.handler = handler),
  unstable_getCurrentEventPriority: () => surface.events.priority,
  unstable_DefaultEventPriority: EVENT_PRIORITY.default,
  unstable_DiscreteEventPriority: EVENT_PRIORITY.discrete,
  unstable_ContinuousEventPriority: EVENT_PRIORITY.continuous,
  unstable_IdleEventPriority: EVENT_PRIORITY.idle,
  setIsJSResponder() {},
  sendAccessibilityEvent() {},
  configureNextLayoutAnimation() {},
});

/** The module behind a ref's methods. Events bubble along its `getParentNode`. */
export function dom(surface: Surface): object {
  // The document is named by its root's tag.
  function viewOf(node: ShadowNode | number): View {
    surface.layOutNow();
    return typeof node === 'number' ? surface.root : node.view;
  }
  return {
    ...viewMethods(surface),
    linkRootNode(_rootTag, handle) {
      surface.root.handle = handle;
      return {view: surface.root};
    },
    isConnected: node => viewOf(node).box !== null,
    getParentNode(node) {
      const view = viewOf(node);
      return node.view === surface.root ? view.tag : view.parent?.handle;
    },
    compareDocumentPosition: (node, other) =>
      position(viewOf(node), viewOf(other)),
    getChildNodes: node => viewOf(node).children.map(({handle}) => handle),
  };
}
