import {getItem} from '../content';
import {AFTER_PRAYER, AFTER_PRAYER_TARGET, currentPhrase} from './afterPrayer';

const said = (title, target) =>
  Array.from({length: target}, (_, count) => [title, count, target]);
const OPENING = [...said('Subhānallāh', 33), ...said('Alhamdu lillāh', 33)];

test.each([
  [
    'after-prayer-closing',
    'Sahih Muslim 597',
    [
      ...OPENING,
      ...said('Allāhu akbar', 33),
      ...said('Lā ilāha illallāhu wahdahū…', 1),
    ],
  ],
  [
    'after-prayer-34',
    'Sahih Muslim 596',
    [...OPENING, ...said('Allāhu akbar', 34)],
  ],
])('%s follows %s, tap by tap', (phraseId, source, wanted) => {
  const hands = Array.from({length: AFTER_PRAYER_TARGET}, (_, count) =>
    currentPhrase({phraseId, count}),
  );
  expect(
    hands.map(hand => [getItem(hand.phraseId).title, hand.count, hand.target]),
  ).toEqual(wanted);
  expect(AFTER_PRAYER[phraseId].source).toBe(source);
});

test('past its end, a sequence keeps counting its last phrase', () => {
  expect(currentPhrase({phraseId: 'after-prayer-34', count: 103})).toEqual({
    phraseId: 'dhikr-allahu-akbar',
    count: 37,
    target: 34,
    step: 2,
  });
});
