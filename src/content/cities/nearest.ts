import type {City} from '../../model/prayers';
import packed from '../generated/cities.json';
import {cityAt, cityCount, degreesAt, zoneOf} from './list';

const RADIAN = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;
const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIAN;

/** How much farther than the nearest a city on the phone's clock may be. */
const DETOUR_KM = 50;

/** The nearest city and those within the detour, nearest first. */
function citiesAround(lat: number, lng: number): {city: number; km: number}[] {
  const {abs, acos, cos, min, sin} = Math;
  const {lat: lats, lng: lngs} = packed.cities;
  const sinLat = sin(lat * RADIAN);
  const cosLat = cos(lat * RADIAN);
  const found = [];
  let reach = Infinity;
  for (let city = 0; city < cityCount; city++) {
    const north = degreesAt(lats, city);
    // Latitude alone rules most cities out, with no trigonometry.
    if (abs(north - lat) * KM_PER_DEGREE <= reach) {
      const across = cos((degreesAt(lngs, city) - lng) * RADIAN);
      const cosine =
        sinLat * sin(north * RADIAN) + cosLat * cos(north * RADIAN) * across;
      const km = EARTH_RADIUS_KM * acos(min(cosine, 1));
      if (km <= reach) {
        found.push({city, km});
        reach = min(reach, km + DETOUR_KM);
      }
    }
  }
  return found
    .filter(({km}) => km <= reach)
    .sort((a, b) => a.km - b.km || a.city - b.city);
}

/** The nearest city on the phone's clock if that is little farther, or else the nearest of all. */
export function nearestCity(
  lat: number,
  lng: number,
  onPhoneClock: (tz: string) => boolean = () => true,
): {city: City; km: number} {
  const around = citiesAround(lat, lng);
  const asked = new Set<number>();
  const onClock = around.find(({city}) => {
    const isNewZone = !asked.has(zoneOf(city));
    asked.add(zoneOf(city));
    return isNewZone && onPhoneClock(cityAt(city).tz);
  });
  const {city, km} = onClock ?? around[0];
  return {city: cityAt(city), km};
}
