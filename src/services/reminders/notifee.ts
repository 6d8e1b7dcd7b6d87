export type Notifee = typeof import('@notifee/react-native');

/** Importing Notifee starts its native module, so that waits for the first use. */
export const loadNotifee = (): Notifee => require('@notifee/react-native');
