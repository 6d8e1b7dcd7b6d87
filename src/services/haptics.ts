import type {Haptics} from './types';

type Library = typeof import('react-native-haptic-feedback');

function play(type: 'impactLight' | 'impactHeavy'): void {
  const {trigger}: Library = require('react-native-haptic-feedback');
  // People count with the ringer off. The option skips only the library's own ringer check:
  // Android's "Touch feedback" setting still applies.
  trigger(type, {ignoreAndroidSystemSettings: true});
}

export const deviceHaptics: Haptics = {
  light: () => play('impactLight'),
  strong: () => play('impactHeavy'),
};
