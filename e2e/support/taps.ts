/** The middle of a control, or of the part of it that lies over one of `boxes`. */
export async function placeOf(page, id, ...boxes) {
  const control = page.getByTestId(id).filter({visible: true}).first();
  await control.scrollIntoViewIfNeeded();
  const own = await control.boundingBox();
  for (const box of boxes.length > 0 ? boxes : [own]) {
    const shared = (start, length) => {
      const from = Math.max(own[start], box[start]);
      const to = Math.min(own[start] + own[length], box[start] + box[length]);
      return to - from > 4 && (from + to) / 2;
    };
    const [x, y] = [shared('x', 'width'), shared('y', 'height')];
    if (x && y) {
      return {x, y};
    }
  }
  throw new Error(`${id} lies over none of the other controls`);
}

/** Taps each place in turn. The page's clock is held, so a busy machine cannot stretch the gaps. */
export async function tapAt(page, places, {by, apart}) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  for (const {x, y} of places) {
    await (by === 'touch'
      ? page.touchscreen.tap(x, y)
      : page.mouse.click(x, y));
    await page.clock.runFor(apart);
  }
  await page.clock.runFor(400);
  await page.clock.resume();
}
