import {expect, test} from '@playwright/test';
import {launch, press} from './support/app';

test('an older tab steps back for a newer one, and then takes up what that one saved', async ({
  page,
  context,
}) => {
  await launch(page);
  await press(page, 'tab-prayer', 'qada-fajr-plus');

  const second = await context.newPage();
  await second.goto('/');
  await press(second, 'tab-prayer', 'qada-fajr-plus');
  await expect(second.getByTestId('qada-fajr-count')).toHaveText('2');
  await expect(page.getByTestId('qada-fajr-plus')).toHaveCount(0);

  await page.getByRole('button', {name: 'Use it here'}).click();
  await press(page, 'tab-prayer');
  await expect(page.getByTestId('qada-fajr-count')).toHaveText('2');
});
