import './withoutReduxChecks';
import {POOLS, getItem} from '../../src/content';
import {HOUR, datesFrom} from '../../src/model/dates';
import {isMarked} from '../../src/model/marks';
import {
  choosePhrase,
  chooseTarget,
  countDhikr,
} from '../../src/store/actions/dhikr';
import {listLoggedDates, readAllLogs} from '../../src/store/actions/history';
import {toggleKept} from '../../src/store/actions/items';
import {markPrayer} from '../../src/store/actions/marks';
import {writeNote} from '../../src/store/actions/notes';
import {
  markPathDay,
  resumePath,
  startPath,
} from '../../src/store/actions/paths';
import {editQada} from '../../src/store/actions/qada';
import {readMissing} from '../../src/store/actions/records';
import {adjustPrayer} from '../../src/store/actions/times';
import {
  selectPause,
  selectTimeSettings,
} from '../../src/store/selectors/prayer';
import {selectStepOn} from '../../src/store/selectors/today';
import {wordsWritten} from '../../src/store/slices/paths';
import {
  cityChosen,
  methodChosen,
  preferencesChanged,
} from '../../src/store/slices/profile';
import {CITIES} from '../support/records';
import {GLORY, afterPrayer, own} from './phrases';
import {dateIn, shift} from './reference/dates';
import {SIX} from './reference/Prayer';
import {launch, phoneWith, saved, times} from './support';

const DATES = datesFrom('2027-01-01', 365 + 366);
const INTENTIONS = ['peace', 'family'];
// West, then across the date line both ways. Berlin and New York also change their clocks.
const ROUTE = [
  'Europe/Berlin',
  'America/New_York',
  'Pacific/Pago_Pago',
  'Pacific/Auckland',
  'Asia/Jakarta',
  'Europe/Berlin',
  'Pacific/Auckland',
  'Pacific/Pago_Pago',
];
const WRONG_CLOCKS = ['2100-01-01T12:00Z', '2000-01-01T12:00Z'];
const PATH = 'inner-peace';
const DAILY = own('Yā Latīf');

const cityIn = tz =>
  tz === CITIES.berlin.tz ? CITIES.berlin : {...CITIES.newYork, id: tz, tz};

