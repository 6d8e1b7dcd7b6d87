import type MiniSearch from 'minisearch';
import type {SearchOptions} from 'minisearch';

const SHORTEST = 4;
const LONGEST = 24;

/** What stays when a word is spelled by ear: its consonants, and where its vowels fall. */
const soundOf = (word: string): string =>
  word
    .replace(/[cq]/g, 'k')
    .replace(/([^tw])h/g, '$1')
    .replace(/[aeiou]|\By/g, 'a')
    .replace(/(.)\1+/g, '$1');

/**
 * The indexed words that a misspelling most likely stands for. A short word is one slip away from many
 * that nobody meant (pork, work), so the shorter it is, the more alike the two must be.
 */
export function correctionsOf(word: string, indexes: MiniSearch[]): string[] {
  if (word.length < SHORTEST || word.length > LONGEST) {
    return [];
  }
  const find = (query: string, options?: SearchOptions): string[] => [
    ...new Set(
      indexes
        .flatMap(index => index.search(query, options))
        .flatMap(({terms}) => terms),
    ),
  ];
  const sound = soundOf(word);
  const soundsAlike = (term: string): boolean => soundOf(term) === sound;
  const startsAlike = (term: string): boolean => term[0] === word[0];
  const hasTwoSwapped = (term: string): boolean => {
    const at = [...word].findIndex((letter, i) => letter !== term[i]);
    return (
      term === word.slice(0, at) + word[at + 1] + word[at] + word.slice(at + 2)
    );
  };
  const oneOff = find(word, {fuzzy: 1});
  const twoOff = find(word, {fuzzy: 2});
  const halfTyped = (): string[] =>
    find(word.slice(0, 3), {prefix: true}).filter(term =>
      soundsAlike(term.slice(0, word.length)),
    );
  // Likeliest first, each with the fewest letters that it is trusted for.
  const guesses: [number, () => string[]][] = [
    [4, () => [...oneOff.filter(soundsAlike), ...twoOff.filter(hasTwoSwapped)]],
    [5, () => oneOff.filter(startsAlike)],
    [6, () => twoOff.filter(soundsAlike)],
    [5, halfTyped],
    [9, () => twoOff.filter(startsAlike)],
  ];
  for (const [fewest, guess] of guesses) {
    const terms = word.length >= fewest ? guess() : [];
    if (terms.length > 0) {
      return terms;
    }
  }
  return [];
}
