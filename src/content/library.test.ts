import {fold} from '../model/folding';
import {CONCEPT_IDS, POOLS, getItem} from '.';
import {searchShelf} from './library';

const asFree = ({premium}) => premium;
const asSubscriber = () => false;
const found = (shelf, query, isLocked = asSubscriber) =>
  searchShelf(shelf, query, isLocked).map(({id}) => id);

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
  for (const {id, kind, title, meaning, body} of [
    ...POOLS.stories,
    ...CONCEPT_IDS,
  ]
    .map(getItem)
    .filter(asFree)) {
    const hidden = fold(body)
      .split(' ')
      // Beside other words, this one is not searched for.
      .filter(word => word !== 'prophet')
      .find(
        word => word.length > 5 && !fold(`${title} ${meaning}`).includes(word),
      );
    expect(found(kind, hidden)).toContain(id);
    expect(found(kind, hidden, asFree)).not.toContain(id);
    expect(found(kind, `${title} ${hidden}`, asFree)).not.toContain(id);
    expect(found(kind, title, asFree)).toContain(id);
  }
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
