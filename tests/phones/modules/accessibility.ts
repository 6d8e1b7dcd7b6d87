// After NativeAccessibilityInfo.js for Android, and NativeAccessibilityManager.js for iOS.
import type {Device} from '../device/Device';

export function accessibility({native, system}: Device) {
  const settings = {
    reduceMotion: false,
    screenReader: false,
    announced: [] as string[],
  };
  const reduceMotion = tell => tell(settings.reduceMotion);
  const screenReader = tell => tell(settings.screenReader);
  const announce = (words: string) => {
    settings.announced.push(words);
  };

  if (system === 'android') {
    native.provide('AccessibilityInfo', () => ({
      calls: {
        isReduceMotionEnabled: reduceMotion,
        isTouchExplorationEnabled: screenReader,
        announceForAccessibility: announce,
      },
    }));
  } else {
    native.provide('AccessibilityManager', () => ({
      calls: {
        getCurrentReduceMotionState: reduceMotion,
        getCurrentVoiceOverState: screenReader,
        announceForAccessibility: announce,
        announceForAccessibilityWithOptions: announce,
      },
    }));
  }
  return settings;
}
