// What a browser needs for src/components/Touch.tsx to behave as it does on a phone.

const CLICK_COMES_WITHIN = 100;

let pressed: Element | null = null;
let releasing: number | undefined;

function release(): void {
  clearTimeout(releasing);
  pressed?.removeAttribute('data-pressed');
}

// Chromium sets `:active` only as a quick tap ends, too late to be seen, and repaints before it sends the click.
addEventListener('pointerdown', ({target}) => {
  release();
  pressed = (target as Element).closest('[data-touch]');
  pressed?.setAttribute('data-pressed', '');
});
addEventListener('click', release, {capture: true});
addEventListener('contextmenu', release, {capture: true});
addEventListener('pointercancel', release);
addEventListener('pointerup', () => {
  releasing = window.setTimeout(release, CLICK_COMES_WITHIN);
});

// A caret left behind in a field would be sought through the hidden screens on every frame.
addEventListener('focusin', ({target}) => {
  if ((target as Element).matches('[data-touch]')) {
    getSelection()?.removeAllRanges();
  }
});
