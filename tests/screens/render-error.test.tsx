import {screen} from '@testing-library/react-native';
import {t} from '../../src/i18n';
import * as Library from '../../src/content/library';
import {button, open, press} from './support/app';
import {tapDhikr} from './support/input';

const fail = () => {
  throw new Error('Cannot draw');
};

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

test('a tab that cannot be drawn leaves the others usable, and gives a calm page whose way back keeps the records', async () => {
  jest.spyOn(Library, 'searchShelf').mockImplementation(fail);
  await open();
  await press('tab-dhikr');
  await tapDhikr(5);
  await press('tab-library');
  expect(screen.getByRole('heading', {name: t('crash.title')})).toBeVisible();
  expect(screen.queryByText(/Cannot draw/)).toBeNull();

  await press(button(t('crash.back')));
  expect(screen.getByRole('tab', {selected: true})).toHaveTextContent('Today');
  await press('tab-dhikr');
  expect(screen.getByTestId('dhikr-count')).toHaveTextContent('5');
});

test('the way back also leads out of a Paywall that cannot be drawn', async () => {
  const {billing} = await open();
  Object.defineProperty(billing, 'isSample', {get: fail});
  await press('tab-paths', 'path-forgiveness');
  await press(button(t('crash.back')));
  expect(screen.getByTestId('today-verse')).toBeVisible();
});
