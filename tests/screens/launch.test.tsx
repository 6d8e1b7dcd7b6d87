import {screen} from '@testing-library/react-native';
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
jest.mock('../../src/navigation/otherScreens', () => {
  globalThis.builtBeforeOtherScreens = mockBuiltItems();
  return jest.requireActual('../../src/navigation/otherScreens');
});
jest.mock('../../src/content/generated/cities.json', () => {
  (globalThis.loadedLists ??= []).push('cities');
  return jest.requireActual('../../src/content/generated/cities.json');
});
jest.mock('../../src/content/generated/licences.json', () => {
  (globalThis.loadedLists ??= []).push('licences');
  return jest.requireActual('../../src/content/generated/licences.json');
});

const {ITEMS} = jest.requireMock('../../src/content/generated/items');
const mockBuiltItems = () =>
  Object.keys(ITEMS).filter(id => ITEMS[id].mock.calls.length > 0);
const loadedLists = () => globalThis.loadedLists ?? [];

// One test, since what has been loaded stays loaded for the rest of the file.
test('Today comes before the other screens and their items, and cities and licences wait for their screens', async () => {
  const phone = await open(phoneWith({profile: {city: CITIES.berlin}}));
  expect(screen.getByTestId('today-prayer')).toHaveTextContent(
    /Dhuhr at 12:16/,
  );
  const {verseId, duaId, storyId} = saved(phone, 'logs/2027-01-15');
  expect(globalThis.builtBeforeOtherScreens.sort()).toEqual(
    [verseId, duaId, storyId, 'dhikr-subhanallah'].sort(),
  );

  await press('tab-prayer', 'open-settings', 'settings-about');
  expect(loadedLists()).toEqual([]);
  await press('about-licences');
  expect(loadedLists()).toEqual(['licences']);
  await press('back', 'back', 'settings-city');
  expect(loadedLists()).toEqual(['licences', 'cities']);
});
