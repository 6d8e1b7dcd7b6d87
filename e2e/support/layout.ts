/** Runs in the page. Lists small targets, and text that is cut off, broken in mid-word or overlapping. */
export function layoutFaults() {
  const root =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ??
    document.getElementById('root');
  const shown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const faults = [];

  for (const control of root.querySelectorAll(
    'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=link]',
  )) {
    const {width, height} = control.getBoundingClientRect();
    if (shown(control) && Math.min(width, height) < 43.9) {
      faults.push(
        `small target ${width}x${height}: ${control.ariaLabel ?? control.textContent}`,
      );
    }
  }

  const scrolls = (element, axis) =>
    ['auto', 'scroll'].includes(getComputedStyle(element)[`overflow${axis}`]);
  const rectsOf = (node, from, to) => {
    const range = new Range();
    range.setStart(node, from);
    range.setEnd(node, to);
    return [...range.getClientRects()].filter(({width}) => width > 0);
  };
  const blocks = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    const element = node.parentElement;
    if (
      !node.data.trim() ||
      !shown(element) ||
      element.tagName === 'TEXTAREA'
    ) {
      continue;
    }
    const text = node.data.slice(0, 40);
    const lines = rectsOf(node, 0, node.length);
    const {top, bottom} = element.getBoundingClientRect();
    const box = {
      text,
      top,
      bottom,
      left: Math.min(...lines.map(({left}) => left)),
      right: Math.max(...lines.map(({right}) => right)),
    };

    for (const word of node.data.matchAll(/[\p{L}\p{M}\p{N}]+/gu)) {
      if (
        new Set(
          rectsOf(node, word.index, word.index + word[0].length).map(rect =>
            Math.round(rect.top),
          ),
        ).size > 1
      ) {
        faults.push(`broken word: ${word[0]}`);
      }
    }
    if (
      getComputedStyle(element).overflowY !== 'visible' &&
      element.scrollHeight > element.clientHeight + 2
    ) {
      faults.push(`shortened: ${text}`);
    }

    // Text must lie within every box around it, up to the one that scrolls that way.
    const held = {X: true, Y: true};
    for (
      let outer = element.parentElement;
      outer;
      outer = outer.parentElement
    ) {
      const frame = outer.getBoundingClientRect();
      const style = getComputedStyle(outer);
      const isFrame =
        style.overflowX !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      for (const axis of ['X', 'Y'].filter(each => scrolls(outer, each))) {
        held[axis] = false;
        box.scroller ??= outer;
      }
      const outside =
        (held.X &&
          (box.left < frame.left - 1 || box.right > frame.right + 1)) ||
        (held.Y && (top < frame.top - 1 || bottom > frame.bottom + 1));
      if (isFrame && style.display !== 'contents' && outside) {
        faults.push(`clipped: ${text}`);
        break;
      }
    }
    blocks.push(box);
  }

  blocks.forEach((a, i) => {
    for (const b of blocks.slice(i + 1)) {
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (a.scroller === b.scroller && across > 1 && down > 1) {
        faults.push(`overlap: ${a.text} / ${b.text}`);
      }
    }
  });
  return faults;
}
