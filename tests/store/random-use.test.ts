import fc from 'fast-check';
import {PHRASE_IDS, getItem} from '../../src/content';
import {buyPlan} from '../../src/store/actions/billing';
import {
  chooseDhikr,
  countDhikr,
  newSession,
} from '../../src/store/actions/dhikr';
import {markPrayer} from '../../src/store/actions/marks';
import {finishOnboarding} from '../../src/store/actions/onboarding';
import {
  markPathDay,
  resumePath,
  startPath,
} from '../../src/store/actions/paths';
import {eraseEverything} from '../../src/store/actions/records';
import {switchReminder} from '../../src/store/actions/reminders';
import {selectPremium, selectStage} from '../../src/store/selectors/records';
import {tapUndone} from '../../src/store/slices/dhikr';
import {answerWritten, gratitudeWritten} from '../../src/store/slices/logs';
import {cityChosen, preferencesChanged} from '../../src/store/slices/profile';
import {qadaSet} from '../../src/store/slices/qada';
import {CITIES} from '../support/records';
import {Reference, shift} from './reference';
import {launch, phoneWith, saved, withStillTimers} from './support';

withStillTimers();

const oneOf = fc.constantFrom;
const between = (min, max) => fc.noBias(fc.integer({min, max}));
const prayer = oneOf('fajr', 'dhuhr', 'asr', 'maghrib', 'isha');
const path = oneOf('inner-peace', 'forgiveness', 'kind-speech');
const words = oneOf('a', ' şükür', '\n"<b>"', 'حمد '.repeat(90));
const zone = oneOf(
  'Europe/Berlin',
  'America/New_York',
  'Asia/Jakarta',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const arrival = oneOf('moveTo', 'comeBack', 'restart');
const yes = oneOf(true, true, false);

let app, model;

async function travel(minutes, to, how) {
  model.move(model.now + minutes * 60_000, to);
  if (how === 'restart') {
    app.phone.clock.set(model.now, to);
    app = await launch(app.phone);
  } else {
    await app[how](model.now, to);
  }
}

/** Each has a weight, its inputs, and what it does to the reference and to the app. */
const USES = {
  tap: [
    500,
    [],
    () => {
      model.tap();
      return app.act(countDhikr());
    },
  ],
  undo: [
    80,
    [],
    () => {
      model.undo();
      return app.act(tapUndone());
    },
  ],
  reset: [
    30,
    [],
    () => {
      model.reset();
      return app.act(newSession({}));
    },
  ],
  target: [
    50,
    [oneOf(1, 3, 7, 33)],
    target => {
      model.choose('target', target);
      return app.act(chooseDhikr({target}));
    },
  ],
  phrase: [
    20,
    [oneOf('Yā Latīf', 'يَا رَبِّ')],
    phrase => {
      model.choose('phrase', phrase);
      return app.act(chooseDhikr({phrase, phraseId: null}));
    },
  ],
  mark: [
    200,
    [between(-8, 1), prayer, yes],
    (days, name, done) => {
      const date = shift(model.cityDate, days);
      model.mark(date, name, done);
      return app.act(markPrayer(date, name, done));
    },
  ],
  qada: [
    120,
    [fc.oneof(prayer, oneOf('witr')), oneOf(-1, -1, 1, 2191, -2191, 99_999)],
    (name, step) => {
      const count = model.qada[name] + step;
      model.owe(name, count);
      return app.act(qadaSet({prayer: name, count}));
    },
  ],
  answer: [
    120,
    [words],
    more => {
      const date = model.today;
      model.write('eveningAnswer', more, 1000);
      const text = (app.state.logs[date].eveningAnswer ?? '') + more;
      return app.act(answerWritten({date, text, question: 'Why?'}));
    },
  ],
  gratitude: [
    120,
    [words],
    more => {
      const date = model.today;
      model.write('gratitude', more, 500);
      const text = (app.state.logs[date].gratitude ?? '') + more;
      return app.act(gratitudeWritten({date, text}));
    },
  ],
  start: [
    20,
    [path],
    id => {
      model.start(id);
      return app.act(startPath(id));
    },
  ],
  resume: [
    20,
    [path],
    id => {
      model.resume(id);
      return app.act(resumePath(id));
    },
  ],
  tick: [
    250,
    [path, between(1, 7), yes],
    (id, day, done) => {
      model.tick(id, day, done);
      return app.act(markPathDay(id, day, done));
    },
  ],
  theme: [
    20,
    [oneOf('light', 'dark')],
    theme => {
      model.theme = theme;
      return app.act(preferencesChanged({theme}));
    },
  ],
  city: [
    10,
    [oneOf(...Object.values(CITIES))],
    city => {
      model.cityZone = city.tz;
      return app.act(cityChosen(city));
    },
  ],
  reminder: [
    20,
    [oneOf('morning', 'asr'), fc.boolean()],
    (id, on) => {
      model.reminders[on ? 'add' : 'delete'](id);
      return app.act(switchReminder(id, on));
    },
  ],
  buy: [
    3,
    [],
    () => {
      model.buyMonth();
      return app.act(buyPlan('1m'));
    },
  ],
  erase: [
    1,
    [],
    () => {
      expectHistory();
      model.erase();
      return app.act(eraseEverything(), finishOnboarding({}));
    },
  ],
  restart: [100, [], () => travel(0, model.zone, 'restart')],
  wait: [
    120,
    [between(1, 900), arrival],
    (minutes, how) => travel(minutes, model.zone, how),
  ],
  stayAway: [
    5,
    [between(2, 40), arrival],
    (days, how) => travel(days * 1440, model.zone, how),
  ],
  setClockBack: [
    10,
    [between(1, 3000), arrival],
    (minutes, how) => travel(-minutes, model.zone, how),
  ],
  fly: [20, [between(1, 600), zone, arrival], travel],
};

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );
const sessionOf = ({phrase, target, count, completedOn}) => ({
  phrase,
  target,
  count,
  completedOn,
});
const dayOf = ({eveningAnswer, gratitude, dhikrDone}) => ({
  eveningAnswer,
  gratitude,
  dhikrDone,
});
const marksOf = (marks = []) =>
  Object.fromEntries(marks.map(mark => [mark.prayer, mark.done]));

