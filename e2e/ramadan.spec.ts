import {expect, test} from '@playwright/test';
import {CITIES} from '../tests/support/records';
import {launch, moveClock, press} from './support/app';
import {inFront, openPrayer} from './support/prayer';

const JAKARTA = {city: CITIES.jakarta};
const fast = page => inFront(page, 'fast-times');

test.use({timezoneId: 'Asia/Jakarta'});

test('Today follows a fast from suhoor to the hour after iftar', async ({
  page,
}) => {
  await launch(page, {profile: JAKARTA, at: '2026-03-01T04:20+07:00'});
  await expect(fast(page)).toHaveText(
    'Suhoor ends (imsak) 04:33 · Iftar 18:15',
  );
  for (const [time, words] of [
    ['04:33', 'Suhoor ended 04:33 · Iftar 18:15'],
    ['18:14', 'Suhoor ended 04:33 · Iftar 18:15'],
    ['18:15', 'Iftar was at 18:15'],
    ['19:15', /^Tomorrow: Suhoor ends/],
  ]) {
    await moveClock(page, `2026-03-01T${time}+07:00`);
    await expect(fast(page)).toHaveText(words);
  }
  await expect(page.getByTestId('today-other-clock')).toBeHidden();
  await expect(page.getByTestId('today-sighting')).toBeHidden();
});

test('neither fajr’s time nor its countdown passes for the end of suhoor', async ({
  page,
}) => {
  await page.setViewportSize({width: 360, height: 740});
  await openPrayer(page, {...JAKARTA, textScale: 3}, '2026-03-01T04:20+07:00');
  await expect(fast(page)).toHaveText('Suhoor ends before fajr, at 04:33');
  const row = page.getByTestId('mark-fajr');
  const fajr = await page.getByTestId('time-fajr').boundingBox();
  const imsak = await row.getByText('imsak').boundingBox();
  expect(imsak.y).toBeGreaterThanOrEqual(fajr.y + fajr.height);

  await moveClock(page, '2026-03-01T04:33+07:00');
  await expect(fast(page)).toHaveText('Suhoor ended at 04:33');
  await expect(row).toContainText('Suhoor ended (imsak) 04:33');
});

test('Ramadan’s first night can be put off by a day from Today', async ({
  page,
}) => {
  await launch(page, {profile: JAKARTA, at: '2027-02-07T20:00+07:00'});
  await expect(page.getByTestId('today-sighting')).toContainText('Ramadan');
  await press(page, 'today-sighting', 'hijri-shift-minus', 'sheet-close');
  await expect(page.getByTestId('hijri-date')).toHaveText(
    'Night of 30 Sha‘ban 1448',
  );
  await expect(page.getByTestId('fast-times')).toBeHidden();
});

test('the last iftar is shown, and one more fast can be had from Today', async ({
  page,
}) => {
  await launch(page, {profile: JAKARTA, at: '2027-03-08T18:20+07:00'});
  await expect(fast(page)).toHaveText(/^Iftar was at\s18:1\d$/);
  await moveClock(page, '2027-03-09T04:00+07:00');
  await expect(page.getByTestId('fast-times')).toBeHidden();
  await expect(page.getByTestId('today-sighting')).toContainText('Eid');
  await press(page, 'today-sighting', 'hijri-shift-minus', 'sheet-close');
  await expect(fast(page)).toContainText('Suhoor ends (imsak) 04:33');
});

test.describe('Jakarta kept on a phone in Makkah', () => {
  test.use({timezoneId: 'Asia/Riyadh'});

  test('Today says whose iftar it shows, and offers a change of city', async ({
    page,
  }) => {
    await launch(page, {profile: JAKARTA, at: '2026-03-01T12:00+03:00'});
    await expect(fast(page)).toHaveText(
      'In Jakarta: Suhoor ended 04:33 · Iftar 18:15',
    );
    await moveClock(page, '2026-03-01T18:00+03:00');
    await expect(fast(page)).toHaveText(/^Tomorrow in Jakarta: /);
    await page.getByTestId('today-other-clock').getByRole('button').click();
    await expect(page.getByTestId('city-search')).toBeVisible();
  });
});
