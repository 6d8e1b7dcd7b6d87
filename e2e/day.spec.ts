import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {launch, moveClock, press} from './support/app';
import {counting, walking} from './support/saved';
import {reopen, selection, shown, skipOnboarding} from './support/user';

test('the selection of a fresh install is the same on every opening that day', async ({
  page,
}) => {
  await launch(page, {at: '2027-01-15T00:05+01:00', profile: null});
  await skipOnboarding(page);
  const first = await selection(page);
  for (const time of ['00:30', '12:00', '23:45']) {
    await reopen(page, `2027-01-15T${time}+01:00`);
    expect(await selection(page)).toEqual(first);
  }
});

test('the day rolls over at midnight while the app is open', async ({page}) => {
  await launch(page, {...walking('2027-01-15'), at: '2027-01-15T23:00+01:00'});
  await page.getByTestId('today-path-done').check();
  const before = await selection(page);
  await page.clock.pauseAt(new Date('2027-01-15T23:59:58+01:00'));
  await expect(shown(page, 'Friday 15 January')).toBeVisible();

  await page.clock.resume();
  await expect(shown(page, 'Saturday 16 January')).toBeVisible();
  await expect(page.getByTestId('today-path')).toContainText('Day 2');
  await expect(page.getByTestId('today-path-done')).not.toBeChecked();
  await expect(page.getByTestId('evening-card')).toBeHidden();
  (await selection(page)).forEach((card, i) =>
    expect(card).not.toBe(before[i]),
  );
});

test('an unfinished dhikr survives midnight, and a finished one gives way', async ({
  page,
}) => {
  const count = page.getByTestId('dhikr-count');
  await launch(page, counting(32));
  await page.getByTestId('today-dhikr').waitFor();
  await moveClock(page, '2027-01-16T00:01+01:00');
  await expect(shown(page, 'Saturday 16 January')).toBeVisible();
  await press(page, 'tab-dhikr', 'dhikr-tap');
  await expect(count).toHaveText('33');

  await moveClock(page, '2027-01-17T00:01+01:00');
  await expect(count).toHaveText('0');
  await press(page, 'tab-today');
  await expect(page.getByTestId('today-dhikr')).toContainText(
    t('today.dhikr', {counted: 0, target: 33}),
  );
});

test('the page says so once the path step and the dhikr are both done', async ({
  page,
}) => {
  const {profile, records} = walking('2027-01-15');
  await launch(page, {profile, records: {...records, ...counting(32).records}});
  await page.getByTestId('today-path-done').check();
  await expect(page.getByTestId('today-all-done')).toBeHidden();
  await press(page, 'tab-dhikr', 'dhikr-tap', 'tab-today');
  await expect(page.getByTestId('today-all-done')).toBeVisible();
});

test.describe('on a journey', () => {
  // Chromium lets only one session set the zone, so the test's own must be the first.
  test.use({timezoneId: ({}, provide) => provide(undefined)});

  test('a zone change moves the date forward and back, and each date keeps its own', async ({
    page,
    context,
  }) => {
    const device = await context.newCDPSession(page);
    const flyTo = timezoneId =>
      device.send('Emulation.setTimezoneOverride', {timezoneId});
    await flyTo('Europe/Berlin');
    await launch(page, {at: '2027-01-15T20:00+01:00'});
    await page.getByTestId('evening-gratitude').fill('A window seat');
    const friday = await selection(page);
    await reopen(page);

    await flyTo('Asia/Tokyo');
    await expect(shown(page, 'Saturday 16 January')).toBeVisible();
    const saturday = await selection(page);
    expect(saturday).not.toEqual(friday);

    await flyTo('Europe/London');
    await expect(shown(page, 'Friday 15 January')).toBeVisible();
    expect(await selection(page)).toEqual(friday);
    await expect(page.getByTestId('evening-gratitude')).toHaveValue(
      'A window seat',
    );

    await moveClock(page, '2027-01-16T08:00Z');
    await expect(shown(page, 'Saturday 16 January')).toBeVisible();
    expect(await selection(page)).toEqual(saturday);
  });
});
