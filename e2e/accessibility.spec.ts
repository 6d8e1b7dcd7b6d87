import AxeBuilder from '@axe-core/playwright';
import {expect, test} from '@playwright/test';
import {launch} from './support/app';
import {layoutFaults} from './support/layout';
import {SCENES} from './support/scenes';
import {showScene} from './support/showScene';

// The hardest case: the narrowest phone, the largest text, and the longer 12-hour times.
test.use({viewport: {width: 320, height: 568}, locale: 'en-US'});

for (const theme of ['light', 'dark']) {
  for (const name of Object.keys(SCENES)) {
    test(`${name} in ${theme} has no axe violation, clipped text or small target`, async ({
      page,
    }) => {
      await showScene(page, name, {theme, textScale: 4});
      await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
      // A tall window lets axe judge the contrast of what is otherwise scrolled away.
      await page.setViewportSize({width: 320, height: 6000});
      const {violations} = await new AxeBuilder({page}).analyze();
      expect(
        violations.flatMap(({id, nodes}) =>
          nodes.map(({html}) => `${id}: ${html.replace(/class="[^"]*"/, '')}`),
        ),
      ).toEqual([]);
    });
  }
}

test('the layout check notices clipped text and a small target', async ({
  page,
}) => {
  await launch(page);
  await page
    .getByTestId('today-verse')
    .evaluate(card => (card.style.height = '100px'));
  await page
    .getByTestId('open-settings')
    .evaluate(button => (button.style.minHeight = '30px'));
  const faults = (await page.evaluate(layoutFaults)).join('\n');
  expect(faults).toMatch(/clipped/);
  expect(faults).toMatch(/small target/);
});

test('a dialog fades in, unless the device asks for reduced motion', async ({
  page,
}) => {
  const fades = async reducedMotion => {
    await page.emulateMedia({reducedMotion});
    await launch(page);
    await page.getByTestId('tab-paths').click();
    await page.getByTestId('path-forgiveness').click();
    await page.getByRole('dialog').waitFor();
    return page.evaluate(() =>
      [...document.querySelectorAll('div')].some(
        each =>
          getComputedStyle(each).animationName !== 'none' &&
          each.querySelector('[role=dialog]'),
      ),
    );
  };
  expect(await fades('no-preference')).toBe(true);
  expect(await fades('reduce')).toBe(false);
});
