import {POOLS} from '../../src/content';
import {HOUR, datesFrom} from '../../src/model/dates';
import {isMarked} from '../../src/model/marks';
import {countDhikr} from '../../src/store/actions/dhikr';
import {markPrayer} from '../../src/store/actions/marks';
import {markPathDay, startPath} from '../../src/store/actions/paths';
import {listLoggedDates, loadLogs} from '../../src/store/actions/history';
import {selectStepOn} from '../../src/store/selectors/today';
import {gratitudeWritten} from '../../src/store/slices/logs';
import {dateIn} from './reference';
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

describe('two years of use, with restarts, a leap day, clock changes and flights', () => {
  const seen = new Map();
  const notes = new Map();
  const lostTicks = [];
  let stepsBack = 0;
  let app;

  async function visit(turn) {
    const {today} = app.state.clock;
    const {verseId, duaId, storyId, gratitude} = app.state.logs[today];
    seen.set(today, [...(seen.get(today) ?? []), {verseId, duaId, storyId}]);
    notes.set(today, `${notes.get(today) ?? ''}${turn} 🤲🏽\n`);
    await app.act(
      gratitudeWritten({date: today, text: `${gratitude ?? ''}${turn} 🤲🏽\n`}),
      markPrayer(today, 'fajr', true),
    );
    if (!app.state.logs[today].dhikrDone) {
      await app.act(...times(3, countDhikr()));
    }
    if (!selectStepOn(app.state, today)) {
      await app.act(startPath('inner-peace'));
    }
    await app.act(
      markPathDay('inner-peace', selectStepOn(app.state, today).dayIndex, true),
    );
  }

  beforeAll(async () => {
    jest.useFakeTimers({doNotFake: ['setImmediate']});
    let now = Date.parse('2027-01-01T03:00+01:00');
    const dhikr = {
      id: 'a',
      phrase: 'Yā Latīf',
      phraseId: null,
      target: 3,
      count: 0,
      startedAt: '2027-01-01T00:00Z',
      completedAt: null,
      completedOn: null,
    };
    app = await launch(
      phoneWith({at: now, profile: {intentions: INTENTIONS}, records: {dhikr}}),
    );
    for (
      let turn = 0;
      dateIn(now, app.phone.clock.zone()) <= DATES.at(-1);
      turn++
    ) {
      const {paths, clock} = app.state;
      const zone = ROUTE[Math.floor(turn / 53) % ROUTE.length];
      if (turn % 3 === 0) {
        app.phone.clock.set(now, zone);
        app = await launch(app.phone);
      } else {
        await app[turn % 3 === 1 ? 'moveTo' : 'comeBack'](now, zone);
      }
      stepsBack += Number(app.state.clock.today < clock.today);
      if (JSON.stringify(app.state.paths) !== JSON.stringify(paths)) {
        lostTicks.push(clock.today);
      }
      await visit(turn);
      // A flight over the date line is made in no time, so that no date is jumped unseen.
      now += (turn + 1) % 53 === 0 ? 0 : 9 * HOUR;
    }
    app = await launch(app.phone);
  });

  afterAll(() => jest.clearAllTimers());

  const shown = slot => [...seen.values()].map(([first]) => first[slot]);

  it('opens on every date, the leap day too, and sometimes goes back to one', async () => {
    expect([...seen.keys()].sort().slice(0, DATES.length)).toEqual(DATES);
    expect(await app.act(listLoggedDates())).toEqual(
      expect.arrayContaining([...DATES, '2028-02-29']),
    );
    expect(stepsBack).toBeGreaterThan(0);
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

  it('shows every verse and every story', () => {
    expect(new Set(shown('verseId'))).toEqual(new Set(POOLS.verses));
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

  it('loses no note and no tick', async () => {
    await app.act(loadLogs(DATES));
    for (const date of DATES) {
      expect(app.state.logs[date]).toMatchObject({
        date,
        gratitude: notes.get(date),
        pathTaskDone: true,
        dhikrDone: true,
      });
      expect(isMarked(saved(app.phone, `marks/${date}`), 'fajr')).toBe(true);
    }
    expect(lostTicks).toEqual([]);
  });
});