describe('two years of use, with restarts, a leap day, flights and clocks years out', () => {
  const seen = new Map();
  const notes = new Map();
  const kept = new Set();
  const words = Array(7).fill('');
  const done = {
    longTaps: 0,
    afterPrayerTaps: 0,
    fullDays: 0,
    pickUps: 0,
    stepsBack: 0,
  };
  const faults = [];
  let pausedUntil = '';
  let app;

  const check = (holds, what) =>
    holds || faults.push(`${app.state.clock.today}: ${what}`);
  const ticks = () => app.state.paths[PATH]?.completedDays.join();
  const step = () => selectStepOn(app.state, app.state.clock.today)?.dayIndex;

  async function arrive(turn, now, zone) {
    const before = ticks();
    if (turn % 3 === 0) {
      app.phone.clock.set(now, zone);
      app = await launch(app.phone);
    } else {
      await app[turn % 3 === 1 ? 'moveTo' : 'comeBack'](now, zone);
    }
    check(ticks() === before, 'the ticks changed');
    const {today} = app.state.clock;
    const {verseId, duaId, storyId} = app.state.logs[today];
    seen.set(today, [...(seen.get(today) ?? []), {verseId, duaId, storyId}]);
  }

  async function write(date, more) {
    notes.set(date, (notes.get(date) ?? '') + more);
    await app.dispatch(readMissing([`logs/${date}`]));
    app.dispatch(
      writeNote(date, (app.state.logs[date].gratitude ?? '') + more),
    );
  }

  async function routine(turn) {
    const {today} = app.state.clock;
    await write(today, `${turn} 🤲🏽\n`);
    await app.act(
      markPrayer(today, 'fajr', true),
      ...times(app.state.logs[today].dhikrDone ? 0 : 3, countDhikr()),
      ...(step() ? [] : [startPath(PATH)]),
    );
    await app.act(markPathDay(PATH, step(), true));
    check(!!selectPause(app.state) === today < pausedUntil, 'the pause');
  }

  async function nowAndThen(turn) {
    const {today} = app.state.clock;
    await write(shift(today, -1), 'last night\n');
    await write(shift(today, -6), 'looking back\n');

    const {verseId} = app.state.logs[today];
    kept[kept.has(verseId) ? 'delete' : 'add'](verseId);
    const day = step();
    words[day - 1] += `${turn} `;
    await app.act(toggleKept(getItem(verseId)), readMissing([`words/${PATH}`]));
    const text = `${app.state.words[PATH]?.[day - 1] ?? ''}${turn} `;
    await app.act(wordsWritten({pathId: PATH, day, text}));

    if (day > 4) {
      const before = ticks();
      await app.act(markPathDay(PATH, 3, false), resumePath(PATH));
      await app.act(markPathDay(PATH, step(), true));
      check(step() === 3 && ticks() === before, 'picking up');
      done.pickUps++;
    }

    pausedUntil = shift(today, 5);
    await app.act(
      choosePhrase(GLORY),
      ...times(2, countDhikr()),
      choosePhrase(afterPrayer()),
      ...times(5, countDhikr()),
      choosePhrase(DAILY),
      editQada({prayers: SIX, step: -1}),
      preferencesChanged({prayerPause: {resumesOn: pausedUntil}}),
    );
    done.longTaps += 2;
    done.afterPrayerTaps += 5;
    done.fullDays++;
  }

  async function settleIn(zone) {
    await app.act(cityChosen(cityIn(zone)));
    const {method, minutes} = selectTimeSettings(app.state);
    const home = zone === CITIES.berlin.tz;
    check((method === 'egypt') === home, 'the method');
    check(minutes.isha === (home ? 5 : 0), 'the minutes');
  }

  beforeAll(async () => {
    jest.useFakeTimers({doNotFake: ['setImmediate']});
    let now = Date.parse('2027-01-01T03:00+01:00');
    app = await launch(
      phoneWith({
        at: now,
        profile: {intentions: INTENTIONS, city: CITIES.berlin},
      }),
    );
    await app.act(
      chooseTarget(9999),
      choosePhrase(DAILY),
      chooseTarget(3),
      editQada({prayers: SIX, typed: 2191}),
      methodChosen('egypt'),
      adjustPrayer('isha', 5),
    );
    for (
      let turn = 0;
      dateIn(now, app.phone.clock.zone()) <= DATES.at(-1);
      turn++
    ) {
      const {clock} = app.state;
      const zone = ROUTE[Math.floor(turn / 53) % ROUTE.length];
      await arrive(turn, now, zone);
      done.stepsBack += Number(app.state.clock.today < clock.today);
      if (zone !== clock.zone) {
        await settleIn(zone);
      }
      if (turn % 101 === 100) {
        const before = step();
        await arrive(turn, WRONG_CLOCKS[turn % 2], zone);
        await arrive(turn + 1, now, zone);
        check(step() === before, 'the step after a wrong clock');
      }
      await routine(turn);
      if (turn % 23 === 22) {
        await nowAndThen(turn);
      }
      // A flight over the date line is made in no time, so that no date is jumped unseen.
      now += (turn + 1) % 53 === 0 ? 0 : 9 * HOUR;
    }
    app = await launch(app.phone);
  }, 300_000);

  afterAll(() => jest.clearAllTimers());

  const shown = slot => [...seen.values()].map(([first]) => first[slot]);

  it('opens on every date, the leap day too, and sometimes goes back to one', async () => {
    expect(DATES.filter(date => seen.has(date))).toEqual(DATES);
    expect(await app.act(listLoggedDates())).toEqual(
      expect.arrayContaining([...DATES, '2028-02-29', '2100-01-01']),
    );
    expect(done.stepsBack).toBeGreaterThan(0);
  });

  it('never changes a day’s selection', () => {
    for (const [date, sightings] of seen) {
      expect(sightings).toEqual(sightings.map(() => sightings[0]));
      expect(saved(app.phone, `logs/${date}`)).toMatchObject(sightings[0]);
    }
  });

  it.each([
    ['2027', 365],
    ['2028', 366],
  ])('repeats no verse in %s', (year, days) => {
    const verses = DATES.filter(date => date.startsWith(year)).map(
      date => seen.get(date)[0].verseId,
    );
    expect(new Set(verses).size).toBe(days);
  });

  it('shows every story, and a verse for each day of the year', () => {
    const verses = new Set(shown('verseId'));
    expect(POOLS.verses.filter(id => verses.has(id))).toHaveLength(366);
    expect(new Set(shown('storyId'))).toEqual(new Set(POOLS.stories));
  });

  it('shows each supplication of the intentions once before any repeats', () => {
    const pool = POOLS.duas
      .filter(({tags}) => tags.some(tag => INTENTIONS.includes(tag)))
      .map(({id}) => id)
      .sort();
    const duas = shown('duaId');
    while (duas.length >= pool.length) {
      expect(duas.splice(0, pool.length).sort()).toEqual(pool);
    }
  });

  it('loses no note, tick or mark', async () => {
    const logs = await app.act(readAllLogs());
    for (const date of DATES) {
      expect(logs.find(log => log.date === date).gratitude).toBe(
        notes.get(date),
      );
      expect(saved(app.phone, `logs/${date}`)).toMatchObject({
        date,
        gratitude: notes.get(date),
        pathTaskDone: true,
        dhikrDone: true,
      });
      expect(isMarked(saved(app.phone, `marks/${date}`), 'fajr')).toBe(true);
    }
  });

  it('keeps the path, the timetable and the pause right throughout', () => {
    expect(faults).toEqual([]);
    expect(done.pickUps).toBeGreaterThan(0);
  });

  it('loses no path’s words, nothing kept and no qada', () => {
    expect(saved(app.phone, `words/${PATH}`)).toEqual(words);
    expect(app.state.kept.map(({id}) => id).reverse()).toEqual([...kept]);
    expect(app.state.qada).toMatchObject({
      counts: SIX.map(prayer => ({prayer, count: 2191 - done.fullDays})),
      madeUp: 6 * done.fullDays,
    });
  });

  it('loses no tap of the counts that were paused again and again', () => {
    const all = [
      ...DATES.flatMap(date => saved(app.phone, `sessions/${date}`) ?? []),
      ...app.state.paused,
    ];
    const countsOf = ({phrase}) =>
      all.filter(each => each.phrase === phrase).map(({count}) => count);
    expect(countsOf(GLORY)).toEqual([done.longTaps]);
    expect(countsOf(afterPrayer())).toEqual([
      ...times(Math.floor(done.afterPrayerTaps / 100), 100),
      done.afterPrayerTaps % 100,
    ]);
  });
});
