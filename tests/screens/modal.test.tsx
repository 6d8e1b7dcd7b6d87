import {fireEvent, screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {t} from '../../src/i18n';
import {open, pass, press} from './support/app';

// Unpatched, react-native-modal calls InteractionManager as it opens, which React Native has removed.

afterEach(() => jest.restoreAllMocks());

test.each([
  ['android', 'at once', 1],
  ['ios', 'once the last has faded', 0],
])(
  'on %s a dialog opens, outlasts its animation, closes and opens again %s',
  async (system, _, atOnce) => {
    jest.replaceProperty(Platform, 'OS', system);
    await open();
    await press('open-settings', 'settings-delete');
    await pass(1000);
    expect(
      screen.getByRole('heading', {name: t('erase.title')}),
    ).toBeOnTheScreen();

    await press('dialog-cancel');
    expect(screen.queryByText(t('erase.title'))).toBeNull();
    await press('settings-delete');
    expect(screen.queryAllByText(t('erase.title'))).toHaveLength(atOnce);
    await pass(1000);
    expect(screen.getByText(t('erase.title'))).toBeOnTheScreen();
  },
);

test('Android’s back button closes a sheet and leaves the screen under it', async () => {
  await open();
  await press('tab-dhikr', 'dhikr-phrase');
  expect(screen.getByTestId('dhikr-own-phrase')).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('dhikr-own-phrase')).toBeNull();
  expect(screen.getByTestId('dhikr-tap')).toBeVisible();
});
