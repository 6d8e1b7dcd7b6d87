import {fireEvent, screen} from '@testing-library/react-native';
import {pass} from './app';

/** The native tag of the view that a touch event is for. */
export const HERE = 7;

/** One touch event, which lists every finger that landed in that frame by the view under it. */
export const land = (area, ...targets) =>
  fireEvent(area, 'touchStart', {
    nativeEvent: {
      target: HERE,
      changedTouches: targets.map((target, identifier) => ({
        target,
        identifier,
      })),
    },
  });

export async function tapDhikr(times = 1) {
  const area = screen.getByTestId('dhikr-tap');
  for (let tap = 0; tap < times; tap++) {
    land(area, HERE);
    await pass();
  }
}

export async function write(id, text) {
  fireEvent.changeText(screen.getByTestId(id), text);
  await pass();
}
