import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking} from 'react-native';
import build from '../content/generated/build.json';
import {analyticsFor} from './analytics';
import {systemClock} from './clock';
import {deviceFiles} from './files';
import {deviceHaptics} from './haptics';
import {deviceLocator} from './location';
import {deviceLog} from './log';
import {asPrompt} from './prompts';
import {deviceSharing} from './sharing';
import type {Services} from './types';

/** What a phone and a browser choose alike. */
export const commonServices = (): Omit<Services, 'billing' | 'reminders'> => ({
  log: deviceLog,
  clock: systemClock,
  storage: createAsyncStorage('records'),
  refusals: createAsyncStorage('refusals'),
  haptics: deviceHaptics,
  locator: deviceLocator,
  sharing: deviceSharing,
  browse: address => asPrompt(() => Linking.openURL(address)),
  files: deviceFiles,
  analytics: analyticsFor(build.usageAddress),
});
