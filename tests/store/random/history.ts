/* eslint-env jest */
import {saved} from '../support';
import {dayOf, mapValues, marksOf, sessionOf} from './views';

/** Storage holds every date's and every path's records as the reference does, and no others. */
export function expectHistory({app: {phone}, model}) {
  const history = (kind, view) =>
    Object.fromEntries(
      [...phone.storage.rows.keys()]
        .filter(key => key.startsWith(`${kind}/`))
        .map(key => [key.split('/')[1], view(saved(phone, key))]),
    );
  expect(history('logs', dayOf)).toEqual(model.days);
  expect(history('marks', marksOf)).toEqual(model.prayer.marks);
  expect(history('words', days => days)).toEqual(model.paths.words);
  expect(history('sessions', all => all.map(sessionOf))).toEqual(
    mapValues(model.dhikr.filed, all => [...all.values()].map(sessionOf)),
  );
}
