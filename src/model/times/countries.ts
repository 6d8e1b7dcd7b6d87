import type {AsrSchool, Method} from '../prayers';
import {isInEurope, type Position} from './europe';
import {ROWS} from './methods';

const POLAR_CIRCLE = 66.56;

const DIYANET_FIRST: Method[] = ['diyanetEurope', 'mwl'];
const IN_LONDON: Method[] = ['london', 'moonsighting', 'wifaqulUlama'];

/** The timetables that a country's mosques follow, its default first. */
const IN_USE: Partial<Record<string, Method[]>> = {
  AE: ['emirates'],
  AF: ['karachi'],
  AL: ['diyanet'],
  AT: DIYANET_FIRST,
  AU: ['mwl', 'karachi', 'diyanet'],
  BD: ['bangladesh'],
  BE: DIYANET_FIRST,
  BG: ['diyanet'],
  BN: ['brunei'],
  CA: ['moonsighting', 'northAmerica', 'mwl'],
  CH: DIYANET_FIRST,
  DE: DIYANET_FIRST,
  DZ: ['algeria'],
  EG: ['egypt'],
  EH: ['morocco'],
  FR: ['diyanetEurope', 'france', 'mwl'],
  GB: ['moonsighting', 'wifaqulUlama', 'karachi', 'london'],
  ID: ['indonesia'],
  IE: ['moonsighting', 'mwl'],
  IN: ['karachi', 'mwl'],
  IQ: ['iraq', 'iran'],
  IR: ['iran'],
  JO: ['jordan'],
  KW: ['kuwait'],
  KZ: ['kazakhstan'],
  LK: ['sriLanka'],
  MA: ['morocco'],
  MK: ['diyanet'],
  MV: ['maldives'],
  MY: ['malaysia'],
  NL: DIYANET_FIRST,
  OM: ['oman'],
  PK: ['karachi'],
  QA: ['qatar'],
  RU: ['russia', 'russiaCentral', 'tatarstan'],
  SA: ['ummAlQura'],
  SE: DIYANET_FIRST,
  SG: ['singapore'],
  SY: ['syria'],
  TN: ['tunisia'],
  TR: ['diyanet'],
  US: ['northAmerica', 'karachi', 'mwl'],
  UZ: ['uzbekistan'],
  XK: ['diyanet'],
  YE: ['yemen'],
};

/** The countries for which a method was compared with a published table. */
const CHECKED: Record<Method, string[]> = {
  diyanet: ['TR'],
  mwl: [],
  algeria: ['DZ'],
  bangladesh: ['BD'],
  brunei: ['BN'],
  diyanetEurope: ['AT', 'BE', 'CH', 'DE', 'FR', 'NL', 'SE', 'TR'],
  egypt: ['EG'],
  emirates: ['AE'],
  france: [],
  indonesia: ['ID'],
  iran: [],
  iraq: ['IQ'],
  jordan: ['JO'],
  karachi: ['PK'],
  kazakhstan: ['KZ'],
  kuwait: ['KW'],
  london: ['GB'],
  malaysia: ['MY'],
  maldives: ['MV'],
  moonsighting: ['CA'],
  morocco: ['MA', 'EH'],
  northAmerica: [],
  oman: ['OM'],
  qatar: ['QA'],
  russia: [],
  russiaCentral: ['RU'],
  singapore: ['SG'],
  sriLanka: ['LK'],
  syria: [],
  tatarstan: [],
  tunisia: ['TN'],
  ummAlQura: ['SA'],
  uzbekistan: ['UZ'],
  wifaqulUlama: [],
  yemen: ['YE'],
};
/** The northernmost of those tables is for a town just past 67° N. */
const CHECKED_LATITUDE = 67.2;

function usualIn(place: Position, area: string | null): Method[] {
  if (area === 'london') {
    return IN_LONDON;
  }
  return (
    IN_USE[place.country] ??
    (isInEurope(place) ? ['mwl', 'diyanetEurope'] : ['mwl'])
  );
}

/** The default first. Inside the polar circles that is `mwl`, which substitutes nothing unasked. */
export function methodsAt(place: Position, area: string | null): Method[] {
  const usual = usualIn(place, area);
  return Math.abs(place.lat) > POLAR_CIRCLE
    ? ['mwl', ...usual.filter(method => method !== 'mwl')]
    : usual;
}

export const isChecked = (method: Method, place: Position): boolean =>
  CHECKED[method].includes(place.country) && place.lat <= CHECKED_LATITUDE;

export const printedAsr = (method: Method): AsrSchool =>
  ROWS[method].asr ?? 'standard';
