import {expect} from '@playwright/test';
import {launch, press} from './app';

export const onMwl = city => ({city, methods: {[city.country]: 'mwl'}});

export async function openPrayer(page, profile, at) {
  await launch(page, {at, profile});
  await press(page, 'tab-prayer');
}

/** Screens behind the one in front stay in the page, and may hold the same id. */
export const inFront = (page, id) =>
  page
    .getByTestId(id)
    .filter({visible: true})
    .and(page.locator(':not([aria-hidden=true] *)'));

const minutesIn = text => {
  const [, hours, minutes] = text.match(/(\d+)(?::|h )(\d+)/) ?? [];
  return hours * 60 + Number(minutes);
};

/** Published times are for a slightly different point in the city, which is worth a minute. */
export const expectAbout = (page, id, time) =>
  expect
    .poll(
      async () =>
        Math.abs(
          minutesIn(await page.getByTestId(id).innerText()) - minutesIn(time),
        ),
      `${id} is within a minute of ${time}`,
    )
    .toBeLessThanOrEqual(1);

/** Presses each control, which must then still lie under the finger. */
export async function pressInPlace(page, ...ids) {
  // A browser would hide a shift by scrolling, and a phone would not.
  await page.evaluate(() =>
    document
      .querySelectorAll('div')
      .forEach(each => (each.style.overflowAnchor = 'none')),
  );
  for (const id of ids) {
    const control = inFront(page, id);
    await control.click({trial: true});
    const before = await control.boundingBox();
    await press(page, id);
    expect(await control.boundingBox(), id).toEqual(before);
  }
}
