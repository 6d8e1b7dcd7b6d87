import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {CITIES} from '../tests/support/records';
import {launch, press} from './support/app';
import {goBack, reopen, shown} from './support/user';

/** Whether the page's title is drawn in light ink, as it is on a dark ground. */
const isDark = page =>
  page.getByRole('heading', {name: t('settings.title')}).evaluate(title => {
    const [red, green, blue] = getComputedStyle(title)
      .color.match(/\d+/g)
      .map(Number);
    return red + green + blue > 3 * 128;
  });

test('the theme follows the system until one is chosen, and the choice lasts', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'open-settings');
  expect(await isDark(page)).toBe(false);
  await page.emulateMedia({colorScheme: 'dark'});
  await expect.poll(() => isDark(page)).toBe(true);

  await press(page, 'theme-light');
  await reopen(page);
  await press(page, 'open-settings');
  expect(await isDark(page)).toBe(false);
  await expect(page.getByTestId('fatwa-notice')).toContainText('scholar');
});

test('the preview keeps a reminder’s time, and says that it delivers none', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'open-settings', 'settings-reminders', 'reminder-morning');
  await page.getByTestId('reminder-morning-time').fill('05:45');
  await reopen(page);
  await press(page, 'open-settings', 'settings-reminders');
  await expect(page.getByTestId('reminder-morning-time')).toHaveValue('05:45');
  await expect(shown(page, t('reminders.preview'))).toBeVisible();
});

test('a prayer’s minutes and the Hijri date can be moved', async ({page}) => {
  await launch(page, {profile: {city: CITIES.berlin, methods: {DE: 'mwl'}}});
  await expect(shown(page, '7 Sha‘ban 1448')).toBeVisible();
  await press(
    page,
    'tab-prayer',
    'prayer-method',
    'adjust-dhuhr-plus',
    'adjust-dhuhr-plus',
    'hijri-shift-minus',
  );
  await goBack(page);
  await expect(page.getByTestId('time-dhuhr')).toHaveText('12:18');
  await expect(shown(page, '6 Sha‘ban 1448').last()).toBeVisible();
});
