// The modules of React Native itself that no tour has to script, after their specs.
import type {Device} from '../device/Device';
import {EMITTER} from '../device/Native';
import {PRIORITY} from '../device/Scheduler';
import {dom} from '../fabric/uiManager';
import {INSETS} from './safeArea';

export const ANDROID_API_LEVEL = 34;
const IDLE_PERIOD = 50;

const PLATFORMS = {
  android: {Version: ANDROID_API_LEVEL, Release: '14', uiMode: 'normal'},
  ios: {osVersion: '18.0', systemName: 'iOS', interfaceIdiom: 'phone'},
};

// From ReactNativeFeatureFlagsOverridesOSSStable.h. The others keep their defaults.
const FLAGS = {
  optimizedAnimatedPropUpdates: () => true,
  useSharedAnimatedBackend: () => true,
};

const constants = (values: object) => ({getConstants: () => values});

export function core(device: Device): void {
  const {native, system} = device;
  const plain = (name: string, members: object) =>
    native.provide(name, () => ({plain: members}));

  plain('NativeReactNativeFeatureFlagsCxx', FLAGS);
  plain('SourceCode', constants({scriptURL: 'file:///app/main.jsbundle'}));
  plain('I18nManager', constants({isRTL: false}));
  plain('KeyboardObserver', EMITTER);
  plain('SoundManager', {playTouchSound() {}});
  plain('ImageLoader', {});
  plain('RNSModule', {});
  plain('NativePerformanceCxx', {
    now: () => device.clock.uptime,
    timeOrigin: () => device.clock.now - device.clock.uptime,
  });
  plain(
    'PlatformConstants',
    constants({
      ...PLATFORMS[system],
      isTesting: false,
      reactNativeVersion: {major: 0, minor: 89, patch: 1},
    }),
  );
  native.provide('DeviceInfo', () => {
    const window = {...device.size, scale: 3, fontScale: 1};
    return {plain: constants({Dimensions: {window, screen: window}})};
  });
  native.provide('StatusBarManager', () => ({
    plain: {...EMITTER, ...constants({HEIGHT: INSETS[system].top})},
    calls: {setStyle() {}, setHidden() {}},
  }));
  native.provide('DeviceEventManager', () => ({
    calls: {
      invokeDefaultBackPressHandler: () => device.setAppState('background'),
    },
  }));
  native.provide('AppState', () => ({
    plain: {
      ...EMITTER,
      getConstants: () => ({initialAppState: device.appState}),
    },
    calls: {getCurrentAppState: tell => tell({app_state: device.appState})},
  }));
  native.provide('NativeDOMCxx', app => ({plain: dom(app.surface)}));
  native.provide('NativeMicrotasksCxx', ({global}) => ({
    plain: {queueMicrotask: global.HermesInternal.enqueueJob},
  }));
  native.provide('NativeIdleCallbacksCxx', ({scheduler}) => ({
    plain: {
      requestIdleCallback: work =>
        scheduler.add(PRIORITY.Idle, () => {
          const timeRemaining = () =>
            scheduler.shouldYield() ? 0 : IDLE_PERIOD;
          work({didTimeout: false, timeRemaining});
        }),
      cancelIdleCallback: scheduler.cancel,
    },
  }));
}
