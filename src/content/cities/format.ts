// The packed city list, as scripts/cities writes it. It is a few long strings, because Hermes
// keeps those in the bytecode as they are: a byte a character if all ASCII, otherwise two.
import {fold} from '../../model/folding';

/** Text fields hold a line an entry, and `|` between an entry's names. Cities go largest first. */
export interface PackedCities {
  /** A city's own name, as `searchKey` gives it. */
  names: string;
  /** Its name as shown, percent-encoded; empty where `capitalise` gives it. */
  spellings: string;
  latinAliases: string;
  /** Names in other scripts: the only city text that is not ASCII. */
  scriptAliases: string;
  /** `FIELDS` for each city, with no separator. */
  records: string;
  /** An area is the part of a region in one zone: `country|zone|region`, the first two by line. */
  areas: string;
  /** The search keys of each area's region. */
  regionKeys: string;
  /** `code|name` */
  countries: string;
  countryKeys: string;
  zones: string;
}

export const NAME_BREAK = '|';

export const FIELDS = {
  id: {start: 0, width: 4},
  lat: {start: 4, width: 3},
  lng: {start: 7, width: 3},
  area: {start: 10, width: 2},
};
export const RECORD_WIDTH = 12;

/** Digits are the printable characters from `#` on. */
export const FIRST_DIGIT = 35;
export const BASE = 92;

/** A thousandth of a degree of longitude moves a time by a quarter of a second. */
export const STEPS_PER_DEGREE = 1000;
/** Added to coordinates, so that none is negative. */
export const DEGREE_OFFSET = 180;

const ARABIC_ARTICLE = /^\u0627\u0644(?=\S)/;

/** People type Arabic names with and without the article. */
export const searchKey = (name: string): string =>
  fold(name).replace(ARABIC_ARTICLE, '');

export const capitalise = (key: string): string =>
  key.replace(/\b[a-z]/g, letter => letter.toUpperCase());

export const isAscii = (text: string): boolean => !/[^ -~]/.test(text);
