import {
  BASE,
  LINES_PER_BLOCK,
  type Index,
  type Lines,
  type Numbers,
  type WideNumbers,
} from './format';

export const wideAt = (numbers: WideNumbers, i: number): number =>
  numbers.charCodeAt(2 * i) * BASE + numbers.charCodeAt(2 * i + 1);

export function lineAt({text, blocks}: Lines, i: number): string {
  const block = wideAt(blocks, Math.floor(i / LINES_PER_BLOCK));
  let start = block;
  for (let skip = i % LINES_PER_BLOCK; skip > 0; skip--) {
    start = text.indexOf('\n', start) + 1;
  }
  const rest = text.slice(start + 1, text.indexOf('\n', start));
  return text.slice(block + 1, block + 1 + Number(text[start])) + rest;
}

/** A binary search. Its steps are powers of two, so that most land on a block's first line. */
function countBefore(keys: Lines, key: string): number {
  let last = 0;
  for (
    let step = 2 ** Math.floor(Math.log2(keys.count));
    step >= 1;
    step /= 2
  ) {
    if (last + step < keys.count && lineAt(keys, last + step) < key) {
      last += step;
    }
  }
  return lineAt(keys, last) < key ? last + 1 : 0;
}

/** Put after a key, each sorts just past the keys that equal it, begin with its words, or begin with it. */
const PAST = {whole: ' ', words: '!', start: '\uffff'};

export type Match = keyof typeof PAST;

export const find = (
  {keys, values}: Index,
  key: string,
  match: Match,
): Numbers =>
  values.slice(countBefore(keys, key), countBefore(keys, key + PAST[match]));
