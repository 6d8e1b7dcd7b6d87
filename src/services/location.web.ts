import {PATIENCE, readPosition} from './position';
import type {Locator} from './types';

export const deviceLocator: Locator = {
  locate: () =>
    readPosition(navigator.geolocation, PATIENCE).catch(() => ({
      status: 'unavailable',
    })),
};
