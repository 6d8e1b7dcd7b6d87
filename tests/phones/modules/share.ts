// After React Native's Share.js.
import type {Device} from '../device/Device';

/** Gives the messages that the app has handed to the system's sheet. */
export function share(device: Device): string[] {
  const shared: string[] = [];

  if (device.system === 'android') {
    device.native.provide('ShareModule', () => ({
      promises: {
        // Android answers at once, and never says what the user chose.
        share({message}) {
          device.sheet('share', () => shared.push(message));
          return {action: 'sharedAction'};
        },
      },
    }));
  } else {
    device.native.provide('ActionSheetManager', () => ({
      calls: {
        showShareActionSheetWithOptions: ({message}, _failed, done) =>
          device.sheet('share', () => {
            shared.push(message);
            done(true, 'com.apple.UIKit.activity.Message');
          }),
      },
    }));
  }
  return shared;
}
