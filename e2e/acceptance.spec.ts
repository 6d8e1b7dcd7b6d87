import {expect, test} from '@playwright/test';
import {PATHS, POOLS, getItem} from '../src/content';
import {t} from '../src/i18n';
import {CITIES} from '../tests/support/records';
import {launch, moveClock, press} from './support/app';
import {layoutFaults} from './support/layout';
import {counting, walking} from './support/saved';
import {ON_MWL} from './support/scenes/parts';
import {
  TIMES,
  goBack,
  reopen,
  savedRecord,
  shown,
  skipOnboarding,
  tapDhikr,
} from './support/user';

// Checks 9 and 10 need a notification service to look at, and are in tests/screens.

test('Acceptance 1: Fresh install onboarding', async ({page}) => {
  await launch(page, {profile: null});
  await press(page, ...Array(4).fill('onboarding-skip'));
  await expect(page.getByTestId('fatwa-notice')).toContainText('scholar');
  await press(page, 'onboarding-start');

  await expect(page.getByTestId('today-verse')).toContainText(/Quran \d+:\d+/);
  const supplication = await page.getByTestId('today-dua').textContent();
  const forPeace = POOLS.duas
    .filter(({tags}) => tags.includes('peace'))
    .map(({id}) => getItem(id));
  expect(
    forPeace.filter(({transliteration, meaning, source}) =>
      [transliteration, meaning, source].every(part =>
        supplication.includes(part),
      ),
    ),
  ).toHaveLength(1);
  await expect(page.getByTestId('today-path-done')).toBeHidden();

  await press(page, 'tab-prayer');
  await expect(shown(page, 'Choose a city to see times')).toBeVisible();
});

test('Acceptance 2: Offline prayer times', async ({page, context}) => {
  await launch(page, {profile: ON_MWL});
  await page.getByTestId('today-verse').waitFor();
  await context.setOffline(true);
  await press(page, 'tab-prayer');

  for (const name of TIMES) {
    await expect(page.getByTestId(`time-${name}`)).toHaveText(/^\d\d:\d\d$/);
  }
  await expect(page.getByTestId('next-prayer')).toContainText('Dhuhr');
  await page.clock.pauseAt(new Date('2027-01-15T11:00+01:00'));
  await expect(page.getByTestId('countdown')).toHaveText('1h 16m');
  await page.clock.runFor(61_000);
  await expect(page.getByTestId('countdown')).toHaveText('1h 15m');
});

test('Acceptance 3: Dhikr completion', async ({page}) => {
  await launch(page, counting(32));
  await expect(page.getByTestId('today-dhikr')).toContainText(
    t('today.dhikr', {counted: 32, target: 33}),
  );
  await press(page, 'tab-dhikr', 'dhikr-tap');
  await expect(page.getByTestId('dhikr-count')).toHaveText('33');
  await press(page, 'tab-today');
  await expect(page.getByTestId('today-dhikr')).toContainText(
    t('today.dhikrDone', {counted: 33, target: 33}),
  );
});

test('Acceptance 4: Dhikr completion fires once', async ({page}) => {
  await launch(page, counting(32));
  await press(page, 'tab-dhikr', 'dhikr-tap');
  await tapDhikr(page, 5);
  await expect(page.getByTestId('dhikr-count')).toHaveText('38');
  await press(page, 'dhikr-completions');
  await expect(page.getByTestId('dhikr-completion')).toHaveCount(1);
});

test('Acceptance 5: Qada floor', async ({page}) => {
  const count = page.getByTestId('qada-fajr-count');
  const minus = page.getByTestId('qada-fajr-minus');
  await launch(page);
  await press(page, 'tab-prayer');
  await minus.click({force: true});
  await expect(count).toHaveText('0');
  await expect(minus).toBeDisabled();

  await press(page, 'qada-fajr-plus');
  await expect(count).toHaveText('1');
  await minus.click();
  await expect(count).toHaveText('0');
  await expect(minus).toBeDisabled();
});

test('Acceptance 6: Path day unlock', async ({page}) => {
  async function expectOpenUntil(last) {
    for (let day = 1; day <= 7; day++) {
      await expect(page.getByTestId(`path-day-${day}`)).toBeEnabled({
        enabled: day <= last,
      });
    }
  }
  await launch(page);
  await press(page, 'tab-paths', 'path-inner-peace', 'path-start');
  await expect(page.getByTestId('path-task-done')).toBeVisible();
  await expectOpenUntil(1);

  await moveClock(page, '2027-01-17T09:30+01:00');
  await expectOpenUntil(3);
  await expect(shown(page, PATHS[0].days[2].task)).toBeVisible();
});

test('Acceptance 7: Locked content', async ({page}) => {
  await launch(page);
  await press(page, 'tab-paths', 'path-forgiveness');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveText([
    /1 month.*\$2\.99/,
    /3 months.*\$7\.99/,
    /6 months.*\$13\.99/,
  ]);
  await press(page, 'paywall-close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('path-day-1')).toBeHidden();
});

test('Acceptance 8: Purchase unlocks content', async ({page}) => {
  await launch(page);
  await press(
    page,
    'open-settings',
    'settings-subscription',
    'plan-3m',
    'paywall-buy',
  );
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'back', 'tab-paths');

  expect(PATHS).toHaveLength(8);
  for (const {id, days} of PATHS) {
    await press(page, `path-${id}`);
    await expect(shown(page, days[0].task)).toBeVisible();
    await press(page, 'back');
  }
  await reopen(page);
  await press(page, 'open-settings');
  await expect(page.getByTestId('settings-subscription')).toContainText(
    '3 months',
  );
  expect(await savedRecord(page, 'entitlement')).toMatchObject({
    premium: true,
    plan: '3m',
  });
});

test('Acceptance 11: Text size', async ({page}) => {
  await launch(page, walking('2027-01-13'));
  const log = () => savedRecord(page, 'logs/2027-01-15');
  await page.getByTestId('today-verse').waitFor();
  await expect.poll(log).not.toBeNull();
  const {verseId} = await log();
  const bodySize = () =>
    shown(page, getItem(verseId).body).evaluate(text =>
      parseFloat(getComputedStyle(text).fontSize),
    );
  const before = await bodySize();

  await press(page, 'open-settings', 'text-size-4');
  await goBack(page);
  expect(await bodySize()).toBeGreaterThan(before * 1.25);
  await page.evaluate(() => document.fonts.ready);
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);
});

test('Acceptance 12: Delete all data', async ({page}) => {
  await launch(page, {...counting(12), profile: {city: CITIES.berlin}});
  await press(
    page,
    'tab-prayer',
    'mark-fajr',
    'qada-fajr-plus',
    'qada-witr-plus',
  );
  await expect(page.getByTestId('qada-total')).toHaveText('2');

  await press(page, 'open-settings', 'settings-delete', 'dialog-confirm');
  await expect(page.getByTestId('onboarding-skip')).toBeVisible();
  await reopen(page);
  await skipOnboarding(page);

  await press(page, 'tab-prayer');
  await expect(shown(page, 'Choose a city to see times')).toBeVisible();
  await expect(page.getByTestId('qada-total')).toHaveText('0');
  await expect(page.getByTestId('mark-fajr')).not.toBeChecked();
  await press(page, 'tab-dhikr');
  await expect(page.getByTestId('dhikr-count')).toHaveText('0');
});
