import {fakeVibrator} from '../../tests/support/fakes/vibrator';

afterEach(() => jest.restoreAllMocks());

describe('on a phone', () => {
  test('a tap is light and the target is heavy, on silent too', () => {
    const phone = fakeVibrator();
    phone.silent = true;
    const {deviceHaptics} = require('./haptics');
    deviceHaptics.light();
    deviceHaptics.strong();
    expect(phone.felt).toEqual(['impactLight', 'impactHeavy']);
  });

  test('a failing motor does not stop the count', () => {
    jest.spyOn(console, 'warn').mockImplementation();
    fakeVibrator().broken = true;
    expect(require('./haptics').deviceHaptics.light).not.toThrow();
  });
});

describe('in a browser', () => {
  const {deviceHaptics} = require('./haptics.web');
  const browser = value =>
    Object.defineProperty(global, 'navigator', {value, configurable: true});

  test('the target vibrates for longer than a tap', () => {
    const lengths = [];
    browser({vibrate: length => lengths.push(length)});
    deviceHaptics.light();
    deviceHaptics.strong();
    expect(lengths[1]).toBeGreaterThan(lengths[0]);
  });

  test('nothing happens where it cannot vibrate', () => {
    browser({});
    expect(deviceHaptics.light).not.toThrow();
    expect(deviceHaptics.strong).not.toThrow();
  });
});
