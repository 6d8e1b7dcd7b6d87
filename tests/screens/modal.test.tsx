import {fireEvent, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {t} from '../../src/i18n';
import {open, pass, press} from './support/app';

// Unpatched, react-native-modal calls InteractionManager as it opens, which React Native has removed.

test('a dialog opens, outlasts its animation, closes and opens again', async () => {
  await open();
  await press('open-settings', 'settings-delete');
  await pass(1000);
  expect(
    screen.getByRole('heading', {name: t('erase.title')}),
  ).toBeOnTheScreen();

  await press('dialog-cancel');
  expect(screen.queryByText(t('erase.title'))).toBeNull();
  await press('settings-delete');
  expect(screen.getByText(t('erase.title'))).toBeOnTheScreen();
});

test('Android’s back button closes a sheet and leaves the screen under it', async () => {
  await open();
  await press('tab-dhikr', 'dhikr-phrase');
  expect(screen.getByTestId('dhikr-own-phrase')).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByTestId('dhikr-own-phrase')).toBeNull();
  expect(screen.getByTestId('dhikr-tap')).toBeVisible();
});
