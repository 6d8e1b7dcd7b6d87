import type {App} from '../device/App';
import {windowMetrics} from '../modules/safeArea';
import {Events} from './Events';
import {layOut} from './layout';
import {Modals} from './Modals';
import {ScreenStacks} from './ScreenStacks';
import {ScrollViews} from './ScrollViews';
import {TextInputs} from './TextInputs';
import {View, type Pair, type Placed, type ShadowNode} from './View';

const ROOT_TAG = 1;

/** The app's tree of host views: it lays out what React commits, and mounts it. */
export class Surface {
  readonly root = new View(ROOT_TAG, 'RootView', null);
  readonly events: Events;
  readonly modals = new Modals(this);
  readonly stacks = new ScreenStacks(this);
  readonly scrollViews = new ScrollViews(this);
  readonly inputs = new TextInputs(this);
  viewsMade = 0;
  private byType = new Map<string, Set<View>>();
  private committed: ShadowNode[] | null = null;
  private commands: (() => void)[] = [];
  private changed = false;

  constructor(readonly app: App) {
    this.events = new Events(app);
  }

  /** The modal on top, or else the app's own window. */
  get front(): View {
    return this.modals.top ?? this.root;
  }

  mounted(...types: string[]): View[] {
    return types.flatMap(type => [...(this.byType.get(type) ?? [])]);
  }

  commit(children: ShadowNode[]): void {
    this.committed = children;
    this.changed = true;
  }

  command(view: View, name: string, args: unknown[]): void {
    const obey = this.inputs.commands[name] ?? this.scrollViews.commands[name];
    if (obey) {
      this.commands.push(() => view.box && obey(view, ...args));
    } else {
      this.app.device.faults.push(`No stand-in has ${view.type}.${name}`);
    }
  }

  /** For code that measures in the task that committed. */
  layOutNow(): void {
    if (this.committed) {
      this.app.device.stopwatch.pause();
      this.layOutCommitted();
      this.app.device.stopwatch.run();
    }
  }

  /** At the end of a task, the native views learn of its commits and commands. */
  mount(): void {
    if (this.changed || this.commands.length > 0) {
      this.app.device.stopwatch.pause();
      this.changed = false;
      this.layOutCommitted();
      this.modals.update();
      this.stacks.update();
      this.scrollViews.update();
      this.inputs.update();
      this.commands.splice(0).forEach(obey => obey());
      this.app.device.onMount.forEach(tell => tell());
    }
  }

  private fillScreen(node: ShadowNode): Placed {
    const size: Pair = [
      this.app.device.size.width,
      this.app.device.size.height,
    ];
    return {at: [0, 0], box: layOut(node, size, size)};
  }

  private layOutCommitted(): void {
    const [view, children] = [this.root, this.committed];
    this.committed = null;
    if (children) {
      this.place(this.fillScreen({view, props: {}, children, boxes: null}));
    }
  }

  private place({at: [x, y], box}: Placed): void {
    const {view} = box.node;
    const before = {...view};
    view.box = box;
    view.frame = {x, y, width: box.size[0], height: box.size[1]};
    if (!before.box) {
      this.add(view);
    }
    if (
      view.props.onLayout &&
      (!before.box?.node.props.onLayout ||
        JSON.stringify(view.frame) !== JSON.stringify(before.frame))
    ) {
      this.events.send(view, 'Layout', {layout: view.frame});
    }
    if (box !== before.box) {
      view.children = box.children.map(child => child.box.node.view);
      before.children
        .filter(child => !view.children.includes(child))
        .forEach(child => this.remove(child));
      for (const child of box.children) {
        const {node} = child.box;
        node.view.parent = view;
        this.place(node.view.isModal ? this.fillScreen(node) : child);
      }
    }
  }

  private add(view: View): void {
    const sameType = this.byType.get(view.type) ?? new Set();
    this.byType.set(view.type, sameType.add(view));
    if (view.type === 'RNCSafeAreaProvider') {
      this.events.send(view, 'InsetsChange', windowMetrics(this.app.device));
    }
  }

  private remove(view: View): void {
    this.byType.get(view.type)!.delete(view);
    view.children.forEach(child => this.remove(child));
    Object.assign(view, {box: null, parent: null, children: []});
  }
}
