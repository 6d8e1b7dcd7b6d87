import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {GENERATED} from '../root';
import {pack} from './pack';
import {readPlaces} from './places';
import {regionsOf} from './regions';

/** Writes the city list from GeoNames' data (CC BY 4.0). */
export function buildCities(): void {
  const places = readPlaces();
  const packed = pack(places, regionsOf(places));
  mkdirSync(GENERATED, {recursive: true});
  writeFileSync(join(GENERATED, 'cities.json'), JSON.stringify(packed));
}
