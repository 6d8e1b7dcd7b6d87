import {getItem} from '../content';
import {ITEMS} from '../content/generated/items';
import {arabicLines, withLastNumber} from './arabicLines';
import {plainDigits} from './numbers';

const ALL = Object.keys(ITEMS)
  .map(getItem)
  .filter(({arabic}) => arabic);
const runsOf = (id, most) => arabicLines(getItem(id).arabic, most).split(' ');
const wordsIn = run => run.split('\u00A0').length;

test.each([0, 12, 20])(
  'with runs of %d letters only spaces change, and no line can begin with a mark',
  most => {
    const drawn = ALL.map(({arabic}) => arabicLines(arabic, most));
    expect(drawn.map(text => text.replace(/\s/g, ' '))).toEqual(
      ALL.map(({arabic}) => arabic),
    );
    expect(drawn.filter(text => /[ \n][\u06D6-\u06DD]/.test(text))).toEqual([]);
  },
);

test('al-Fatiha is seven lines, each ending in its number', () => {
  const lines = arabicLines(withLastNumber(getItem('verse-1-1')), 20).split(
    '\n',
  );
  expect(lines.map(line => line.slice(-3))).toEqual(
    [...'١٢٣٤٥٦٧'].map(digit => `\u00A0\u06DD${digit}`),
  );
});

test('the only thing ever added is the number at which a whole passage’s source ends', () => {
  for (const item of ALL) {
    const last =
      !item.quran?.excerpt &&
      item.arabic.includes('\u06DD') &&
      item.source.match(/-(\d+)$/)[1];
    expect(plainDigits(withLastNumber(item))).toBe(
      plainDigits(item.arabic) + (last ? ` \u06DD${last}` : ''),
    );
  }
});

test('the last word keeps company, where the line has room for both', () => {
  expect(wordsIn(runsOf('verse-2-255', 20).at(-1))).toBe(2);
  expect(wordsIn(runsOf('verse-2-255', 8).at(-1))).toBe(1);
});

test('no line of Ayat al-Kursi can end on a negation', () => {
  const alone = most =>
    runsOf('verse-2-255', most).filter(run => /^(وَ)?لَا\u0653?$/.test(run));
  expect(alone(0).length).toBeGreaterThanOrEqual(4);
  expect(alone(12)).toEqual([]);
});
