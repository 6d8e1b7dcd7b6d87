import fc from 'fast-check';
import {QADA_PRAYERS} from './prayers';
import {NO_QADA, changeQada, qadaTotal, undoesLastStep} from './qada';
import {qadaSchema} from './records';

const on = today => ({today, now: Date.parse(`${today}T20:00Z`)});
const FULL_DAY = {prayers: QADA_PRAYERS, step: -1};
const after = (changes, start = NO_QADA, date = '2027-01-15') =>
  changes.reduce((qada, change) => changeQada(qada, change, on(date)), start);
const counts = qada => qada.counts.map(({count}) => count);

test('a full day takes one from each count above zero', () => {
  const qada = after([
    {prayers: QADA_PRAYERS, typed: 2191},
    {prayers: ['witr'], typed: 0},
    FULL_DAY,
  ]);
  expect(counts(qada)).toEqual([2190, 2190, 2190, 2190, 2190, 0]);
  expect(qada.madeUp).toBe(5);
});

test('a typed correction is a change, and not progress', () => {
  const qada = after([
    {prayers: ['asr'], typed: 500},
    {prayers: ['asr'], typed: 499},
  ]);
  expect(qada).toMatchObject({
    madeUp: 0,
    changed: {on: '2027-01-15', madeUp: 0},
  });
});

test('the day’s tally starts afresh on another date, and the whole one goes on', () => {
  const first = after([{prayers: QADA_PRAYERS, typed: 9}, FULL_DAY, FULL_DAY]);
  expect(first.changed.madeUp).toBe(12);
  expect(after([FULL_DAY], first, '2027-01-16')).toMatchObject({
    madeUp: 18,
    changed: {on: '2027-01-16', madeUp: 6},
  });
});

test('Qada floor: nothing is made up of nothing', () => {
  expect(after([FULL_DAY])).toBe(NO_QADA);
});

test('any changes touch only their prayers, stay storable, and count just the steps down', () => {
  const prayers = fc.subarray([...QADA_PRAYERS]);
  const anyChange = fc.oneof(
    fc.record({prayers, step: fc.constantFrom(1, -1)}),
    fc.record({
      prayers,
      typed: fc.constantFrom(-5, 0, 1, 1.5, NaN, 2191, 99_999, 100_000),
    }),
  );
  fc.assert(
    fc.property(fc.array(anyChange), changes => {
      changes.reduce((before, change) => {
        const qada = after([change], before);
        const others = each =>
          each.counts.filter(({prayer}) => !change.prayers.includes(prayer));
        expect(qadaSchema.parse(qada)).toEqual(qada);
        expect(others(qada)).toEqual(others(before));
        expect(qada.madeUp - before.madeUp).toBe(
          change.step === -1 ? qadaTotal(before) - qadaTotal(qada) : 0,
        );
        expect(qada === before).toBe(
          counts(qada).join() === counts(before).join(),
        );
        return qada;
      }, NO_QADA);
    }),
  );
});

test('a step that reverses the last one takes it back, and no other change does', () => {
  const moment = {now: 0, today: '2027-01-15'};
  const slipped = changeQada(NO_QADA, {prayers: ['asr'], step: 1}, moment);
  const asked = change => undoesLastStep(change, slipped, NO_QADA);
  expect(asked({prayers: ['asr'], step: -1})).toBe(true);
  expect(asked({prayers: ['asr'], step: 1})).toBe(false);
  expect(asked({prayers: ['isha'], step: -1})).toBe(false);
  expect(asked({prayers: ['asr'], typed: 0})).toBe(false);
});
