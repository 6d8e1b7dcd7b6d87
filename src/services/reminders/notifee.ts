import {catchable} from '../catchable';

type Notifee = typeof import('@notifee/react-native');

/** Importing Notifee starts its native module, so that waits for the first use. */
export const loadNotifee = (): Notifee =>
  catchable(() => require('@notifee/react-native'));
