import {act, screen} from '@testing-library/react-native';
import {Dimensions, StyleSheet} from 'react-native';
import {open, phoneWith, press} from './support/app';

const setFontScale = fontScale =>
  act(() => {
    const window = {width: 390, height: 844, scale: 3, fontScale};
    Dimensions.set({window, screen: window});
  });

beforeEach(() => setFontScale(1));

test.each([1, 2, 3, 4])(
  'at text size %i the phone’s font scale applies, until body text has doubled',
  async textScale => {
    await open(phoneWith({profile: {textScale}}));
    await press('tab-library', 'library-concept', 'library-item');
    const {allowFontScaling, maxFontSizeMultiplier, style} = screen
      .getAllByText(/^.{200,}$/)
      .at(-1).props;
    expect(allowFontScaling).not.toBe(false);
    const largest = StyleSheet.flatten(style).fontSize * maxFontSizeMultiplier;
    expect(largest).toBeCloseTo(32, 0);
  },
);

test('a larger font scale puts the paths in one column, while the app is open', async () => {
  await open();
  await press('tab-paths');
  expect(screen.getByTestId('path-inner-peace')).toHaveStyle({
    flexBasis: '40%',
  });
  setFontScale(1.5);
  expect(screen.getByTestId('path-inner-peace')).toHaveStyle({
    flexBasis: '100%',
  });
});
