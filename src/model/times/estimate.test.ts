import {
  LONGYEARBYEN,
  MANCHESTER,
  TROMSO,
  always,
  dayOf,
  moved,
  row,
} from '../../../tests/support/times';
import {MINUTE} from '../dates';
import {METHODS, TIME_NAMES} from '../prayers';

const estimating = settings => ({...settings, estimateMissing: true});

test.each([
  [
    'Manchester',
    '2027-06-15',
    MANCHESTER,
    '02:33 04:40 13:09 17:36 21:40 23:36',
  ],
  ['Tromsø', '2027-06-21', TROMSO, '02:24 04:57 12:46 17:58 21:08 23:09'],
  ['Tromsø', '2027-12-21', TROMSO, '06:28 07:59 11:42 13:26 15:20 16:44'],
  [
    'Longyearbyen',
    '2027-06-21',
    LONGYEARBYEN,
    '02:37 05:11 12:59 19:08 21:52 23:36',
  ],
  [
    'Longyearbyen',
    '2027-12-21',
    LONGYEARBYEN,
    '07:37 08:52 11:55 13:17 14:45 15:51',
  ],
])('%s has six times on %s', (_, date, city, times) => {
  expect(row(estimating(city), date)).toBe(times);
});

test('on a light night, twilight takes the share of the night that it does at 45°', () => {
  const shares = settings => {
    const {fajr, sunrise, maghrib, isha} = dayOf(settings, '2027-06-15').times;
    const night = 1440 * MINUTE - (maghrib - sunrise);
    return [(sunrise - fajr) / night, (isha - maghrib) / night];
  };
  expect(shares(estimating(MANCHESTER))).toEqual(
    shares({...MANCHESTER, lat: 45}).map(share => expect.closeTo(share, 2)),
  );
});

test.each(METHODS)(
  'at the Arctic solstices, %s leaves time for each prayer',
  method => {
    for (const city of [TROMSO, LONGYEARBYEN]) {
      for (const date of ['2027-06-21', '2027-12-21']) {
        const {times, filled} = dayOf(
          {...estimating(city), method, asr: 'hanafi'},
          date,
        );
        const gaps = filled.flatMap(name =>
          TIME_NAMES.filter(other => other !== name).map(other =>
            Math.abs(times[other] - times[name]),
          ),
        );
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(10 * MINUTE);
      }
    }
  },
);

test("a mosque's minutes move an estimate, and only their own", () => {
  const before = dayOf(estimating(MANCHESTER), '2027-06-15').times;
  const after = dayOf(
    moved(estimating(MANCHESTER), {maghrib: 5, isha: -30}),
    '2027-06-15',
  ).times;
  expect(after).toEqual({
    ...before,
    maghrib: before.maghrib + 5 * MINUTE,
    isha: before.isha - 30 * MINUTE,
  });
});

test('the estimate fills every gap, says which, and changes nothing else', () => {
  always((settings, date) => {
    const plain = dayOf({...settings, estimateMissing: false}, date);
    const whole = dayOf(estimating(settings), date);
    const missing = TIME_NAMES.filter(name => plain.times[name] === null);
    expect(plain.filled).toEqual([]);
    expect(whole.filled).toEqual(missing);
    expect(new Set(whole.estimated)).toEqual(
      new Set([...plain.estimated, ...missing]),
    );
    expect(whole.sky).toBe(plain.sky);
    for (const name of TIME_NAMES) {
      expect(whole.times[name]).toEqual(
        plain.times[name] ?? expect.any(Number),
      );
    }
  });
});
