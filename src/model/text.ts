import {graphemeSegments} from 'unicode-segmenter/grapheme';

// A letter can carry marks without end. Counting a long run as several keeps notes bounded.
const LONGEST_CHARACTER = 32;

function piecesOf(run: string): string[] {
  const pieces = [''];
  for (const point of run) {
    if (pieces[pieces.length - 1].length + point.length > LONGEST_CHARACTER) {
      pieces.push('');
    }
    pieces[pieces.length - 1] += point;
  }
  return pieces;
}

/** Characters as people see them: an emoji or a letter with its marks is one. Stops at `most`. */
function characters(text: string, most: number = Infinity): string[] {
  const found: string[] = [];
  for (const {segment} of graphemeSegments(
    text.slice(0, most * LONGEST_CHARACTER + 2),
  )) {
    found.push(
      ...(segment.length > LONGEST_CHARACTER ? piecesOf(segment) : [segment]),
    );
    if (found.length >= most) {
      return found.slice(0, most);
    }
  }
  return found;
}

export const countCharacters = (text: string): number =>
  characters(text).length;

export const exceeds = (text: string, limit: number): boolean =>
  text.length > limit && characters(text, limit + 1).length > limit;

/** How many characters of `old` stand before a paste that could have gone in anywhere from `first` to `last`. */
function likeliestPlace(old: string[], first: number, last: number): number {
  if (last === old.length) {
    return last;
  }
  if (first === 0) {
    return first;
  }
  for (let place = last; place >= first; place--) {
    if (/\s/.test(old[place - 1] + old[place])) {
      return place;
    }
  }
  return last;
}

/** An edit held to the limit. Only the new part is shortened, so what was already written stays. */
export function fitEdit(before: string, after: string, limit: number): string {
  if (!exceeds(after, limit)) {
    return after;
  }
  const old = characters(before);
  const opening = characters(after, old.length);
  let head = 0;
  while (head < old.length && old[head] === opening[head]) {
    head++;
  }
  let tail = old.length;
  for (let end = after.length; tail > 0; end -= old[--tail].length) {
    if (!after.endsWith(old[tail - 1], end)) {
      break;
    }
  }
  // A paste that begins or ends like its surroundings matches from both sides.
  if (tail < head) {
    head = tail = likeliestPlace(old, tail, head);
  }
  const [start, end] = [old.slice(0, head).join(''), old.slice(tail).join('')];
  if (start.length + end.length > after.length) {
    return after;
  }
  // A restored copy can join two notes into one that is over its limit, and it can still be corrected.
  const room = Math.max(limit, old.length) - head - (old.length - tail);
  const added = after.slice(start.length, after.length - end.length);
  return start + characters(added, room).join('') + end;
}

/** How much of an edited text lies after the caret. `selected` is the selection before the edit, if it is known. */
export function lengthAfterCaret(
  before: string,
  after: string,
  selected: {start: number; end: number},
): number {
  if (
    after.startsWith(before.slice(0, selected.start)) &&
    after.endsWith(before.slice(selected.end))
  ) {
    return before.slice(selected.end).length;
  }
  let length = 0;
  while (
    length < before.length &&
    before.at(-1 - length) === after.at(-1 - length)
  ) {
    length++;
  }
  return length;
}

const VISIBLE = /[^\s\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

export const hasWords = (text: string | null | undefined): text is string =>
  VISIBLE.test(text ?? '');

export function readPhrase(
  typed: string,
  limit: number,
): {phrase: string} | {fault: 'blank' | 'long'} {
  const phrase = typed.trim().replace(/\s+/g, ' ');
  if (!hasWords(phrase)) {
    return {fault: 'blank'};
  }
  return exceeds(phrase, limit) ? {fault: 'long'} : {phrase};
}

/** The start of a text on one line, with an ellipsis where it goes on. */
export function previewOf(text: string, length: number): string {
  const found = characters(text.trim(), length + 1);
  return (
    found.slice(0, length).join('') + (found.length > length ? '…' : '')
  ).replace(/\s+/g, ' ');
}
