import fc from 'fast-check';
import {
  countCharacters,
  exceeds,
  fitEdit,
  hasWords,
  lengthAfterCaret,
  previewOf,
  readPhrase,
} from './text';

const FAMILY = '👨‍👩‍👧';
const CHARACTERS = [
  'a',
  'b',
  ' ',
  '\n',
  'ş',
  'a\u0301',
  'ب',
  'بَّ',
  '👨',
  '👧',
  FAMILY,
  '🤲',
  '🤲🏽',
  '🇹🇷',
  '🇩🇪',
  '1️⃣',
];
const letters = (minLength, maxLength) =>
  fc.array(fc.constantFrom(...CHARACTERS), {minLength, maxLength, size: 'max'});
const segmenter = new Intl.Segmenter();
const split = text => [...segmenter.segment(text)].map(({segment}) => segment);
const MANY = {numRuns: 2000};

/** Whether `result` is `old` with one run put in, made of whole characters that `edit` has there. */
const isInsertion = (result, old, edit) =>
  Array.from({length: old.length + 1}, (_, at) => at).some(
    at =>
      [
        ...old.slice(0, at),
        ...edit.slice(at, at + result.length - old.length),
        ...old.slice(at),
      ].join('|') === result.join('|'),
  );

test('characters are counted as people see them', () => {
  fc.assert(
    fc.property(letters(0, 30), fc.nat(30), (all, limit) => {
      expect(countCharacters(all.join(''))).toBe(all.length);
      expect(exceeds(all.join(''), limit)).toBe(all.length > limit);
    }),
  );
});

describe('fitEdit', () => {
  it('returns an edit within the limit exactly as typed', () => {
    fc.assert(
      fc.property(
        letters(0, 12),
        letters(0, 12),
        (old, edit) =>
          fitEdit(old.join(''), edit.join(''), 12) === edit.join(''),
      ),
    );
  });

  it('fills the limit with whole characters of a paste anywhere, and keeps all the earlier text', () => {
    fc.assert(
      fc.property(
        letters(0, 8),
        letters(9, 14),
        fc.nat(),
        (old, paste, place) => {
          const edit = old.toSpliced(place % (old.length + 1), 0, ...paste);
          const result = split(fitEdit(old.join(''), edit.join(''), 8));
          expect(result).toHaveLength(8);
          expect(isInsertion(result, old, edit)).toBe(true);
        },
      ),
      MANY,
    );
  });

  it('keeps the text on both sides of a selection that is pasted over', () => {
    fc.assert(
      fc.property(
        letters(0, 4),
        letters(0, 4),
        letters(11, 20),
        (left, right, paste) => {
          const [start, end] = [left.join(''), right.join('')];
          const result = fitEdit(
            `${start}xx${end}`,
            start + paste.join('') + end,
            10,
          );
          expect(result).toBe(
            start +
              paste.slice(0, 10 - left.length - right.length).join('') +
              end,
          );
        },
      ),
      MANY,
    );
  });

  it('never passes the limit or halves a code point, whatever is typed', () => {
    const unit = fc.constantFrom(
      'a',
      '\u200D',
      '\u064E',
      '👨',
      '🏽',
      '🇹',
      '\r',
      '\n',
      '\u0600',
      '\u{E0100}'.repeat(20),
    );
    const text = fc.string({unit, maxLength: 12});
    fc.assert(
      fc.property(text, text, text, (left, paste, right) => {
        const limit = Math.max(4, countCharacters(left + right));
        const result = fitEdit(left + right, left + paste + right, limit);
        expect(countCharacters(result)).toBeLessThanOrEqual(limit);
        expect(result.isWellFormed()).toBe(true);
      }),
      MANY,
    );
  });

  it.each([
    [
      'before a note that begins alike',
      '',
      'Thanks to everyone. ',
      'Thank you',
      'Thanks toThank you',
    ],
    [
      'after a note that ends alike',
      'Thank you',
      ' and all of you',
      '',
      'Thank you and all ',
    ],
    [
      'before a word that begins alike',
      'For ',
      'the long day and ',
      'this',
      'For the long dthis',
    ],
    [
      'before an emoji that its own begins with',
      '',
      FAMILY.repeat(30),
      '👨',
      `${FAMILY.repeat(17)}👨`,
    ],
  ])(
    'breaks no earlier word with a paste %s',
    (_, left, paste, right, result) => {
      expect(fitEdit(left + right, left + paste + right, 18)).toBe(result);
    },
  );

  it.each([
    ['letters', 'x'],
    ['emoji', FAMILY],
    ['marks with no letter', '\u064E'],
  ])('holds a megabyte of %s, pasted mid-text, to the limit', (_, unit) => {
    const result = fitEdit(
      'Dear  diary',
      `Dear ${unit.repeat(1_000_000 / unit.length)} diary`,
      1000,
    );
    expect(result).toMatch(/^Dear .+ diary$/);
    expect(countCharacters(result)).toBe(1000);
    expect(result.length).toBeLessThanOrEqual(32_000);
  });

  it('lets a note that is already too long be shortened, and takes nothing else from it', () => {
    expect(fitEdit('abcdef', 'abdef', 3)).toBe('abdef');
    expect(fitEdit('aaaaaa', 'aaaaa', 3)).toBe('aaaaa');
    expect(fitEdit('abcdef', 'abcdefg', 3)).toBe('abcdef');
  });
});

describe('the text after the caret', () => {
  it('is what followed the selection, even among letters that are all alike', () => {
    const text = fc.string({unit: fc.constantFrom('a', 'b')});
    fc.assert(
      fc.property(text, text, text, text, (left, chosen, typed, right) => {
        expect(
          lengthAfterCaret(left + chosen + right, left + typed + right, {
            start: left.length,
            end: left.length + chosen.length,
          }),
        ).toBe(right.length);
      }),
    );
  });

  it('is found from the two texts where the selection has already moved on', () => {
    expect(lengthAfterCaret('Hot tea', 'Hot Xtea', {start: 5, end: 5})).toBe(3);
  });
});

test('spaces and invisible marks are not words, and an emoji is', () => {
  expect(
    [null, '', ' \n\t', '\u200F\u00A0', '🤲', ' a'].filter(hasWords),
  ).toEqual(['🤲', ' a']);
});

test('a phrase is tidied, and refused when blank, invisible or too long', () => {
  expect(readPhrase('  Yā \n Latīf ', 60)).toEqual({phrase: 'Yā Latīf'});
  expect(readPhrase('بَّ'.repeat(60), 60)).toEqual({phrase: 'بَّ'.repeat(60)});
  expect(readPhrase('بَّ'.repeat(61), 60)).toEqual({fault: 'long'});
  for (const blank of [
    '',
    ' \n',
    '\u200B\u200F',
    '\u202B\u202C',
    '\u2067 \u2069',
  ]) {
    expect(readPhrase(blank, 60)).toEqual({fault: 'blank'});
  }
});

test('an opening is one line of whole characters, with an ellipsis only where text goes on', () => {
  expect(previewOf(`a\n${FAMILY}b`, 3)).toBe(`a ${FAMILY}…`);
  expect(previewOf(` a${FAMILY}b `, 3)).toBe(`a${FAMILY}b`);
});

test('a word can be replaced in a note that is already over its limit, which does not grow', () => {
  expect(fitEdit('one two three', 'one six three', 5)).toBe('one six three');
  expect(fitEdit('one two three', 'one seven three', 5)).toBe('one sev three');
});
