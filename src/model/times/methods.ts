// docs/prayer-times.md gives each row's source, and how well it agrees with the published table.
import type {Method} from '../prayers';
import * as areas from './areas';
import {NORTHERN_LATITUDE, hasEuropeCalendar, type Position} from './europe';
import {londonChart} from './london';
import type {Figures, Row} from './row';
import {moonsighting, shareOfNight, tatarstanSummer} from './twilight';

/** Diyanet takes the sun once a day. Anything finer moves away from its tables. */
const DIYANET: Row = {
  fajr: 18,
  isha: 17,
  minutes: [0, -7, 5, 4, 7, 0],
  dailySun: 'geometric',
};

function europeCalendar(place: Position): Partial<Figures> {
  if (!hasEuropeCalendar(place)) {
    return {};
  }
  return place.lat < NORTHERN_LATITUDE
    ? {isha: 16}
    : {isha: 16, estimates: 'diyanet'};
}

export const ROWS: Record<Method, Row> = {
  diyanet: DIYANET,
  mwl: {fajr: 18, isha: 17},

  algeria: {fajr: 18, isha: 17, minutes: [0.5, 0.5, 0.5, 0.5, 3.5, 0.5]},
  bangladesh: {
    fajr: 18,
    isha: 18,
    minutes: [0, -1, 3.5, -0.5, 3.5, 1.5],
    asr: 'hanafi',
    imsak: 3,
  },
  brunei: {
    fajr: 20,
    isha: 18,
    minutes: [0, 0, 1, 0, 0, 0],
    imsak: 10,
    areas: areas.BRUNEI,
  },
  diyanetEurope: {...DIYANET, byPlace: europeCalendar},
  egypt: {fajr: 19.5, isha: 17.5},
  emirates: {
    fajr: 18,
    isha: 18,
    minutes: [-1, -3, 2.5, 0.5, 2.5, 0.5],
    imsak: 10,
    areas: areas.EMIRATES,
  },
  france: {fajr: 12, isha: 12},
  indonesia: {
    fajr: 20,
    isha: 18,
    minutes: [2.5, -2.5, 3.5, 2.5, 2.5, 2.5],
    horizon: 1,
    imsak: 10,
    areas: areas.INDONESIA,
  },
  iran: {fajr: 17.7, isha: 14, maghrib: 4.5},
  iraq: {fajr: 18, isha: 17, minutes: [0, -1, 5, 3.2, 3, 0]},
  jordan: {
    fajr: 18,
    isha: 18,
    minutes: [-0.5, 0, 0.5, 0.5, 0.5, 0.5],
    dip: 0.045,
    areas: areas.JORDAN,
  },
  karachi: {fajr: 18, isha: 18, asr: 'hanafi'},
  kazakhstan: {
    fajr: 15,
    isha: 15,
    minutes: [0, -3, 3, 3, 3, 0],
    asr: 'hanafi',
    longestTwilight: shareOfNight(1 / 4, 1 / 4),
    byPlace: ({lat}) => (lat < 48 ? {} : {minutes: [0, -5, 5, 5, 5, 0]}),
  },
  kuwait: {fajr: 18, isha: 17.5, minutes: [-0.2, -0.2, 0, 0, 0, -0.2]},
  london: {
    fajr: 18,
    isha: 18,
    minutes: [0, -3, 5, 0.2, 3, 0],
    longestTwilight: londonChart,
    areas: areas.LONDON,
  },
  malaysia: {
    fajr: 18,
    isha: 18,
    minutes: [1.5, 0.5, 2.5, 1.5, 1.5, 1.5],
    imsak: 10,
    areas: areas.MALAYSIA,
  },
  maldives: {fajr: 19, isha: 19, minutes: [0.5, -1.5, 4, 1, 2, 0]},
  moonsighting: {
    fajr: 18,
    isha: 18,
    minutes: [0, 0, 5, 0, 3, 0],
    longestTwilight: moonsighting,
  },
  morocco: {fajr: 19, isha: 17, minutes: [-0.5, -3, 5, 0.3, 4, 0], dip: 0.02},
  northAmerica: {fajr: 15, isha: 15},
  oman: {fajr: 18, isha: 18, minutes: [0, 0, 5, 5, 5, 0], dailySun: 'apparent'},
  qatar: {
    fajr: 18,
    isha: {minutesAfterMaghrib: 90},
    minutes: [-1, 0, 0, 0, 2, 0],
    inRamadan: {maghrib: 1, wait: 0},
    areas: areas.QATAR,
  },
  russia: {
    fajr: 18,
    isha: 15,
    minutes: [0, -5, 5, 0, 5, 0],
    longestTwilight: shareOfNight(0.3, 0.3),
  },
  russiaCentral: {
    fajr: 18,
    isha: 17,
    minutes: [-2, -2, 2, 2, 2, 2],
    asr: 'hanafi',
    estimates: 'latitude45',
  },
  singapore: {
    fajr: 20,
    isha: 18,
    minutes: [0.4, 0.6, 1.7, 0.7, 0.9, 0.6],
    imsak: 10,
    areas: areas.SINGAPORE,
  },
  sriLanka: {
    fajr: 20,
    isha: 18,
    minutes: [1, 0.3, 1.4, 1.4, 1.5, 0.8],
    imsak: 2,
    areas: areas.SRI_LANKA,
  },
  syria: {fajr: 18, isha: 17, minutes: [0, 0, 1, 0, 2.5, 0]},
  tatarstan: {
    fajr: 18,
    isha: 15,
    minutes: [-0.5, 0.5, 0.5, 0.5, 0.5, 0.5],
    asr: 'hanafi',
    longestTwilight: tatarstanSummer,
  },
  tunisia: {
    fajr: 18,
    isha: 18,
    minutes: [0, 0, 7, 0, 2, 0],
    dip: 0.03,
    twilightDip: 0.03,
  },
  ummAlQura: {
    fajr: 18.5,
    isha: {minutesAfterMaghrib: 90},
    minutes: [0.5, -0.5, 0.5, 0.5, 0.5, 0],
    inRamadan: {maghrib: 0, wait: 30},
  },
  uzbekistan: {
    fajr: 15.5,
    isha: 15.5,
    minutes: [0, 0, 0, 0, 4, 0],
    asr: 'hanafi',
  },
  wifaqulUlama: {
    fajr: 18,
    isha: 15,
    minutes: [0, 0, 4, 0, 5, 0],
    asr: 'hanafi',
    longestTwilight: shareOfNight(1 / 2, 1 / 7),
  },
  yemen: {
    fajr: 18,
    isha: 16,
    minutes: [0, 0, 9.9, -0.3, 6, 0],
    areas: areas.YEMEN,
  },
};
