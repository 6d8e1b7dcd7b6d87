import {POOLS, findPath} from '../../src/content';
import {datesFrom} from '../../src/model/dates';
import {isMarked} from '../../src/model/marks';
import {readWholeNumber} from '../../src/model/numbers';
import {pathDayNumber} from '../../src/model/paths';
import {QADA_PRAYERS} from '../../src/model/prayers';
import {LIMITS} from '../../src/model/records';
import {buyPlan} from '../../src/store/actions/billing';
import {countDhikr} from '../../src/store/actions/dhikr';
import {markPrayer} from '../../src/store/actions/marks';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {
  markPathDay,
  resumePath,
  startPath,
} from '../../src/store/actions/paths';
import {editQada} from '../../src/store/actions/qada';
import {adjustPrayer} from '../../src/store/actions/times';
import {
  selectIsLateNight,
  selectPrayerDate,
  selectTimes,
} from '../../src/store/selectors/prayer';
import {selectQuestionOn, selectStepOn} from '../../src/store/selectors/today';
import {answerWritten} from '../../src/store/slices/logs';
import {
  cityChosen,
  methodChosen,
  preferencesChanged,
} from '../../src/store/slices/profile';
import {CITIES} from '../support/records';
import {disk, launch, phoneWith, saved, withStillTimers} from './support';

withStillTimers();

const TODAY = '2027-01-15';
const typeQada = (typed, ...prayers) => editQada({prayers, typed});
const picked = ({verseId, duaId, storyId}) => ({verseId, duaId, storyId});

describe('paths', () => {
  test('Short day: a path begun on 27 March in Berlin is on day 3 at 00:30 on the 29th', async () => {
    const app = await launch(phoneWith({at: '2027-03-27T23:50+01:00'}));
    await app.act(startPath('inner-peace'));
    await app.moveTo('2027-03-29T00:30+02:00');
    expect(selectStepOn(app.state, app.state.clock.today).dayIndex).toBe(3);
  });

  test('Switching paths: inner peace stays at 2/7, and only starting it again resets it', async () => {
    const app = await launch();
    await app.act(
      buyPlan('1m'),
      startPath('inner-peace'),
      markPathDay('inner-peace', 1, true),
    );
    await app.moveTo('2027-01-16T09:00+01:00');
    await app.act(
      markPathDay('inner-peace', 2, true),
      startPath('forgiveness'),
    );
    expect(app.state.paths['inner-peace'].completedDays).toEqual([1, 2]);
    expect(app.state.logs['2027-01-16'].pathTaskDone).toBe(false);

    await app.act(
      markPathDay('forgiveness', 1, true),
      resumePath('inner-peace'),
    );
    expect(pathDayNumber(app.state.paths['inner-peace'], '2027-01-16')).toBe(3);
    expect(app.state.paths['inner-peace'].completedDays).toEqual([1, 2]);
    await app.act(startPath('inner-peace'));
    expect(saved(app.phone, 'paths')).toMatchObject({
      'inner-peace': {completedDays: []},
      forgiveness: {completedDays: [1]},
    });
  });

  it('keeps an answer with its question after a change of path', async () => {
    const app = await launch();
    const question = findPath('inner-peace').days[0].eveningQuestion;
    await app.act(
      buyPlan('1m'),
      startPath('inner-peace'),
      answerWritten({date: TODAY, text: 'Rest', question}),
      startPath('forgiveness'),
    );
    expect(selectQuestionOn(app.state, TODAY)).toBe(question);
  });
});

