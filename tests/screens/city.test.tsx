import {screen} from '@testing-library/react-native';
import {t} from '../../src/i18n';
import {CITIES} from '../support/records';
import {holdNext, open, phoneWith, press, saved} from './support/app';
import {write} from './support/input';

afterEach(() => jest.restoreAllMocks());

async function openPicker(phone = phoneWith()) {
  await open(phone);
  await press('tab-prayer', 'prayer-city');
  return phone;
}

async function pick(name) {
  await write('city-search', name);
  await press('city-result');
}

test.each(['timeout', 'unavailable', 'denied'])(
  'location that ends in “%s” is explained, and the search still works',
  async status => {
    const {locator} = await openPicker();
    expect(locator.locate).not.toHaveBeenCalled();
    const answer = holdNext(locator, 'locate');
    await press('city-locate');
    expect(screen.getByTestId('city-locate')).toBeBusy();

    await answer({status});
    expect(screen.getByRole('alert')).toHaveTextContent(
      t(`city.location.${status}`),
    );
    expect(screen.getByTestId('city-locate')).toBeEnabled();
    await pick('Berlin');
    expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('12:16');
  },
);

test('a slow fix does not replace a city that was searched for meanwhile', async () => {
  const phone = await openPicker();
  const answer = holdNext(phone.locator, 'locate');
  await press('city-locate');
  await pick('Berlin');
  await answer({status: 'found', lat: 53.8, lng: -1.76});
  expect(screen.getByTestId('prayer-city')).toHaveTextContent('Berlin');
});

test('a city whose zone the phone does not know is not taken, and the picker says why', async () => {
  const {DateTimeFormat} = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(
    (locale, options) =>
      new DateTimeFormat(locale, {
        ...options,
        timeZone: options.timeZone.replace('Asia/Tokyo', 'Asia/Unknown'),
      }),
  );
  const phone = await openPicker();
  await pick('Tokyo');
  expect(screen.getByRole('alert')).toHaveTextContent(
    t('city.unknownZone', {city: 'Tokyo'}),
  );
  expect(saved(phone, 'profile').cityId).toBeNull();
});

test('a saved city in an unknown zone shows no times and says why, and marks still work', async () => {
  await open(
    phoneWith({profile: {city: {...CITIES.berlin, tz: 'Europe/Unknown'}}}),
  );
  await press('tab-prayer', 'mark-fajr');
  expect(
    screen.getByText(t('city.unknownZone', {city: 'Berlin'})),
  ).toBeVisible();
  expect(screen.queryByTestId('time-fajr')).toBeNull();
  expect(screen.getByTestId('mark-fajr')).toBeChecked();
});
