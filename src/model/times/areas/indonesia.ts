import type {Area} from '../row';

const HIGH_GROUND = {horizon: 2};

/**
 * Kemenag prints one table a regency. Named here are the capital and those with a listed town
 * over a minute from their table; elsewhere the town's own coordinates serve.
 */
export const INDONESIA = {
  highlands: HIGH_GROUND,
  bandung: {...HIGH_GROUND, point: [-7.03, 107.53]},
  banyuwangi: {point: [-8.21, 114.37]},
  bengkalis: {point: [1.48, 102.11]},
  bengkayang: {point: [0.82, 109.49]},
  blora: {point: [-6.97, 111.42]},
  cilacap: {point: [-7.73, 109.01]},
  jakarta: {point: [-6.17, 106.83]},
  jember: {point: [-8.17, 113.71]},
  ketapang: {point: [-1.84, 109.98]},
  lamongan: {point: [-7.12, 112.42]},
  langkat: {point: [3.77, 98.45]},
  malang: {point: [-8.14, 112.56]},
  pandeglang: {point: [-6.3, 106.11]},
  rajaAmpat: {point: [-0.43, 130.82]},
  sambas: {point: [1.36, 109.31]},
  simalungun: {...HIGH_GROUND, point: [2.67, 98.94]},
  situbondo: {point: [-7.71, 114.01]},
  sukabumi: {point: [-6.99, 106.55]},
  tanjungJabungTimur: {point: [-1.13, 103.86]},
} satisfies Record<string, Area>;
