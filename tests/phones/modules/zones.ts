import {HOUR, MINUTE} from '../device/Clock';

/** How far a zone is ahead of UTC, by Node's own data and none of the app's code. */
export function offsetIn(timeZone: string, instant: number): number {
  const [, sign, hours = 0, minutes = 0] = new Date(instant)
    .toLocaleString('en', {timeZone, timeZoneName: 'longOffset'})
    .match(/GMT(?:([+-])(\d+):(\d+))?/)!;
  return (sign === '-' ? -1 : 1) * (+hours * HOUR + +minutes * MINUTE);
}
