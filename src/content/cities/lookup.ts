import {weakMapMemoize} from '@reduxjs/toolkit';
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

/** A binary search: among the blocks' first lines, which are quick to read, and then within one. */
function countBefore(keys: Lines, key: string): number {
  const {count, text, blocks} = keys;
  const blockCount = blocks.length / 2;
  let block = 0;
  for (
    let step = 2 ** Math.floor(Math.log2(blockCount));
    step >= 1;
    step /= 2
  ) {
    const start = wideAt(blocks, block + step) + 1;
    // The slice may run past the line's end, which sorts before any letter.
    if (
      block + step < blockCount &&
      text.slice(start, start + key.length) < key
    ) {
      block += step;
    }
  }
  let line = block * LINES_PER_BLOCK;
  for (let step = LINES_PER_BLOCK / 2; step >= 1; step /= 2) {
    if (line + step < count && lineAt(keys, line + step) < key) {
      line += step;
    }
  }
  return line > 0 || lineAt(keys, 0) < key ? line + 1 : 0;
}

/** Put after a key, each sorts just past the keys that equal it, begin with its words, or begin with it. */
const PAST = {whole: ' ', words: '!', start: '\uffff'};

export type Match = keyof typeof PAST;

function lookUp({keys, values}: Index, key: string, match: Match): Numbers {
  const first = countBefore(keys, key);
  return first < keys.count && lineAt(keys, first).startsWith(key)
    ? values.slice(first, countBefore(keys, key + PAST[match]))
    : '';
}

/** Remembered, since a keystroke leaves a query's earlier words as they were. */
export const find: typeof lookUp = weakMapMemoize(lookUp, {maxSize: 500});
