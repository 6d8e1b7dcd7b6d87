// What scripts/cities/pack.ts makes the city list of: long strings, which need no unpacking.
// Hermes stores a byte a character if a string is all ASCII, otherwise two.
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
