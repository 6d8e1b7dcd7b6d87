import {INTENTIONS} from '../model/content';
import {
  CONCEPT_IDS,
  PATHS,
  PHRASE_IDS,
  POOLS,
  findItem,
  findPath,
  getItem,
} from '.';

const verses = POOLS.verses.map(getItem);
const duas = POOLS.duas.map(({id}) => getItem(id));
const library = [...POOLS.stories, ...CONCEPT_IDS].map(getItem);
const days = PATHS.flatMap(path => path.days.map(day => ({...day, path})));
const ids = items => items.map(({id}) => id);

test('there are 366 or more verses, all different', () => {
  expect(verses.length).toBeGreaterThanOrEqual(366);
  expect(new Set(verses.map(({source}) => source)).size).toBe(verses.length);
  expect(new Set(verses.map(({arabic}) => arabic)).size).toBe(verses.length);
});

test('there are 60 or more supplications, and 21 or more for each intention', () => {
  expect(duas.length).toBeGreaterThanOrEqual(60);
  expect(
    INTENTIONS.filter(
      intention =>
        duas.filter(({tags}) => tags.includes(intention)).length < 21,
    ),
  ).toEqual([]);
});

test('words for an occasion are never drawn, and past days still find them', () => {
  const occasions = [
    'dua-for-our-living-and-our-dead',
    'dua-after-a-loss',
    'dua-after-a-meal',
    'dua-for-those-who-fed-us',
    'dua-at-a-parting',
    'dua-visiting-the-sick',
    'dua-a-blessed-landing',
    'dua-closing-a-gathering',
  ];
  expect(ids(duas).filter(id => occasions.includes(id))).toEqual([]);
  expect(ids(occasions.map(getItem))).toEqual(occasions);
});

test('every supplication for gratitude holds thanks or praise', () => {
  const thankless = duas.filter(
    ({tags, meaning}) =>
      tags.includes('gratitude') && !/thank|praise/i.test(meaning),
  );
  expect(ids(thankless)).toEqual([]);
});

test('there are 60 or more stories and 20 or more concepts, and exactly 10 of them are free', () => {
  expect(POOLS.stories.length).toBeGreaterThanOrEqual(60);
  expect(CONCEPT_IDS.length).toBeGreaterThanOrEqual(20);
  expect(library.map(({kind}) => kind)).toEqual([
    ...POOLS.stories.map(() => 'story'),
    ...CONCEPT_IDS.map(() => 'concept'),
  ]);
  expect(library.filter(({premium}) => !premium)).toHaveLength(10);
});

test('there are 8 or more paths, and only the first, inner peace, is free', () => {
  expect(PATHS.length).toBeGreaterThanOrEqual(8);
  expect(ids(PATHS.filter(({premium}) => !premium))).toEqual(['inner-peace']);
  expect(PATHS[0].id).toBe('inner-peace');
});

test('the daily verses, the supplications and the dhikr phrases are free', () => {
  expect(
    ids(
      [...verses, ...duas, ...PHRASE_IDS.map(getItem)].filter(
        ({premium}) => premium,
      ),
    ),
  ).toEqual([]);
});

test('all scripture has its Arabic, meaning and source, and every library piece a source', () => {
  const recited = [...duas, ...PHRASE_IDS.map(getItem)];
  const scripture = [
    ...verses,
    ...recited,
    ...days.map(({textId}) => getItem(textId)),
  ];
  expect(
    ids(scripture.filter(({arabic, meaning}) => !arabic || !meaning)),
  ).toEqual([]);
  expect(ids([...scripture, ...library].filter(({source}) => !source))).toEqual(
    [],
  );
  expect(ids(recited.filter(({transliteration}) => !transliteration))).toEqual(
    [],
  );
});

test('each path has seven days, linked to a text and a reading locked as it is, and a supplication', () => {
  expect(days.map(({dayIndex}) => dayIndex).join('')).toBe(
    '1234567'.repeat(PATHS.length),
  );
  for (const {
    textId,
    readingId,
    duaId,
    path: {premium},
  } of days) {
    expect([textId, readingId, duaId].map(findItem)).toMatchObject([
      {kind: expect.stringMatching(/^(verse|hadith)$/), premium},
      {kind: 'reflection', premium},
      {kind: 'dua'},
    ]);
  }
});

test('neighbouring verses differ in surah and theme, the last and the first too', () => {
  const alike = verses.filter((verse, i) => {
    const previous = verses.at(i - 1);
    return (
      verse.quran.surah === previous.quran.surah ||
      verse.tags[0] === previous.tags[0]
    );
  });
  expect(ids(alike)).toEqual([]);
});

test('an id that an update has removed finds nothing', () => {
  expect([findItem('removed'), findPath('removed'), findPath(null)]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});
