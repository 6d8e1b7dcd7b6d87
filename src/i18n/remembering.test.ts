import fc from 'fast-check';
import i18next from 'i18next';
import {t} from '.';
import en from './en.json';

const leaves = (tree, path = []) =>
  Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[[...path, name].join('.'), value]]
      : leaves(value, [...path, name]),
  );

const namesIn = text =>
  [...text.matchAll(/{{(.*?)}}/g)].map(([, name]) => name);

test('every string reads as i18next itself gives it, whatever its values', () => {
  const value = fc.oneof(fc.stringMatching(/^[\w <>&'"/é]*$/), fc.integer());
  fc.assert(
    fc.property(fc.infiniteStream(value), stream => {
      for (const [key, text] of leaves(en)) {
        const values = Object.fromEntries(
          namesIn(text).map(name => [name, stream.next().value]),
        );
        expect(t(key, values)).toBe(i18next.t(key, values));
      }
    }),
    {numRuns: 10},
  );
});

test.each(['{{note}}', '$t(common.back)', "$& $1 $'", '<b>&amp;'])(
  'a note of %s stays text',
  note => expect(t('past.quoted', {note})).toBe(`“${note}”`),
);
