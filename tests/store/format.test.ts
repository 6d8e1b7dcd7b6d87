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
import {SAMPLE, SAMPLE_ROWS, TODAY, samplePhone} from './sample';
import {disk, held, settle} from './support';

describe('the saved sample of format 1', () => {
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
    expect(read.mock.calls).toEqual([[keysFor(TODAY)]]);
    expect(keysFor(TODAY)).toHaveLength(22);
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
