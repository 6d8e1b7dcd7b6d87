// Formulas from Meeus, Astronomical Algorithms, chapters 25 and 28.

export const RADIAN = Math.PI / 180;

export interface Sun {
  /** Radians. */
  declination: number;
  /** Minutes by which a sundial is ahead of mean time. */
  equationOfTime: number;
}

/** The apparent sun is the one seen; the geometric one leaves out aberration and nutation. */
export type SunKind = 'apparent' | 'geometric';

const J2000 = 10_957.5;
const CENTURY = 36_525;
const ABERRATION = 0.00569;

/** The sun at a moment given in days since 1970, UT. */
export function sunAt(day: number, kind: SunKind): Sun {
  const t = (day - J2000) / CENTURY;
  const anomaly = (357.52911 + 35_999.05029 * t) * RADIAN;
  let meanLongitude = 280.46646 + (36_000.76983 + 0.0003032 * t) * t;
  let obliquity = 23.439291 - 0.0130042 * t;
  if (kind === 'apparent') {
    const moonNode = (125.04 - 1934.136 * t) * RADIAN;
    meanLongitude -= ABERRATION + 0.00478 * Math.sin(moonNode);
    obliquity += 0.00256 * Math.cos(moonNode);
  }
  const centre =
    (1.914602 - 0.004817 * t) * Math.sin(anomaly) +
    (0.019993 - 0.000101 * t) * Math.sin(2 * anomaly) +
    0.000289 * Math.sin(3 * anomaly);
  const longitude = (meanLongitude + centre) * RADIAN;
  const sine = Math.sin(longitude);
  const rightAscension = Math.atan2(
    Math.cos(obliquity * RADIAN) * sine,
    Math.cos(longitude),
  );
  const ahead = meanLongitude - rightAscension / RADIAN;
  return {
    declination: Math.asin(Math.sin(obliquity * RADIAN) * sine),
    equationOfTime: 4 * (ahead - 360 * Math.round(ahead / 360)),
  };
}
