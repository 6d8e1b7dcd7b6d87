// After react-native-haptic-feedback's spec and its Android module.
import type {Device} from '../device/Device';

export function haptics({native, system}: Device) {
  const motor = {silentMode: false, felt: [] as string[]};
  function trigger(type: string, {ignoreAndroidSystemSettings}) {
    if (system === 'ios' || ignoreAndroidSystemSettings || !motor.silentMode) {
      motor.felt.push(type);
    }
  }

  native.provide('RNHapticFeedback', () => ({
    calls: {
      trigger,
      triggerPattern: (_beats, options) => trigger('pattern', options),
      isSupported: () => true,
      stop() {},
    },
  }));
  return motor;
}
