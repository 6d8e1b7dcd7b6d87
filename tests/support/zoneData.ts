/* eslint-env jest */
import moment from 'moment-timezone';
import {MINUTE} from '../../src/model/dates';

// A phone's zone data is a function from a zone's name to its rule, which gives an instant's offset in minutes.

export const CURRENT = name => {
  const zone = moment.tz.zone(name);
  return zone && (instant => 0 - zone.utcOffset(instant));
};

/** The rule as it stood on `date`: its last twelve months repeat for ever. */
export const frozen = (rule, date) => instant => {
  const then = new Date(instant);
  while (then > new Date(date)) {
    then.setUTCFullYear(then.getUTCFullYear() - 1);
  }
  return rule(then.getTime());
};

export const dataOf = date => name =>
  CURRENT(name) && frozen(CURRENT(name), date);

/** A rule of null is a zone that the phone lacks. */
export const withRules = (data, rules) => name =>
  name in rules ? rules[name] : data(name);

/** Has Intl answer from `data`, and gives the zone module as a fresh launch has it. */
export function launchWith(data) {
  jest.restoreAllMocks();
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_, {timeZone}) => {
    const rule = data(timeZone);
    if (!rule) {
      throw new RangeError('Invalid timezone name!');
    }
    return {
      format: instant =>
        moment
          .utc(instant + rule(instant) * MINUTE)
          .format('MM/DD/YYYY, HH:mm'),
    };
  });
  jest.resetModules();
  return require('../../src/model/zone');
}
