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
