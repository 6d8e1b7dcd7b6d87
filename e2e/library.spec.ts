import {expect, test} from '@playwright/test';
import {POOLS, getItem} from '../src/content';
import {t} from '../src/i18n';
import {doubleTap, launch, press} from './support/app';
import {goBack, shown} from './support/user';

const STORIES = POOLS.stories.map(getItem);
const FREE = STORIES.find(({premium}) => !premium);
const LOCKED = STORIES.find(({premium}) => premium);

const rowOf = (page, {title}) =>
  page.getByTestId('library-item').filter({hasText: title});

async function search(page, text, options) {
  await launch(page, options);
  await press(page, 'tab-library');
  await page.getByTestId('library-search').fill(text);
}

test('a search ignores case and accents, and a story opens with its sources', async ({
  page,
}) => {
  const typed = FREE.title
    .toUpperCase()
    .replace(/[AEIOU]/g, '$&\u0304')
    .normalize();
  await search(page, `  ${typed} `);
  await expect(rowOf(page, LOCKED)).toBeHidden();
  await rowOf(page, FREE).click();
  for (const text of [FREE.body.split('\n\n')[0], ...FREE.source.split('; ')]) {
    await expect(shown(page, text)).toBeVisible();
  }
  await goBack(page);
  await expect(page.getByTestId('library-search')).toHaveValue(`  ${typed} `);
});

test('a locked story is found by its title, and leads to the Paywall', async ({
  page,
}) => {
  await search(page, LOCKED.title);
  await expect(rowOf(page, LOCKED).getByLabel(t('locked.mark'))).toBeVisible();
  await rowOf(page, LOCKED).click();
  await expect(page.getByTestId('paywall-buy')).toBeVisible();
});

test('the text of a locked story is searched only once it is bought', async ({
  page,
}) => {
  await search(page, LOCKED.body.split('\n\n')[0]);
  await expect(shown(page, t('library.noMatch'))).toBeVisible();
  await press(page, 'open-settings', 'settings-subscription', 'paywall-buy');
  await goBack(page);
  await expect(rowOf(page, LOCKED)).toBeVisible();
});

test('a search that only the concepts answer says so, and leads to them', async ({
  page,
}) => {
  const envy = getItem('concept-envy');
  await search(page, `${envy.title} ${envy.meaning}`);
  await expect(shown(page, t('library.noMatchIn.story'))).toBeVisible();
  await expect(page.getByTestId('library-elsewhere')).toHaveText(
    '1 match in Concepts',
  );
  await expect(shown(page, t('library.noMatch'))).toBeHidden();
  await press(page, 'library-elsewhere');
  await expect(page.getByTestId('library-concept')).toBeChecked();
  await expect(page.getByTestId('library-item').first()).toContainText(
    envy.title,
  );
});

test('a misspelt word is found on both shelves, and a double tap crosses over once', async ({
  page,
}) => {
  const first = page.getByTestId('library-item').first();
  await search(page, 'patiance');
  await doubleTap(page, 'library-elsewhere');
  await expect(first).toContainText(getItem('concept-patience').title);
  await press(page, 'library-story');
  await expect(first).toContainText('Ayyub');
});

test('scrolling reaches the last story, and a search then starts from its top', async ({
  page,
}) => {
  const sorted = STORIES.toSorted((a, b) => (a.title < b.title ? -1 : 1));
  const [first, last] = [sorted[0], sorted.at(-1)];
  await search(page, '', {premium: true});
  await rowOf(page, first).hover();
  await page.mouse.wheel(0, 3000);
  await expect(rowOf(page, first)).not.toBeInViewport();

  // The wheel returns before it has scrolled, so a last turn of it could land after the search.
  await expect(async () => {
    await page.getByTestId('library-item').last().scrollIntoViewIfNeeded();
    await expect(rowOf(page, last)).toBeInViewport({ratio: 1, timeout: 100});
  }).toPass({intervals: [100], timeout: 60_000});

  await page.getByTestId('library-search').fill('Allah');
  await expect(page.getByTestId('library-elsewhere')).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByTestId('library-item').first()).toBeInViewport({
    ratio: 1,
  });
});
