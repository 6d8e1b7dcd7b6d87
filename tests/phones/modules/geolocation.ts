// After react-native-geolocation-service's RNFusedLocation, and React Native's PermissionsAndroid.
import type {Device} from '../device/Device';
import {EMITTER} from '../device/Native';
import {Permission} from './Permission';

const [DENIED, UNAVAILABLE, TIMEOUT] = [1, 2, 3];

export function geolocation(device: Device) {
  const {native, clock, system} = device;
  const permission = new Permission(device, 'location');
  const location = {
    permission,
    switchedOn: true,
    /** With none, a request runs out of time. */
    fix: {latitude: 41.01, longitude: 28.95} as object | null,
  };

  function getCurrentPosition({timeout = Infinity}, found, failed) {
    if (!permission.granted || !location.switchedOn) {
      failed({code: permission.granted ? UNAVAILABLE : DENIED, message: ''});
    } else if (location.fix) {
      found({coords: {...location.fix, accuracy: 2000}, timestamp: clock.now});
    } else {
      clock.after(timeout, () => failed({code: TIMEOUT, message: ''}));
    }
  }

  const requestAuthorization = () =>
    location.switchedOn
      ? permission.request(() => permission.status)
      : 'disabled';

  native.provide('RNFusedLocation', () => ({
    plain: EMITTER,
    calls: {getCurrentPosition},
    promises: system === 'ios' ? {requestAuthorization} : undefined,
  }));
  if (system === 'android') {
    native.provide('PermissionsAndroid', () => ({
      promises: {
        checkPermission: () => permission.granted,
        requestPermission: () =>
          permission.request(() =>
            permission.granted || permission.promptsLeft > 0
              ? permission.status
              : 'never_ask_again',
          ),
      },
    }));
  }
  return location;
}
