import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {launch, moveClock, press} from './support/app';
import {walking} from './support/saved';
import {reopen, savedRecord, shown} from './support/user';

const ticks = async page =>
  (await savedRecord(page, 'paths'))['inner-peace'].completedDays;

for (const [away, date] of [
  ['four', '2027-01-19'],
  ['forty', '2027-02-24'],
]) {
  test(`Days away: back after ${away}, Today offers day 3, and taking it keeps 2/7`, async ({
    page,
  }) => {
    await launch(page, {
      ...walking('2027-01-13', [1, 2]),
      at: `${date}T09:00+01:00`,
    });
    await expect(page.getByTestId('path-resume')).toHaveText(
      'Pick up at day 3',
    );
    await press(page, 'path-resume');
    await expect(page.getByTestId('today-path')).toContainText('Day 3 of 7');
    await expect(shown(page, t('path.chooseNew'))).toBeHidden();
    await press(page, 'today-path');
    await expect(shown(page, '2/7')).toBeVisible();
    await expect(page.getByTestId('path-day-3')).toBeChecked();
    await expect(page.getByTestId('path-day-4')).toBeDisabled();
  });
}

test('day 2, opened at 23:58 and ticked at 00:01, is the day that is ticked', async ({
  page,
}) => {
  await launch(page, {
    ...walking('2027-01-14', [1]),
    at: '2027-01-15T23:58+01:00',
  });
  await press(page, 'today-path');
  await moveClock(page, '2027-01-16T00:01+01:00');
  await expect(page.getByTestId('path-day-3')).toBeEnabled();
  await press(page, 'path-task-done');
  await expect.poll(() => ticks(page)).toEqual([1, 2]);
});

test('ticking day 7 leaves the page where it is, and the path can be walked again', async ({
  page,
}) => {
  const box = page.getByTestId('path-task-done');
  await launch(page, walking('2027-01-09', [1, 2, 3, 4, 5, 6]));
  await press(page, 'today-path');
  await expect(page.getByTestId('path-start')).not.toBeInViewport();
  await box.scrollIntoViewIfNeeded();
  const {y} = await box.boundingBox();
  await press(page, 'path-task-done');
  await expect(shown(page, t('path.closingWhole'))).toBeVisible();
  expect((await box.boundingBox()).y).toBe(y);

  await press(page, 'path-again', 'dialog-confirm');
  await expect(shown(page, '0/7')).toBeVisible();
  await expect(page.getByTestId('path-day-1')).toBeChecked();
});

test('with open days and no ticks, starting again asks, and the page can pick the path up', async ({
  page,
}) => {
  await launch(page, walking('2027-01-13'));
  await press(page, 'today-path', 'path-start', 'dialog-cancel');
  await expect(page.getByTestId('path-day-3')).toBeChecked();
  await press(page, 'path-resume');
  await expect(page.getByTestId('path-day-1')).toBeChecked();
});

test('the worry written on day 1 stays on Today, and can be reread on day 7', async ({
  page,
}) => {
  const field = page.getByTestId('today-words');
  await launch(page, walking('2027-01-15'));
  await press(page, 'today-write');
  await expect(field).toBeFocused();
  await page.keyboard.type('The rent');
  await reopen(page);
  await expect(field).toHaveValue('The rent');

  await moveClock(page, '2027-01-21T23:58+01:00');
  await expect(page.getByTestId('today-path')).toContainText('Day 7');
  await press(page, 'today-write', 'earlier-words');
  await expect(page.getByTestId('written-words')).toContainText('The rent');

  await test.step('the week’s end does not take the field away', async () => {
    await field.pressSequentially('Ask');
    await moveClock(page, '2027-01-22T00:01+01:00');
    await expect(page.getByTestId('today-path-done')).toBeHidden();
    await page.keyboard.type(' first');
    await expect(field).toHaveValue('Ask first');
  });

  await test.step('a day that is locked again shows its words and no more', async () => {
    await press(page, 'path-resume', 'open-past-days', 'past-show-paths');
    await page.getByTestId('past-words').filter({hasText: 'Day 7'}).click();
    await expect(page.getByTestId('path-words')).toHaveValue('Ask first');
    await expect(page.getByTestId('path-task-done')).toBeHidden();
  });
});

test('what was written in a path can be read after Premium has ended', async ({
  page,
}) => {
  await launch(page, {
    records: {'words/forgiveness': ['', 'The call', '', '', '', '', '']},
  });
  await press(page, 'open-past-days', 'past-show-paths', 'past-words');
  await expect(page.getByTestId('written-words')).toHaveText(
    /For day 2.*The call/,
  );
  await expect(page.getByTestId('path-day-1')).toBeHidden();
});
