import type {ContentItem} from './content';
import {plainDigits} from './numbers';

const NO_BREAK = '\u00A0';
const VERSE_END = '\u06DD';
const SPACE_BEFORE_MARK = / (?=[\u06D6-\u06DD\u06E9])/g;
const NUMBER_AND_SPACE = /(\u06DD[\u0660-\u0669]+) /g;
const NOT_A_LETTER = /[^\u0621-\u063A\u0641-\u064A\u0660-\u0669\u0671\u06DD]/g;
/** Lā and wa lā. A line that begins after one would seem to say the opposite. */
const NEGATION = /^[\u0648\u0641]?\u0644\u0627$/;

const ROOM_PER_LETTER = 19;

/** How many of even the widest letters fit a card's line, on a page with this much room. */
export const lettersThatFit = (room: number): number => room / ROOM_PER_LETTER;

const lettersOf = (word: string): string => word.replace(NOT_A_LETTER, '');

function bindWords(verse: string, mostLetters: number): string {
  const runs: string[] = [];
  verse
    .split(' ')
    .reverse()
    .forEach((word, fromEnd) => {
      const leans = fromEnd === 1 || NEGATION.test(lettersOf(word));
      if (leans && runs[0] && lettersOf(word + runs[0]).length <= mostLetters) {
        runs[0] = word + NO_BREAK + runs[0];
      } else {
        runs.unshift(word);
      }
    });
  return runs.join(' ');
}

/**
 * Changes only spaces. Each verse begins a line, and no mark, number, last word or negation is
 * left alone at a line's edge, as far as runs of `mostLetters` allow.
 */
export const arabicLines = (text: string, mostLetters: number): string =>
  text
    .replace(SPACE_BEFORE_MARK, NO_BREAK)
    .replace(NUMBER_AND_SPACE, '$1\n')
    .split('\n')
    .map(verse => bindWords(verse, mostLetters))
    .join('\n');

/** The content numbers a verse only where another follows. A whole passage is shown with its last number too. */
export function withLastNumber({arabic, quran}: ContentItem): string {
  const before = arabic?.match(NUMBER_AND_SPACE)?.at(-1);
  if (!before || quran?.excerpt) {
    return arabic ?? '';
  }
  const last = String(Number(plainDigits(before.slice(1))) + 1);
  return `${arabic} ${VERSE_END}${last.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[Number(digit)])}`;
}
