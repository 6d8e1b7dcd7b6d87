import {AppState} from 'react-native';
import {getTimeZone, uses24HourClock} from 'react-native-localize';
import type {Clock} from './types';

export const systemClock: Clock = {
  now: () => Date.now(),
  // Hermes keeps the zone that it started in, so it is asked of the system each time.
  zone: getTimeZone,
  uses24Hours: uses24HourClock,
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
