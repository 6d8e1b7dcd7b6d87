import fc from 'fast-check';
import MiniSearch from 'minisearch';
import {fold} from '../model/folding';
import {CONCEPT_IDS, POOLS, getItem} from '.';
import {searchShelf} from './library';
import {SYNONYMS} from './searchSynonyms';
import {termsOf, wordsOf} from './searchTerms';

const asFree = ({premium}) => premium;
const asSubscriber = () => false;
const found = (shelf, query, isLocked = asSubscriber) =>
  searchShelf(shelf, query, isLocked).map(({id}) => id);
const foundAnywhere = (query, isLocked) =>
  ['story', 'concept'].flatMap(shelf => found(shelf, query, isLocked));
const PIECES = [...POOLS.stories, ...CONCEPT_IDS].map(getItem);

/** The search as it would be if `edit` had rewritten each piece. */
function searchAfter(edit) {
  let search;
  jest.isolateModules(() => {
    const content = require('.');
    for (const piece of PIECES) {
      Object.assign(content.getItem(piece.id), edit(piece));
    }
    search = require('./library').searchShelf;
  });
  return (...asked) => search(...asked).map(({id}) => id);
}

test('an empty search lists a whole shelf, open pieces first', () => {
  expect(found('story', '').sort()).toEqual(POOLS.stories.toSorted());
  expect(found('concept', '  ').sort()).toEqual(CONCEPT_IDS.toSorted());
  const locks = searchShelf('story', '', asFree).map(asFree);
  expect(locks).toEqual(locks.toSorted());
});

test.each(['IBRAHIM', 'Ibrāhīm', 'İbrahim', 'ıbrahım', ' ibrahim, '])(
  '%p finds what "ibrahim" finds',
  query => {
    expect(found('story', query)).not.toEqual([]);
    expect(found('story', query)).toEqual(found('story', 'ibrahim'));
  },
);

test('every word must be there, in any order, and no character is a pattern', () => {
  expect(found('story', 'yusuf brothers')).not.toEqual([]);
  expect(found('story', 'brothers yusuf')).toEqual(
    found('story', 'yusuf brothers'),
  );
  expect(found('story', 'yusuf zzzz')).toEqual([]);
  expect(found('story', '(z.*z')).toEqual(found('story', 'z'));
});

test('a match on the card comes before one in the text', () => {
  const onCard = searchShelf('concept', 'trust', asSubscriber).map(
    ({title, meaning}) => /trust/i.test(title + meaning),
  );
  expect(new Set(onCard).size).toBe(2);
  expect(onCard).toEqual(onCard.toSorted().reverse());
});

test('a locked piece is found by its title, and never by its text', () => {
  const synonyms = SYNONYMS.map(({typed}) => typed).join(' ');
  const locked = PIECES.filter(asFree).map(piece => {
    const shown = fold(`${piece.title} ${piece.meaning} Muhammad ${synonyms}`);
    const hidden = wordsOf(piece.body)
      // Beside a title, some words are not searched for.
      .filter(word => termsOf(`title ${word}`).includes(word))
      .find(word => word.length > 5 && !shown.includes(word.slice(0, 3)));
    return {...piece, hidden};
  });
  for (const {id, kind, hidden} of locked) {
    expect(found(kind, hidden)).toContain(id);
  }
  for (const {id, kind, title, hidden} of locked) {
    expect(found(kind, hidden, asFree)).not.toContain(id);
    expect(found(kind, `${title} ${hidden}`, asFree)).not.toContain(id);
    expect(found(kind, title, asFree)).toContain(id);
  }
});

test('locked text sways no result, order or correction', () => {
  const withOtherText = searchAfter(
    ({premium}) => premium && {body: 'Anger, patiance and Musa.'},
  );
  const words = fc.constantFrom(...PIECES.flatMap(({body}) => wordsOf(body)));
  const typed = fc
    .tuple(words, fc.nat(12))
    .map(([word, cut]) => word.slice(0, cut) + word.slice(cut + 1));
  fc.assert(
    fc.property(typed, fc.constantFrom('story', 'concept'), (query, shelf) => {
      expect(found(shelf, query, asFree)).toEqual(
        withOtherText(shelf, query, asFree),
      );
    }),
    {numRuns: 300, examples: [['patiance', 'concept']]},
  );
});

test('the index waits for a real query, and is built again only when the locks change', () => {
  const indexing = jest.spyOn(MiniSearch.prototype, 'addAll');
  const builds = (query, isLocked) => {
    indexing.mockClear();
    foundAnywhere(query, isLocked);
    return indexing.mock.calls.length > 0;
  };
  expect(builds(' ?', () => true)).toBe(false);
  expect(builds('m', () => true)).toBe(true);
  expect(builds('musa', () => true)).toBe(false);
  expect(builds('musa', asSubscriber)).toBe(true);
  indexing.mockRestore();
});

test('a word is matched from its beginning, and a prophet by his English name too', () => {
  const titles = query =>
    searchShelf('story', query, () => true).map(
      ({title, meaning}) => `${title} ${meaning}`,
    );
  expect(titles('Moses')).toEqual(titles('musa'));
  expect(titles('Moses').length).toBeGreaterThan(0);
  expect(titles('stranger').length).toBeGreaterThan(0);
  expect(titles('tranger')).toEqual([]);
});

