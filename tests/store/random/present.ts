import {isDeepStrictEqual} from 'node:util';
import {methodsInUse, printedAsr} from '../../../src/content/timeSettings';
import {isDayUnlocked, stepOn} from '../../../src/model/paths';
import {selectCompletions} from '../../../src/store/selectors/dhikr';
import {
  selectPause,
  selectTimeSettings,
} from '../../../src/store/selectors/prayer';
import {selectPremium, selectStage} from '../../../src/store/selectors/records';
import {dateIn, shift} from '../reference/dates';
import {WEEK} from '../reference/Paths';
import {dayOf, mapValues, marksOf, noteSelection, sessionOf} from './views';

// Each of these gives, by name, what the app holds and what it should.

function today({state}, model) {
  Object.values(state.logs).forEach(log => log && noteSelection(model, log));
  return {
    stage: [selectStage(state), 'ready'],
    date: [state.clock.today, model.today],
    day: [dayOf(state.logs[model.today]), model.days[model.today]],
    kept: [state.kept, model.kept],
    theme: [state.profile.theme, model.theme],
    premium: [selectPremium(state), model.premium],
  };
}

function dhikr({state}, model) {
  const {session, paused, own, form} = model.dhikr;
  const rounds = [...model.dhikr.finishedOn(model.today).values()];
  return {
    session: [sessionOf(state.dhikr), sessionOf(session)],
    paused: [state.paused.map(sessionOf), paused.map(sessionOf)],
    rounds: [selectCompletions(state).map(sessionOf), rounds.map(sessionOf)],
    ownPhrases: [state.phrases, own],
    form: [state.profile.afterPrayer, form],
  };
}

function paths({state}, model) {
  const {active, walks} = model.paths;
  const shown = mapValues(state.paths, progress => ({
    ticks: progress.completedDays,
    step: stepOn(progress, model.today),
    open: WEEK.filter(day => isDayUnlocked(progress, day, model.today)).length,
  }));
  // What a wrong clock leaves in doubt is the app's to say, but it may lock no day that it has shown.
  const due = mapValues(walks, (walk, id) => {
    walk.start ??= [state.paths[id].startDate, model.today].sort()[0];
    const step = model.paths.stepOf(walk);
    if (walk.shaken) {
      walk.open = Math.max(walk.open, shown[id].open);
    }
    return {
      ticks: walk.ticks,
      step: step === undefined ? shown[id].step : step,
      open: walk.open,
    };
  });
  return {
    activePath: [state.profile.activePathId, active],
    paths: [shown, due],
    stepDone: [
      state.logs[model.today].pathTaskDone,
      due[active]?.ticks.includes(due[active].step) ?? false,
    ],
  };
}

function prayer({state}, model) {
  const {today: date, marks, qada} = model.prayer;
  const {counts, madeUp, changed} = state.qada;
  return {
    marks: [marksOf(state.marks[date]), marks[date] ?? {}],
    qada: [
      {
        owed: Object.fromEntries(counts.map(each => [each.prayer, each.count])),
        madeUp,
        last: changed && {on: changed.on, madeUp: changed.madeUp},
      },
      qada,
    ],
  };
}

function timetable({state}, model) {
  const {city, methods, asr} = model.prayer;
  const settings = selectTimeSettings(state);
  if (!city) {
    return {timetable: [settings, null]};
  }
  const method = methods[city.country] ?? methodsInUse(city)[0];
  return {
    method: [settings.method, method],
    minutes: [settings.minutes, model.prayer.minutesHere],
    school: [settings.asr, asr ?? printedAsr(method)],
  };
}

function reminders({state, phone}, model) {
  const {city, today: date, pauseEnds: pausedUntil} = model.prayer;
  const waiting = (id, zone) =>
    [...phone.reminders.scheduled.values()]
      .filter(({reminder, lasting}) => reminder.id === id && !lasting)
      .map(({fireAt}) => dateIn(fireAt, zone));
  const asrDates = waiting('asr', city?.tz);
  const ahead = [1, 2, 3, 4, 5].map(days => shift(date, days));
  const asrIsOn = city !== null && model.reminders.has('asr');
  return {
    switchedOn: [
      state.reminders.flatMap(({id, enabled}) => (enabled ? id : [])).sort(),
      [...model.reminders].sort(),
    ],
    pause: [selectPause(state) !== null, date < pausedUntil],
    remindersInPause: [asrDates.filter(each => each < pausedUntil), []],
    asrReminders: [
      asrDates.filter(each => ahead.includes(each)).sort(),
      ahead.filter(each => asrIsOn && each >= pausedUntil),
    ],
    morningReminder: [
      waiting('morning', model.zone).includes(shift(model.today, 1)),
      model.reminders.has('morning'),
    ],
  };
}

/** `step` names the action after which they differ. */
export function expectPresent({app, model}, step) {
  for (const part of [today, dhikr, paths, prayer, timetable, reminders]) {
    for (const [name, [shown, due]] of Object.entries(part(app, model))) {
      // `expect` is too slow to be called 200,000 times.
      if (!isDeepStrictEqual(shown, due)) {
        const [held, wanted] = [shown, due].map(each => JSON.stringify(each));
        throw new Error(
          `After ${step}, ${name} is\n${held}\nand not\n${wanted}`,
        );
      }
    }
  }
}
