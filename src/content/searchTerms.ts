import {fold} from '../model/folding';

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/));

/** In nearly every text, so they tell no piece from another. */
export const COMMON = setOf(
  `a about after all am an and are as at be been being but by can could did do does for from
  had has have he her him his how i if im in into is it its may me my not of on or our she so
  some someone something than that the their them then there they this those to up upon us was
  we were what when where which who why will with would you your`,
);

/** Typed around a subject, as in "the story of prophet Musa" or "how to control anger", but seldom on its card. */
const FILLER = setOf(
  `abi al allah bin concept control controlling cope coping deal dealing feel feeling god hadith hadrat hazrat
  hz ibn importance islam islamic meaning nabi overcome overcoming pbuh prophet ra saw saws say
  says sayyidina stop stories story swt telling tips virgin`,
);

const POSSESSIVE = /['’]s\b/gi;
/** Or "peace" would find every prophet. */
const HONORIFIC =
  /(?:peace be upon|may allah be pleased with) (?:him|her|them)/gi;

/** Folded, and each once. */
export function wordsOf(text: string): string[] {
  const plain = fold(text.replace(HONORIFIC, '').replace(POSSESSIVE, ''));
  return [...new Set(plain.split(' '))].filter(Boolean);
}

/** Enough to single out any piece, so a pasted page costs no more than a sentence. */
const MOST_TERMS = 12;

/** The words that a piece must answer. */
export function termsOf(query: string): string[] {
  const words = wordsOf(query);
  const uncommon = words.filter(word => !COMMON.has(word));
  const telling = uncommon.filter(word => !FILLER.has(word));
  return telling.length > 0
    ? telling.slice(0, MOST_TERMS)
    : (uncommon.length > 0 ? uncommon : words).slice(-1);
}

/** Whether a half-typed word may turn out to be one that is not searched for. */
export const beginsIgnoredWord = (start: string): boolean =>
  [...COMMON, ...FILLER].some(word => word.startsWith(start));

// Each takes off an ending, where enough of the word is left.
const ENDINGS = [
  /^(.{2,}[^su])s$/,
  /^(.{3,})ness$/,
  /^(.{4,})ly$/,
  /^(.{5,})ship$/,
  /^(.{4,}?)(?:ful|ment|[ae]nce|[ae]nt|ion)$/,
  /^(.{2,}[^e])(?:ed|ing)$/,
  /^(.{3,})e$/,
];

/** What a word's forms share: forgive, forgiving and forgiveness are all "forgiv". */
export const stemOf = (word: string): string =>
  ENDINGS.reduce((rest, ending) => rest.replace(ending, '$1'), word)
    .replace(/([bdgmnpt])\1$/, '$1')
    .replace(/(..[^aeiou]|[^aeiou]r)y$/, '$1i');