describe('marks and qada', () => {
  test('Late tick: at 00:20 last night’s isha and the 10th can be marked, and the 9th cannot', async () => {
    const app = await launch(
      phoneWith({
        at: '2027-01-16T00:20Z',
        zone: 'Europe/London',
        profile: {city: CITIES.bradford},
      }),
    );
    expect(selectIsLateNight(app.state)).toBe(true);
    const dates = [TODAY, '2027-01-10', '2027-01-09', '2027-01-17'];
    await app.act(...dates.map(date => markPrayer(date, 'isha', true)));
    expect(
      dates.map(date => isMarked(saved(app.phone, `marks/${date}`), 'isha')),
    ).toEqual([true, true, false, false]);
  });

  it.each([
    ['ahead of', 'Pacific/Pago_Pago', 'Pacific/Kiritimati', '2027-01-16'],
    ['behind', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', '2027-01-14'],
  ])(
    'saves the whole week’s marks for a city two dates %s the phone',
    async (_, zone, tz, date) => {
      const app = await launch(
        phoneWith({
          at: '2027-01-15T10:30Z',
          zone,
          profile: {city: {...CITIES.berlin, tz}},
        }),
      );
      expect(selectPrayerDate(app.state)).toBe(date);
      await app.act(
        ...datesFrom('2027-01-01', 20).map(each =>
          markPrayer(each, 'fajr', true),
        ),
      );
      expect(
        Object.keys(disk(app.phone)).filter(key => key.startsWith('marks/')),
      ).toHaveLength(7);
    },
  );

  test('Excused days: a week with nothing marked leaves qada as it was', async () => {
    const app = await launch(phoneWith({profile: {city: CITIES.berlin}}));
    await app.act(typeQada(3, 'asr'));
    for (const date of datesFrom('2027-01-16', 8)) {
      await app.comeBack(`${date}T23:00+01:00`);
    }
    expect(
      (await launch(app.phone)).state.qada.counts.map(({count}) => count),
    ).toEqual([0, 0, 3, 0, 0, 0]);
  });

  test('Large qada: 2191 in all six survives a restart, and empty, −5 and 1.5 change nothing', async () => {
    const app = await launch();
    const read = text => readWholeNumber(text, 0, LIMITS.qada);
    await app.act(
      typeQada(read('2191').value, ...QADA_PRAYERS),
      typeQada(2190, 'witr'),
    );
    expect(['', '−5', '1.5'].map(text => read(text).fault)).toEqual([
      'blank',
      'negative',
      'fraction',
    ]);
    await app.act(
      ...[NaN, -5, 1.5, 100_000].map(count => typeQada(count, 'fajr')),
    );
    expect(
      (await launch(app.phone)).state.qada.counts.map(({count}) => count),
    ).toEqual([2191, 2191, 2191, 2191, 2191, 2190]);
  });
});

describe('the day’s selection', () => {
  it('is unmoved by a purchase, by new intentions and by redoing onboarding', async () => {
    const app = await launch();
    const before = picked(app.state.logs[TODAY]);
    await app.act(buyPlan('3m'), finishOnboarding({intentions: ['family']}));
    const again = await launch(app.phone);
    expect(picked(again.state.logs[TODAY])).toEqual(before);
    expect(again.state.profile.seed).toBe(7);

    await again.moveTo('2027-01-16T00:00+01:00');
    expect(
      POOLS.duas.find(({id}) => id === again.state.logs['2027-01-16'].duaId)
        .tags,
    ).toContain('family');
  });

  it.each(['verseId', 'duaId', 'storyId'])(
    'picks only %s again when an update has removed that item',
    async slot => {
      const first = (await launch(phoneWith({profile: {seed: 100}}))).state
        .logs[TODAY];
      const log = {...first, gratitude: 'Snow', [slot]: 'removed'};
      const app = await launch(phoneWith({records: {[`logs/${TODAY}`]: log}}));
      expect(saved(app.phone, `logs/${TODAY}`)).toEqual({
        ...log,
        [slot]: expect.not.stringMatching('removed'),
      });
    },
  );
});

describe('the cache of prayer times', () => {
  const inBerlin = () => launch(phoneWith({profile: {city: CITIES.berlin}}));

  it('holds the editable week and 30 days ahead, computed for the city', async () => {
    const {state} = await inBerlin();
    expect(selectTimes(state)).toMatchObject(
      datesFrom('2027-01-09', 37).map(date => ({
        date,
        cityId: CITIES.berlin.id,
        sourced: 'computed',
      })),
    );
  });

  it('is kept through taps, minutes and other settings, and moves on with the date', async () => {
    const app = await inBerlin();
    const before = selectTimes(app.state);
    await app.act(countDhikr(), preferencesChanged({theme: 'dark'}));
    await app.moveTo('2027-01-15T23:59+01:00');
    expect(selectTimes(app.state)).toBe(before);
    await app.moveTo('2027-01-16T00:00+01:00');
    expect(selectTimes(app.state).at(-1).date).toBe('2027-02-15');
  });

  it.each([
    ['the city', cityChosen(CITIES.bradford)],
    ['the method', methodChosen('mwl')],
    ['the European calendar', methodChosen('diyanetEurope')],
    ['Hanafi asr', preferencesChanged({asr: 'hanafi'})],
    ['a prayer’s minutes', adjustPrayer('isha', 5)],
  ])('is rebuilt when %s changes', async (_, change) => {
    const app = await inBerlin();
    await app.act(methodChosen('diyanet'));
    const before = selectTimes(app.state)[6].times;
    await app.act(change);
    expect(selectTimes(app.state)[6].times).not.toEqual(before);
  });
});
