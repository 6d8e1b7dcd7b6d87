import {expect, test} from '@playwright/test';
import {getItem} from '../src/content';
import {t} from '../src/i18n';
import {launch, press} from './support/app';
import {log} from './support/scenes/parts';
import {savedRecord, shown} from './support/user';

const [VERSE, DUA] = ['verse-2-152', 'dua-you-are-peace'].map(getItem);
const records = {
  ...log('2027-01-14', '   '),
  ...log('2026-12-10', 'Soap with my sister'),
  ...log('2100-01-01'),
};

test('A slip in an old note: it is corrected, and its day names and opens its cards', async ({
  page,
}) => {
  const rows = page.getByTestId('past-day');
  await launch(page, {records});
  await press(page, 'open-past-days');
  await test.step('a moment in 2100 is not opened on', () =>
    expect(shown(page, 'January 2027')).toBeVisible());
  await test.step('a note of spaces does not hide the answer', () =>
    expect(rows.first()).toContainText('The letter about the flat'));

  await press(page, 'past-earlier');
  await expect(rows).toContainText(`${VERSE.title} (2:152) · ${DUA.title}`);
  await press(page, 'past-day');
  await page.getByTestId('past-gratitude').fill('Soup with my sister');
  await press(page, 'past-dua');
  await expect(shown(page, t('item.background'))).toBeVisible();
  await press(page, 'back', 'back');
  await expect(rows).toContainText('Soup with my sister');
  expect((await savedRecord(page, 'logs/2026-12-10')).gratitude).toBe(
    'Soup with my sister',
  );
});

test('the search finds notes and references, and a missed day that has just been written in', async ({
  page,
}) => {
  const [rows, search] = ['past-day', 'past-search'].map(id =>
    page.getByTestId(id),
  );
  await launch(page, {records});
  await press(page, 'open-past-days');
  await search.fill('2:152');
  await expect(rows).toHaveText([
    /2100/,
    /14 January 2027/,
    /10 December 2026/,
  ]);
  await search.fill('zebra');
  await expect(shown(page, t('past.empty.found.title'))).toBeVisible();

  await search.fill('');
  await rows.filter({hasText: '12 January'}).click();
  await page.getByTestId('past-gratitude').fill('New soap');
  await press(page, 'back');
  await search.fill('SOAP');
  await expect(rows).toHaveText([
    /12 January 2027.*New soap/,
    /10 December 2026.*Soap with/,
  ]);
});

test('Kept shows only what was kept, and lets it go again', async ({page}) => {
  await launch(page, {records: log('2027-01-15')});
  await press(page, 'item-keep', 'open-past-days', 'past-show-kept');
  await expect(page.getByTestId('past-kept')).toContainText([VERSE.source]);
  await expect(page.getByTestId('past-kept')).toHaveCount(1);
  await press(page, 'past-kept', 'item-keep', 'back');
  await expect(shown(page, t('past.empty.kept.title'))).toBeVisible();
});

test('an English line keeps its direction in a note that starts in Arabic', async ({
  page,
}) => {
  await launch(page, {records: log('2027-01-14', 'الحمد لله\nHome!')});
  await press(page, 'open-past-days');
  const [word, mark] = await page
    .getByText('Home!')
    .evaluate(({firstChild: text}) =>
      ['H', '!'].map(character => {
        const range = document.createRange();
        range.setStart(text, text.data.indexOf(character));
        range.setEnd(text, range.startOffset + 1);
        return range.getBoundingClientRect().x;
      }),
    );
  expect(mark).toBeGreaterThan(word);
  await press(page, 'past-day');
  await expect(page.getByTestId('past-gratitude')).toHaveCSS(
    'unicode-bidi',
    'plaintext',
  );
});
