import fc from 'fast-check';
import {findPath, getItem} from '../../src/content';
import {t} from '../../src/i18n';
import {MINUTE} from '../../src/model/dates';
import {eveningDate} from '../../src/model/dayParts';
import {beginPath} from '../../src/model/paths';
import {listLoggedDates, readAllLogs} from '../../src/store/actions/history';
import {shareItem, toggleKept} from '../../src/store/actions/items';
import {writeNote} from '../../src/store/actions/notes';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {resumePath, startPath} from '../../src/store/actions/paths';
import {readMissing} from '../../src/store/actions/records';
import {
  selectAnswerDates,
  selectPathUnderWay,
  selectQuestionOn,
  selectStepOn,
} from '../../src/store/selectors/today';
import {wordsWritten} from '../../src/store/slices/paths';
import {
  breakCall,
  disk,
  launch,
  phoneWith,
  saved,
  withStillTimers,
} from './support';

withStillTimers();

const PEACE = findPath('inner-peace');
const questionOf = day => PEACE.days[day - 1].eveningQuestion;
const stepOf = ({state}) => selectStepOn(state, state.clock.today)?.dayIndex;
const walker = (start, completedDays, at) =>
  launch(
    phoneWith({
      at,
      profile: {activePathId: PEACE.id, pathStartDate: start},
      records: {
        paths: {[PEACE.id]: {...beginPath(PEACE.id, start), completedDays}},
      },
    }),
  );

describe('the evening', () => {
  test('Before bed: first opened at any time from 18:00 to 04:00, it is the evening of the 19th, with its question', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(599), async minutes => {
        const app = await walker(
          '2027-01-17',
          [],
          Date.parse('2027-01-19T18:00+01:00') + minutes * MINUTE,
        );
        const date = eveningDate(app.state.clock, null);
        const next = saved(app.phone, 'logs/2027-01-20');
        await app.act(
          writeNote(date, 'Lighter', selectQuestionOn(app.state, date)),
        );
        expect(saved(app.phone, 'logs/2027-01-19')).toMatchObject({
          eveningQuestion: questionOf(3),
          eveningAnswer: 'Lighter',
        });
        expect(saved(app.phone, 'logs/2027-01-20')).toEqual(next);
      }),
      {numRuns: 20, examples: [[380], [359], [360], [599]]},
    ));

  test('a note cut off by a restart at 00:03 can be finished', async () => {
    const {phone, act} = await launch(
      phoneWith({at: '2027-01-15T23:59+01:00'}),
    );
    await act(writeNote('2027-01-15', 'A long'));
    phone.clock.set('2027-01-16T00:03+01:00');
    const app = await launch(phone);
    const date = eveningDate(app.state.clock, null);
    await app.act(writeNote(date, `${app.state.logs[date].gratitude} walk`));
    expect(saved(phone, 'logs/2027-01-15').gratitude).toBe('A long walk');
  });

  test('A slip in an old note: last month’s gratitude is corrected, but never before it has been read', async () => {
    const {phone, act} = await launch(
      phoneWith({at: '2026-12-10T20:00+01:00'}),
    );
    await act(writeNote('2026-12-10', 'Soap'));
    const before = saved(phone, 'logs/2026-12-10');
    phone.clock.set('2027-01-15T09:00+01:00');
    const app = await launch(phone);
    await app.act(writeNote('2026-12-10', 'Too soon'));
    expect(saved(phone, 'logs/2026-12-10')).toEqual(before);
    await app.act(
      readMissing(['logs/2026-12-10']),
      writeNote('2026-12-10', 'Soup'),
    );
    expect(saved(phone, 'logs/2026-12-10')).toEqual({
      ...before,
      gratitude: 'Soup',
    });
  });

  test('emptying an answer keeps its question, though the path has been started again', async () => {
    const app = await walker('2027-01-13', [], '2027-01-15T20:00+01:00');
    await app.act(
      writeNote('2027-01-15', 'Easier', questionOf(3)),
      startPath(PEACE.id),
      writeNote('2027-01-15', '', questionOf(3)),
    );
    expect(stepOf(app)).toBe(1);
    expect(selectQuestionOn(app.state, '2027-01-15')).toBe(questionOf(3));
  });
});

test('a date that is written for but was never opened takes no supplication’s turn', async () => {
  const app = await launch(phoneWith({at: '2027-01-04T09:00+01:00'}));
  await app.comeBack('2027-01-06T00:30+01:00');
  const {rotation} = app.state;
  await app.act(writeNote('2027-01-05', 'Rain'));
  expect(app.state.logs['2027-01-05'].gratitude).toBe('Rain');
  expect(app.state.rotation).toEqual(rotation);
});

