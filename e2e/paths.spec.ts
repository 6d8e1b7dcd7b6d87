import {expect, test} from '@playwright/test';
import {findPath, getItem} from '../src/content';
import {t} from '../src/i18n';
import {launch, moveClock, press} from './support/app';
import {walking} from './support/saved';
import {goBack, reopen, shown} from './support/user';

const PEACE = findPath('inner-peace');
const onDay = (day, path = PEACE) =>
  t('today.pathDay', {path: path.title, day});

test('one whole path is lived, morning and evening, and can be reread', async ({
  page,
}) => {
  test.slow();
  const chooseNew = page.getByRole('button', {name: 'Choose a new path'});
  await launch(page, {at: '2027-01-11T07:00+01:00', profile: null});
  await press(
    page,
    ...Array(3).fill('onboarding-skip'),
    'onboarding-path-inner-peace',
    'onboarding-continue',
    'onboarding-start',
  );

  for (const day of PEACE.days) {
    const number = day.dayIndex;
    const date = `2027-01-${10 + number}`;
    await test.step(`the morning of day ${number}`, async () => {
      await expect(page.getByTestId('today-path')).toContainText(onDay(number));
      await expect(page.getByTestId('evening-card')).toBeHidden();
      await expect(chooseNew).toBeHidden();

      await press(page, 'today-path');
      for (const part of [
        getItem(day.textId).meaning,
        getItem(day.readingId).body.split('\n\n')[0],
        getItem(day.duaId).transliteration,
        day.task,
        day.eveningQuestion,
      ]) {
        await expect(shown(page, part)).toBeVisible();
      }
      await goBack(page);
      await expect(page.getByTestId('today-path-done')).not.toBeChecked();
      await page.getByTestId('today-path-done').check();
      await expect(shown(page, t('path.closingWhole'))).toBeVisible({
        visible: number === 7,
      });
    });
    await test.step(`the evening of day ${number}`, async () => {
      await moveClock(page, `${date}T20:00+01:00`);
      await expect(page.getByTestId('evening-card')).toContainText(
        day.eveningQuestion,
      );
      await expect(page.getByTestId('evening-answer')).toHaveValue('');
      await page.getByTestId('evening-answer').fill(`Answer ${number}`);
      await page.getByTestId('evening-gratitude').fill(`Thanks ${number}`);
    });
    // Some nights the app stays open, and on others it is closed.
    await (number % 2 ? moveClock : reopen)(
      page,
      `2027-01-${11 + number}T07:00+01:00`,
    );
  }

  await expect(page.getByTestId('path-again')).toBeVisible();
  await expect(shown(page, t('path.closingWhole'))).toBeHidden();
  await press(page, 'open-past-days');
  await expect(page.getByTestId('past-day')).toHaveCount(7);
  for (const {dayIndex, eveningQuestion} of PEACE.days) {
    await page
      .getByTestId('past-day')
      .nth(7 - dayIndex)
      .click();
    await expect(shown(page, eveningQuestion)).toBeVisible();
    await expect(page.getByTestId('past-answer')).toHaveValue(
      `Answer ${dayIndex}`,
    );
    await expect(page.getByTestId('past-gratitude')).toHaveValue(
      `Thanks ${dayIndex}`,
    );
    await goBack(page);
  }
  await goBack(page);
  await chooseNew.click();
  await expect(page.getByTestId('path-inner-peace')).toContainText('7/7');
});

test('Short day: a path started before the clock change is on day 3 two dates later', async ({
  page,
}) => {
  await launch(page, {...walking('2027-03-27'), at: '2027-03-29T00:30+02:00'});
  await expect(page.getByTestId('today-path')).toContainText(onDay(3));
});

test('Switching paths: the first keeps its 2/7, and restarting it asks first', async ({
  page,
}) => {
  const tile = page.getByTestId('path-inner-peace');
  await launch(page, {...walking('2027-01-13', [1, 2]), premium: true});
  await press(page, 'tab-paths', 'path-forgiveness', 'path-start');
  await goBack(page);
  await expect(tile).toContainText('2/7');
  await press(page, 'tab-today');
  await expect(page.getByTestId('today-path')).toContainText(
    onDay(1, findPath('forgiveness')),
  );

  await press(
    page,
    'tab-paths',
    'path-inner-peace',
    'path-start',
    'dialog-cancel',
  );
  await expect(shown(page, '2/7')).toBeVisible();
  await press(page, 'path-start', 'dialog-confirm');
  await expect(page.getByTestId('path-day-2')).toBeDisabled();
  await goBack(page);
  await expect(tile).toContainText('0/7');
});

test('Today and Path Detail agree on a tick, and an earlier day can be ticked late', async ({
  page,
}) => {
  await launch(page, walking('2027-01-13'));
  await press(page, 'today-path-done', 'today-path');
  await expect(page.getByTestId('path-task-done')).toBeChecked();
  await press(page, 'path-task-done', 'path-day-1', 'path-task-done');
  await expect(shown(page, '1/7')).toBeVisible();
  await goBack(page);
  await expect(page.getByTestId('today-path-done')).not.toBeChecked();
});

test('an open day stays open when the date moves back', async ({page}) => {
  await launch(page, walking('2027-01-13', [1]));
  await press(page, 'today-path');
  await moveClock(page, '2027-01-13T12:00+01:00');
  await expect(page.getByTestId('path-day-1')).toBeChecked();
  await expect(page.getByTestId('path-day-3')).toBeEnabled();
  await expect(page.getByTestId('path-day-4')).toBeDisabled();
});

test('someone back as the week ends is welcomed, with every day open', async ({
  page,
}) => {
  await launch(page, walking('2027-01-08', [1]));
  await expect(shown(page, t('path.closingOpen'))).toBeVisible();
  await expect(
    page.getByRole('button', {name: 'Choose a new path'}),
  ).toBeVisible();
  await press(page, 'today-path', 'path-day-7', 'path-task-done');
  await expect(shown(page, '2/7')).toBeVisible();

  await page.getByRole('button', {name: 'Choose a new path'}).click();
  await expect(page.getByTestId('path-inner-peace')).toBeVisible();
  await expect(page.getByTestId('back')).toHaveCount(0);
});
