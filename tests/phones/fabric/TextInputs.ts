// After RCTTextInputComponentView.mm, ReactEditText.kt and TextInput.js.
import {isInFront} from './front';
import type {Surface} from './Surface';
import {INPUTS} from './text';
import type {View} from './View';

const KEYBOARD_HEIGHT = 300;

interface Field {
  text: string;
  /** The app's own text is taken only once the app has heard of every edit. */
  eventCount: number;
  lastProp?: string;
}

/** Text fields, which hold their own text, and the keyboard. The caret is always at the end. */
export class TextInputs {
  focused: View | null = null;
  keyboardIsUp = false;
  readonly commands = {
    focus: (view: View) => this.focus(view),
    blur: (view: View) => view === this.focused && this.focus(null),
    setTextAndSelection: (view: View, eventCount: number, text?: string) =>
      this.take(view, eventCount, text),
  };
  private fields = new WeakMap<View, Field>();

  constructor(private surface: Surface) {}

  textOf(view: View): string | undefined {
    return this.fields.get(view)?.text;
  }

  update(): void {
    for (const view of this.surface.mounted(...INPUTS)) {
      const {text, autoFocus, mostRecentEventCount} = view.props;
      if (!this.fields.has(view)) {
        this.fields.set(view, {text: '', eventCount: 0});
        if (autoFocus) {
          this.focus(view);
        }
      }
      const field = this.fields.get(view)!;
      if (text !== field.lastProp) {
        field.lastProp = text;
        this.take(view, mostRecentEventCount ?? 0, text);
      }
    }
    if (this.focused && !isInFront(this.surface, this.focused)) {
      this.focus(null);
    }
  }

  focus(view: View | null): void {
    const before = this.focused;
    if (view === before || view?.props.editable === false) {
      return;
    }
    this.focused = view;
    if (before?.box) {
      this.surface.events.send(before, 'EndEditing', {
        text: this.textOf(before),
      });
      this.surface.events.send(before, 'Blur');
    }
    if (view) {
      this.surface.events.send(view, 'Focus');
    }
    // Android raises no keyboard for a window that has not got the focus yet.
    const {app, modals} = this.surface;
    const up = !!view && !(app.device.system === 'android' && modals.isOpening);
    if (up !== this.keyboardIsUp) {
      this.keyboardIsUp = up;
      this.moveKeyboard(up ? 'Show' : 'Hide');
    }
  }

  /** The user changes the focused field. */
  edit(change: (text: string) => string): void {
    const view = this.focused!;
    const field = this.fields.get(view)!;
    const text = change(field.text).slice(0, view.props.maxLength ?? Infinity);
    const selection = {start: text.length, end: text.length};
    field.text = text;
    const eventCount = ++field.eventCount;
    this.surface.events.send(view, 'Change', {text, eventCount, selection});
    this.surface.events.send(view, 'SelectionChange', {selection});
  }

  private take(view: View, eventCount: number, text?: string): void {
    const field = this.fields.get(view)!;
    if (eventCount === field.eventCount) {
      field.text = text ?? field.text;
    }
  }

  private moveKeyboard(move: 'Show' | 'Hide'): void {
    const {app} = this.surface;
    const {size, system} = app.device;
    const height = move === 'Show' ? KEYBOARD_HEIGHT : 0;
    const screenY = size.height - height;
    const event = {
      endCoordinates: {screenX: 0, screenY, width: size.width, height},
      duration: system === 'ios' ? 250 : 0,
      easing: 'keyboard',
    };
    if (system === 'ios') {
      app.emit(`keyboardWill${move}`, event);
    }
    app.emit(`keyboardDid${move}`, event);
  }
}
