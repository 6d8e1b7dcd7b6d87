import {MINUTE} from '../model/dates';
import {TimeoutError, withDeadline} from './deadline';
import {deviceLog} from './log';
import type {LocationResult, Locator} from './types';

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

export const readPosition = <Options>(
  source: Source<Options>,
  options: Options,
): Promise<LocationResult> =>
  new Promise((resolve, reject) =>
    source.getCurrentPosition(
      ({coords}) =>
        resolve({status: 'found', lat: coords.latitude, lng: coords.longitude}),
      reject,
      options,
    ),
  );

function failure(error: unknown): LocationResult {
  const {code} = Object(error);
  if (code === PERMISSION_DENIED) {
    return {status: 'denied'};
  }
  deviceLog.error('location.read', error);
  const late = code === TIMEOUT || error instanceof TimeoutError;
  return {status: late ? 'timeout' : 'unavailable'};
}

/** The source's own timeout starts only after its prompts, and those may never answer. */
export const locatorOf = (find: () => Promise<LocationResult>): Locator => ({
  locate: () => withDeadline(find(), MINUTE).catch(failure),
});
