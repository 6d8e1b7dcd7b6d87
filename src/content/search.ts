import type {SearchOptions} from 'minisearch';
import type {ContentItem} from '../model/content';
import {remembered} from '../model/remembered';
import {CARD, indexPieces, indexSynonyms} from './searchIndex';
import {correctionsOf} from './searchSpelling';
import {SYNONYMS} from './searchSynonyms';
import {beginsIgnoredWord, stemOf} from './searchTerms';

export interface Match {
  id: string;
  score: number;
  onCard: boolean;
}

/** Gives the best first. */
export type Search = (terms: string[]) => Match[];

type WordQuery = SearchOptions & {queries: [string]};

/** A shorter beginning is in every text, so it is looked for on the cards alone. */
const TELLING_LENGTH = 3;
/** A weight: "sal" shows Salman before what "salah" would find. */
const HALF_TYPED_SYNONYM = 0.1;

const beginning = (word: string): WordQuery => ({
  queries: [word],
  prefix: true,
});

function formsOf(word: string): WordQuery {
  const stem = stemOf(word);
  const shares = remembered((term: string) => Number(stemOf(term) === stem));
  return {
    // Less a last i, which is a y in some forms.
    queries: [stem.replace(/(..)i$/, '$1')],
    prefix: true,
    boostDocument: (_, term) => shares(term),
  };
}

/** The pieces that are in at least `needed` of the lists. */
function combine(lists: Match[][], needed: number): Match[] {
  const byId = new Map<string, Match[]>();
  for (const match of lists.flat()) {
    byId.set(match.id, [...(byId.get(match.id) ?? []), match]);
  }
  return [...byId.values()]
    .filter(matches => matches.length >= needed)
    .map(matches => ({
      id: matches[0].id,
      score: matches.reduce((sum, {score}) => sum + score, 0),
      onCard: matches.filter(({onCard}) => onCard).length >= needed,
    }));
}

const anyOf = (lists: Match[][]): Match[] => combine(lists, 1);
const allOf = (lists: Match[][]): Match[] => combine(lists, lists.length);

/** A search in which every term must be answered: as typed, in another form, or by a synonym. */
export function searchOver(pieces: ContentItem[]): Search {
  const indexFor = indexPieces(pieces);
  const synonyms = indexSynonyms();

  const find = (query: WordQuery): Match[] =>
    indexFor(query.queries[0])
      .search(query)
      .map(({id, score, match}) => ({
        id,
        score,
        onCard: Object.values(match).some(fields =>
          fields.some(field => CARD.includes(field)),
        ),
      }));

  /** A short word begins many that have nothing to do with it: Ali and alive, sin and since. */
  const findWhole = (word: string): Match[] =>
    word.length > TELLING_LENGTH
      ? anyOf([find(beginning(word)), find(formsOf(word))])
      : find(formsOf(word));

  const findSynonyms = (query: WordQuery, weight = 1): Match[][] =>
    synonyms.search(query).flatMap(({id}) =>
      SYNONYMS[id].written.map((phrase, place) =>
        allOf(phrase.split(' ').map(findWhole)).map(match => ({
          ...match,
          score: (match.score * weight) / (place + 1),
        })),
      ),
    );

  const findMeaning = (word: string): Match[][] => [
    findWhole(word),
    ...findSynonyms(formsOf(word)),
  ];

  function findTerm(word: string): Match[] {
    const onCards = {...beginning(word), fields: CARD};
    if (word.length < TELLING_LENGTH) {
      return find(onCards);
    }
    const indexes = [synonyms, indexFor(word)];
    if (indexes.some(index => index.search(word).length > 0)) {
      return anyOf([find(onCards), ...findMeaning(word)]);
    }
    const halfTyped = anyOf([
      find(beginning(word)),
      find(formsOf(word)),
      ...findSynonyms(beginning(word), HALF_TYPED_SYNONYM),
      ...findSynonyms(formsOf(word)),
    ]);
    // Only a word that finds nothing is taken for a slip, or "anger" would find angels.
    return halfTyped.length > 0
      ? halfTyped
      : anyOf(correctionsOf(word, indexes).flatMap(findMeaning));
  }

  return function search(terms): Match[] {
    const matches = allOf(terms.map(findTerm));
    // "yusuf stor" is on its way to "yusuf story".
    return matches.length === 0 &&
      terms.length > 1 &&
      beginsIgnoredWord(terms[terms.length - 1])
      ? search(terms.slice(0, -1))
      : matches.sort((a, b) => b.score - a.score);
  };
}
