import {POOLS, getItem} from '../../../src/content';
import {toggleKept} from '../../../src/store/actions/items';
import {writeNote} from '../../../src/store/actions/notes';
import {
  markPathDay,
  resumePath,
  startPath,
} from '../../../src/store/actions/paths';
import {readMissing} from '../../../src/store/actions/records';
import {selectQuestionOn} from '../../../src/store/selectors/today';
import {wordsWritten} from '../../../src/store/slices/paths';
import {between, mostlyYes, oneOf} from '../arbitraries';
import {shift} from '../reference/dates';
import {weighted} from './weighted';

const path = oneOf('inner-peace', 'inner-peace', 'forgiveness', 'kind-speech');
const words = oneOf('a', ' şükür', '\n"<b>"', 'حمد '.repeat(90));
const anyQuestion = oneOf(undefined, undefined, 'Why?', 'What helped?');
const item = oneOf(...POOLS.verses.slice(0, 4), POOLS.duas[0].id);

const writing = (weight, daysAgo) =>
  weighted(
    weight,
    [daysAgo, words, anyQuestion, mostlyYes],
    async ({app, model}, days, more, question, adds) => {
      const date = shift(model.today, -days);
      const edit = text => (adds ? text + more : more);
      model.write(date, edit, question);
      // Only a past day's page reads its log. Last night's must be there already.
      if (days > 1) {
        await app.act(readMissing([`logs/${date}`]));
      }
      const note =
        app.state.logs[date]?.[question ? 'eveningAnswer' : 'gratitude'];
      app.dispatch(writeNote(date, edit(note ?? ''), question));
    },
  );

/** Before 04:00, the question that last night's card showed must outlast a path's new start. */
const movingStart = (weight, rule, action) =>
  weighted(weight, [path], ({app, model}, id) => {
    const lastNight = shift(model.today, -1);
    const isNight = app.state.clock.minutes < 4 * 60;
    const asked = isNight && selectQuestionOn(app.state, lastNight);
    const walk = model.paths.walks[id];
    model.paths[rule](id);
    if (model.paths.walks[id] !== walk) {
      model.turnToNewPath(asked && {date: lastNight, question: asked});
    }
    app.dispatch(action(id));
  });

export default {
  writeTonight: writing(140, oneOf(0)),
  writeLastNight: writing(50, oneOf(1)),
  writePastDay: writing(40, between(2, 45)),
  keep: weighted(30, [item], ({app, model}, id) => {
    model.toggleKept(id);
    app.dispatch(toggleKept(getItem(id)));
  }),
  startPath: movingStart(15, 'start', startPath),
  pickUpPath: movingStart(25, 'pickUp', resumePath),
  tick: weighted(
    220,
    [path, between(1, 7), mostlyYes],
    ({app, model}, id, day, done) => {
      model.paths.tick(id, day, done);
      app.dispatch(markPathDay(id, day, done));
    },
  ),
  writeInPath: weighted(
    90,
    [path, between(1, 7), words],
    async ({app, model}, pathId, day, more) => {
      if (model.paths.isOpen(pathId, day)) {
        model.paths.write(pathId, day, more);
        await app.act(readMissing([`words/${pathId}`]));
        const text = (app.state.words[pathId]?.[day - 1] ?? '') + more;
        app.dispatch(wordsWritten({pathId, day, text}));
      }
    },
  ),
};
