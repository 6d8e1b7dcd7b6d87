import {expect, test} from '@playwright/test';
import {launch, press} from './support/app';
import {counting} from './support/saved';
import {placeOf, tapAt} from './support/taps';

const dialog = page => page.getByRole('dialog');

// Each first finds a place that the two controls share, so that none can pass by missing.
const DOUBLE_TAPS = {
  async 'a locked path does not press Subscribe'(page, twice) {
    await launch(page);
    await press(page, 'tab-paths', 'path-digital-calm');
    const subscribe = await page.getByTestId('paywall-buy').boundingBox();
    await press(page, 'paywall-close');
    await twice(await placeOf(page, 'path-digital-calm', subscribe));
    await expect(page.getByTestId('paywall-buy')).toBeEnabled();
    await press(page, 'paywall-restore');
    await expect(page.getByRole('alert')).toContainText('no active');
  },

  async 'the last card’s Skip or Continue does not press Start'(page, twice) {
    await launch(page, {profile: null});
    await press(page, ...Array(3).fill('onboarding-skip'));
    for (const button of ['onboarding-skip', 'onboarding-continue']) {
      await press(page, 'onboarding-path-inner-peace');
      await twice(await placeOf(page, button));
      await expect(page.getByTestId('fatwa-notice')).toBeVisible();
      await press(page, 'onboarding-back');
    }
  },

  async 'a phrase or Reset’s confirmation adds no count'(page, twice) {
    const count = page.getByTestId('dhikr-count');
    await launch(page, counting(12));
    await press(page, 'tab-dhikr');
    const counter = await page.getByTestId('dhikr-tap').boundingBox();
    for (const [opener, choice] of [
      ['dhikr-reset', 'dialog-confirm'],
      ['dhikr-phrase', 'dhikr-alhamdulillah'],
    ]) {
      await press(page, opener);
      await twice(await placeOf(page, choice, counter));
      await expect(dialog(page)).toBeHidden();
      await expect(count).toHaveText('0');
    }
  },

  async 'Save in the qada dialog changes no other count'(page, twice) {
    await launch(page);
    await press(page, 'tab-prayer', 'qada-witr-count');
    await page.getByTestId('number-input').fill('40');
    const pluses = await page.getByTestId(/^qada-.*-plus$/).all();
    const boxes = await Promise.all(pluses.map(plus => plus.boundingBox()));
    await twice(await placeOf(page, 'dialog-confirm', ...boxes));
    await expect(dialog(page)).toBeHidden();
    await expect(page.getByTestId('qada-total')).toHaveText('40');
  },

  async 'a city is not unpicked again'(page, twice) {
    const picked = page.getByTestId('onboarding-city');
    const search = () => page.getByTestId('city-search').fill('Berlin');
    await launch(page, {profile: null});
    await press(page, 'onboarding-skip', 'onboarding-skip');
    await search();
    await press(page, 'city-result');
    const row = await picked.boundingBox();
    await press(page, 'onboarding-city');
    await search();
    await twice(await placeOf(page, 'city-result', row));
    await expect(picked).toContainText('Berlin');
  },

  async 'a dialog’s scrim takes no stray tap and passes none on'(page, twice) {
    await launch(page, counting(12));
    await press(page, 'tab-dhikr');
    const {x, y} = await page.getByTestId('dhikr-tap').boundingBox();
    await twice(await placeOf(page, 'dhikr-reset'));
    await expect(dialog(page)).toBeVisible();
    await twice({x: x + 40, y: y + 20});
    await expect(dialog(page)).toBeHidden();
    await expect(page.getByTestId('dhikr-count')).toHaveText('12');
  },
};

for (const by of ['mouse', 'touch']) {
  test.describe(`by ${by}`, () => {
    test.use({hasTouch: by === 'touch'});

    for (const apart of [120, 200]) {
      for (const [name, run] of Object.entries(DOUBLE_TAPS)) {
        test(`${apart} ms apart, ${name}`, ({page}) =>
          run(page, place => tapAt(page, [place, place], {by, apart})));
      }
    }

    test('repeats on Skip, the counter and a stepper all count, as does a quick tap elsewhere', async ({
      page,
    }) => {
      async function quickly(...ids) {
        const places = [];
        for (const id of ids) {
          places.push(await placeOf(page, id));
        }
        await tapAt(page, places, {by, apart: 120});
      }
      await launch(page, {profile: null});
      await quickly(...Array(4).fill('onboarding-skip'));
      await press(page, 'onboarding-start', 'tab-dhikr');

      await quickly('dhikr-tap', 'dhikr-tap', 'dhikr-tap');
      await expect(page.getByTestId('dhikr-count')).toHaveText('3');
      await quickly('dhikr-undo', 'dhikr-undo', 'dhikr-tap');
      await expect(page.getByTestId('dhikr-count')).toHaveText('2');

      await press(page, 'tab-prayer', 'qada-dhuhr-plus');
      await quickly('qada-fajr-plus', 'qada-fajr-plus', 'qada-dhuhr-plus');
      await expect(page.getByTestId('qada-total')).toHaveText('4');
    });

    test('an unhurried second tap acts on what has come under the finger', async ({
      page,
    }) => {
      await launch(page, counting(12));
      await press(page, 'tab-dhikr', 'dhikr-reset');
      const place = await placeOf(page, 'dialog-confirm');
      await tapAt(page, [place, place], {by, apart: 400});
      await expect(page.getByTestId('dhikr-count')).toHaveText('1');
    });
  });
}
