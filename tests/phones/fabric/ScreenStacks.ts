// After react-native-screens' RNSScreenStack.mm and ScreenStack.kt.
import type {Surface} from './Surface';
import type {View} from './View';

const STACK = 'RNSScreenStack';
const INACTIVE = 0;
const TRANSITION = 350;

/** A stack shows its last active page. Hidden tabs and preloaded pages are inactive. */
export class ScreenStacks {
  private tops = new WeakMap<View, View | undefined>();
  private swipedAway = new WeakSet<View>();

  constructor(private surface: Surface) {}

  hides(view: View): boolean {
    return view.parent?.type === STACK
      ? view !== this.pagesOf(view.parent).at(-1)
      : view.props.activityState === INACTIVE;
  }

  update(): void {
    for (const stack of this.surface.mounted(STACK)) {
      const [from, to] = [this.tops.get(stack), this.pagesOf(stack).at(-1)];
      if (from !== to) {
        this.tops.set(stack, to);
        this.tell(from, 'WillDisappear');
        this.tell(to, 'WillAppear');
        this.surface.app.device.clock.after(from ? TRANSITION : 0, () => {
          this.tell(from, 'Disappear');
          this.tell(to, 'Appear');
        });
      }
    }
  }

  /** iOS takes the page away by itself, and tells the navigator afterwards. */
  swipeBack(): void {
    const page = this.surface
      .mounted(STACK)
      .map(stack => this.pagesOf(stack))
      .findLast(pages => pages.length > 1)
      ?.at(-1);
    if (page && page.props.gestureEnabled !== false) {
      if (page.props.preventNativeDismiss) {
        return this.tell(page, 'NativeDismissCancelled', {dismissCount: 1});
      }
      this.swipedAway.add(page);
      this.update();
      this.tell(page, 'Dismissed', {dismissCount: 1});
    }
  }

  private pagesOf(stack: View): View[] {
    return stack.children.filter(
      page =>
        page.props.activityState !== INACTIVE && !this.swipedAway.has(page),
    );
  }

  private tell(page: View | undefined, event: string, fields?: object): void {
    if (page?.box) {
      this.surface.events.send(page, event, fields);
    }
  }
}
