import {catchable} from './catchable';
import {deviceLog} from './log';
import type {Haptics} from './types';

type Library = typeof import('react-native-haptic-feedback');

function play(type: Parameters<Library['trigger']>[0]): void {
  try {
    catchable(() => {
      const {trigger}: Library = require('react-native-haptic-feedback');
      // People count with the ringer off. The option skips only the library's own ringer check:
      // Android's "Touch feedback" setting still applies.
      trigger(type, {ignoreAndroidSystemSettings: true});
    });
  } catch (error) {
    deviceLog.error('haptics.play', error);
  }
}

export const deviceHaptics: Haptics = {
  light: () => play('impactLight'),
  strong: () => play('impactHeavy'),
  // The one type with three beats on every phone. A pattern of our own is silent before iPhone 8.
  change: () => play('notificationError'),
};
