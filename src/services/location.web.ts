import {POSITION_OPTIONS, readPosition} from './position';
import type {Locator} from './types';

export const deviceLocator: Locator = {
  locate: () =>
    readPosition(navigator.geolocation, POSITION_OPTIONS).catch(() => ({
      status: 'unavailable',
    })),
};
