import {siteOf} from '../../src/content/sites';
import {timeSettingsFor} from '../../src/content/timeSettings';
import {MINUTE} from '../../src/model/dates';
import {ROWS} from '../../src/model/times/methods';
import {dayOf} from '../../tests/support/times';
import {readPlaces} from '../cities/places';
import {areaOf} from './areaOf';

const places = readPlaces().map(place => ({...place, id: String(place.id)}));
const zoned = places.filter(({id}) => siteOf(id).area);

test.each([
  ['MY', 'Ampang', {area: 'SGR04'}],
  ['MY', 'Pantai Cenang', {area: 'KDH06'}],
  ['ID', 'Pagar Alam', {area: 'highlands'}],
  ['ID', 'Bogor', {area: 'highlands'}],
  ['ID', 'Cibinong', {area: null}],
  ['MA', 'Errachidia', {area: null, height: 1039}],
  ['JO', 'Safi', {area: null, height: 0}],
  ['TR', 'Erzurum', {area: null, height: 0}],
])('%s %s has %j', (country, name, site) => {
  const {id} = places.find(
    place => place.country === country && place.name === name,
  );
  expect(siteOf(id)).toMatchObject(site);
});

test('part of an id, or none, finds nothing', () => {
  const {id} = zoned[0];
  for (const other of [id.slice(1), id.slice(0, -1), '']) {
    expect(siteOf(other)).toEqual({area: null, height: 0});
  }
});

test('a Malaysian town without a zone stops the build', () => {
  const town = {
    id: 1,
    name: 'Baling',
    country: 'MY',
    region: '02',
    district: '0201',
    height: 0,
  };
  expect(() => areaOf(town)).toThrow('Baling (1) needs a zone');
});

test("every city's zone has figures in its default timetable, and every zone a city", () => {
  const used = zoned
    .map(place => timeSettingsFor(place))
    .map(({method, area}) => `${method} ${area}`);
  const defined = Object.entries(ROWS).flatMap(([method, {areas = {}}]) =>
    Object.keys(areas).map(area => `${method} ${area}`),
  );
  expect(new Set(used)).toEqual(new Set(defined));
});

test("a zone's dhuhr and maghrib come soon after each of its cities' own noon and sunset", () => {
  const strays = zoned.filter(place =>
    ['2026-12-21', '2027-03-01', '2027-06-21'].some(date => {
      const {times} = dayOf(timeSettingsFor(place), date);
      const sun = dayOf(timeSettingsFor(place, {method: 'mwl'}), date).times;
      return [times.dhuhr - sun.dhuhr, times.maghrib - sun.maghrib].some(
        wait => wait < 0 || wait > 12 * MINUTE,
      );
    }),
  );
  expect(strays).toEqual([]);
});
