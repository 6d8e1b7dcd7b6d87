import MiniSearch from 'minisearch';
import type {ContentItem} from '../model/content';
import {remembered} from '../model/remembered';
import {SYNONYMS} from './searchSynonyms';
import {COMMON, wordsOf} from './searchTerms';

export const CARD = ['title', 'meaning'];

const ALREADY_FOLDED = {
  tokenize: (text: string) => text.split(' '),
  processTerm: (term: string) => term,
};

export function indexSynonyms(): MiniSearch {
  const index = new MiniSearch({...ALREADY_FOLDED, fields: ['typed']});
  index.addAll(SYNONYMS);
  return index;
}

/** The pieces say "the Prophet ﷺ", and people type his name. */
const wordsIn = (text: string): string[] =>
  wordsOf(text.replace('ﷺ', ' Muhammad '));

/**
 * Gives the index in which to look for a word. There is one for each first letter, built when it is first
 * needed: building them all would hold up the first keystroke.
 */
export function indexPieces(
  pieces: ContentItem[],
): (word: string) => MiniSearch {
  const split = pieces.map(({id, title, meaning, body}) => ({
    id,
    fields: [
      wordsIn(title),
      wordsIn(meaning),
      wordsIn(body).filter(word => !COMMON.has(word)),
    ],
  }));

  function build(letter: string): MiniSearch {
    const index = new MiniSearch({
      ...ALREADY_FOLDED,
      fields: [...CARD, 'body'],
      searchOptions: {
        boost: {title: 8, meaning: 3},
        // With b at 0 a field's length is ignored, since only part of it is here.
        bm25: {k: 1.2, b: 0, d: 0.5},
      },
    });
    for (const {id, fields} of split) {
      const [title, meaning, body] = fields.map(words =>
        words.filter(word => word[0] === letter).join(' '),
      );
      index.add({id, title, meaning, body});
    }
    return index;
  }

  const indexOf = remembered(build);
  return word => indexOf(word[0]);
}
