import {fireEvent, screen} from '@testing-library/react-native';
import {pass} from './app';

/** A finger on a view whose native tag is 7, and whose corner is at 16, 200. */
export const HERE = {
  target: 7,
  pageX: 116,
  pageY: 300,
  locationX: 100,
  locationY: 100,
};

/** One touch event for that view. It lists every finger that landed in that frame, and those already down. */
export const land = (area, landing, resting = []) =>
  fireEvent(area, 'touchStart', {
    nativeEvent: {
      ...landing[0],
      target: HERE.target,
      changedTouches: landing,
      touches: [...resting, ...landing],
    },
  });

export async function tapDhikr(times = 1) {
  const area = screen.getByTestId('dhikr-tap');
  for (let tap = 0; tap < times; tap++) {
    land(area, [HERE]);
    await pass();
  }
}

export async function write(id, text) {
  fireEvent.changeText(screen.getByTestId(id), text);
  await pass();
}

/** The next modal waits for this fade, even in a later test or after a restart. */
export const letModalFade = () => pass(1000);
