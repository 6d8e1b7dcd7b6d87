import {AppState} from 'react-native';
import {uses24Hours, zone} from './locale';
import type {Clock} from './types';

export const systemClock: Clock = {
  now: () => Date.now(),
  zone,
  uses24Hours,
  onForeground(listener) {
    // iOS passes through "inactive" for every system prompt, which is no return.
    let away = AppState.currentState === 'background';
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active' && away) {
        listener();
      }
      away = state === 'background' || (away && state !== 'active');
    });
    return () => subscription.remove();
  },
};
