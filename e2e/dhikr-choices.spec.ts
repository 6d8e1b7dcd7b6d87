import {expect, test} from '@playwright/test';
import {getItem} from '../src/content';
import {t} from '../src/i18n';
import {launch, press} from './support/app';
import {counting} from './support/saved';
import {reopen, tapDhikr, typeNumber} from './support/user';

async function typePhrase(page, phrase) {
  await page.getByTestId('dhikr-own-phrase').fill(phrase);
  await press(page, 'dhikr-use-phrase');
}

test.beforeEach(async ({page}) => {
  await launch(page, counting(12));
  await press(page, 'tab-dhikr');
});

test('another phrase starts a new count, and the same phrase or target leaves it alone', async ({
  page,
}) => {
  await press(page, 'dhikr-target-33', 'dhikr-phrase', 'dhikr-subhanallah');
  await expect(page.getByTestId('dhikr-count')).toHaveText('12');

  const {title, source} = getItem('dhikr-alhamdulillah');
  await press(page, 'dhikr-phrase', 'dhikr-alhamdulillah');
  await expect(page.getByTestId('dhikr-count')).toHaveText('0');
  await expect(page.getByTestId('dhikr-phrase')).toHaveText(title);
  await expect(page.getByTestId('dhikr-tap')).toContainText(source);
});

test('a typed phrase is counted, kept over a reload and offered again', async ({
  page,
}) => {
  const phrase = 'يَا رَبِّ 🤲🏽 <şükür>';
  await press(page, 'dhikr-phrase');
  await typePhrase(page, `  ${phrase} `);
  await tapDhikr(page, 3);
  await reopen(page);
  await expect(page.getByTestId('today-dhikr')).toContainText(phrase);

  await press(page, 'tab-dhikr');
  await expect(page.getByTestId('dhikr-count')).toHaveText('3');
  await press(page, 'dhikr-phrase', 'dhikr-alhamdulillah', 'dhikr-phrase');
  await page.getByRole('radio', {name: phrase}).click();
  await expect(page.getByTestId('dhikr-phrase')).toHaveText(phrase);
});

test('a blank or overlong phrase is told why, and the running count stays', async ({
  page,
}) => {
  await press(page, 'dhikr-phrase');
  await typePhrase(page, '   ');
  await expect(page.getByRole('alert')).toHaveText(t('dhikr.fault.blank'));
  await typePhrase(page, 'a'.repeat(61));
  await expect(page.getByRole('alert')).toHaveText(
    t('dhikr.fault.long', {limit: 60}),
  );
  await expect(page.getByTestId('dhikr-own-phrase')).toHaveValue(
    'a'.repeat(61),
  );
  await press(page, 'sheet-close');
  await expect(page.getByTestId('dhikr-count')).toHaveText('12');
});

test('a phrase of 60 characters is taken, however many marks they carry', async ({
  page,
}) => {
  await press(page, 'dhikr-phrase');
  await typePhrase(page, 'بِّ'.repeat(60));
  await expect(page.getByTestId('dhikr-phrase')).toHaveText('بِّ'.repeat(60));
});

test('a target that cannot be used is told why, and the running count stays', async ({
  page,
}) => {
  await press(page, 'dhikr-target-other');
  for (const [typed, cause] of [
    ['', 'blank'],
    ['0', 'range'],
    ['-5', 'negative'],
    ['10000', 'range'],
    ['1.5', 'fraction'],
    ['ten', 'digits'],
  ]) {
    await typeNumber(page, typed);
    await expect(page.getByRole('alert')).toHaveText(
      t(`number.${cause}`, {least: '1', most: '9,999'}),
    );
  }
  await press(page, 'dialog-cancel');
  await expect(page.getByTestId('dhikr-tap')).toHaveAccessibleName(/^12 of 33/);
});

test('a target may be typed with spaces, a separator or Arabic digits', async ({
  page,
}) => {
  for (const [typed, target] of [
    [' 9,999 ', '9,999'],
    ['٧٠', '70'],
    ['۴۰', '40'],
    ['1', '1'],
  ]) {
    await press(page, 'dhikr-target-other');
    await typeNumber(page, typed);
    await expect(page.getByTestId('dhikr-target-other')).toHaveText(target);
  }
  await tapDhikr(page, 1);
  await expect(page.getByTestId('dhikr-tap')).toContainText(t('dhikr.reached'));
});

test('an own phrase in Arabic is shown in the Arabic face, and can be corrected and removed', async ({
  page,
}) => {
  await press(page, 'dhikr-phrase');
  await typePhrase(page, 'يا لطف');
  await tapDhikr(page, 3);
  await press(page, 'dhikr-phrase', 'dhikr-edit');
  await page.getByTestId('dhikr-edit-phrase').fill('يا لطيف');
  await press(page, 'dhikr-edit-save', 'sheet-close');
  await expect(page.getByTestId('dhikr-words').getByText('يا لطيف')).toHaveCSS(
    'font-family',
    /Amiri/,
  );
  await expect(page.getByTestId('dhikr-count')).toHaveText('3');

  await press(
    page,
    'dhikr-phrase',
    'dhikr-edit',
    'dhikr-remove',
    'question-confirm',
  );
  await expect(page.getByTestId('dhikr-own')).toHaveCount(0);
  await expect(page.getByTestId('dhikr-count')).toHaveText('12');
});
