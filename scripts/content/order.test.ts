import fc from 'fast-check';
import {scatter} from './order';

const items = Array.from({length: 40}, (_, i) => ({
  id: `item-${i}`,
  theme: `theme-${i % 5}`,
}));
const order = list => scatter(list, ({theme}) => [theme]);

test('the order holds every item, and does not depend on the order of the files', () => {
  expect(new Set(order(items))).toEqual(new Set(items));
  fc.assert(
    fc.property(fc.shuffledSubarray(items, {minLength: 40}), shuffled => {
      expect(order(shuffled)).toEqual(order(items));
    }),
    {numRuns: 20},
  );
});

test('neighbours share no trait', () => {
  expect(
    order(items).filter(({theme}, i, all) => theme === all[i - 1]?.theme),
  ).toEqual([]);
});
