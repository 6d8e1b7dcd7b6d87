import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {QADA_PRAYERS} from '../src/model/prayers';
import {CITIES} from '../tests/support/records';
import {launch, moveClock, press} from './support/app';
import {reopen, typeNumber} from './support/user';

test.use({timezoneId: 'Europe/London'});

const BRADFORD = {profile: {city: CITIES.bradford}};

test('Late tick: one tap after midnight marks last night’s isha, and only a week can be edited', async ({
  page,
}) => {
  await launch(page, {...BRADFORD, at: '2027-01-16T00:20Z'});
  await press(page, 'tab-prayer', 'mark-last-isha');
  await expect(page.getByTestId('mark-isha')).not.toBeChecked();
  await press(page, 'marks-day-2027-01-15');
  await expect(page.getByTestId('mark-isha')).toBeChecked();

  await press(page, 'marks-day-2027-01-10');
  await page.getByTestId('mark-fajr').check();
  await expect(page.getByTestId('marks-day-2027-01-09')).toBeHidden();

  await moveClock(page, '2027-01-16T06:30Z');
  await expect(page.getByTestId('mark-last-isha')).toBeHidden();
});

test('marks need no city, last over a reload, and start afresh the next day', async ({
  page,
}) => {
  const ticked = page.getByRole('checkbox', {checked: true});
  await launch(page);
  await press(
    page,
    'tab-prayer',
    'mark-fajr',
    'mark-asr',
    'mark-isha',
    'mark-asr',
  );
  await reopen(page);
  await press(page, 'tab-prayer');
  await expect(ticked).toHaveText(['Fajr', 'Isha']);

  await moveClock(page, '2027-01-16T09:00Z');
  await expect(ticked).toHaveCount(0);
  await press(page, 'marks-day-2027-01-15');
  await expect(ticked).toHaveText(['Fajr', 'Isha']);
});

test('Excused days: a week with nothing marked adds no qada, and nothing says “missed”', async ({
  page,
}) => {
  await launch(page, BRADFORD);
  await press(page, 'tab-prayer', 'qada-fajr-plus');
  await reopen(page, '2027-01-23T09:00Z');
  await press(page, 'tab-prayer', 'marks-day-2027-01-20');
  await expect(page.getByTestId('qada-total')).toHaveText('1');
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(
    /missed|behind|streak|overdue/i,
  );
});

test('Large qada: 2191 is typed in all six, and bad numbers keep the old value', async ({
  page,
}) => {
  await launch(page);
  await press(page, 'tab-prayer');
  for (const prayer of QADA_PRAYERS) {
    await press(page, `qada-${prayer}-count`);
    await typeNumber(page, '2191');
  }
  await press(page, 'qada-witr-minus', 'qada-fajr-count');
  for (const [typed, cause] of [
    ['', 'blank'],
    ['−5', 'negative'],
    ['1.5', 'fraction'],
    ['100000', 'range'],
  ]) {
    await typeNumber(page, typed);
    await expect(page.getByRole('alert')).toHaveText(
      t(`number.${cause}`, {least: '0', most: '99,999'}),
    );
  }
  await press(page, 'dialog-cancel');

  await reopen(page);
  await press(page, 'tab-prayer');
  await expect(page.getByTestId(/^qada-.*-count$/)).toHaveText([
    ...Array(5).fill('2,191'),
    '2,190',
  ]);
  await expect(page.getByTestId('qada-total')).toHaveText('13,145');
});

test('a mistyped qada number can be undone', async ({page}) => {
  await launch(page);
  await press(page, 'tab-prayer', 'qada-asr-plus', 'qada-asr-count');
  await typeNumber(page, '500');
  await expect(page.getByTestId('qada-asr-count')).toHaveText('500');
  await press(page, 'qada-undo');
  await expect(page.getByTestId('qada-asr-count')).toHaveText('1');
});

test('Prayer keeps its place from the tab bar, and shows the times from Today’s next prayer', async ({
  page,
}) => {
  await launch(page, BRADFORD);
  for (let visit = 0; visit < 2; visit++) {
    await press(
      page,
      'tab-prayer',
      'qada-witr-plus',
      'tab-today',
      'tab-prayer',
    );
    await expect(page.getByTestId('qada-witr-plus')).toBeInViewport();
    await press(page, 'tab-today', 'today-prayer');
    await expect(page.getByTestId('time-fajr')).toBeInViewport();
  }
});
