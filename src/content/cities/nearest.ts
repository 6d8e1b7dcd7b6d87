import type {City} from '../../model/prayers';
import {cityAt, cityCount, latitudeOf, longitudeOf} from './list';

const RADIAN = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;

// Cities as points on a unit sphere: a look-up then needs no trigonometry, and has no date line.
const xs = new Float64Array(cityCount);
const ys = new Float64Array(cityCount);
const zs = new Float64Array(cityCount);
for (let city = 0; city < cityCount; city++) {
  const north = latitudeOf(city) * RADIAN;
  const east = longitudeOf(city) * RADIAN;
  const radius = Math.cos(north);
  xs[city] = radius * Math.cos(east);
  ys[city] = radius * Math.sin(east);
  zs[city] = Math.sin(north);
}

export function nearestCity(
  lat: number,
  lng: number,
): {city: City; km: number} {
  const x = Math.cos(lat * RADIAN) * Math.cos(lng * RADIAN);
  const y = Math.cos(lat * RADIAN) * Math.sin(lng * RADIAN);
  const z = Math.sin(lat * RADIAN);
  let nearest = 0;
  let greatest = -1;
  for (let city = 0; city < cityCount; city++) {
    const cosine = x * xs[city] + y * ys[city] + z * zs[city];
    if (cosine > greatest) {
      nearest = city;
      greatest = cosine;
    }
  }
  return {
    city: cityAt(nearest),
    km: EARTH_RADIUS_KM * Math.acos(Math.min(greatest, 1)),
  };
}
