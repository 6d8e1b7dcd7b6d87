import {screen} from '@testing-library/react-native';
import {freeStoryOn} from '../../src/content';
import {CITIES} from '../support/records';
import {open, phoneWith, press, saved} from './support/app';

// These run at import, before a test could set up anything of its own.
jest.mock('../../src/content/generated/items', () => {
  const content = jest.requireActual('../../src/content/generated/items');
  const makers = Object.entries(content.ITEMS).map(([id, make]) => [
    id,
    jest.fn(make),
  ]);
  return {...content, ITEMS: Object.fromEntries(makers)};
});
jest.mock('../../src/screens/Settings/SettingsScreen', () => {
  globalThis.settingsLoaded = true;
  return jest.requireActual('../../src/screens/Settings/SettingsScreen');
});
jest.mock('../../src/content/generated/cities.json', () => {
  globalThis.citiesLoaded = true;
  return jest.requireActual('../../src/content/generated/cities.json');
});
jest.mock('../../src/content/generated/licences.json', () => {
  globalThis.licencesLoaded = true;
  return jest.requireActual('../../src/content/generated/licences.json');
});

const {ITEMS} = jest.requireMock('../../src/content/generated/items');
const builtItems = () =>
  Object.keys(ITEMS).filter(id => ITEMS[id].mock.calls.length > 0);

// One test, since what has been loaded stays loaded for the rest of the file.
test('launch builds only Today’s items, and Settings, the licences and the cities wait for their screens', async () => {
  const phone = phoneWith({
    profile: {city: CITIES.berlin, methods: {DE: 'mwl'}},
  });
  await open(phone);
  expect(screen.getByTestId('today-prayer')).toHaveTextContent(
    /Dhuhr \/ Jumu‘ah at 12:16/,
  );
  const {verseId, duaId, storyId} = saved(phone, 'logs/2027-01-15');
  expect(builtItems().sort()).toEqual(
    [
      verseId,
      duaId,
      storyId,
      freeStoryOn('2027-01-15').id,
      'dhikr-subhanallah',
    ].sort(),
  );
  expect(globalThis.settingsLoaded).toBeUndefined();

  await press('tab-prayer', 'open-settings');
  expect(globalThis.settingsLoaded).toBe(true);
  expect(globalThis.licencesLoaded).toBeUndefined();
  expect(globalThis.citiesLoaded).toBeUndefined();
  await press('settings-city');
  expect(globalThis.citiesLoaded).toBe(true);
});
