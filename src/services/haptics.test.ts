import {loggedPlaces, withBrokenLibrary} from '../../tests/support/fakes/phone';
import {fakeVibrator} from '../../tests/support/fakes/vibrator';

afterEach(() => jest.restoreAllMocks());

describe('on a phone', () => {
  test('a tap, the target and a change all differ, on silent too', () => {
    const phone = fakeVibrator();
    phone.silent = true;
    const {deviceHaptics} = require('./haptics');
    deviceHaptics.light();
    deviceHaptics.strong();
    deviceHaptics.change();
    expect(phone.felt).toEqual([
      'impactLight',
      'impactHeavy',
      'notificationError',
    ]);
  });

  test('a library that fails to load does not stop the count', async () => {
    jest.spyOn(console, 'warn').mockReset();
    fakeVibrator();
    const {light} = require('./haptics').deviceHaptics;
    expect(
      await withBrokenLibrary('react-native-haptic-feedback', light),
    ).toEqual([]);
    expect(loggedPlaces()).toEqual(['haptics.play']);
  });

  test('a failing motor does not stop the count', () => {
    jest.spyOn(console, 'warn').mockReset();
    fakeVibrator().broken = true;
    expect(require('./haptics').deviceHaptics.light).not.toThrow();
  });
});

describe('in a browser', () => {
  const {deviceHaptics} = require('./haptics.web');
  const browser = value =>
    Object.defineProperty(global, 'navigator', {value, configurable: true});

  test('the target is longer than a tap, and a change has three beats', () => {
    const lengths = [];
    browser({vibrate: length => lengths.push(length)});
    deviceHaptics.light();
    deviceHaptics.strong();
    deviceHaptics.change();
    expect(lengths[1]).toBeGreaterThan(lengths[0]);
    expect(lengths[2].filter((_, i) => i % 2 === 0)).toHaveLength(3);
  });

  test('nothing happens where it cannot vibrate', () => {
    browser({});
    expect(deviceHaptics.light).not.toThrow();
    expect(deviceHaptics.strong).not.toThrow();
  });
});
