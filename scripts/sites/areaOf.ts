import {MAPS} from './maps';

/** A listed city, with GeoNames' codes for where it lies. */
export interface Town {
  id: number;
  name: string;
  country: string;
  region: string;
  district: string;
  /** Metres. */
  height: number;
}

/** Yemen's listed towns are all under 200 metres or over 1,000. */
const YEMEN_PLATEAU = 600;

const holding = (codes: Partial<Record<string, string>> = {}, code: string) =>
  Object.keys(codes).find(area => codes[area]?.split(' ').includes(code));

export function areaOf(town: Town): string | null {
  if (town.country === 'YE') {
    return town.height > YEMEN_PLATEAU ? 'plateau' : null;
  }
  const map = MAPS[town.country];
  if (!map) {
    return null;
  }
  const area = [
    map.towns?.[town.id],
    holding(map.districts, town.district),
    holding(map.regions, town.region),
    map.elsewhere,
  ].find(found => found !== undefined);
  if (area === undefined) {
    throw new Error(
      `${town.name} (${town.id}) needs a zone in scripts/sites/maps.ts`,
    );
  }
  return area;
}
