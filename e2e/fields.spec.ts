import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {launch, press} from './support/app';
import {shown} from './support/user';

const EVENING = {at: '2027-01-15T20:00+01:00'};

test.use({permissions: ['clipboard-read', 'clipboard-write']});

async function keys(page, ...names) {
  for (const name of names) {
    await page.keyboard.press(name);
  }
}

async function paste(page, text, times = 1) {
  await page.evaluate(
    ([unit, count]) => navigator.clipboard.writeText(unit.repeat(count)),
    [text, times],
  );
  await page.keyboard.press('ControlOrMeta+V');
}

test('in a full note the caret stays where a key or a paste was refused', async ({
  page,
}) => {
  const field = page.getByTestId('evening-gratitude');
  const rest = `${'. '.repeat(246)}end`;
  await launch(page, EVENING);
  await field.fill(`abcde${rest}`);
  await keys(
    page,
    'ControlOrMeta+Home',
    'ArrowRight',
    'ArrowRight',
    'ArrowRight',
  );
  await page.keyboard.type('dxy');
  await expect(field).toHaveValue(`abcde${rest}`);
  await expect(shown(page, t('notes.full', {limit: 500}))).toBeInViewport({
    ratio: 1,
  });

  await keys(page, 'Backspace', 'Backspace');
  await expect(field).toHaveValue(`ade${rest}`);
  await expect(shown(page, '498 of 500')).toBeInViewport({ratio: 1});

  await paste(page, '🤲🏽12345');
  await expect(field).toHaveValue(`a🤲🏽1de${rest}`);
  await keys(page, 'Backspace', 'Z');
  await expect(field).toHaveValue(`a🤲🏽Zde${rest}`);
});

for (const [id, ...way] of [
  ['evening-gratitude'],
  ['past-search', 'open-past-days'],
  ['library-search', 'tab-library'],
  ['city-search', 'tab-prayer', 'prayer-city'],
  ['dhikr-own-phrase', 'tab-dhikr', 'dhikr-phrase'],
  ['number-input', 'tab-dhikr', 'dhikr-target-other'],
]) {
  test(`${id} refuses a 5 MB paste, and keeps its text and caret`, async ({
    page,
  }) => {
    const field = page.getByTestId(id);
    await launch(page, EVENING);
    await press(page, ...way);
    await field.fill('123');
    await keys(page, 'End', 'ArrowLeft');
    await paste(page, 'Some text\n', 500_000);
    await expect(shown(page, t('common.hugePaste'))).toBeVisible();
    await expect(field).toHaveValue('123');
    await keys(page, 'Backspace');
    await expect(field).toHaveValue('13');
    await expect(shown(page, t('common.hugePaste'))).toBeHidden();
  });
}
