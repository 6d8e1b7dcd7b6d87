import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {stringify} from 'yaml';
import {PATHS, POOLS, findItem} from '../../src/content';
import {allItems, compileContent} from './compile';

const prose = words => Array(words).fill('word').join(' ');
const hadith = {
  arabic: 'لَا تَغْضَبْ',
  source: 'Sahih al-Bukhari 6116',
  meaning: 'Do not be angry.',
};
const verse = {
  quran: '94:5-6',
  title: 'Ease',
  meaning: 'With hardship is ease.',
  reflection: prose(40),
};
const dua = {
  ...hadith,
  id: 'dua-a',
  title: 'A',
  transliteration: 'Lā taghdab',
  intentions: ['peace'],
  note: prose(20),
};
const story = {
  id: 'story-a',
  title: 'A',
  summary: prose(10),
  source: 'Quran 12:4',
  body: prose(250),
};
const day = {
  title: 'A',
  text: hadith,
  reading: prose(150),
  supplication: 'dua-a',
  task: 'Rest.',
  question: 'Why?',
};
const pathWith = third => ({
  id: 'calm',
  order: 1,
  title: 'Calm',
  theme: prose(5),
  intentions: [],
  days: Array(7)
    .fill(day)
    .with(2, {...day, ...third}),
});

function compile(files) {
  const folder = mkdtempSync(join(tmpdir(), 'content-'));
  const sound = {
    'verses/trust/a.yaml': [verse],
    'supplications/peace.yaml': [dua],
    'stories/prophets/a.yaml': [story],
    'paths/calm.yaml': pathWith({}),
  };
  try {
    for (const [name, entries] of Object.entries({...sound, ...files})) {
      mkdirSync(dirname(join(folder, name)), {recursive: true});
      writeFileSync(
        join(folder, name),
        typeof entries === 'string' ? entries : stringify(entries),
      );
    }
    return compileContent(folder);
  } finally {
    rmSync(folder, {recursive: true});
  }
}

test('the project’s content has no fault, and the app holds what it compiles to', () => {
  const content = compileContent();
  const items = allItems(content);
  expect(items.map(({id}) => findItem(id))).toEqual(items);
  expect(PATHS).toEqual(content.paths);
  expect(POOLS.duas).toEqual(content.duas.map(({id, tags}) => ({id, tags})));
});

test('a supplication for an occasion is left out of the daily draw, and a path can name it', () => {
  const content = compile({
    'supplications/occasions.yaml': [
      {...dua, id: 'dua-b', intentions: undefined},
    ],
    'paths/calm.yaml': pathWith({supplication: 'dua-b'}),
  });
  expect(content.duas.map(({id}) => id)).toEqual(['dua-a']);
  expect(allItems(content)).toContainEqual(
    expect.objectContaining({id: 'dua-b', kind: 'dua', tags: []}),
  );
});

test('a verse takes its Arabic and source from its reference, and an excerpt is marked', () => {
  const [whole] = compile({}).verses;
  const [part] = compile({
    'verses/trust/a.yaml': [{...verse, words: '1-4'}],
  }).verses;
  expect(whole).toMatchObject({
    id: 'verse-94-5',
    source: 'Quran 94:5-6',
    tags: ['trust'],
    quran: {excerpt: false},
  });
  expect(part.quran.excerpt).toBe(true);
  expect(part.arabic).toBe(whole.arabic.split(' ').slice(0, 4).join(' '));
});

describe('a passage that is used twice', () => {
  test('has its meaning written once, in either place', () => {
    const content = compile({
      'supplications/peace.yaml': [{...dua, meaning: undefined}],
      'paths/calm.yaml': pathWith({text: {quran: verse.quran}}),
    });
    const meaningOf = wanted =>
      allItems(content).find(({id}) => id === wanted).meaning;
    expect(meaningOf('calm-3-text')).toBe(verse.meaning);
    expect(meaningOf('dua-a')).toBe(hadith.meaning);
  });

  test('is the same passage whatever its marks, punctuation and forms of alif', () => {
    const {duas} = compile({
      'verses/trust/a.yaml': [
        {...verse, quran: '3:173', words: '14-17', meaning: 'Allah is enough.'},
      ],
      'supplications/peace.yaml': [
        {...dua, arabic: 'حَسْبُنَا اللَّهُ، وَنِعْمَ الْوَكِيلُ', meaning: undefined},
      ],
    });
    expect(duas[0].meaning).toBe('Allah is enough.');
  });

  test('stops the build, naming both places, when its meanings differ', () => {
    expect(() =>
      compile({
        'paths/calm.yaml': pathWith({
          text: {quran: verse.quran, meaning: 'Ease comes.'},
        }),
      }),
    ).toThrow(
      'paths/calm.yaml, calm, day 3: meaning differs from that of the same passage in verses/trust/a.yaml, 94:5-6',
    );
    expect(() =>
      compile({
        'dhikr/a.yaml': [
          {
            ...hadith,
            id: 'dhikr-a',
            title: 'A',
            transliteration: 'A',
            meaning: 'Keep calm.',
          },
        ],
      }),
    ).toThrow(
      'dhikr/a.yaml, dhikr-a: meaning differs from that of the same passage in supplications/peace.yaml, dua-a',
    );
  });

  test('lends no meaning to an excerpt of it', () => {
    expect(() =>
      compile({
        'paths/calm.yaml': pathWith({text: {quran: verse.quran, words: '1-4'}}),
      }),
    ).toThrow('paths/calm.yaml, calm, day 3: meaning is missing');
  });
});

