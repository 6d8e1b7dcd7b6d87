import {bootPhone} from './phone';

/** react-native-haptic-feedback's native module on Android. */
export function fakeVibrator() {
  const phone = {silent: false, broken: false, felt: []};
  bootPhone('android', {
    RNHapticFeedback: {
      trigger(type, {ignoreAndroidSystemSettings}) {
        if (phone.broken) {
          throw new Error('No vibrator');
        }
        if (ignoreAndroidSystemSettings || !phone.silent) {
          phone.felt.push(type);
        }
      },
    },
  });
  return phone;
}
