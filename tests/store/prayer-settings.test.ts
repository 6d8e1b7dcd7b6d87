import {TIME_NAMES, byPrayer} from '../../src/model/prayers';
import {adjustPrayer} from '../../src/store/actions/times';
import {
  selectGaps,
  selectHijriDay,
  selectPrayerDate,
  selectTimeSettings,
  selectTimesOn,
} from '../../src/store/selectors/prayer';
import {
  cityChosen,
  estimateSwitched,
  methodChosen,
  preferencesChanged,
} from '../../src/store/slices/profile';
import {oldProfile} from '../support/oldProfile';
import {CITIES} from '../support/records';
import {clock} from '../support/times';
import {launch, phoneWith, saved, withStillTimers} from './support';

withStillTimers();

const MIDSUMMER = '2027-06-21T12:00Z';
const settings = app => selectTimeSettings(app.state);
const living = (city, at = MIDSUMMER, fields = {}) =>
  launch(phoneWith({profile: {city, ...fields}, at, zone: city.tz}));

function row(app) {
  const {times} = selectTimesOn(app.state, selectPrayerDate(app.state));
  return TIME_NAMES.map(name => clock(times[name], settings(app)) ?? '—').join(
    ' ',
  );
}

test('a method stays in its country and minutes in their city, and the school for asr travels', async () => {
  const app = await living(CITIES.london);
  await app.act(
    methodChosen('wifaqulUlama'),
    adjustPrayer('isha', 30),
    preferencesChanged({asr: 'hanafi'}),
  );
  const home = row(app);
  await app.act(cityChosen(CITIES.manchester));
  expect(settings(app)).toMatchObject({
    method: 'wifaqulUlama',
    minutes: {isha: 0},
  });
  await app.act(cityChosen(CITIES.makkah));
  expect(settings(app)).toMatchObject({
    method: 'ummAlQura',
    asr: 'hanafi',
    minutes: {isha: 0},
  });

  const later = await launch(app.phone);
  await later.act(cityChosen(CITIES.london));
  expect(row(later)).toBe(home);
});

test('a method chosen before any city goes to the first one alone', async () => {
  const app = await launch();
  await app.act(methodChosen('mwl'), cityChosen(CITIES.istanbul));
  expect(settings(app).method).toBe('mwl');
  await app.act(cityChosen(CITIES.jakarta));
  expect(settings(app).method).toBe('indonesia');
});

test('an estimate fills in only the missing times, stays in its city, and leaves no trace', async () => {
  const app = await living(CITIES.manchester, '2027-06-15T12:00Z', {
    methods: {GB: 'mwl'},
  });
  const before = saved(app.phone, 'profile');
  expect(row(app)).toBe('— 04:40 13:09 17:36 21:40 —');
  await app.act(estimateSwitched(true));
  expect(row(app)).toBe('02:33 04:40 13:09 17:36 21:40 23:36');
  await app.act(cityChosen(CITIES.makkah));
  expect(settings(app)).toMatchObject({
    method: 'ummAlQura',
    estimateMissing: false,
  });
  await app.act(cityChosen(CITIES.manchester), estimateSwitched(false));
  expect(saved(app.phone, 'profile')).toEqual(before);
});

test('minutes put back to zero leave no trace', async () => {
  const app = await living(CITIES.berlin);
  await app.act(adjustPrayer('asr', 5), adjustPrayer('asr', 0));
  expect(saved(app.phone, 'profile').minutes).toEqual({});
});

test.each([
  ['2027-05-03', []],
  ['2027-05-04', ['fajr']],
  ['2027-05-15', ['fajr', 'isha']],
])(
  'on %s in Manchester, the times missing within ten days are %j',
  async (date, missing) => {
    const app = await living(CITIES.manchester, `${date}T12:00Z`, {
      methods: {GB: 'mwl'},
    });
    expect(selectGaps(app.state).flatMap(({names}) => names)).toEqual(missing);
  },
);

test('the Hijri day turns at maghrib and not again at midnight, or at midnight with no city', async () => {
  const app = await living(CITIES.makkah, '2027-02-07T12:00+03:00');
  const {maghrib} = selectTimesOn(app.state, '2027-02-07').times;
  for (const [moment, day] of [
    [maghrib - 1, '2027-02-07'],
    [maghrib, '2027-02-08'],
    ['2027-02-08T00:30+03:00', '2027-02-08'],
  ]) {
    await app.moveTo(moment);
    expect(selectHijriDay(app.state)).toBe(day);
  }
  const nowhere = await launch(phoneWith({at: '2027-02-07T23:00+01:00'}));
  expect(selectHijriDay(nowhere.state)).toBe('2027-02-07');
});

describe('An update', () => {
  const updated = (city, fields) =>
    launch(
      phoneWith({
        at: MIDSUMMER,
        records: {profile: oldProfile(CITIES[city], fields)},
      }),
    );
  const MWL = {method: 'mwl', methodChosen: true};
  const DIYANET = {method: 'diyanet', methodChosen: true};
  const EUROPE = {...DIYANET, europeCalendar: true};
  const moved = minutes => ({adjustments: {...byPrayer(() => 0), ...minutes}});

  // The rows are what the release that stored format 1 gives for these profiles.
  test.each([
    ['jakarta', MWL, '04:46 06:01 11:54 15:16 17:47 18:58'],
    ['istanbul', MWL, '03:24 05:32 13:06 17:07 20:40 22:38'],
    ['berlin', DIYANET, '— 04:36 13:13 17:37 21:40 —'],
    ['berlin', EUROPE, '03:15 04:36 13:13 17:37 21:40 22:52'],
    ['berlin', {...EUROPE, ...MWL}, '— 04:43 13:08 17:33 21:33 —'],
    [
      'london',
      {...EUROPE, hanafiAsr: true},
      '03:08 04:36 13:07 18:44 21:28 22:47',
    ],
    ['newYork', EUROPE, '03:18 05:18 13:03 17:02 20:37 22:28'],
    [
      'makkah',
      moved({fajr: -3, isha: 30}),
      '04:11 05:39 12:22 15:42 19:06 20:56',
    ],
    ['istanbul', moved({maghrib: -30}), '03:24 05:25 13:11 17:11 20:40 22:38'],
  ])(
    '%s with %j keeps its six times, and is told nothing',
    async (city, fields, times) => {
      const app = await updated(city, fields);
      expect(row(app)).toBe(times);
      expect(app.state.profile.formerMethod).toBeNull();
    },
  );

  test.each(['jakarta', 'berlin', 'istanbul'])(
    '%s with nothing chosen gets a new user’s times',
    async city => {
      expect(row(await updated(city))).toBe(row(await living(CITIES[city])));
    },
  );
});
