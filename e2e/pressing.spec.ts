import {expect, test} from '@playwright/test';
import {launch, press} from './support/app';

test('what is pressed fades for as long as it is held', async ({page}) => {
  await launch(page);
  const card = page.getByTestId('today-verse');
  await card.hover();
  await expect(card).toHaveCSS('opacity', '1');
  await page.mouse.down();
  await expect(card).toHaveCSS('opacity', '0.72');
  await page.mouse.move(0, 0);
  await page.mouse.up();
  await expect(card).toHaveCSS('opacity', '1');
});

test.describe('with a finger', () => {
  test.use({hasTouch: true, isMobile: true});

  test('a card fades under the finger, and comes back when it scrolls or lifts', async ({
    page,
    context,
  }) => {
    await launch(page);
    const devtools = await context.newCDPSession(page);
    const card = page.getByTestId('today-verse');
    async function touch(type, down = 0) {
      const {x, y} = await card.boundingBox();
      await devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints:
          type === 'touchEnd' ? [] : [{x: x + 50, y: y + 100 + down}],
      });
    }

    await touch('touchStart');
    await expect(card).toHaveCSS('opacity', '0.72');
    await touch('touchEnd');
    await press(page, 'back');
    await expect(card).toHaveCSS('opacity', '1');

    await touch('touchStart');
    await touch('touchMove', -40);
    await expect(card).toHaveCSS('opacity', '1');
    await touch('touchEnd');
    await expect(page.getByTestId('back')).toHaveCount(0);
  });
});

test('a sheet takes the keyboard’s focus, and gives it back', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'tab-dhikr');
  const opener = page.getByTestId('dhikr-phrase');
  await opener.press('Enter');
  await expect(page.getByTestId('sheet-close')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(opener).toBeFocused();
});

test('the dhikr row on Today opens the counter, every time', async ({page}) => {
  await launch(page);
  await press(page, 'today-dhikr', 'tab-today', 'today-dhikr');
  await expect(page.getByTestId('tab-dhikr')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});
