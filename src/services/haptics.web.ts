import type {Haptics} from './types';

const LIGHT_MS = 10;
const STRONG_MS = 80;
const THREE_BEATS_MS = [30, 50, 30, 50, 30];

// Safari and most desktop browsers have no `vibrate`.
export const deviceHaptics: Haptics = {
  light() {
    navigator.vibrate?.(LIGHT_MS);
  },
  strong() {
    navigator.vibrate?.(STRONG_MS);
  },
  change() {
    navigator.vibrate?.(THREE_BEATS_MS);
  },
};
