// After NativeAppearance.js.
import type {Device} from '../device/Device';
import {EMITTER} from '../device/Native';

type Scheme = 'light' | 'dark';

export function appearance(device: Device) {
  let systemScheme: Scheme = 'light';
  let appScheme: Scheme | undefined;
  const colorScheme = () => appScheme ?? systemScheme;
  const announce = () =>
    device.app?.emit('appearanceChanged', {colorScheme: colorScheme()});

  device.native.provide('Appearance', () => {
    appScheme = undefined;
    return {
      plain: {...EMITTER, getColorScheme: colorScheme},
      calls: {
        setColorScheme(scheme) {
          appScheme = ['light', 'dark'].includes(scheme) ? scheme : undefined;
          announce();
        },
      },
    };
  });

  return {
    /** The user changes the system's theme. */
    set(scheme: Scheme): void {
      systemScheme = scheme;
      announce();
      device.wait();
    },
  };
}
