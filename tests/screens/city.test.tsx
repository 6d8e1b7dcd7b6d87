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
    expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('12:20');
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

test('a city whose zone the phone does not know is shown on the app’s own offsets', async () => {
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
  expect(saved(phone, 'profile').place.name).toBe('Tokyo');
  expect(screen.getByTestId('time-dhuhr')).toHaveTextContent('11:50');
});

test('a near city on another clock than the phone’s is not taken unasked', async () => {
  const phone = await openPicker(phoneWith({zone: 'Asia/Jakarta'}));
  phone.locator.locate.mockResolvedValue({
    status: 'found',
    lat: 53.8,
    lng: -1.76,
  });
  await press('city-locate');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Bradford.*clock differs/,
  );
  expect(saved(phone, 'profile').cityId).toBeNull();
  await press('question-confirm');
  expect(saved(phone, 'profile').place.name).toBe('Bradford');
});

test('a fix near Datça on a Turkish phone takes Datça, not Kos', async () => {
  const phone = await openPicker(phoneWith({zone: 'Europe/Istanbul'}));
  phone.locator.locate.mockResolvedValue({
    status: 'found',
    lat: 36.738,
    lng: 27.684,
  });
  await press('city-locate');
  expect(phone.locator.locate).toHaveBeenCalled();
  expect(saved(phone, 'profile').place.name).toBe('Datça');
});

test('a saved city in an unknown zone asks for a city, and marks still work', async () => {
  await open(
    phoneWith({profile: {city: {...CITIES.berlin, tz: 'Europe/Unknown'}}}),
  );
  await press('tab-prayer', 'mark-fajr');
  expect(screen.getByText(t('prayer.noCity'))).toBeVisible();
  expect(screen.queryByTestId('time-fajr')).toBeNull();
  expect(screen.getByTestId('mark-fajr')).toBeChecked();
});
