import type {City} from '../../model/prayers';
import {cityAt, latitudes, longitudeOf} from './list';

const RADIAN = Math.PI / 180;
const KM_PER_DEGREE = 6371 * RADIAN;

function degreesApart(
  lat: number,
  lng: number,
  otherLat: number,
  otherLng: number,
): number {
  const north = Math.sin(((otherLat - lat) * RADIAN) / 2);
  const east = Math.sin(((otherLng - lng) * RADIAN) / 2);
  const haversine =
    north * north +
    Math.cos(lat * RADIAN) * Math.cos(otherLat * RADIAN) * east * east;
  return (2 * Math.asin(Math.sqrt(Math.min(haversine, 1)))) / RADIAN;
}

export function nearestCity(
  lat: number,
  lng: number,
): {city: City; km: number} {
  let nearest = 0;
  let least = Infinity;
  for (let city = 0; city < latitudes.length; city++) {
    // No city is nearer than its latitude alone makes it, which rules out most without trigonometry.
    const north = latitudes[city] - lat;
    if (north < least && -north < least) {
      const apart = degreesApart(lat, lng, latitudes[city], longitudeOf(city));
      if (apart < least) {
        nearest = city;
        least = apart;
      }
    }
  }
  return {city: cityAt(nearest), km: least * KM_PER_DEGREE};
}