describe('an excerpt of a passage that is also used whole', () => {
  const withExcerpt = meaning => () =>
    compile({
      'verses/trust/a.yaml': [
        {...verse, meaning: 'So with hardship, there is ease. Truly there is.'},
      ],
      'paths/calm.yaml': pathWith({text: {quran: '94:5', meaning}}),
    });

  test('may differ from it in capitals and punctuation', () => {
    expect(withExcerpt('“With hardship there is ease!”')).not.toThrow();
  });

  test('stops the build, naming both places, when its words differ', () => {
    expect(withExcerpt('With hardship comes ease.')).toThrow(
      'paths/calm.yaml, calm, day 3: meaning differs from that of the same words within verses/trust/a.yaml, 94:5-6',
    );
  });
});

test('a phrase keeps its own meaning where a verse has the same letters in another sense', () => {
  const {duas} = compile({
    'verses/trust/a.yaml': [
      {...verse, quran: '29:45', meaning: 'Remembering Allah is greater.'},
    ],
    'supplications/peace.yaml': [
      {...dua, arabic: 'اللَّهُ أَكْبَرُ', meaning: 'Allah is the greatest.'},
    ],
  });
  expect(duas[0].meaning).toBe('Allah is the greatest.');
});

describe('the build stops, naming the file, the entry and the field, for', () => {
  const [VERSES, DUAS, STORIES, PATH] = [
    'verses/trust/a.yaml',
    'supplications/peace.yaml',
    'stories/prophets/a.yaml',
    'paths/calm.yaml',
  ];

  test.each([
    [
      'a verse with no reference',
      VERSES,
      [verse, {...verse, quran: undefined}],
      'entry 2: quran is missing',
    ],
    [
      'a verse that does not exist',
      VERSES,
      [{...verse, quran: '94:9'}],
      '94:9: Quran 94:9 does not exist',
    ],
    [
      'verses in reverse',
      VERSES,
      [{...verse, quran: '94:6-5'}],
      '94:6-5: Quran 94:6-5',
    ],
    [
      'words beyond a verse',
      VERSES,
      [{...verse, words: '3-99'}],
      '94:5-6: Quran 94:5-6 has words 1-8',
    ],
    [
      'a short reflection',
      VERSES,
      [{...verse, reflection: prose(29)}],
      '94:5-6: reflection has 29 words and needs 30 to 70',
    ],
    [
      'a letter that the font lacks',
      VERSES,
      [{...verse, title: 'Raḥma'}],
      '94:5-6: title has "ḥ"',
    ],
    [
      'a misspelt field',
      VERSES,
      [{...verse, wrods: '1-2'}],
      "94:5-6: Unrecognized key(s) in object: 'wrods'",
    ],
    [
      'a supplication with no source',
      DUAS,
      [{...dua, source: undefined}],
      'dua-a: source is missing',
    ],
    [
      'a blank source',
      DUAS,
      [{...dua, source: null}],
      'dua-a: source is empty',
    ],
    [
      'a hadith from the Sunan with no grade',
      DUAS,
      [{...dua, source: 'Sunan Abu Dawud 4784'}],
      'dua-a: source must read like',
    ],
    [
      'Quran that is typed',
      DUAS,
      [{...dua, source: 'Quran 2:201'}],
      'dua-a: source cannot be the Quran',
    ],
    [
      'a range of words in a hadith',
      DUAS,
      [{...dua, words: '1-2'}],
      'dua-a: words',
    ],
    [
      'an unknown intention',
      DUAS,
      [{...dua, intentions: ['peace', 'wealth']}],
      'dua-a: intentions 2',
    ],
    [
      'a daily supplication with no intentions',
      DUAS,
      [{...dua, intentions: undefined}],
      'dua-a: intentions is missing',
    ],
    [
      'an occasion with intentions',
      'supplications/occasions.yaml',
      [{...dua, id: 'dua-b'}],
      'dua-b: intentions would put it in the daily draw',
    ],
    [
      'a story with no source',
      STORIES,
      [{...story, source: undefined}],
      'story-a: source is missing',
    ],
    [
      'a path’s hadith with no source',
      PATH,
      pathWith({text: {...hadith, source: undefined}}),
      'calm: days 3 text source is missing',
    ],
    [
      'a path of six days',
      PATH,
      {...pathWith({}), days: Array(6).fill(day)},
      'calm: days',
    ],
  ])('%s', (_, file, entries, fault) => {
    expect(() => compile({[file]: entries})).toThrow(`${file}, ${fault}`);
  });
});

test('the build stops for a broken link, an id used twice, and a file that is not YAML', () => {
  expect(() =>
    compile({'paths/calm.yaml': pathWith({supplication: 'dua-b'})}),
  ).toThrow('calm: day 3 names the supplication dua-b');
  expect(() => compile({'stories/prophets/b.yaml': [story]})).toThrow(
    'story-a is used twice',
  );
  expect(() => compile({'concepts/a.yaml': '- id: [a'})).toThrow(
    /concepts\/a.yaml: .*line 1/,
  );
});

test('every fault is reported at once', () => {
  expect(() =>
    compile({
      'verses/trust/a.yaml': [{...verse, title: ''}],
      'stories/prophets/a.yaml': [{...story, body: 'Short'}],
    }),
  ).toThrow(/title is empty\n.*body has 1 words/);
});