test.each([
  ['story', 'prophet musa', 'musa'],
  ['story', 'The story of Prophet Yusuf (pbuh)', 'yusuf'],
  ['story', 'story of the prophet', 'prophet'],
  ['story', 'khadijah', 'khadija'],
  ['story', 'Fatimah', 'fatima'],
  ['story', 'ayesha', 'aisha'],
  ['story', 'yousuf', 'yusuf'],
  ['story', 'Omar', 'umar'],
  ['story', 'suleiman', 'sulayman'],
  ['story', 'daud', 'dawud'],
  ['story', 'nooh', 'nuh'],
  ['story', 'medina', 'madinah'],
  ['story', 'Mohamed', 'muhammad'],
  ['concept', 'zikr', 'dhikr'],
  ['concept', 'tawakul', 'tawakkul'],
  ['concept', 'tauba', 'tawbah'],
])('in the %s shelf, %p finds what %p finds', (shelf, typed, plain) => {
  expect(found(shelf, typed)).not.toEqual([]);
  expect(found(shelf, typed)).toEqual(found(shelf, plain));
});

test.each([
  ['concept-patience', 'patiance, patia, patient, sabar'],
  ['concept-pardoning-others', 'forgiveness, forgivness, forgiving others'],
  ['concept-repentance', 'forgiveness, repenting, repentence'],
  ['concept-envy', 'jealous, jelousy, jeal, hasad'],
  ['concept-backbiting', 'gossip, gosip, gossiping, goss, back biting'],
  ['concept-anger', 'angry, anegr, how to control my anger'],
  ['concept-gratitude', 'thankfulness, gratefull, thanking Allah'],
  ['concept-trust-in-god', 'what is tawakkol, anxeity, trusting Allah'],
  ['story-yusuf-in-prison', 'Yusef, yousif, Jos, Yusuf peace be upon him'],
  ['story-musa-and-khidr', 'Mose, hz musa, Musa’s, musas'],
  ['story-amr-the-young-imam', 'salah, namaaz, solat, praying'],
  ['story-nuh-and-the-ship', "Noah's ark"],
  ['story-yunus-in-the-dark', 'Jonah and the whale, yonus'],
  ['story-sulayman-and-the-queen', 'sulieman, queen of Sheba'],
])('without Premium, %s is found by: %s', (id, queries) => {
  expect(
    queries
      .split(', ')
      .filter(query => !foundAnywhere(query, asFree).includes(id)),
  ).toEqual([]);
});

test.each([
  ['Uthman', 'Osman, usman, Othman ibn Affan'],
  ['Umar', 'Ömer, Omar bin al-Khattab'],
  ['Ali', 'Aly, Ali ibn Abi Talib'],
  ['Bilal', 'Belal, bilaal, Bilal ibn Rabah'],
  ['The Night Journey', "Isra and Mi'raj, Miraç, meraj"],
])('a story called %p is found by: %s', (title, queries) => {
  const [id] = POOLS.stories;
  const search = searchAfter(piece => piece.id === id && {title});
  expect(
    queries
      .split(', ')
      .filter(query => !search('story', query, () => true).includes(id)),
  ).toEqual([]);
});

test('a piece stays in view at every letter while its title is typed', () => {
  const lost = PIECES.flatMap(({id, kind, title}) =>
    [...title]
      .map((_, i) => title.slice(0, i + 1))
      .filter(typed => !found(kind, typed, asFree).includes(id)),
  );
  expect(lost).toEqual([]);
  expect(found('story', 'yusuf stor', asFree)).toContain(
    'story-yusuf-in-prison',
  );
});

test('a pasted text finds its piece alone', () => {
  const {id, body} = PIECES.find(asFree);
  expect(foundAnywhere(body)).toEqual([id]);
  expect(foundAnywhere(body, asFree)).toEqual([]);
});

test("a concept's title puts it first", () => {
  expect(CONCEPT_IDS.map(id => found('concept', getItem(id).title)[0])).toEqual(
    CONCEPT_IDS,
  );
});

test.each([
  'pork',
  'pizza',
  'bitcoin',
  'tattoo',
  'constructor',
  '🙂',
  'z'.repeat(5000),
])('a word that the library lacks finds nothing (%#)', query => {
  expect(foundAnywhere(query)).toEqual([]);
});

test.each([
  ['angel', /angel/i],
  ['camel', /camel/i],
  ['ali', /\bAli\b/],
  ['envy', /env[iy]|jealous/i],
  ['peace', /peace(?! be upon (him|her|them))/i],
])('%p brings no story that only has a word like it', (query, pattern) => {
  const stories = searchShelf('story', query, asSubscriber);
  expect(stories).not.toEqual([]);
  for (const {title, meaning, body} of stories) {
    expect(`${title} ${meaning} ${body}`).toMatch(pattern);
  }
});

test('synonyms are written as the index holds words', () => {
  const phrases = SYNONYMS.flatMap(({written, typed}) => [...written, typed]);
  expect(phrases.map(fold)).toEqual(phrases);
});
