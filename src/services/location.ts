import {PermissionsAndroid, Platform} from 'react-native';
import type {AuthorizationResult} from 'react-native-geolocation-service';
import {POSITION_OPTIONS, readPosition} from './position';
import type {LocationResult, Locator} from './types';

type Library = typeof import('react-native-geolocation-service');

async function authorize(geolocation: Library): Promise<AuthorizationResult> {
  if (Platform.OS === 'ios') {
    return geolocation.requestAuthorization('whenInUse');
  }
  const answer = await PermissionsAndroid.request(
    PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
  );
  return answer === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
}

async function locate(): Promise<LocationResult> {
  const geolocation: Library =
    require('react-native-geolocation-service').default;
  const answer = await authorize(geolocation);
  if (answer !== 'granted') {
    return {status: answer === 'disabled' ? 'unavailable' : 'denied'};
  }
  return readPosition(geolocation, {
    ...POSITION_OPTIONS,
    accuracy: {android: 'balanced', ios: 'reduced'},
  });
}

export const deviceLocator: Locator = {
  locate: () => locate().catch(() => ({status: 'unavailable'})),
};
