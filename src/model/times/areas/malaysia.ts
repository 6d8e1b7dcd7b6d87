import type {Area} from '../row';

/** A zone's times are those of a point in its west, so sunrise takes minutes off for its east. */
const zone = (lat: number, lng: number, sunrise = -0.5, fajr = 0.5): Area => ({
  point: [lat, lng],
  minutes: [fajr, sunrise, 1.55, 0.5, 0.5, 0.5],
});

/** The districts of Selangor, and Kuala Lumpur, round fajr down. */
const district = (lat: number, lng: number, sunrise: number): Area =>
  zone(lat, lng, sunrise, -0.5);

const since2027 = (area: Area, earlier: Area): Area => ({
  ...area,
  before: {date: '2027-01-01', area: earlier},
});

const OLD_GOMBAK = zone(3.41, 101.35, -2.7);
const OLD_KUALA_SELANGOR = zone(3.71, 100.8, -3.2);
const OLD_KLANG = zone(3.14, 101.22, -2.2);

/** The zones that hold a listed city, by JAKIM's codes of 2027. */
export const MALAYSIA = {
  JHR02: zone(1.72, 103.53),
  JHR03: zone(1.66, 103.2),
  JHR04: zone(2.27, 102.53),
  KDH01: zone(6.25, 100.19, -2.4),
  KDH02: {point: [5.78, 100.3], minutes: [0.7, -2.4, 1, 0.8, 0.7, 0.5]},
  KDH05: {point: [5.29, 100.37], minutes: [0.4, -2.6, 1.3, 0.7, 1, 1]},
  KDH06: {point: [6.44, 99.64], minutes: [0.5, -1.6, 1.4, 0.5, 0.5, 0.5]},
  KTN01: {...zone(6.03, 101.98), isha: 17},
  KTN02: {...zone(4.97, 101.5), isha: 17},
  MLK01: zone(2.41, 101.98),
  NGS01: zone(2.7, 102.17, -2.7),
  NGS02: zone(2.88, 101.9, -2.5),
  NGS03: zone(2.67, 101.69, -2.2),
  PHG02: zone(3.08, 102.78),
  PHG03: zone(3.47, 102.12),
  PHG04: zone(3.99, 101.73),
  PLS01: since2027(zone(6.45, 100.11, -1.5), {
    point: [6.49, 100.12],
    minutes: [0.1, -0.5, 1.55, 0.5, 0.5, 0.5],
  }),
  PNG01: zone(5.36, 100.17, -2.1),
  PRK01: zone(4.12, 101.07, -2.8),
  PRK02: zone(4.57, 100.71, -3.5),
  PRK05: zone(4.12, 100.53, -3.5),
  PRK06: zone(5.1, 100.37, -2.8),
  SBH01: zone(5.53, 117.8),
  SBH03: zone(5.03, 118.29),
  SBH04: zone(4.43, 117.5),
  SBH05: zone(6.9, 116.83),
  SBH07: zone(5.75, 115.93),
  SBH08: zone(5.32, 116.16),
  SBH09: zone(5.11, 115.54),
  SGR01: since2027(district(3.7, 101.32, -2.5), OLD_GOMBAK),
  SGR02: since2027(district(3.33, 101.43, -2.2), OLD_GOMBAK),
  SGR03: since2027(district(3.16, 101.43, -1.7), OLD_GOMBAK),
  SGR04: since2027(district(3.08, 101.72, -1.6), OLD_GOMBAK),
  SGR05: since2027(district(2.85, 101.56, -1.5), OLD_GOMBAK),
  SGR06: since2027(district(3.79, 100.81, -2.7), OLD_KUALA_SELANGOR),
  SGR07: since2027(district(3.46, 101.1, -2.1), OLD_KUALA_SELANGOR),
  SGR08: since2027(district(2.98, 101.23, -1.9), OLD_KLANG),
  SGR09: since2027(district(2.86, 101.29, -2.1), OLD_KLANG),
  SWK03: zone(4.79, 114.83),
  SWK05: since2027(zone(3.81, 113.63), zone(3.9, 113.72)),
  SWK06: zone(2.9, 112.87),
  SWK07: since2027(zone(2.01, 112.54), zone(2.84, 111.7)),
  SWK08: zone(2.84, 111.7),
  SWK09: zone(2.25, 111.22),
  SWK10: zone(1.8, 111.12),
  SWK12: zone(1.83, 109.77),
  TRG01: zone(5.26, 102.97),
  TRG04: zone(4.52, 102.86),
  WLY01: since2027(district(3.16, 101.43, -1.9), zone(3.47, 101.35, -2.1)),
  WLY02: zone(5.28, 115.14, -1.3),
} satisfies Record<string, Area>;
