import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {oldProfile} from '../tests/support/oldProfile';
import {CITIES} from '../tests/support/records';
import {launch, press} from './support/app';
import {inFront, onMwl, openPrayer, pressInPlace} from './support/prayer';
import {pickCity, reopen, shown, typeNumber} from './support/user';

test('onboarding shows a city’s times, whose they are and the others in use, and keeps the choice', async ({
  page,
}) => {
  await launch(page, {profile: null});
  await press(page, 'onboarding-skip', 'onboarding-skip');
  await pickCity(page, 'Berlin');
  await page.clock.runFor(400);
  await expect(page.getByTestId('times-preview')).toContainText(
    'Diyanet for Europe',
  );
  await expect(page.getByTestId('preview-maghrib')).toHaveText('16:28');
  await expect(page.getByTestId('method-mwl')).toContainText(
    /Fajr 06:06.*Asr 14:03.*Isha 18:19/,
  );
  await press(page, 'method-mwl');
  await expect(page.getByTestId('preview-maghrib')).toHaveText('16:22');
  await press(
    page,
    'onboarding-continue',
    'onboarding-skip',
    'onboarding-start',
    'tab-prayer',
  );
  await expect(page.getByTestId('time-maghrib')).toHaveText('16:22');
  await expect(page.getByTestId('method-keep')).toBeHidden();
});

test('where mosques differ, Prayer asks in the page until it is answered', async ({
  page,
}) => {
  await openPrayer(page, {city: CITIES.berlin}, '2027-06-21T14:00+02:00');
  await pressInPlace(page, 'method-mwl', 'method-diyanetEurope');
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, 'method-keep');
  await reopen(page);
  await press(page, 'tab-prayer');
  await expect(page.getByTestId('prayer-method')).toContainText(
    'Diyanet for Europe',
  );
  await expect(page.getByTestId('method-keep')).toBeHidden();
});

test('Calculation shows times as they change, takes typed minutes, and disables a step that would do nothing', async ({
  page,
}) => {
  await openPrayer(page, {city: CITIES.berlin});
  await press(page, 'prayer-method');
  await expect(shown(page, t('options.asr.prints.diyanet'))).toBeVisible();
  await expect(page.getByTestId('asr-hanafi')).toContainText(
    'unlike your timetable',
  );

  await press(page, 'adjust-maghrib-count');
  await typeNumber(page, '-30');
  await expect(page.getByRole('alert')).toHaveText(
    'The number must be from −6 to 30.',
  );
  await typeNumber(page, '-6');
  await expect(page.getByTestId('preview-maghrib')).toHaveText('16:22');
  await expect(page.getByTestId('adjust-maghrib-minus')).toBeDisabled();
  await press(page, 'adjust-maghrib-plus');
  await expect(page.getByTestId('preview-maghrib')).toHaveText('16:23');
});

test('a winter’s minutes cannot be lost while their prayer has no time', async ({
  page,
}) => {
  const minutes = {
    [CITIES.berlin.id]: {fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 15},
  };
  await openPrayer(
    page,
    {...onMwl(CITIES.berlin), minutes},
    '2027-06-21T14:00+02:00',
  );
  await press(page, 'prayer-method');
  await expect(page.getByTestId('adjust-isha-count')).toHaveText('+15');
  await expect(page.getByTestId('adjust-isha-minus')).toBeDisabled();
  await expect(page.getByTestId('adjust-isha-plus')).toBeDisabled();
});

test('An update: someone whose default has changed is told once, and nobody else', async ({
  page,
}) => {
  const notice = inFront(page, 'times-moved');
  await launch(page, {records: {profile: oldProfile(CITIES.jakarta)}});
  await expect(notice).toContainText(/Kemenag.*Muslim World League/);
  await press(page, 'times-moved-close');
  await reopen(page);
  await expect(page.getByTestId('today-prayer')).toBeVisible();
  await expect(notice).toBeHidden();

  await launch(page, {records: {profile: oldProfile(CITIES.istanbul)}});
  await expect(page.getByTestId('today-prayer')).toContainText('Istanbul');
  await expect(notice).toBeHidden();
});
