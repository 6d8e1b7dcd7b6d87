import {expect, test} from '@playwright/test';
import {POOLS, getItem} from '../src/content';
import {t} from '../src/i18n';
import {CITIES} from '../tests/support/records';
import {launch, moveClock, press} from './support/app';
import {walking} from './support/saved';
import {
  pickCity,
  reopen,
  savedRecord,
  selection,
  shown,
  skipOnboarding,
} from './support/user';

const skips = count => Array(count).fill('onboarding-skip');

async function expectSupplicationFor(page, intention) {
  const titles = POOLS.duas
    .filter(({tags}) => tags.includes(intention))
    .map(({id}) => getItem(id).title);
  const card = await page.getByTestId('today-dua').innerText();
  expect(titles.filter(title => card.split('\n').includes(title))).toHaveLength(
    1,
  );
}

test('the four answers shape Today and Prayer, and are not asked for again', async ({
  page,
}) => {
  await launch(page, {profile: null});
  await expect(page.getByTestId('onboarding-continue')).toBeDisabled();
  await press(
    page,
    'intention-family',
    'onboarding-continue',
    'prefer-evening',
    'onboarding-continue',
  );
  await pickCity(page, 'Berlin');
  await press(
    page,
    'onboarding-continue',
    'onboarding-path-inner-peace',
    'onboarding-continue',
    'onboarding-start',
  );

  await reopen(page);
  await expectSupplicationFor(page, 'family');
  await expect(shown(page, t('reminders.offer.evening'))).toBeVisible();
  await expect(page.getByTestId('today-path')).toContainText(
    'Inner peace · Day 1',
  );
  await expect(page.getByTestId('today-prayer')).toContainText(
    /Dhuhr.* at\s12:20/,
  );
});

test('going back a card shows the answers already given', async ({page}) => {
  await launch(page, {profile: null});
  await press(
    page,
    'intention-health',
    'intention-family',
    'onboarding-continue',
    'onboarding-back',
  );
  await expect(page.getByRole('checkbox', {checked: true})).toHaveText([
    'Health',
    'Family',
  ]);
});

test('a premium path opens the Paywall, and Close returns with nothing chosen', async ({
  page,
}) => {
  await launch(page, {profile: null});
  await press(page, ...skips(3));
  const path = page.getByTestId('onboarding-path-forgiveness');
  await expect(path.getByLabel(t('locked.mark'))).toBeVisible();
  await path.click();
  await expect(page.getByTestId('plan-3m')).toBeVisible();
  await press(page, 'paywall-close');
  await expect(path).not.toBeChecked();
  await expect(page.getByTestId('onboarding-continue')).toBeDisabled();
});

test('a purchase made in onboarding chooses the premium path that led to it', async ({
  page,
}) => {
  await launch(page, {profile: null});
  await press(page, ...skips(3), 'onboarding-path-forgiveness', 'paywall-buy');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('onboarding-path-forgiveness')).toBeChecked();
  await press(page, 'onboarding-continue', 'onboarding-start');
  await expect(page.getByTestId('today-path')).toContainText(
    'Forgiveness · Day 1',
  );
});

test('skipping every question in Redo keeps what was there', async ({page}) => {
  const {profile, records} = walking('2027-01-13', [1, 2]);
  await launch(page, {
    profile: {
      ...profile,
      city: CITIES.berlin,
      intentions: ['health', 'family'],
      preferredTime: 'evening',
    },
    records,
  });
  const cards = await selection(page);
  const before = await savedRecord(page, 'profile');
  await press(page, 'open-settings', 'settings-redo');
  await skipOnboarding(page);
  await expect(page.getByTestId('today-path')).toBeVisible();

  await reopen(page);
  await expect(page.getByTestId('today-path')).toContainText('Day 3');
  expect(await selection(page)).toEqual(cards);
  expect(await savedRecord(page, 'profile')).toEqual(before);
});

test('Redo shows the saved city, skipped or not, and picks up a path whose week has ended', async ({
  page,
}) => {
  const {profile, records} = walking('2026-12-01', [1, 2]);
  const city = page.getByTestId('onboarding-city');
  await launch(page, {profile: {...profile, city: CITIES.berlin}, records});
  await press(page, 'open-settings', 'settings-redo', ...skips(2));
  await expect(city).toContainText('Berlin');
  await press(page, 'onboarding-skip', 'onboarding-back');
  await expect(city).toContainText('Berlin');
  await press(page, 'onboarding-continue');
  await expect(page.getByTestId('onboarding-path-inner-peace')).toContainText(
    'Pick up at day 3',
  );
  await press(
    page,
    'onboarding-path-inner-peace',
    'onboarding-continue',
    'onboarding-start',
  );
  await expect(page.getByTestId('today-path')).toContainText('Day 3');
});

test('a new intention applies from tomorrow', async ({page}) => {
  await launch(page);
  const cards = await selection(page);
  await press(
    page,
    'open-settings',
    'settings-redo',
    'intention-peace',
    'intention-health',
    'onboarding-continue',
    ...skips(3),
    'onboarding-start',
  );
  await reopen(page);
  expect(await selection(page)).toEqual(cards);

  await moveClock(page, '2027-01-16T08:00+01:00');
  await expect(shown(page, 'Saturday 16 January')).toBeVisible();
  await expectSupplicationFor(page, 'health');
});
