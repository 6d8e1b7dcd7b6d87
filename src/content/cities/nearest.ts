import type {City} from '../../model/prayers';
import packed from '../generated/cities.json';
import {DEGREE_OFFSET, STEPS_PER_DEGREE} from './format';
import {cityAt, cityCount, zoneOf} from './list';
import {wideAt} from './lookup';

const RADIAN = Math.PI / 180;
const STEP = RADIAN / STEPS_PER_DEGREE;
const EARTH_RADIUS_KM = 6371;
/** How much farther than the nearest a city on the phone's clock may be. */
const DETOUR_KM = 50;

/** The nearest city and those within the detour, nearest first. Angles are in radians. */
function citiesAround(lat: number, lng: number): {city: number; km: number}[] {
  const {abs, acos, asin, cos, min, sin, PI} = Math;
  const {lat: lats, lng: lngs} = packed.cities;
  const [y, x] = [lat, lng].map(angle => angle + DEGREE_OFFSET * RADIAN);
  const found = [];
  // A box around the circle in reach rules most cities out, with no trigonometry.
  let reach = PI;
  let width = PI;
  for (let city = 0; city < cityCount; city++) {
    const north = wideAt(lats, city) * STEP - y;
    if (north <= reach && -north <= reach) {
      const east = abs(wideAt(lngs, city) * STEP - x);
      if (east <= width || 2 * PI - east <= width) {
        const across = cos(lat) * cos(lat + north) * (1 - cos(east));
        const km = EARTH_RADIUS_KM * acos(Math.max(cos(north) - across, -1));
        found.push({city, km});
        reach = min(reach, (km + DETOUR_KM) / EARTH_RADIUS_KM);
        width = abs(lat) + reach < PI / 2 ? asin(sin(reach) / cos(lat)) : PI;
      }
    }
  }
  return found
    .filter(({km}) => km <= reach * EARTH_RADIUS_KM)
    .sort((a, b) => a.km - b.km || a.city - b.city);
}

/** The nearest city on the phone's clock if that is little farther, or else the nearest of all. */
export function nearestCity(
  lat: number,
  lng: number,
  onPhoneClock: (tz: string) => boolean = () => true,
): {city: City; km: number} {
  const around = citiesAround(lat * RADIAN, lng * RADIAN);
  const asked = new Set<number>();
  const onClock = around.find(({city}) => {
    const isNewZone = !asked.has(zoneOf(city));
    asked.add(zoneOf(city));
    return isNewZone && onPhoneClock(cityAt(city).tz);
  });
  const {city, km} = onClock ?? around[0];
  return {city: cityAt(city), km};
}
