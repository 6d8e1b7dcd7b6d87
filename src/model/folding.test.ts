import fc from 'fast-check';
import {fold} from './folding';

test.each([
  ['İSTANBUL', 'istanbul'],
  ['Diyarbakır', 'diyarbakir'],
  ['Gießen', 'giessen'],
  ['Łódź', 'lodz'],
  ['Tromsø', 'tromso'],
  ['  Stoke-on-Trent,\u00a0 U.K. ', 'stoke on trent uk'],
  ["Qur'ān, Qur’an and Qurʾan", 'quran quran and quran'],
  [
    'The Prophet ﷺ said: “Do not be angry.”',
    'the prophet said do not be angry',
  ],
  ['\u200fمَكَّة', 'مكه'],
  ['إسـطنبول', 'اسطنبول'],
  ['کراچی', 'كراچي'],
  ['?! |', ''],
  ['One ,  two...\r\n\tU.S.A. - THREE', 'one two usa three'],
  ['a\u1680b\u2003c\u2028d\u3000e\ufefff', 'a b c d ef'],
])('%s is searched as "%s"', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test('any text folds to words with single spaces between', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary'}), text => {
      expect(fold(text)).not.toMatch(/^ | $| {2}|[|\n]/);
    }),
  );
});

test('ASCII text folds the same beside other letters as alone', () => {
  fc.assert(
    fc.property(fc.string({unit: 'binary-ascii'}), text => {
      expect(fold(`É ${text}`)).toBe(fold(`e ${text}`));
    }),
  );
});
