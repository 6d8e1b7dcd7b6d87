// After RCTModalHostViewComponentView.mm and ReactModalHostView.kt.
import {FRAME} from '../device/Clock';
import type {Surface} from './Surface';
import type {View} from './View';

const ANIMATION = 300;

interface Shown {
  view: View;
  /** How long it takes to come or go. UIKit answers later even with no animation. */
  takes: number;
  opening: boolean;
  closing: boolean;
}

/**
 * Android stacks its dialogs freely. On iOS a controller presents one modal at a time, until
 * that has finished closing. React Native asks once, and takes it as done even when refused.
 */
export class Modals {
  private asked = new Set<View>();
  private shown: Shown[] = [];

  constructor(private surface: Surface) {}

  get top(): View | undefined {
    return this.shown.findLast(({closing}) => !closing)?.view;
  }

  get isOpening(): boolean {
    return this.shown.some(({opening}) => opening);
  }

  /** Removals are mounted before insertions. */
  update(): void {
    const wanted = this.surface
      .mounted('RCTModalHostView', 'ModalHostView')
      .filter(view => view.props.visible);
    for (const view of this.asked) {
      if (!wanted.includes(view)) {
        this.asked.delete(view);
        this.dismiss(view);
      }
    }
    const onAndroid = this.device.system === 'android';
    if (onAndroid) {
      // A dialog goes when its page leaves the window. On iOS it stays up.
      this.shown = this.shown.filter(({view}) => this.hasWindow(view));
    }
    for (const view of wanted) {
      if (!this.asked.has(view) && (onAndroid || this.hasWindow(view))) {
        this.asked.add(view);
        this.present(view);
      }
    }
  }

  /** Whether iOS would present something over `from`, or over the app. A refusal is a fault. */
  canPresent(what: string, from: View | null = this.top ?? null): boolean {
    const last = this.shown.at(-1);
    const free = !last || (last.view === from && !last.closing);
    if (!free) {
      this.device.faults.push(
        `iOS does not present ${what} while another modal is ${last.closing ? 'closing' : 'open beside it'}`,
      );
    }
    return free;
  }

  private get device() {
    return this.surface.app.device;
  }

  /** A page that is not in front is out of the window, and iOS waits for it to return. */
  private hasWindow(view: View): boolean {
    return !view.path.some(each => this.surface.stacks.hides(each));
  }

  private present(view: View): void {
    const onIos = this.device.system === 'ios';
    const outer = view.parent!.path.find(each => each.isModal) ?? null;
    if (!onIos || this.canPresent('a modal', outer)) {
      const animated = (view.props.animationType ?? 'none') !== 'none';
      const takes = onIos && animated ? ANIMATION : FRAME;
      const shown = {view, takes, opening: true, closing: false};
      this.shown.push(shown);
      this.device.clock.after(takes, () => this.tell(view, 'Show'));
      // Android reports the dialog before its window has the focus.
      this.device.clock.after(takes + FRAME, () => (shown.opening = false));
    }
  }

  private dismiss(view: View): void {
    const place = this.shown.findIndex(each => each.view === view);
    if (this.device.system === 'android') {
      this.shown = this.shown.filter(each => each.view !== view);
    } else if (place >= 0) {
      // Whatever it has presented goes with it.
      const going = this.shown.slice(place);
      going.forEach(each => (each.closing = true));
      this.device.clock.after(going[0].takes, () => {
        this.shown = this.shown.filter(each => !going.includes(each));
        this.tell(view, 'Dismiss');
      });
    }
  }

  /** An unmounted modal has been recycled and has no emitter, so it never hears `onDismiss`. */
  private tell(view: View, event: string): void {
    if (view.box) {
      this.surface.events.send(view, event);
    }
  }
}
