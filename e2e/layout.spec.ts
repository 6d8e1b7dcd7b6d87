import {expect, test} from '@playwright/test';
import {ITEMS} from '../src/content/generated/items';
import {launch} from './support/app';
import {showScene} from './support/showScene';

test('Clipped Arabic: at text size 4 and 320 wide, every mark of every word stays inside its text box', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await launch(page, {profile: {textScale: 4}});
  const arabic = page.getByTestId('today-verse').locator('[lang=ar]');
  await expect(arabic).toHaveCSS('direction', 'rtl');
  await page.evaluate(() => document.fonts.ready);
  const words = [
    ...new Set(
      Object.values(ITEMS).flatMap(make =>
        (make().arabic ?? '').split(/ (?![\u06D6-\u06DD])/),
      ),
    ),
  ];
  expect(words.some(word => word.startsWith('ٱ'))).toBe(true);

  // Any word may come to stand on the first or last line, or at a line's end.
  const cut = await arabic.evaluate((element, all) => {
    const style = getComputedStyle(element);
    const px = name => parseFloat(style[name]);
    const canvas = document.createElement('canvas').getContext('2d');
    canvas.font = `${style.fontSize} ${style.fontFamily}`;
    Object.assign(canvas, {direction: 'rtl', textAlign: 'left'});
    return all.filter(word => {
      const ink = canvas.measureText(word);
      const leading =
        (px('lineHeight') -
          ink.fontBoundingBoxAscent -
          ink.fontBoundingBoxDescent) /
        2;
      return (
        ink.actualBoundingBoxAscent >
          ink.fontBoundingBoxAscent + leading + px('paddingTop') ||
        ink.actualBoundingBoxDescent >
          ink.fontBoundingBoxDescent + leading + px('paddingBottom') ||
        Math.max(
          ink.actualBoundingBoxLeft,
          ink.actualBoundingBoxRight - ink.width,
        ) > px('paddingLeft') ||
        ink.width > element.clientWidth - 2 * px('paddingLeft')
      );
    });
  }, words);
  expect(cut).toEqual([]);
});

test('on a wide window the app keeps to a column of a phone’s width', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await launch(page);
  const card = await page.getByTestId('today-verse').boundingBox();
  expect(card.width).toBeLessThan(440);
  expect(card.x + card.width / 2).toBeCloseTo(640, 0);
});

test('a long phrase at the largest text size keeps its whole transliteration and source', async ({
  page,
}) => {
  await showScene(page, 'dhikr-long-phrase', {theme: 'light', textScale: 4});
  const area = page.getByTestId('dhikr-tap');
  await expect(area.locator('[lang=ar]')).toBeHidden();
  await expect(area).toContainText(/kulli shay’in qadīr.*Sahih Muslim 597/);
  await page.setViewportSize({width: 390, height: 1000});
  await expect(area.locator('[lang=ar]')).toBeVisible();
});
