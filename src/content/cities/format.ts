// The packed city list, as scripts/cities writes it. It is a few long strings that are read in
// place, because Hermes keeps those in the bytecode: a byte a character if all ASCII, otherwise two.
import {fold} from '../../model/folding';

/** A list of numbers below `BASE`, each the code of one character. */
export type Numbers = string;
/** A list of larger numbers, in two such characters each. */
export type WideNumbers = string;
/** Below the surrogates, which cannot stand alone in a file. */
export const BASE = 0x8000;

export interface Lines {
  count: number;
  /** A line opens with a digit, which stands for that many characters of its block's first line. */
  text: string;
  /** Where the first line of each block stands in the text. */
  blocks: WideNumbers;
}
export const LINES_PER_BLOCK = 8;

/** Sorted keys, and a number for each. */
export interface Index {
  keys: Lines;
  values: Numbers;
}

/**
 * Cities are numbered from the largest. A division is a country, or the part of one of its regions
 * that lies in one zone. Shown names are percent-encoded, and keys are as `searchKey` gives them.
 */
export interface PackedCities {
  cities: {
    id: WideNumbers;
    lat: WideNumbers;
    lng: WideNumbers;
    division: Numbers;
    /** Its line in `names`. */
    key: Numbers;
    /** Its name as shown; empty where `capitalise` gives it from the key. */
    spelling: Lines;
  };
  divisions: {
    /** A region's name, or a country's code and then its name. */
    name: Lines;
    country: Numbers;
    zone: Numbers;
    /** Its largest cities are those of `largest` from here to the next division's start. */
    start: Numbers;
  };
  largest: Numbers;
  zones: Lines;

  // These lead to cities.
  names: Index;
  /** A name from each of its later words on. */
  laterWords: Index;
  /** Other names, without their spaces. Those in other scripts stand apart to keep these ASCII. */
  latinAliases: Index;
  scriptAliases: Index;

  // These lead to divisions, and the last to zones.
  divisionNames: Index;
  divisionLaterWords: Index;
  zoneNames: Index;
}

/** A thousandth of a degree of longitude moves a time by a quarter of a second. */
export const STEPS_PER_DEGREE = 1000;
/** Added to coordinates, so that none is negative. */
export const DEGREE_OFFSET = 180;

const ARABIC_ARTICLE = /(^| )\u0627\u0644(?=\S)/g;

/** People type Arabic names with and without the article. */
export const searchKey = (name: string): string =>
  fold(name).replace(ARABIC_ARTICLE, '$1');

export const unspaced = (key: string): string => key.replace(/ /g, '');

export const capitalise = (key: string): string =>
  key.replace(/\b[a-z]/g, letter => letter.toUpperCase());

export const isAscii = (text: string): boolean => !/[^ -~]/.test(text);
