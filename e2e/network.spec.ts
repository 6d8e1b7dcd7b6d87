import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {launch, moveClock, press} from './support/app';
import {ON_MWL} from './support/scenes/parts';
import {goBack, pickCity, reopen, tapDhikr} from './support/user';

const isCityList = url => /\/cities-[^/]*\.js$/.test(url);

test('a whole run asks for nothing but its own files, and logs no error', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  const complaints = [];
  context.on('request', request => requests.push(request));
  page.on('websocket', socket => complaints.push(socket.url()));
  page.on('pageerror', error => complaints.push(error.message));
  page.on(
    'response',
    response => response.status() >= 400 && complaints.push(response.url()),
  );
  page.on(
    'console',
    message =>
      message.type() === 'error' &&
      complaints.push(`${message.text()} ${message.location().url}`),
  );
  async function visit(...ids) {
    await press(page, ...ids);
    await goBack(page);
  }

  await launch(page, {profile: null});
  await press(
    page,
    'intention-peace',
    'onboarding-continue',
    'onboarding-skip',
  );
  await pickCity(page, 'Berlin');
  await press(
    page,
    'onboarding-continue',
    'onboarding-path-inner-peace',
    'onboarding-continue',
    'onboarding-start',
  );
  await visit('today-verse');
  await visit('today-dua');
  await visit('today-path', 'path-task-done');
  await visit(
    'tab-paths',
    'path-forgiveness',
    'paywall-buy',
    'path-forgiveness',
  );
  await visit('tab-library', 'library-item');
  await visit(
    'tab-prayer',
    'mark-fajr',
    'qada-fajr-plus',
    'prayer-method',
    'asr-hanafi',
  );
  await press(page, 'tab-dhikr');
  await tapDhikr(page, 33);
  await press(page, 'dhikr-completions', 'sheet-close', 'tab-today');
  await moveClock(page, '2027-01-15T20:00+01:00');
  await page.getByTestId('evening-gratitude').fill('Rain');
  await reopen(page, '2027-01-16T08:00+01:00');
  await visit('open-past-days', 'past-day');
  await goBack(page);
  await visit(
    'open-settings',
    'theme-dark',
    'settings-reminders',
    'reminder-morning',
    'reminder-isha',
  );
  await visit('settings-about', 'about-licences', 'licence', 'back');
  await goBack(page);
  await press(page, 'settings-delete', 'dialog-confirm');
  await page.getByTestId('onboarding-skip').waitFor();

  const asked = requests.map(
    request => `${request.method()} ${request.url().replace(baseURL, '')}`,
  );
  expect(asked).toContain('GET /');
  expect(
    asked.filter(line => !/^GET \/(icon\.svg|assets\/[\w.-]+)?$/.test(line)),
  ).toEqual([]);
  expect(complaints).toEqual([]);
});

test('pages, sheets and the ring open where the network goes as soon as Today shows', async ({
  page,
  context,
}) => {
  await launch(page);
  await page.getByTestId('today-verse').waitFor();
  await context.setOffline(true);
  await press(page, 'tab-paths', 'path-forgiveness');
  await expect(page.getByTestId('plan-3m')).toBeVisible();
  await press(page, 'paywall-close', 'tab-dhikr');
  await expect(page.getByTestId('dhikr-tap').locator('svg')).toBeVisible();
  await press(page, 'open-settings');
  await expect(page.getByTestId('settings-about')).toBeVisible();
});

test('the city list is fetched only when the picker opens', async ({page}) => {
  const fetched = [];
  page.on('request', request => fetched.push(request.url()));
  await launch(page, {profile: ON_MWL});
  await press(page, 'tab-paths', 'tab-library', 'tab-dhikr', 'tab-prayer');
  await expect(page.getByTestId('time-dhuhr')).toHaveText('12:16');
  expect(fetched.filter(isCityList)).toEqual([]);

  await press(page, 'prayer-city');
  await page.getByTestId('city-result').first().waitFor();
  expect(fetched.filter(isCityList)).toHaveLength(1);
});

test('a city list that could not be fetched says so, and Try again opens it', async ({
  page,
  context,
}) => {
  await launch(page);
  await press(page, 'tab-prayer');
  await context.setOffline(true);
  await press(page, 'prayer-city');
  await expect(page.getByRole('alert')).toHaveText(t('city.listFailed'));

  await context.setOffline(false);
  await page.getByRole('button', {name: t('common.retry')}).click();
  await expect(page.getByTestId('city-result').first()).toBeVisible();
});
