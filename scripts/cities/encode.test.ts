import fc from 'fast-check';
import {find, lineAt} from '../../src/content/cities/lookup';
import {index, lines} from './encode';

const anyKey = fc.stringMatching(/^[ab\u0645]{1,3}( [ab]{1,10})?$/);

test('every line reads back as it was written', () => {
  const anyLines = fc.array(fc.oneof(anyKey, fc.constant('')), {
    size: 'medium',
  });
  fc.assert(
    fc.property(anyLines, texts => {
      const packed = lines(texts);
      expect(texts.map((_, i) => lineAt(packed, i))).toEqual(texts);
    }),
  );
});

test.each([
  ['whole', (key, sought) => key === sought],
  ['words', (key, sought) => `${key} `.startsWith(`${sought} `)],
  ['start', (key, sought) => key.startsWith(sought)],
])('an index finds by %s what a scan finds', (match, isMatch) => {
  const anyKeys = fc.array(anyKey, {minLength: 1, size: 'medium'});
  fc.assert(
    fc.property(anyKeys, anyKey, (keys, other) => {
      const packed = index(keys.map(key => [key]));
      for (const sought of [keys[0], other]) {
        const found = Array.from(find(packed, sought, match), value =>
          value.charCodeAt(0),
        );
        expect(found.sort((a, b) => a - b)).toEqual(
          [...keys.keys()].filter(i => isMatch(keys[i], sought)),
        );
      }
    }),
  );
});
