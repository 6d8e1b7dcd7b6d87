import type {Haptics} from './types';

const LIGHT_MS = 10;
const STRONG_MS = 80;

// Safari and most desktop browsers have no `vibrate`.
export const deviceHaptics: Haptics = {
  light() {
    navigator.vibrate?.(LIGHT_MS);
  },
  strong() {
    navigator.vibrate?.(STRONG_MS);
  },
};
