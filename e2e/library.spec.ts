import {expect, test} from '@playwright/test';
import {POOLS, getItem} from '../src/content';
import {t} from '../src/i18n';
import {launch, press} from './support/app';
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

test('the switch takes the same search to the concepts', async ({page}) => {
  const envy = getItem('concept-envy');
  await search(page, `${envy.title} ${envy.meaning}`);
  await expect(shown(page, t('library.noMatchIn.story'))).toBeVisible();
  await press(page, 'library-concept');
  await expect(page.getByTestId('library-item').first()).toContainText(
    envy.title,
  );
});

test('scrolling reaches the last story', async ({page}) => {
  const last = STORIES.toSorted((a, b) => (a.title < b.title ? -1 : 1)).at(-1);
  await search(page, '', {premium: true});
  await page.getByTestId('library-item').first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    expect(await rowOf(page, last).count()).toBe(1);
  }).toPass({intervals: [200], timeout: 60_000});
});
