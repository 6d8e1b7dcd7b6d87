import {TIME_NAMES, type TimeName} from '../prayers';
import {DAY_MINUTES, type SolarTimes} from './sky';

/** Every timetable's angles are reached all year here. */
export const MODEL_LATITUDE = 45;

export const missingFrom = (times: SolarTimes): TimeName[] =>
  times.sky === 'usual' ? [] : TIME_NAMES.filter(name => times[name] === null);

/** The nearest time that occurs before or after `name`, here and in the model; else midnight. */
function neighbour(
  times: SolarTimes,
  model: SolarTimes,
  name: TimeName,
  step: 1 | -1,
): {here: number; there: number} {
  for (let i = TIME_NAMES.indexOf(name) + step; TIME_NAMES[i]; i += step) {
    const here = times[TIME_NAMES[i]];
    const there = model[TIME_NAMES[i]];
    if (here !== null && there !== null) {
      return {here, there};
    }
  }
  const halfDay = (step * DAY_MINUTES) / 2;
  return {here: times.dhuhr + halfDay, there: model.dhuhr + halfDay};
}

/**
 * Each missing time divides the span between its neighbours as it does in the model's day.
 * Copying the model's own times instead would put Svalbard's winter sunrise before its fajr.
 */
export function withEstimates(
  times: SolarTimes,
  model: SolarTimes,
): SolarTimes {
  const whole = {...times};
  for (const name of TIME_NAMES) {
    const there = model[name];
    if (times[name] === null && there !== null) {
      const from = neighbour(times, model, name, -1);
      const to = neighbour(times, model, name, 1);
      const part = (there - from.there) / (to.there - from.there);
      whole[name] = from.here + part * (to.here - from.here);
    }
  }
  return whole;
}

/** Takes only the missing times from `estimates`. One that would pass a neighbour meets it instead. */
export function fillGaps(times: SolarTimes, estimates: SolarTimes): SolarTimes {
  const whole = {...times};
  let earliest = -Infinity;
  TIME_NAMES.forEach((name, i) => {
    const estimate = estimates[name];
    if (times[name] === null && estimate !== null) {
      const later = TIME_NAMES.slice(i).map(next => times[next] ?? Infinity);
      whole[name] = Math.min(Math.max(estimate, earliest), ...later);
    }
    earliest = whole[name] ?? earliest;
  });
  whole.estimated = TIME_NAMES.filter(
    name => times[name] === null || times.estimated.includes(name),
  );
  return whole;
}
