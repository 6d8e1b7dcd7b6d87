import fc from 'fast-check';
import {POOLS, getItem} from '.';
import {pastSearch} from './pastSearch';

const day = fields => ({
  verseId: 'gone',
  duaId: 'gone',
  eveningAnswer: null,
  gratitude: null,
  ...fields,
});
const finds = (query, fields) =>
  pastSearch(query).days([day(fields)]).length > 0;

test.each([
  ['2:286', {verseId: 'verse-2-286'}],
  [' Quran ٢ : ٢٨٦ ', {verseId: 'verse-2-286'}],
  ['baqara 286', {verseId: 'verse-2-286'}],
  ['94:6', {verseId: 'verse-94-5'}],
  ['94:5–6', {verseId: 'verse-94-5'}],
  ['no soul', {verseId: 'verse-2-286'}],
  ['rabbana', {duaId: 'dua-mercy-and-a-right-way'}],
  ['ربنا', {duaId: 'dua-mercy-and-a-right-way'}],
  ['رب العالمين', {verseId: 'verse-1-1'}],
  ['رحمن', {verseId: 'verse-1-1'}],
  ['muslim 591', {duaId: 'dua-you-are-peace'}],
  ['soup 2:286', {verseId: 'verse-2-286', gratitude: 'Soup'}],
  ['2:286', {eveningAnswer: 'I kept thinking of 2:286.'}],
  ['SUKUR isik', {gratitude: 'Işık için şükür'}],
  ['١٢٣', {gratitude: 'غرفة ١٢٣'}],
  ['123', {gratitude: 'غرفة ١٢٣'}],
  ['صبر', {gratitude: 'الشكر والصَّبْر'}],
  ['家人', {gratitude: '感谢家人'}],
  ['🤲', {gratitude: 'Home🤲🏽'}],
  ["sister's", {gratitude: 'My sister’s soup'}],
])('%s finds %j', (query, fields) => expect(finds(query, fields)).toBe(true));

test.each([
  ['2:28', {verseId: 'verse-2-286'}],
  ['5:6', {verseId: 'verse-94-5'}],
  ['5:94', {verseId: 'verse-94-5'}],
  ['59:1', {duaId: 'dua-you-are-peace'}],
  ['rain', {gratitude: 'The train'}],
  ['soup bread', {gratitude: 'Soup'}],
  ['null', {}],
])('%s does not find %j', (query, fields) =>
  expect(finds(query, fields)).toBe(false),
);

test.each(['', '  ', '?!', '\u200F'])('%j is no search', query =>
  expect(pastSearch(query)).toBeNull(),
);

test('a reference finds exactly the passages that hold that verse', () => {
  const span = id => {
    const [surah, first, last = first] = getItem(id)
      .source.match(/\d+/g)
      .map(Number);
    return {surah, first, last};
  };
  fc.assert(
    fc.property(fc.constantFrom(...POOLS.verses), fc.nat(3), (near, on) => {
      const [surah, verse] = [span(near).surah, span(near).first + on];
      expect(POOLS.verses.filter(pastSearch(`${surah}:${verse}`).item)).toEqual(
        POOLS.verses.filter(
          id =>
            span(id).surah === surah &&
            span(id).first <= verse &&
            verse <= span(id).last,
        ),
      );
    }),
  );
});

test('a note is found by the beginnings of any of its words, in any order and case', () => {
  const word = fc
    .string({
      unit: fc.constantFrom(...'abşıİéā1٢بًة’-'),
      minLength: 1,
      maxLength: 6,
    })
    .map(rest => `k${rest}`);
  const anyCase = fc
    .array(word, {minLength: 1})
    .chain(words =>
      fc.tuple(fc.constant(words), fc.shuffledSubarray(words, {minLength: 1})),
    );
  fc.assert(
    fc.property(
      anyCase,
      fc.integer({min: 1, max: 7}),
      ([words, asked], typed) => {
        const query = asked
          .map(each => each.slice(0, typed).toUpperCase())
          .join('  ');
        const fields = {
          eveningAnswer: words[0],
          gratitude: words.slice(1).join('\n'),
        };
        expect(finds(query, fields)).toBe(true);
        expect(finds(`${query} z`, fields)).toBe(false);
      },
    ),
  );
});

test('whatever is typed finds a note of just that', () => {
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'ab 12.(*[\\ب')}),
      text => pastSearch(text)?.text(text) ?? true,
    ),
    {numRuns: 500},
  );
});

test('an excerpt begins a few words before the match', () => {
  const note = 'It was a long grey day at work, and then soup at home.';
  expect(pastSearch('soup').excerpt(note)).toBe(
    '…at work, and then soup at home.',
  );
  expect(pastSearch('long').excerpt(note)).toBe(note);
  expect(pastSearch('bread').excerpt(note)).toBeUndefined();
});
