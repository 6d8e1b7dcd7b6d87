import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {launch, press} from './support/app';
import {goBack, reopen} from './support/user';

const NOTE = 'الْحَمْدُ لِلَّهِ, kar yağdı 🤲🏽';

async function restore(page, button, path) {
  const choosing = page.waitForEvent('filechooser');
  await press(page, button);
  const chooser = await choosing;
  expect(await chooser.element().getAttribute('accept')).toBeNull();
  await chooser.setFiles(path);
  await expect(page.getByTestId('copy-holds')).toContainText(/Notes\s*1/);
  await press(page, 'dialog-confirm');
  await expect(page.getByTestId('toast')).toHaveText(t('copy.restored'));
}

test('a downloaded copy, renamed, restores in Settings and in place of onboarding', async ({
  page,
}, info) => {
  const gratitude = page.getByTestId('evening-gratitude');
  await launch(page, {at: '2027-01-15T20:00+01:00'});
  await gratitude.fill(NOTE);
  const downloading = page.waitForEvent('download');
  await press(page, 'open-settings', 'settings-save-copy');
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('daily-devotion-2027-01-15.json');
  const path = info.outputPath('copy (1).bin');
  await download.saveAs(path);
  await expect(page.getByTestId('copy-last')).toContainText('15 January 2027');

  await goBack(page);
  await gratitude.fill('Tea');
  await press(page, 'open-settings');
  await restore(page, 'settings-restore-copy', path);
  await goBack(page);
  await expect(gratitude).toHaveValue(`Tea\n\n${NOTE}`);

  await press(page, 'open-settings', 'settings-delete', 'dialog-confirm');
  await restore(page, 'onboarding-restore-copy', path);
  await expect(gratitude).toHaveValue(NOTE);
  await reopen(page);
  await expect(gratitude).toHaveValue(NOTE);
});
