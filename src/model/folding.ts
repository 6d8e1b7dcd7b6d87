// Ranges are spelled out, since older Hermes has no \p{…} classes.
import {plainDigits} from './numbers';

/** Dropped first: it would decompose into a whole phrase. */
const BLESSING = /\ufdfa/g;
const NOT_ASCII = /[\u0080-\uffff]/;
/** Accents, Arabic's vowels and marks, and invisible characters. */
const MARKS =
  /[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** Dropped rather than spaced, so that Qur'an is quran. */
const APOSTROPHES = /['`\u00b4\u02b9-\u02bf\u2018\u2019]/g;
/** The dots inside U.S.A. */
const INITIALS = /\b([a-z])\.(?=[a-z]\b)/g;
/** A lone space is left unmatched: on Hermes, replacing each with itself is slow. */
const SEPARATORS =
  /[\t-\r!-/:-@[-`{-~\u00a1-\u00bf\u060c\u061b\u061f\u066a-\u066d\u06d4\u1680\u2010-\u205e\u3001\u3002] */g;
const SPACES = / {2,}/g;

/** Letters that Unicode does not decompose, and those that keyboards and spellings interchange. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  ð: 'd',
  ø: 'o',
  þ: 'th',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  œ: 'oe',
  ə: 'e',
  '\u01dd': 'e', // turned e, often typed for schwa
  ς: 'σ',
  '\u0671': '\u0627', // alef wasla: alef
  '\u0629': '\u0647', // teh marbuta: heh
  '\u06be': '\u0647', // Urdu and Kurdish forms of heh
  '\u06c1': '\u0647',
  '\u06c3': '\u0647',
  '\u06d5': '\u0647',
  '\u0649': '\u064a', // alef maksura: yeh
  '\u06cc': '\u064a', // Persian and Urdu forms of yeh
  '\u06d2': '\u064a',
  '\u06a9': '\u0643', // Persian kaf
};
const VARIANTS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const plainLetters = (text: string): string =>
  NOT_ASCII.test(text)
    ? text
        .replace(BLESSING, ' ')
        .normalize('NFKD')
        .toLowerCase()
        .replace(MARKS, '')
        .replace(VARIANTS, letter => PLAIN_LETTERS[letter])
    : text.toLowerCase();

/** Text as a search sees it: no case, accents, Arabic vowels, punctuation or stray spaces. */
export const fold = (text: string): string =>
  plainLetters(text.replace(APOSTROPHES, ''))
    .replace(INITIALS, '$1')
    .replace(SEPARATORS, ' ')
    .replace(SPACES, ' ')
    .trim();

// All but the letters that folding leaves alone. Hermes tries each range in turn, so they are few.
const CHANGING =
  /[^ 0-9a-z\u0430-\u044f\u0627\u0628\u062a-\u063a\u0641-\u0648\u064a\u0900-\u0965\u0980-\u09e5\u0a00-\u11ff\u3040-\udfff]/g;
const folded: Record<string, string> = {};

/** `fold` in a single pass, for years of notes. It also makes digits plain, and leaves runs of spaces. */
export const foldLong = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      CHANGING,
      character =>
        (folded[character] ??= fold(`0${plainDigits(character)}0`).slice(
          1,
          -1,
        )),
    );
