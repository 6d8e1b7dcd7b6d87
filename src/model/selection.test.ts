import fc from 'fast-check';
import {anyDate} from '../../tests/store/arbitraries';
import {POOLS, hasItem} from '../content';
import {INTENTIONS} from './content';
import {addDays, datesFrom} from './dates';
import {pickForDay} from './selection';

const anyDraw = fc.record({
  date: anyDate,
  seed: fc.nat(999_999),
  intentions: fc.subarray([...INTENTIONS], {minLength: 1}),
  pools: fc.constant(POOLS),
  shown: fc.constant([]),
  exists: fc.constant(hasItem),
});
const poolOf = intentions =>
  POOLS.duas
    .filter(({tags}) => tags.some(tag => intentions.includes(tag)))
    .map(({id}) => id);

function duasOn(draws) {
  let shown = [];
  return draws.map(draw => {
    const result = pickForDay({...draw, shown}, undefined);
    shown = result.shown;
    expect(new Set(shown).size).toBe(shown.length);
    return result.log.duaId;
  });
}

test('the verse and story are at (day of year + seed) mod the pool’s size', () => {
  fc.assert(
    fc.property(anyDraw, draw => {
      const day =
        (Date.parse(draw.date) -
          Date.UTC(Number(draw.date.slice(0, 4)), 0, 0)) /
        86_400_000;
      expect(pickForDay(draw, undefined).log).toMatchObject({
        verseId: POOLS.verses[(day + draw.seed) % POOLS.verses.length],
        storyId: POOLS.stories[(day + draw.seed) % POOLS.stories.length],
      });
    }),
  );
});

test('no verse repeats within a calendar year, whatever the seed', () => {
  fc.assert(
    fc.property(anyDraw, draw => {
      const verses = datesFrom('2028-01-01', 366).map(
        date => pickForDay({...draw, date}, undefined).log.verseId,
      );
      expect(new Set(verses).size).toBe(366);
    }),
    {numRuns: 10},
  );
});

test('a logged day is unmoved by another seed, other intentions or reordered pools', () => {
  const pools = {
    verses: POOLS.verses.toReversed(),
    duas: POOLS.duas.toReversed(),
    stories: ['new', ...POOLS.stories],
  };
  fc.assert(
    fc.property(anyDraw, anyDraw, (first, other) => {
      const {log, shown} = pickForDay(first, undefined);
      const logged = {...log, gratitude: 'Snow', dhikrDone: true};
      expect(
        pickForDay({...other, date: first.date, pools, shown}, logged),
      ).toEqual({log: logged, shown});
    }),
  );
});

test('a logged item stays when it leaves its pool, and is replaced only when it no longer exists', () => {
  fc.assert(
    fc.property(anyDraw, draw => {
      const {log, shown} = pickForDay(draw, undefined);
      const pools = {
        verses: POOLS.verses.filter(id => id !== log.verseId),
        duas: POOLS.duas.filter(({id}) => id !== log.duaId),
        stories: POOLS.stories.filter(id => id !== log.storyId),
      };
      expect(pickForDay({...draw, pools, shown}, log)).toEqual({log, shown});
      expect(
        pickForDay({...draw, shown}, {...log, verseId: 'gone'}).log,
      ).toEqual(log);
    }),
  );
});

test('each round shows the whole pool of supplications, however many days are missed', () => {
  fc.assert(
    fc.property(anyDraw, fc.integer({min: 1, max: 40}), (draw, gap) => {
      const pool = poolOf(draw.intentions).sort();
      const duas = duasOn(
        [...pool, ...pool].map((_, i) => ({
          ...draw,
          date: addDays(draw.date, i * gap),
        })),
      );
      expect(duas.slice(0, pool.length).sort()).toEqual(pool);
      expect(duas.slice(pool.length).sort()).toEqual(pool);
    }),
    {numRuns: 25},
  );
});

test('as intentions change, the supplication matches them and is never yesterday’s', () => {
  fc.assert(
    fc.property(
      anyDraw,
      fc.array(fc.constantFrom(['peace'], ['health'], ['peace', 'health']), {
        minLength: 80,
        maxLength: 80,
      }),
      (draw, choices) => {
        const duas = duasOn(choices.map(intentions => ({...draw, intentions})));
        expect(
          duas.filter(
            (id, i) => !poolOf(choices[i]).includes(id) || id === duas[i - 1],
          ),
        ).toEqual([]);
      },
    ),
    {numRuns: 50},
  );
});

test('with no matching intention, the supplication is one for peace', () => {
  fc.assert(
    fc.property(anyDraw, draw =>
      poolOf(['peace']).includes(
        pickForDay({...draw, intentions: []}, undefined).log.duaId,
      ),
    ),
  );
});