function expectPresent(step) {
  const {state} = app;
  const {today, cityDate} = model;
  expect({
    step,
    stage: selectStage(state),
    today: state.clock.today,
    theme: state.profile.theme,
    active: state.profile.activePathId,
    paths: mapValues(state.paths, ({startDate, completedDays}) => ({
      startDate,
      completedDays,
    })),
    stepDone: state.logs[today].pathTaskDone,
    day: dayOf(state.logs[today]),
    session: sessionOf(state.dhikr),
    marks: marksOf(state.marks[cityDate]),
    qada: state.qada.map(({count}) => count),
    reminders: state.reminders
      .filter(({enabled}) => enabled)
      .map(({id}) => id)
      .sort(),
    premium: selectPremium(state),
  }).toEqual({
    step,
    stage: 'ready',
    today,
    theme: model.theme,
    active: model.active,
    paths: model.paths,
    stepDone: model.stepDone,
    day: model.days[today],
    session: model.session,
    marks: model.marks[cityDate] ?? {},
    qada: Object.values(model.qada),
    reminders: [...model.reminders].sort(),
    premium: model.premium,
  });
}

function expectHistory() {
  const history = (kind, view) =>
    Object.fromEntries(
      [...app.phone.storage.rows.keys()]
        .filter(key => key.startsWith(`${kind}/`))
        .map(key => [key.split('/')[1], view(saved(app.phone, key))]),
    );
  expect(history('logs', dayOf)).toEqual(model.days);
  expect(history('marks', marksOf)).toEqual(model.marks);
  expect(history('sessions', all => all.map(sessionOf))).toEqual(model.filed);
}

test('10,000 random actions, with restarts and clock moves among them, leave what the reference holds', async () => {
  const steps = fc.sample(
    fc.noBias(
      fc.oneof(
        ...Object.entries(USES).map(([name, [weight, inputs]]) => ({
          weight,
          arbitrary: fc.tuple(fc.constant(name), ...inputs),
        })),
      ),
    ),
    10_000,
  );
  expect(new Set(steps.map(([name]) => name))).toEqual(
    new Set(Object.keys(USES)),
  );

  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  app = await launch(phoneWith());
  const {clock} = app.phone;
  model = new Reference(
    clock.now(),
    clock.zone(),
    getItem(PHRASE_IDS[0]).title,
  );
  for (const [index, [name, ...inputs]] of steps.entries()) {
    await USES[name][2](...inputs);
    expectPresent(`${index}: ${name}`);
    if (index % 250 === 0) {
      expectHistory();
    }
  }
  expectHistory();
});
