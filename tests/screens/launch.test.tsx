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
  globalThis.citiesLoaded = true;
  return jest.requireActual('../../src/content/generated/cities.json');
});
jest.mock('../../src/content/generated/licences.json', () => {
  globalThis.licencesCameLater = 'builtBeforeOtherScreens' in globalThis;
  return jest.requireActual('../../src/content/generated/licences.json');
});

const {ITEMS} = jest.requireMock('../../src/content/generated/items');
const mockBuiltItems = () =>
  Object.keys(ITEMS).filter(id => ITEMS[id].mock.calls.length > 0);

// One test, since what has been loaded stays loaded for the rest of the file.
test('Today comes before the other screens, their items and the licences, and cities wait for their screen', async () => {
  const phone = await open(phoneWith({profile: {city: CITIES.berlin}}));
  expect(screen.getByTestId('today-prayer')).toHaveTextContent(
    /Dhuhr at 12:16/,
  );
  const {verseId, duaId, storyId} = saved(phone, 'logs/2027-01-15');
  expect(globalThis.builtBeforeOtherScreens.sort()).toEqual(
    [verseId, duaId, storyId, 'dhikr-subhanallah'].sort(),
  );
  expect(globalThis.licencesCameLater).toBe(true);

  await press('tab-prayer', 'open-settings');
  expect(globalThis.citiesLoaded).toBeUndefined();
  await press('settings-city');
  expect(globalThis.citiesLoaded).toBe(true);
});
