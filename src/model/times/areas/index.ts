// The zones for which an authority prints one table. scripts/sites puts each city in its own.
import type {Area} from '../row';

export {INDONESIA} from './indonesia';
export {MALAYSIA} from './malaysia';

type Areas = Record<string, Area>;

export const LONDON = {london: {point: [51.5, -0.167]}} satisfies Areas;

export const QATAR = {qatar: {point: [25.283, 51.533]}} satisfies Areas;

export const SINGAPORE = {singapore: {point: [1.29, 103.85]}} satisfies Areas;

export const YEMEN = {
  plateau: {minutes: [0, 0.4, 9.9, -0.3, 9.6, 0]},
} satisfies Areas;

/** The capital's table, so many minutes later. */
const afterBandar = (minutes: number): Area => ({
  point: [4.88, 114.93 - minutes / 4],
  dailySun: 'apparent',
});

export const BRUNEI = {
  muara: afterBandar(0),
  tutong: afterBandar(1),
  belait: afterBandar(3),
} satisfies Areas;

export const SRI_LANKA = {
  colombo: {point: [6.96, 79.86]},
  jaffna: {point: [9.61, 79.85]},
  vavuniya: {point: [9.36, 80.43]},
  puttalam: {point: [8.17, 79.73]},
  anuradhapura: {point: [8.38, 80.43]},
  kurunegala: {point: [7.49, 80.38]},
  kandy: {point: [7.33, 80.65]},
  batticaloa: {point: [7.79, 81.71]},
  trincomalee: {point: [8.97, 81.02]},
  badulla: {point: [6.98, 81.09]},
  ratnapura: {point: [6.71, 80.41]},
  galle: {point: [6.08, 80.21]},
} satisfies Areas;

/** Each of these zones has its own horizon, and its own minutes on fajr and sunrise. */
const zoneWithDhuhr =
  (dhuhr: number) =>
  (
    point: Area['point'],
    horizon: number,
    fajr: number,
    sunrise: number,
  ): Area => ({point, horizon, minutes: [fajr, sunrise, dhuhr, 0.2, 0, 0]});
const emirati = zoneWithDhuhr(2);
const jordanian = zoneWithDhuhr(0);

export const EMIRATES = {
  abuDhabi: emirati([24.46, 54.31], 1.39, -1.4, -1.3),
  alAin: emirati([24.21, 55.54], 1.45, -2.2, -2.8),
  madinatZayed: emirati([23.65, 53.63], 1.37, -1, -0.8),
  ruwais: emirati([24.32, 52.61], 1.37, -0.7, -0.6),
  dubai: emirati([25.05, 55.08], 1.37, -1.7, -1.7),
  sharjah: emirati([25.3, 55.35], 1.37, -1.2, -1.2),
  dhaid: emirati([25.28, 55.87], 1.41, -0.4, -0.3),
  eastCoast: emirati([25.5, 56.31], 1.37, 0, 0),
  ajman: emirati([25.41, 55.44], 1.37, -0.7, -0.8),
  ummAlQuwain: emirati([25.55, 55.55], 1.39, -1, -1),
  rasAlKhaimah: emirati([25.73, 55.89], 1.37, -1, -1),
  fujairah: emirati([25.14, 56.23], 1.41, -0.5, -0.5),
} satisfies Areas;

export const JORDAN = {
  amman: jordanian([31.95, 35.84], 2.05, -0.5, -0.5),
  aqaba: jordanian([29.53, 35.01], 1.55, -0.1, 1),
  irbid: jordanian([32.56, 35.8], 1.95, -1, 0),
  jerash: jordanian([32.28, 35.8], 2.15, -0.7, -0.3),
  karak: jordanian([31.16, 35.7], 2.15, -0.2, -0.3),
  maan: jordanian([30.2, 35.75], 2.1, 0.1, 0),
  mafraq: jordanian([32.34, 36.19], 2.15, -0.8, 0.9),
  northernValley: jordanian([32.28, 35.6], 0.9, 0, 0),
  tafilah: jordanian([30.84, 35.59], 2.35, -0.2, -0.4),
} satisfies Areas;
