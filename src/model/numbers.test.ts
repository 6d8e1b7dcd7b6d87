import fc from 'fast-check';
import {readWholeNumber} from './numbers';

const read = text => readWholeNumber(text, 0, 99_999);

test('a number is read in any of six scripts, with any separator, spaces and direction marks', () => {
  fc.assert(
    fc.property(
      fc.nat(99_999),
      fc.constantFrom('latn', 'arab', 'arabext', 'deva', 'beng', 'fullwide'),
      fc.constantFrom('', ',', '.', ' ', '\u202F', '’', '٬'),
      fc.constantFrom('', ' ', '\u200F'),
      (value, numberingSystem, separator, around) => {
        const digits = new Intl.NumberFormat('en', {numberingSystem})
          .format(value)
          .replace(/[^\p{Nd}]/gu, separator);
        expect(read(around + digits + around)).toEqual({value});
      },
    ),
    {numRuns: 300},
  );
});

test('whatever is typed gives a whole number in range, or a fault', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'0019٢,. -ex')}), text => {
      const {value, fault} = readWholeNumber(text, 1, 9999);
      return fault
        ? value === undefined
        : Number.isInteger(value) && value >= 1 && value <= 9999;
    }),
    {numRuns: 1000},
  );
});

test.each([
  ['blank', ['', '  ', '\u200F']],
  ['negative', ['-5', '−5', '- ٥']],
  ['fraction', ['1.5', '1,50', '.5', '0.500', '١٫٥']],
  ['digits', ['abc', '1e3', '0x10', '1,000.000', '1 2', '12,']],
  ['range', ['100000', '100,000', '9'.repeat(400)]],
])('the fault is named %s where that is the cause', (fault, texts) => {
  expect(texts.map(read)).toEqual(texts.map(() => ({fault})));
});

test('a sign is read where the range has room for one', () => {
  expect(
    ['-5', '−٥', '+ 30', '-0', '-31', '-1.5', '--5', '-'].map(text =>
      readWholeNumber(text, -30, 30),
    ),
  ).toEqual([
    {value: -5},
    {value: -5},
    {value: 30},
    {value: 0},
    {fault: 'range'},
    {fault: 'fraction'},
    {fault: 'digits'},
    {fault: 'digits'},
  ]);
});
