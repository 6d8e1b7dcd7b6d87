import {Device, PAUSE} from './device/Device';
import {findAll, textIn, viewsIn, type Target} from './fabric/front';
import {SCROLLERS} from './fabric/ScrollViews';
import type {Surface} from './fabric/Surface';
import {TOUCH, spotOn, tap} from './fabric/touch';
import type {Point, View} from './fabric/View';

const KEYSTROKE = 200;
const DOUBLE_TAP = 150;

/** A device with a user before it, who sees and touches only what is in front. */
export class Touchscreen extends Device {
  get surface(): Surface {
    if (!this.app?.hasScreen || this.appState !== 'active') {
      throw new Error('The app is not in front');
    }
    return this.app.surface;
  }

  all(target: Target): View[] {
    return findAll(this.surface, target);
  }

  has(target: Target): boolean {
    return this.all(target).length > 0;
  }

  /** The first match. It throws when there is none. */
  find(target: Target): View {
    const [view] = this.all(target);
    if (!view) {
      throw new Error(`${target} is not on the screen`);
    }
    return view;
  }

  shows(...targets: Target[]): void {
    targets.forEach(target => this.find(target));
  }

  showsNo(target: Target): void {
    if (this.has(target)) {
      throw new Error(`${target} is on the screen`);
    }
  }

  /** The words in a view, or on the whole screen. */
  text(target?: Target): string {
    return textIn(this.surface, target ? this.find(target) : undefined);
  }

  /** What a screen reader is told: `checked`, `disabled`, `selected` and `busy`. */
  stateOf(target: Target): Record<string, boolean | undefined> {
    return {...this.find(target).props.accessibilityState};
  }

  /** Scrolls to a view if need be, and gives a point at which a finger reaches it. */
  reach(target: Target): Point {
    if (this.surface.scrollViews.reveal(this.find(target))) {
      this.wait();
    }
    const point = spotOn(this.surface, this.find(target));
    if (!point) {
      throw new Error(`${target} is covered, off the screen or takes no touch`);
    }
    return point;
  }

  /** `pause` is the time from this finger's landing to whatever comes next. */
  tapAt(point: Point, pause = PAUSE): void {
    tap(this.surface, point);
    this.wait(Math.max(0, pause - TOUCH));
  }

  /** Taps each in turn, a second apart. */
  press(...targets: Target[]): void {
    targets.forEach(target => this.tapAt(this.reach(target)));
  }

  /**
   * Two quick taps at one place. The second lands on whatever has come to lie there, or on
   * `onto`, as if that lay there: the layout here is too rough to say what would on a phone.
   */
  doubleTap(
    target: Target,
    {gap = DOUBLE_TAP, onto}: {gap?: number; onto?: Target} = {},
  ): void {
    const point = this.reach(target);
    this.tapAt(point, gap);
    tap(this.surface, point, onto ? this.find(onto) : undefined);
    this.wait();
  }

  /** Taps a field unless it has the keyboard, and adds to its text letter by letter. */
  type(target: Target, text: string): void {
    this.focus(target);
    for (const letter of text) {
      this.surface.inputs.edit(before => before + letter);
      this.wait(KEYSTROKE);
    }
    this.wait();
  }

  /** Replaces all of a field's text at once, as a paste over it does. */
  fill(target: Target, text: string): void {
    this.focus(target);
    this.surface.inputs.edit(() => text);
    this.wait();
  }

  /** Moves the page by so many points, down if positive, and gives whether it moved. */
  scroll(by: number): boolean {
    const page = this.page;
    const to = {x: page.offset.x, y: page.offset.y + by};
    const moved = this.surface.scrollViews.moveTo(page, to);
    this.wait();
    return moved;
  }

  /** Goes down a long list, a screenful at a time, until it has drawn a row. */
  scrollUntil(target: Target): void {
    while (!this.has(target)) {
      if (!this.scroll(this.page.frame.height)) {
        throw new Error(`The page ends without ${target}`);
      }
    }
  }

  /** The tallest scroll view in front. Its `offset.y` is how far it has been scrolled. */
  get page(): View {
    const [tallest] = viewsIn(this.surface)
      .filter(({type}) => SCROLLERS.includes(type))
      .sort((a, b) => b.frame.height - a.frame.height);
    if (!tallest) {
      throw new Error('Nothing on the screen scrolls');
    }
    return tallest;
  }

  /** Android's Back, or the swipe from the edge on iOS. */
  goBack(): void {
    const {app, events, inputs, modals, stacks} = this.surface;
    if (this.system === 'ios') {
      if (!modals.top) {
        stacks.swipeBack();
      }
    } else if (inputs.focused) {
      inputs.focus(null);
    } else if (modals.top) {
      events.send(modals.top, 'RequestClose');
    } else {
      app.emit('hardwareBackPress');
    }
    this.wait();
  }

  private focus(target: Target): void {
    if (this.surface.inputs.focused !== this.find(target)) {
      this.press(target);
    }
    if (this.surface.inputs.focused !== this.find(target)) {
      throw new Error(`${target} does not take the keyboard`);
    }
  }
}
