import {PermissionsAndroid, Platform} from 'react-native';
import type {AuthorizationResult} from 'react-native-geolocation-service';
import {catchable} from './catchable';
import {POSITION_OPTIONS, locatorOf, readPosition} from './position';
import {asPrompt} from './prompts';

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

export const deviceLocator = locatorOf(async () => {
  const geolocation: Library = catchable(
    () => require('react-native-geolocation-service').default,
  );
  const answer = await asPrompt(() => authorize(geolocation));
  if (answer !== 'granted') {
    return {status: answer === 'disabled' ? 'unavailable' : 'denied'};
  }
  // Android may ask here to switch location on.
  return asPrompt(() =>
    readPosition(geolocation, {
      ...POSITION_OPTIONS,
      accuracy: {android: 'balanced', ios: 'reduced'},
    }),
  );
});
