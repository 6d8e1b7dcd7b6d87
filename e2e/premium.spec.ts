import {expect, test} from '@playwright/test';
import {CONCEPT_IDS, PATHS, POOLS, getItem} from '../src/content';
import {t} from '../src/i18n';
import {launch, moveClock, press} from './support/app';
import {log} from './support/scenes/parts';
import {goBack, reopen, selection, shown, skipOnboarding} from './support/user';

const STORY = POOLS.stories.map(getItem).find(({premium}) => premium);

const lockIn = (page, id) => page.getByTestId(id).getByLabel(t('locked.mark'));

test('a locked story of the day leads to the Paywall, and buying opens that same story', async ({
  page,
}) => {
  await launch(page, {
    records: {
      'logs/2027-01-15': {
        ...log('2027-01-15')['logs/2027-01-15'],
        storyId: STORY.id,
      },
    },
  });
  const cards = await selection(page);
  await expect(lockIn(page, 'today-story')).toBeVisible();
  await press(page, 'today-story');
  await expect(page.getByRole('dialog')).toContainText(STORY.title);
  await press(page, 'paywall-buy');
  await expect(page.getByRole('heading', {name: STORY.title})).toBeVisible();

  await goBack(page);
  await expect(page.getByTestId('today-story')).toBeVisible();
  await expect(lockIn(page, 'today-story')).toBeHidden();
  expect(await selection(page)).toEqual(cards);
});

test('on the smallest screen at text size 4, the longest title leaves a whole plan in view with Subscribe', async ({
  page,
}) => {
  const [{title}] = [
    ...PATHS,
    ...[...POOLS.stories, ...CONCEPT_IDS].map(getItem),
  ]
    .filter(({premium}) => premium)
    .sort((a, b) => b.title.length - a.title.length);
  const named = shown(page, t('premium.wanted', {wanted: title}));
  async function expectInView() {
    for (const part of [
      named,
      page.getByTestId('plan-1m'),
      page.getByTestId('paywall-buy'),
    ]) {
      await expect(part).toBeInViewport({ratio: 1});
    }
  }
  await page.setViewportSize({width: 320, height: 568});
  await launch(page, {profile: {textScale: 4}});
  await press(page, 'tab-library');
  await page.getByTestId('library-search').fill(title);
  await page.getByTestId('library-item').filter({hasText: title}).click();
  await expectInView();

  await page.clock.runFor(400);
  await press(page, 'paywall-restore');
  await expect(page.getByRole('alert')).toBeInViewport({ratio: 1});
  await named.scrollIntoViewIfNeeded();
  await expectInView();
});

test('expiry while the app is open locks the page, and keeps notes and progress', async ({
  page,
}) => {
  await launch(page, {at: '2027-01-15T20:00+01:00'});
  await press(
    page,
    'tab-paths',
    'path-forgiveness',
    'plan-1m',
    'paywall-buy',
    'path-forgiveness',
    'path-start',
    'path-task-done',
  );
  await goBack(page);
  await press(page, 'tab-today');
  await page.getByTestId('evening-answer').fill('My own words');
  await press(page, 'today-path');

  await moveClock(page, '2027-02-15T19:30+01:00');
  await expect(page.getByTestId('path-day-7')).toBeEnabled();
  await moveClock(page, '2027-02-15T20:30+01:00');
  await expect(shown(page, t('locked.title'))).toBeVisible();
  await expect(page.getByTestId('path-day-7')).toBeHidden();
  await expect(shown(page, '1/7')).toBeVisible();

  await goBack(page);
  await expect(lockIn(page, 'today-path')).toBeVisible();
  await press(page, 'open-past-days');
  await page.getByTestId('past-search').fill('own words');
  await page.getByTestId('past-day').filter({hasText: 'My own words'}).click();
  await expect(page.getByTestId('past-answer')).toHaveValue('My own words');
});

test('Restore still finds the purchase after Delete all', async ({page}) => {
  await launch(page);
  await press(
    page,
    'open-settings',
    'settings-subscription',
    'plan-6m',
    'paywall-buy',
    'settings-delete',
    'dialog-confirm',
  );
  await page.getByTestId('onboarding-skip').waitFor();
  await reopen(page);
  await skipOnboarding(page);
  await press(page, 'open-settings', 'settings-restore');
  await expect(page.getByRole('alert')).toHaveText(
    t('premium.outcomes.restored'),
  );
  await expect(page.getByTestId('settings-subscription')).toContainText(
    '6 months',
  );
});

test('Restore with nothing bought says so and unlocks nothing', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'tab-paths', 'path-forgiveness', 'paywall-restore');
  await expect(page.getByRole('alert')).toHaveText(
    t('premium.outcomes.nothing'),
  );
  await expect(page.getByRole('dialog')).toContainText('sample prices');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(lockIn(page, /^path-/)).toHaveCount(7);
});

test('expiry in mid-sentence leaves the answer and its question in place', async ({
  page,
}) => {
  const answer = page.getByTestId('evening-answer');
  await launch(page, {at: '2027-01-15T20:00+01:00'});
  await press(page, 'tab-paths', 'path-forgiveness', 'plan-1m', 'paywall-buy');
  await reopen(page, '2027-02-15T19:45+01:00');
  await press(page, 'tab-paths', 'path-forgiveness', 'path-start');
  await goBack(page);
  await press(page, 'tab-today');
  await answer.pressSequentially('I was about');

  await moveClock(page, '2027-02-15T20:30+01:00');
  await expect(lockIn(page, 'today-path')).toBeVisible();
  await expect(page.getByTestId('today-path-done')).toBeHidden();
  await page.keyboard.type(' to say more.');
  await expect(answer).toHaveValue('I was about to say more.');
});

test('a touch on the Paywall leaves it open, and one above it closes it', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'tab-paths', 'path-forgiveness');
  await shown(page, t('premium.terms')).click();
  await expect(page.getByTestId('plan-3m')).toBeVisible();
  await page.mouse.click(160, 5);
  await expect(page.getByTestId('plan-3m')).toBeHidden();
  await expect(page.getByTestId('path-forgiveness')).toBeVisible();
});