describe('a path', () => {
  test.each([
    ['picked up', resumePath, []],
    ['picked up at day 2', resumePath, [1]],
    ['started again', startPath, [1]],
  ])(
    '%s after midnight leaves last night’s question as it was',
    async (_, action, done) => {
      const app = await walker('2027-01-04', done, '2027-01-06T00:30+01:00');
      await app.act(action(PEACE.id));
      expect(app.state.paths[PEACE.id].startDate).not.toBe('2027-01-04');
      expect(selectQuestionOn(app.state, '2027-01-05')).toBe(questionOf(2));
    },
  );

  test('keeps its words and answers when it is picked up or started again', async () => {
    const app = await walker('2027-01-15', [1], '2027-01-15T20:00+01:00');
    const answerDates = () =>
      selectAnswerDates(app.state, PEACE.id, PEACE.days[0]);
    await app.act(
      readMissing(['words/inner-peace']),
      wordsWritten({pathId: PEACE.id, day: 1, text: 'The rent'}),
      writeNote('2027-01-15', 'The letter', questionOf(1)),
    );
    await app.comeBack('2027-01-20T09:00+01:00');
    await app.act(resumePath(PEACE.id));
    expect(stepOf(app)).toBe(2);
    expect(answerDates()).toEqual(['2027-01-15']);

    await app.act(startPath(PEACE.id));
    expect(answerDates()).toEqual(['2027-01-15', '2027-01-20']);
    await app.moveTo('2027-01-21T00:01+01:00');
    expect(answerDates()).toEqual(['2027-01-15', '2027-01-20']);
    expect(saved(app.phone, 'words/inner-peace')[0]).toBe('The rent');
  });

  test('started a year ahead goes on from the corrected date, across a restart', async () => {
    const app = await launch(phoneWith({at: '2028-01-15T09:00+01:00'}));
    await app.act(startPath(PEACE.id));
    await app.moveTo('2027-01-15T09:05+01:00');
    expect(stepOf(app)).toBe(1);
    app.phone.clock.set('2027-01-17T09:00+01:00');
    expect(stepOf(await launch(app.phone))).toBe(3);
  });

  test.each([
    [[], 1, []],
    [[1, 2], 3, [1, 2]],
    [[1, 2, 7], 3, [1, 2, 7]],
    [[1, 2, 3, 4, 5, 6, 7], 1, []],
  ])(
    'whose week ended with %j done, chosen in Redo, is on day %d',
    async (done, day, left) => {
      const app = await walker('2026-12-01', done);
      expect(selectPathUnderWay(app.state)).toBeUndefined();
      await app.act(finishOnboarding({pathId: PEACE.id}));
      expect(selectPathUnderWay(app.state)).toBe(PEACE.id);
      expect(stepOf(app)).toBe(day);
      expect(saved(app.phone, 'paths')[PEACE.id].completedDays).toEqual(left);
    },
  );
});

describe('finding things again', () => {
  const [verse, dua] = ['verse-2-286', 'dua-you-are-peace'].map(getItem);

  test('what is kept survives a restart, latest first, and a second tap lets it go', async () => {
    const {phone, act} = await launch();
    await act(toggleKept(verse), toggleKept(dua));
    const app = await launch(phone);
    expect(app.state.kept.map(({id}) => id)).toEqual([dua.id, verse.id]);
    await app.act(toggleKept(dua));
    expect(saved(phone, 'kept')).toEqual([{id: verse.id, on: '2027-01-15'}]);
  });

  test('sharing gives the Arabic, meaning and source, and a failure is said', async () => {
    const app = await launch();
    await app.act(shareItem(verse), shareItem(dua));
    expect(app.phone.sharing.shared.map(text => text.split('\n\n'))).toEqual([
      [
        verse.arabic,
        verse.meaning,
        'Quran 2:286 · Al-Baqara · part of the verse',
      ],
      [dua.arabic, dua.transliteration, dua.meaning, 'Sahih Muslim 591'],
    ]);
    breakCall(app.phone.sharing, 'share');
    await app.act(shareItem(verse));
    expect(app.state.ui.toast).toBe(t('item.shareFailed'));
  });

  test('launch reads no old day, and a search reads every sound one and changes nothing', async () => {
    const {phone} = await launch(
      phoneWith({
        at: '2020-03-03T09:00+01:00',
        records: {'logs/2021-01-01': '{cut'},
      }),
    );
    phone.clock.set('2027-01-15T09:00+01:00');
    const app = await launch(phone);
    const [{logs}, before] = [app.state, disk(phone)];
    expect(logs['2020-03-03']).toBeUndefined();
    expect((await app.act(readAllLogs())).map(({date}) => date)).toEqual([
      '2020-03-03',
      '2027-01-15',
    ]);
    expect(await app.act(listLoggedDates())).toEqual([
      '2027-01-15',
      '2021-01-01',
      '2020-03-03',
    ]);
    expect(app.state.logs).toBe(logs);
    expect(disk(phone)).toEqual(before);
  });
});
