import {POSITION_OPTIONS, locatorOf, readPosition} from './position';

export const deviceLocator = locatorOf(() =>
  readPosition(navigator.geolocation, POSITION_OPTIONS),
);
