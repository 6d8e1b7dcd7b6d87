import {expect, test} from '@playwright/test';
import {launch, moveClock, press} from './support/app';
import {history} from './support/scenes/parts';
import {tapDhikr} from './support/user';

test('“After prayer” leads the list, moves on by itself and stands ready for the next prayer', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'tab-dhikr', 'dhikr-phrase');
  await expect(
    page.getByRole('dialog').last().getByRole('radio').first(),
  ).toContainText('Sahih Muslim 597');
  await press(page, 'dhikr-other-form');
  await tapDhikr(page, 34);
  await expect(page.getByTestId('dhikr-words')).toContainText('Alhamdu lillāh');
  await expect(page.getByTestId('dhikr-count')).toHaveText('1');
  await tapDhikr(page, 66);
  await expect(page.getByTestId('dhikr-completions')).toHaveText('1 done');

  await moveClock(page, '2027-01-15T09:45+01:00');
  await expect(page.getByTestId('dhikr-words')).toContainText('Subhānallāh');
  await expect(page.getByTestId('dhikr-count')).toHaveText('0');
  await press(page, 'dhikr-phrase');
  await expect(page.getByTestId('dhikr-after-prayer')).toContainText(
    'Sahih Muslim 596',
  );
});

for (const [width, height, textScale] of [
  [390, 844, 1],
  [320, 568, 4],
]) {
  test(`no control moves at a change, at the target or when a save fails, ${width} wide`, async ({
    page,
  }) => {
    await page.setViewportSize({width, height});
    await launch(page, {profile: {textScale}});
    await press(page, 'tab-dhikr', 'dhikr-phrase', 'dhikr-after-prayer');
    const places = () =>
      Promise.all(
        [
          'dhikr-phrase',
          'dhikr-tap',
          'dhikr-undo',
          'dhikr-reset',
          'tab-dhikr',
        ].map(id => page.getByTestId(id).boundingBox()),
      );
    const before = await places();
    await page.evaluate(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('Full', 'QuotaExceededError');
      };
    });
    for (const taps of [1, 98, 1]) {
      await tapDhikr(page, taps);
      await expect(page.getByTestId('storage-unsaved')).toBeVisible();
      expect(await places()).toEqual(before);
    }
    await expect(page.getByTestId('dhikr-completions')).toHaveText('1 done');
  });
}

test('a past day shows its dhikr with the real count', async ({page}) => {
  await launch(page, history);
  await press(page, 'open-past-days', 'past-day');
  await expect(page.getByTestId('dhikr-completion')).toContainText(
    '250, target 33',
  );
});
