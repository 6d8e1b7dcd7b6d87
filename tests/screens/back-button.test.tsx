import {act, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {open, phoneWith, press} from './support/app';

test('Android’s back button returns to the previous question, and leaves from the first', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const handlers = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, handler) => {
      handlers.add(handler);
      return {remove: () => handlers.delete(handler)};
    });
  const goBack = () =>
    act(async () => [...handlers].reverse().some(handler => handler()));
  await open(phoneWith({profile: null}));
  await press('intention-health', 'onboarding-continue');

  expect(await goBack()).toBe(true);
  expect(screen.getByTestId('intention-health')).toBeChecked();
  expect(await goBack()).toBe(false);
});
