import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {PRAYERS} from '../src/model/prayers';
import {CITIES} from '../tests/support/records';
import {doubleTap, launch, moveClock, press} from './support/app';
import {onMwl, openPrayer, pressInPlace} from './support/prayer';
import {reopen, typeNumber} from './support/user';

test.use({timezoneId: 'Europe/London'});

const BRADFORD = {profile: {city: CITIES.bradford}};

test('Late tick: one tap after midnight marks last night’s isha, and only a week can be edited', async ({
  page,
}) => {
  await launch(page, {
    profile: onMwl(CITIES.bradford),
    at: '2027-01-16T00:20Z',
  });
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
  await press(page, 'tab-prayer', 'qada-asr-count', 'qada-for-all');
  await typeNumber(page, '2191');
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

test('a day’s five marks take five taps on Today, with no scrolling', async ({
  page,
}) => {
  await launch(page, {...BRADFORD, at: '2027-01-15T07:00Z'});
  const box = page.getByTestId('today-mark');
  for (const [i, time] of [
    '07:00',
    '12:45',
    '14:30',
    '16:30',
    '21:00',
  ].entries()) {
    await moveClock(page, `2027-01-15T${time}Z`);
    await expect(box).toHaveText(PRAYERS[i], {ignoreCase: true});
    await expect(box).toBeInViewport({ratio: 1});
    await press(page, 'today-mark');
  }
  await press(page, 'tab-prayer');
  const day = page.getByTestId('marks-day-2027-01-15');
  await expect(day).toHaveAccessibleName(/all five marked/);
  await press(page, 'mark-asr');
  await expect(day).toHaveAccessibleName(/some marked/);
});

test('an earlier day is let go after a while away, so a later tick is today’s', async ({
  page,
}) => {
  await openPrayer(page, BRADFORD.profile, '2027-01-15T08:30Z');
  for (const [prayer, back] of [
    ['fajr', '08:50'],
    ['dhuhr', '13:50'],
  ]) {
    await press(page, 'marks-day-2027-01-14', `mark-${prayer}`);
    await moveClock(page, `2027-01-15T${back}Z`);
    await press(page, `mark-${prayer}`);
    await expect(page.getByTestId('marks-day-2027-01-15')).toBeChecked();
    await expect(page.getByTestId(`mark-${prayer}`)).toBeChecked();
  }
  await press(page, 'marks-day-2027-01-14');
  await expect(page.getByRole('checkbox', {checked: true})).toHaveCount(2);
});

test('a full day is made up in one tap, is on record, and can be undone', async ({
  page,
}) => {
  const history = page.getByTestId('qada-history');
  const total = page.getByTestId('qada-total');
  await openPrayer(page, {});
  await expect(page.getByTestId('qada-day-done')).toBeDisabled();
  await press(page, 'qada-fajr-count', 'qada-for-all');
  await typeNumber(page, '10');
  await expect(history).toContainText('0 today, 0 in all');
  await press(page, 'qada-day-done');
  await expect(total).toHaveText('54');
  await expect(history).toHaveText(/Today, 08:3\d.*6 today, 6 in all/);

  await moveClock(page, '2027-01-16T09:00Z');
  await press(page, 'qada-day-done', 'qada-undo');
  await expect(total).toHaveText('54');
  await expect(history).toHaveText(/Yesterday.*0 today, 6 in all/);
});

test('a double tap on Undo takes back today’s slip, and not yesterday’s typing', async ({
  page,
}) => {
  await openPrayer(page, {});
  await press(page, 'qada-witr-count');
  await typeNumber(page, '2191');
  await moveClock(page, '2027-01-16T09:00Z');
  await press(page, 'qada-witr-plus');
  await doubleTap(page, 'qada-undo');
  await expect(page.getByTestId('qada-witr-count')).toHaveText('2,191');
});

for (const [width, textScale] of [
  [390, 1],
  [320, 4],
]) {
  test.describe(`${width} wide at text size ${textScale}`, () => {
    test.use({viewport: {width, height: 844}, locale: 'en-US'});

    test('the week strip and the steppers stay under the finger', async ({
      page,
    }) => {
      // A Friday night in Ramadan, when today's rows differ most from other days'.
      await openPrayer(
        page,
        {...BRADFORD.profile, textScale},
        '2027-02-12T02:00Z',
      );
      await pressInPlace(
        page,
        'marks-day-2027-02-06',
        'marks-day-2027-02-10',
        'mark-asr',
        'marks-day-2027-02-12',
        'qada-dhuhr-plus',
      );
      await press(page, 'qada-dhuhr-count', 'qada-for-all');
      await typeNumber(page, '1000');
      await pressInPlace(
        page,
        'qada-dhuhr-minus',
        'qada-day-done',
        'qada-undo',
        'qada-dhuhr-plus',
      );
    });
  });
}
