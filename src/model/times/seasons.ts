import {DAY} from '../dates';

export type Curve = (day: number) => number;

/** 0 to 364, the same for a date in every year. 29 February counts as 1 March. */
export function dayOfCommonYear(day: number): number {
  const date = new Date(day * DAY);
  return Date.UTC(1970, date.getUTCMonth(), date.getUTCDate()) / DAY;
}

/** Straight lines through the values on the given days, which rise. */
export const curve =
  (days: number[], values: number[]): Curve =>
  day => {
    let next = 1;
    while (days[next] < day) {
      next++;
    }
    const part = (day - days[next - 1]) / (days[next] - days[next - 1]);
    return values[next - 1] + part * (values[next] - values[next - 1]);
  };
