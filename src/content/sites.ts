import type {Place, Site} from '../model/prayers';
import table from './generated/sites.json';

/** A list is one string, `|id:value|id:value|`, so that loading it builds nothing. */
function valueIn(list: string, cityId: string): string | null {
  const key = `|${cityId}:`;
  const at = list.indexOf(key);
  return at < 0 ? null : list.slice(at + key.length, list.indexOf('|', at + 1));
}

export const siteOf = (cityId: string): Site => ({
  height: Number(valueIn(table.heights, cityId) ?? 0),
  area: valueIn(table.areas, cityId),
});

/** A profile keeps the position and time zone that the list gave at the time, which may have been wrong. */
export function corrected<T extends Place>(place: T): T {
  const position = valueIn(table.positions, place.id)?.split(',').map(Number);
  const [lat, lng] = position ?? [place.lat, place.lng];
  const tz = valueIn(table.timeZones, place.id) ?? place.tz;
  return {...place, lat, lng, tz};
}
