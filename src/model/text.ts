import {graphemeSegments} from 'unicode-segmenter/grapheme';

// A letter can carry marks without end. Counting a long run as several keeps notes bounded.
const LONGEST_CHARACTER = 32;

/** Characters as people see them: an emoji or a letter with its marks is one. Stops at `most`. */
function characters(text: string, most: number = Infinity): string[] {
  const found: string[] = [];
  for (const {segment} of graphemeSegments(
    text.slice(0, most * LONGEST_CHARACTER + 1),
  )) {
    for (let at = 0; at < segment.length; at += LONGEST_CHARACTER) {
      found.push(segment.slice(at, at + LONGEST_CHARACTER));
    }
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

/** An edit held to the limit. Only the new part is shortened, so what was already written stays. */
export function fitEdit(before: string, after: string, limit: number): string {
  if (!exceeds(after, limit)) {
    return after;
  }
  const old = characters(before);
  let start = 0;
  let kept = 0;
  while (kept < old.length && after.startsWith(old[kept], start)) {
    start += old[kept++].length;
  }
  let end = after.length;
  for (const character of old.slice(kept).reverse()) {
    if (end - character.length < start || !after.endsWith(character, end)) {
      break;
    }
    end -= character.length;
    kept++;
  }
  const added =
    kept < limit
      ? characters(after.slice(start, end), limit - kept).join('')
      : '';
  return after.slice(0, start) + added + after.slice(end);
}

const INVISIBLE = /[\s\u200B-\u200F\u2060\u061C]/g;

export function readPhrase(
  typed: string,
  limit: number,
): {phrase: string} | {fault: 'blank' | 'long'} {
  const phrase = typed.trim().replace(/\s+/g, ' ');
  if (phrase.replace(INVISIBLE, '') === '') {
    return {fault: 'blank'};
  }
  return exceeds(phrase, limit) ? {fault: 'long'} : {phrase};
}

/** The start of a text on one line, with an ellipsis where it goes on. */
export function openingOf(text: string, length: number): string {
  const found = characters(text.trim(), length + 1);
  return (
    found.slice(0, length).join('') + (found.length > length ? '…' : '')
  ).replace(/\s+/g, ' ');
}
