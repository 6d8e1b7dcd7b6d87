import fc from 'fast-check';
import {isStrayTap} from './strayTaps';

let now = 0;

function tap(after, [pageX, pageY], ...names) {
  now += after;
  return isStrayTap({timeStamp: now, nativeEvent: {pageX, pageY}}, ...names);
}

const HERE = [200, 400];
const LONG = 10_000;
const quick = fc.integer({min: 0, max: 300});
const away = (least, most) =>
  fc
    .tuple(fc.integer({min: least, max: most}), fc.integer({min: 0, max: 359}))
    .map(([far, turn]) => [
      HERE[0] + far * Math.cos(turn),
      HERE[1] + far * Math.sin(turn),
    ]);

test.each([
  [
    'quick and near, on another control, is stray',
    quick,
    away(0, 20),
    'b',
    true,
  ],
  ['on the same control counts', quick, away(0, 20), 'a', false],
  ['a thumb’s width away counts', quick, away(44, 190), 'b', false],
  [
    'unhurried counts',
    fc.integer({min: 400, max: LONG}),
    away(0, 20),
    'b',
    false,
  ],
])('a second tap that is %s', (_, gaps, places, control, stray) => {
  fc.assert(
    fc.property(gaps, places, (gap, place) => {
      tap(LONG, HERE, 'a', undefined);
      expect(tap(gap, place, control, undefined)).toBe(stray);
    }),
  );
});

test('someone who keeps tapping gets through to the new control', () => {
  tap(LONG, HERE, 'phrase');
  expect([1, 2, 3].map(() => tap(200, HERE, 'counter'))).toEqual([
    true,
    false,
    false,
  ]);
});

test('controls that share a name are one control', () => {
  tap(LONG, HERE, 'a', 'Back');
  expect(tap(120, HERE, 'b', 'Back')).toBe(false);
});

test.each([[[0, 0]], [[]]])('a press at no place, %j, always counts', place => {
  tap(LONG, place, 'a');
  expect(tap(120, place, 'b')).toBe(false);
});
