// Any records that a phone could hold. Dates and ids are few, so that two phones often share them.
import fc from 'fast-check';
import {freshSession} from '../../src/model/dhikr';
import {METHODS, PRAYERS} from '../../src/model/prayers';
import {CITIES, returningProfile} from '../support/records';
import {SAMPLE} from './sample';
import {LOG} from './sampleEdits';

const DATES = ['2025-03-01', '2025-03-02', '2026-12-31'];
const PATH_IDS = ['inner-peace', 'forgiveness'];

const record = fields => fc.record(fields, {noNullPrototype: true});
const some = entries =>
  fc.record(Object.fromEntries(entries), {
    requiredKeys: [],
    noNullPrototype: true,
  });
const varying = (base, fields) =>
  record(fields).map(chosen => ({...base, ...chosen}));

const date = fc.constantFrom(...DATES);
const instant = date.map(day => `${day}T08:00:00.000Z`);
const text = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.string({unit: fc.constantFrom('a', 'b', ' ', '\n', '.'), maxLength: 6}),
  fc.string({
    unit: fc.constantFrom(
      '"',
      '\\',
      '\r\n',
      '\0',
      '\ud83d',
      '\uFEFF',
      '\u2028',
      '}',
      'لِ',
      '🤲🏽',
    ),
  }),
);

const log = day =>
  varying(
    {...SAMPLE[LOG], date: day},
    {
      dhikrDone: fc.boolean(),
      eveningQuestion: fc.constantFrom(null, 'Who?', 'Where?'),
      eveningAnswer: fc.option(text),
      gratitude: fc.option(text),
    },
  );

const marks = day =>
  fc.uniqueArray(
    varying(
      {date: day},
      {
        prayer: fc.constantFrom(...PRAYERS),
        done: fc.boolean(),
        markedAt: instant,
      },
    ),
    {selector: ({prayer}) => prayer, maxLength: 5},
  );

const progress = pathId =>
  varying(
    {pathId, openDays: 7, futureStart: null},
    {
      startDate: date,
      lastActiveDate: date,
      completedDays: fc.subarray([1, 2, 3, 4, 5, 6, 7]),
      earlierStarts: fc.shuffledSubarray(DATES),
    },
  );

const session = record({
  id: fc.constantFrom('a', 'b', 'c', 'd'),
  phrase: text,
  taps: fc.integer({min: 1, max: 5}),
  tappedAt: instant,
  completedOn: fc.option(date, {freq: 2}),
}).map(({taps, ...chosen}) => ({
  ...SAMPLE.dhikr,
  ...chosen,
  count: chosen.completedOn ? 100 + taps : taps,
  completedAt: chosen.completedOn && chosen.tappedAt,
}));

const counts = fc
  .tuple(
    fc.boolean(),
    fc.uniqueArray(session, {
      selector: ({id}) => id,
      minLength: 1,
      maxLength: 4,
    }),
  )
  .map(([idle, all]) => (idle ? [freshSession(all[0]), ...all] : all))
  .map(([dhikr, ...others]) => ({
    dhikr,
    paused: others.filter(({completedOn}) => !completedOn),
    ...Object.fromEntries(
      DATES.map(day => [
        `sessions/${day}`,
        others.filter(({completedOn}) => completedOn === day),
      ]),
    ),
  }));

const current = record({
  profile: record({
    city: fc.constantFrom(null, CITIES.berlin, CITIES.jakarta),
    seed: fc.nat(1),
    activePathId: fc.constantFrom(null, ...PATH_IDS),
    methods: some(
      ['DE', 'ID'].map(country => [country, fc.constantFrom(...METHODS)]),
    ),
    asr: fc.constantFrom(null, 'hanafi'),
    textScale: fc.constantFrom(1, 4),
    shareUsage: fc.boolean(),
  }).map(returningProfile),
  paths: some(PATH_IDS.map(id => [id, progress(id)])),
  rotation: fc.shuffledSubarray(SAMPLE.rotation),
  kept: fc.shuffledSubarray(SAMPLE.kept),
  qada: record({
    counts: fc.tuple(
      ...SAMPLE.qada.counts.map(each => varying(each, {count: fc.nat(99_999)})),
    ),
    madeUp: fc.nat(2),
    changed: fc.option(record({at: instant, on: date, madeUp: fc.nat(2)})),
  }),
  targets: some(
    ['after-prayer', 'own:a/b'].map(key => [
      key,
      fc.integer({min: 1, max: 9999}),
    ]),
  ),
  phrases: fc.uniqueArray(text, {maxLength: 3}),
  reminders: fc.tuple(
    ...SAMPLE.reminders.map(each => varying(each, {enabled: fc.boolean()})),
  ),
});

const history = some([
  ...DATES.map(day => [`logs/${day}`, log(day)]),
  ...DATES.map(day => [`marks/${day}`, marks(day)]),
  ...PATH_IDS.map(id => [
    `words/${id}`,
    fc.array(text, {minLength: 7, maxLength: 7}),
  ]),
]);

export const anyRecords = fc.tuple(current, counts, history).map(parts => {
  const {profile, paths} = parts[0];
  const path = paths[profile.activePathId];
  return Object.assign({}, ...parts, {
    profile: {
      ...profile,
      activePathId: path?.pathId ?? null,
      pathStartDate: path?.startDate ?? null,
    },
  });
});
