import type {Site} from '../model/prayers';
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
