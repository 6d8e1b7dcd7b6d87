import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import build from '../content/generated/build.json';
import {analyticsFor} from './analytics';
import {systemClock} from './clock';
import {deviceHaptics} from './haptics';
import {deviceLocator} from './location';
import {localLog} from './log';
import type {Services} from './types';

/** What a phone and a browser choose alike. */
export const commonServices = (): Omit<Services, 'billing' | 'reminders'> => ({
  log: localLog(console.warn),
  clock: systemClock,
  storage: createAsyncStorage('records'),
  refusals: createAsyncStorage('refusals'),
  haptics: deviceHaptics,
  locator: deviceLocator,
  analytics: analyticsFor(build.usageAddress),
});
