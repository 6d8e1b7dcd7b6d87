import dhikr from './dhikr';
import others from './others';
import prayer from './prayer';
import today from './today';

/** Every screen and state: how the app starts, then test ids to press or steps to run. */
export const SCENES = {...today, ...prayer, ...dhikr, ...others};
