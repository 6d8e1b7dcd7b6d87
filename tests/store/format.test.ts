import {createAppStore} from '../../src/store';
import {loadToday} from '../../src/store/actions/day';
import {listLoggedDates} from '../../src/store/actions/history';
import {decode, encode} from '../../src/store/persistence/format';
import {
  CURRENT_KINDS,
  KEYED_KINDS,
  keysFor,
} from '../../src/store/persistence/keys';
import {selectPremium, selectStage} from '../../src/store/selectors/records';
import format1 from '../fixtures/format-1.json';
import {
  SAMPLE,
  SAMPLE_ROWS,
  TODAY,
  offlinePhone,
  recordsOf,
  rowsOf,
  samplePhone,
} from './sample';
import {disk, held, settle} from './support';

describe('the saved sample of format 2', () => {
  const keys = Object.keys(SAMPLE);

  it('holds every kind of record', () => {
    expect(new Set(keys.map(key => key.split('/')[0]))).toEqual(
      new Set([...CURRENT_KINDS, ...KEYED_KINDS]),
    );
  });

  it('opens whole, and opening it rewrites nothing', async () => {
    const phone = samplePhone();
    const store = createAppStore(phone);
    await store.dispatch(loadToday(keys));
    await settle();
    const state = store.getState();
    expect(
      Object.fromEntries(keys.map(key => [key, held(state, key)])),
    ).toEqual(SAMPLE);
    expect(selectStage(state)).toBe('ready');
    expect(selectPremium(state)).toBe(true);
    expect(await store.dispatch(listLoggedDates())).toEqual([
      TODAY,
      '2027-01-14',
      '2026-11-02',
    ]);
    expect(disk(phone)).toEqual(SAMPLE_ROWS);
  });

  it('is opened by one read, which leaves older history alone', async () => {
    const phone = samplePhone();
    const read = jest.spyOn(phone.storage, 'getMany');
    await createAppStore(phone).dispatch(loadToday());
    expect(read.mock.calls).toEqual([[[...keysFor(TODAY), 'staged']]]);
    expect(keysFor(TODAY)).toHaveLength(26);
  });
});

describe('the saved sample of format 1', () => {
  const old = recordsOf(format1);
  const profileWith = fields =>
    decode(
      'profile',
      JSON.stringify({format: 1, data: {...old.profile, ...fields}}),
    ).value;
  const NO_MINUTES = {fajr: 0, dhuhr: 0, asr: 0, maghrib: 0, isha: 0};

  it.each([1, 2])('opens whole at launch %i', async launches => {
    const phone = offlinePhone(rowsOf(format1));
    let store;
    for (let i = 0; i < launches; i++) {
      store = createAppStore(phone);
      await store.dispatch(loadToday(Object.keys(old)));
      await settle();
    }
    const state = store.getState();
    const {
      profile,
      qada,
      [`sessions/${TODAY}`]: [left, finished],
      ...others
    } = old;
    const moved = [
      'method',
      'methodChosen',
      'europeCalendar',
      'hanafiAsr',
      'adjustments',
    ];
    expect(
      Object.fromEntries(
        Object.keys(others).map(key => [key, held(state, key)]),
      ),
    ).toMatchObject(others);
    expect(state.profile).toMatchObject({
      ...Object.fromEntries(
        Object.entries(profile).filter(([name]) => !moved.includes(name)),
      ),
      methods: {DE: 'diyanetEurope'},
      minutes: {[profile.cityId]: profile.adjustments},
      asr: 'hanafi',
      formerMethod: null,
    });
    expect(state.qada.counts).toEqual(qada);
    expect(state.paused).toMatchObject([left]);
    expect(state.sessions[TODAY]).toMatchObject([finished]);
    expect(selectPremium(state)).toBe(true);
  });

  it.each([
    ['chose mwl', {method: 'mwl', adjustments: NO_MINUTES}, {DE: 'mwl'}],
    ['only set minutes', {method: 'mwl', methodChosen: false}, {DE: 'mwl'}],
    ['refused the European calendar', {europeCalendar: false}, {DE: 'diyanet'}],
    [
      'chose Diyanet in Turkey',
      {place: {name: 'Istanbul', country: 'TR', tz: 'Europe/Istanbul'}},
      {TR: 'diyanet'},
    ],
  ])('An update: someone who %s keeps their method', (_, fields, methods) => {
    expect(profileWith(fields)).toMatchObject({methods, formerMethod: null});
  });

  it('gives everyone else their local timetable, and remembers to tell them', () => {
    const {methods, minutes, formerMethod} = profileWith({
      method: 'mwl',
      methodChosen: false,
      adjustments: NO_MINUTES,
    });
    expect([methods, minutes, formerMethod]).toEqual([{}, {}, 'mwl']);
  });
});

describe('migration', () => {
  const row = (format, data) => JSON.stringify({format, data});
  const steps = [
    (key, data) => (key === 'phrases' ? data.split('|') : data),
    (key, data) => (key === 'phrases' ? [...data, 'third'] : data),
  ];

  it('takes a record through each later step, in order', () => {
    expect(decode('phrases', row(1, 'a|b'), steps).value).toEqual([
      'a',
      'b',
      'third',
    ]);
    expect(decode('phrases', row(2, ['a']), steps).value).toEqual([
      'a',
      'third',
    ]);
  });

  it('leaves a current record, and a kind that no step concerns, as they are', () => {
    expect(decode('phrases', row(3, ['a']), steps).value).toEqual(['a']);
    expect(decode('rotation', row(1, ['a']), steps).value).toEqual(['a']);
  });

  it('calls a record newer when no step leads to its format, whatever it holds', () => {
    expect(decode('phrases', row(4, 12), steps)).toEqual({status: 'newer'});
  });

  it('calls a record damaged when a step throws or gives the wrong shape', () => {
    expect(decode('phrases', row(1, 12), steps)).toEqual({status: 'damaged'});
    expect(decode('phrases', row(2, [12]), steps)).toEqual({status: 'damaged'});
  });

  it.each([0, -1, 1.5, '1', null])('calls format %p damaged', format => {
    expect(decode('phrases', row(format, []))).toEqual({status: 'damaged'});
  });

  it('reads back what it writes, and tells an absent record from a damaged one', () => {
    expect(decode('phrases', encode(['\ud83d', '\0"\\']))).toEqual({
      status: 'loaded',
      value: ['\ud83d', '\0"\\'],
    });
    expect(decode('phrases', null)).toEqual({
      status: 'loaded',
      value: undefined,
    });
    expect(decode('phrases', '')).toEqual({status: 'damaged'});
  });
});
