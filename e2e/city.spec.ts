import {expect, test} from '@playwright/test';
import {t} from '../src/i18n';
import {launch, press} from './support/app';
import {goBack, pickCity, reopen, savedRecord, shown} from './support/user';

test.beforeEach(async ({page}) => {
  await launch(page);
  await press(page, 'tab-prayer', 'prayer-city');
});

test('Search: a city comes first under any of its spellings, with region and country', async ({
  page,
}) => {
  const search = page.getByTestId('city-search');
  for (const [row, spellings] of [
    [
      /^Istanbul.*(Turkey|Türkiye)$/,
      ['istanbul', 'ISTANBUL', 'İstanbul', 'ıstanbul'],
    ],
    [/^Diyarbakır.*(Turkey|Türkiye)$/, ['diyarbakir']],
    [
      /^(Köln|Cologne)North Rhine-Westphalia, Germany$/,
      ['koln', ' Köln ', 'Cologne'],
    ],
  ]) {
    for (const spelling of spellings) {
      await search.fill('qqqq');
      await expect(page.getByRole('alert')).toHaveText(t('city.noMatch'));
      await search.fill(spelling);
      await expect(page.getByTestId('city-result').first()).toHaveText(row);
    }
  }
});

test('the method follows the country, and a chosen one stays in it', async ({
  page,
}) => {
  const method = page.getByTestId('prayer-method');
  await pickCity(page, 'Istanbul');
  await expect(method).toContainText('Diyanet');
  await press(page, 'prayer-city');
  await pickCity(page, 'Cairo');
  await expect(method).toContainText('Egyptian');

  await press(page, 'prayer-method', 'method-mwl', 'back', 'prayer-city');
  await pickCity(page, 'Ankara');
  await expect(page.getByTestId('prayer-city')).toHaveText('Ankara');
  await expect(method).toContainText('Diyanet');
  await press(page, 'prayer-city');
  await pickCity(page, 'Luxor');
  await expect(method).toContainText('Muslim World League');
});

test.describe('with location allowed', () => {
  test.use({permissions: ['geolocation'], timezoneId: 'Europe/London'});

  test('Nearest city: a fix in Bradford gives Bradford, and the fix itself is not kept', async ({
    page,
    context,
  }) => {
    await context.setGeolocation({latitude: 53.8, longitude: -1.76});
    await press(page, 'city-locate');
    await expect(page.getByTestId('prayer-city')).toHaveText('Bradford');
    await reopen(page);
    const {lat, lng} = await savedRecord(page, 'profile');
    expect([lat, lng]).toEqual([
      expect.closeTo(53.794, 2),
      expect.closeTo(-1.752, 2),
    ]);
  });

  test('a fix far from any city shows the name and distance before it is taken', async ({
    page,
    context,
  }) => {
    await context.setGeolocation({latitude: 57, longitude: 1});
    await press(page, 'city-locate');
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByRole('alert')).toContainText(
      /Peterhead, United Kingdom, 1\d\d km/,
    );
    await press(page, 'question-cancel');
    await goBack(page);
    await expect(shown(page, 'Choose a city to see times')).toBeVisible();

    await press(page, 'prayer-city', 'city-locate', 'question-confirm');
    await expect(page.getByTestId('prayer-city')).toHaveText('Peterhead');
  });
});

test('denied location falls back to the search', async ({page, context}) => {
  await context.grantPermissions([]);
  await press(page, 'city-locate');
  await expect(page.getByRole('alert')).toHaveText(t('city.location.denied'));
  await pickCity(page, 'Berlin');
  await expect(page.getByTestId('time-dhuhr')).toHaveText('12:20');
});
