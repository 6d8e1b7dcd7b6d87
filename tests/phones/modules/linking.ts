// After NativeIntentAndroid.js and NativeLinkingManager.js.
import type {Device} from '../device/Device';
import {EMITTER} from '../device/Native';

/** Gives the addresses that the app has opened. Each one leaves the app. */
export function linking(device: Device): string[] {
  const opened: string[] = [];
  function openURL(address: string) {
    opened.push(address);
    device.setAppState('background');
  }

  device.native.provide(
    device.system === 'android' ? 'IntentAndroid' : 'LinkingManager',
    () => ({
      plain: EMITTER,
      promises: {
        getInitialURL: () => null,
        canOpenURL: () => true,
        openURL,
        openSettings: () => openURL('app-settings:'),
      },
    }),
  );
  return opened;
}
