import {
  BASE,
  LINES_PER_BLOCK,
  type Index,
  type Lines,
  type Numbers,
  type WideNumbers,
} from '../../src/content/cities/format';

function character(value: number): string {
  if (!(value >= 0 && value < BASE)) {
    throw new Error(`${value} does not fit a character of the city list`);
  }
  return String.fromCharCode(value);
}

export const numbers = (values: number[]): Numbers =>
  values.map(character).join('');

export const wideNumbers = (values: number[]): WideNumbers =>
  numbers(values.flatMap(value => [Math.floor(value / BASE), value % BASE]));

export function lines(texts: string[]): Lines {
  const starts: number[] = [];
  let text = '';
  texts.forEach((line, i) => {
    const place = i % LINES_PER_BLOCK;
    if (place === 0) {
      starts.push(text.length);
    }
    let shared = place === 0 ? 0 : Math.min(line.length, 9);
    while (!texts[i - place].startsWith(line.slice(0, shared))) {
      shared--;
    }
    text += `${shared}${line.slice(shared)}\n`;
  });
  return {count: texts.length, text, blocks: wideNumbers(starts)};
}

/** Leads from each key to the number of the list that it is in. */
export function index(keyLists: string[][]): Index {
  const entries = keyLists
    .flatMap((keys, value) => [...new Set(keys)].map(key => ({key, value})))
    .filter(({key}) => key)
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key));
  return {
    keys: lines(entries.map(({key}) => key)),
    values: numbers(entries.map(({value}) => value)),
  };
}

export const escaped = (text: string): string =>
  text.replace(/[^ -~]|%/gu, encodeURIComponent);
