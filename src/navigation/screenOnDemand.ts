import type {ComponentType} from 'react';
import {onDemand} from '../components/onDemand';

type Screens = typeof import('./otherScreens');

export const screenOnDemand = <Name extends keyof Screens>(
  name: Name,
): Screens[Name] =>
  onDemand(
    async () => (await import('./otherScreens'))[name] as ComponentType,
  ) as Screens[Name];
