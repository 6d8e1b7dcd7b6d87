import {MINUTE} from '../model/dates';
import type {LocationResult} from './types';

/** The part of the web's Geolocation API that the phone library also has. */
interface Source<Options> {
  getCurrentPosition(
    found: (position: {coords: {latitude: number; longitude: number}}) => void,
    failed: (error: {code: number}) => void,
    options: Options,
  ): void;
}

const PERMISSION_DENIED = 1;
const TIMEOUT = 3;

/** Only a city is wanted, so a recent fix will do. */
export const POSITION_OPTIONS = {timeout: 15_000, maximumAge: 10 * MINUTE};

function failure(code: number): LocationResult {
  if (code === PERMISSION_DENIED) {
    return {status: 'denied'};
  }
  return {status: code === TIMEOUT ? 'timeout' : 'unavailable'};
}

export const readPosition = <Options>(
  source: Source<Options>,
  options: Options,
): Promise<LocationResult> =>
  new Promise(resolve =>
    source.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'found', lat: coords.latitude, lng: coords.longitude}),
      ({code}) => resolve(failure(code)),
      options,
    ),
  );
