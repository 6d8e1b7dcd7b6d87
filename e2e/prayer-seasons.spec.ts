import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {CITIES} from '../tests/support/records';
import {launch, moveClock, press} from './support/app';
import {inFront, onMwl, openPrayer} from './support/prayer';
import {reopen} from './support/user';

test.describe('a Manchester summer on mwl', () => {
  test.use({timezoneId: 'Europe/London'});
  const profile = onMwl(CITIES.manchester);

  test('No time, still due: isha and fajr are due tonight, and every box on offer works', async ({
    page,
  }) => {
    await launch(page, {profile, at: '2027-06-15T22:30+01:00'});
    await expect(page.getByTestId(/^today-mark/)).toHaveText([
      'Maghrib',
      'Isha',
    ]);
    await press(page, 'today-mark-isha', 'tab-prayer');
    for (const id of ['today-prayer', 'next-prayer']) {
      await expect(page.getByTestId(id)).toContainText(
        'Isha and Fajr are due tonight',
      );
      await expect(page.getByTestId(id)).not.toContainText('Dhuhr');
    }
    await expect(page.getByTestId('mark-isha')).toBeChecked();

    await moveClock(page, '2027-06-16T03:00+01:00');
    await press(page, 'tab-today');
    await page.getByTestId('today-mark-fajr').check();
  });

  test('Prayer, Settings and Reminders say beforehand that a time will go', async ({
    page,
  }) => {
    const warning = /From Friday 14 May, Fajr .* From Tuesday 18 May, Isha/;
    await openPrayer(page, profile, '2027-05-10T12:00+01:00');
    await expect(inFront(page, 'prayer-absent')).toContainText(warning);
    await inFront(page, 'open-settings').click();
    await press(page, 'settings-reminders', 'reminder-fajr');
    await expect(inFront(page, 'prayer-absent')).toContainText(warning);
    await moveClock(page, '2027-05-14T12:00+01:00');
    await expect(page.getByTestId('reminder-fajr')).toContainText(
      t('reminders.noTime'),
    );
    await press(page, 'back');
    await expect(page.getByTestId('reminders-gap')).toContainText('Fajr');
  });
});

test.describe('Ramadan', () => {
  test.use({timezoneId: 'Asia/Riyadh'});

  test('Hijri night: from maghrib it is the night of 1 Ramadan, with tomorrow’s fast', async ({
    page,
  }) => {
    const fast = /^Tomorrow: Suhoor ends\s05:\d\d · Iftar\s18:\d\d$/;
    await launch(page, {
      profile: {city: CITIES.makkah},
      at: '2027-02-07T17:00+03:00',
    });
    await expect(page.getByTestId('hijri-date')).toHaveText('30 Sha‘ban 1448');
    await expect(page.getByTestId('fast-times')).toBeHidden();
    await moveClock(page, '2027-02-07T21:00+03:00');
    for (const tab of ['tab-today', 'tab-prayer']) {
      await press(page, tab);
      await expect(page.getByTestId('hijri-date')).toHaveText(
        'Night of 1 Ramadan 1448',
      );
      await expect(inFront(page, 'fast-times')).toHaveText(fast);
    }
  });

  test('Ramadan’s isha: the page says why it moved, and why it moved back', async ({
    page,
  }) => {
    const note = page.getByTestId('prayer-ramadan-isha');
    await openPrayer(page, {city: CITIES.makkah}, '2026-02-18T12:00+03:00');
    await expect(note).toHaveText(t('ramadan.isha'));
    await expect(page.getByTestId('mark-fajr')).toContainText('Suhoor ended');
    await reopen(page, '2026-03-20T12:00+03:00');
    await press(page, 'tab-prayer');
    await expect(note).toHaveText(t('ramadan.ishaBack'));
    await expect(page.getByTestId('mark-fajr')).not.toContainText('Suhoor');
  });

  test('Prayer and the table name imsak and iftar, and the table has 30 days ahead with both dates', async ({
    page,
  }) => {
    await openPrayer(page, {city: CITIES.jakarta}, '2026-03-01T10:00+07:00');
    await expect(page.getByTestId('mark-fajr')).toContainText(
      'Suhoor ended (imsak) 04:33',
    );
    await expect(page.getByTestId('mark-maghrib')).toContainText('Iftar');
    await press(page, 'prayer-month');
    await expect(page.getByTestId('month-2026-03-01')).toHaveText(
      'Sun 1 March 12 Ramadan 04:43 05:55 12:09 15:12 18:15 19:24 Suhoor ends (imsak) 04:33 · Iftar 18:15',
      {useInnerText: true},
    );
    await expect(page.getByTestId(/^month-/)).toHaveCount(1 + 30);
    await expect(page.getByTestId('month-2026-03-20')).toHaveText(
      /^Fri 20 March1 Shawwal[\d:]+$/,
    );
  });
});
